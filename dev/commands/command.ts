import path from "node:path";
import { parseArgs } from "node:util";

import { describeError, UserError } from "@shared/errors";

interface Options<Name extends string> {
  values: Partial<Record<Name, string>> & { dryRun: boolean };
  positionals: string[];
}

/** The options `names`, each with a value, and `--dry-run`. Any other ends in `usage`. */
export function readOptions<Name extends string>(usage: string, names: Name[]): Options<Name> {
  // Not strict, because that would refuse a value that starts with a dash, as in `--text -7`.
  const { values, positionals } = parseArgs({
    strict: false,
    options: Object.fromEntries(names.map((name) => [name, { type: "string" }])),
  });
  const { "dry-run": dryRun, ...named } = values;
  for (const [name, value] of Object.entries(named)) {
    if (!names.includes(name as Name) || typeof value !== "string") throw new UserError(usage);
  }
  return {
    values: { ...(named as Partial<Record<Name, string>>), dryRun: dryRun === true },
    positionals,
  };
}

/** Runs a command. Its result is one line of JSON; a failure is the app's message and exit code 1. */
export function runCommand(command: () => Promise<object>): void {
  command().then(
    (result) => console.log(JSON.stringify(result)),
    (error: unknown) => {
      console.error(describeError(error, "The command failed"));
      process.exitCode = 1;
    },
  );
}

/** A path as the user meant it: npm runs scripts in the project's root, wherever it was called. */
export function userPath(given: string): string {
  return path.resolve(process.env.INIT_CWD ?? ".", given);
}

export function peakRssMb(): number {
  return Math.round(process.resourceUsage().maxRSS / 1024);
}
