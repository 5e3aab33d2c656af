/** For work whose failure must not undo or stop what the user asked for. It goes to the log. */
export async function bestEffort(what: string, work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    console.warn(`Could not ${what}.`, error);
  }
}
