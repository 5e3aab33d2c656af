/** Where a `Synth`'s job is held while it is suspended, and stopped when it is cancelled. */
export class JobGate {
  /** How long jobs have been held so far. */
  heldMs = 0;
  private job = { cancelled: false };
  private suspended = false;
  private hold?: Promise<void>;
  private wake = (): void => undefined;

  /** Starts a job, and gives the function through which it takes each step. Steps may overlap. */
  begin(): <Result>(step: () => Promise<Result>) => Promise<Result> {
    const own = (this.job = { cancelled: false });
    return async (step) => {
      while (this.suspended && !own.cancelled) await (this.hold ??= this.held());
      if (own.cancelled) throw new Error("The job was cancelled");
      return step();
    };
  }

  cancel(): void {
    this.job.cancelled = true;
    this.wake();
  }

  suspend(): void {
    this.suspended = true;
  }

  resume(): void {
    this.suspended = false;
    this.wake();
  }

  private async held(): Promise<void> {
    const start = performance.now();
    await new Promise<void>((resolve) => (this.wake = resolve));
    this.heldMs += performance.now() - start;
    this.hold = undefined;
  }
}
