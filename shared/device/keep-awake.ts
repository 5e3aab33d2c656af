/** The screen stays on while any tag is active. The shape is expo-keep-awake's. */
export interface KeepAwake {
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}
