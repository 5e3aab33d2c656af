/** An error whose message is written for the user: it says what happened and what to do. */
export class UserError extends Error {
  override name = "UserError";
}

/** Goes by name, because an error that crosses from a worker keeps its name but not its class. */
export function isUserError(error: unknown): error is UserError {
  return error instanceof Error && error.name === "UserError";
}

/** What to show for a failure. Any other error is given after `context`, as its cause. */
export function describeError(error: unknown, context: string): string {
  if (isUserError(error)) return error.message;
  return `${context} (${error instanceof Error ? error.message : String(error)})`;
}
