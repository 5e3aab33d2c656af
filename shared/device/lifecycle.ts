export type Unsubscribe = () => void;

export interface Lifecycle {
  /** Tells of moves to and from the background. iOS's brief `inactive` state is not one. */
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  onMemoryWarning(listener: () => void): Unsubscribe;
}
