export type Unsubscribe = () => void;

export interface Lifecycle {
  /** Tells of moves to and from the background. iOS's brief `inactive` state is not one. */
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  onMemoryWarning(listener: () => void): Unsubscribe;
  /**
   * For a system that warns only when it is asked: call it at each step of heavy work. A shortage
   * is told through `onMemoryWarning`, after this has returned.
   */
  checkMemory?(): void;
}
