import type { Accent } from "@shared/voices/builtin-voices";

export interface Context {
  accent: Accent;
  /** The few words on each side of the match. */
  before: string;
  after: string;
}

/**
 * A global pattern, and the words for a match. `say` gets the whole match and then its groups,
 * with "" for a group that took no part. It returns undefined to leave the match to later rules.
 */
export type Rule = [
  pattern: RegExp,
  say: (match: string[], context: Context) => string | undefined,
];

/** Builds a global pattern from parts, with no need to double the backslashes. */
export function pattern(text: TemplateStringsArray, ...parts: string[]): RegExp {
  return new RegExp(String.raw(text, ...parts), "g");
}

/** The same, ignoring case. */
export function anyCase(text: TemplateStringsArray, ...parts: string[]): RegExp {
  return new RegExp(String.raw(text, ...parts), "gi");
}

/** A part of a pattern that matches any of the literal strings, the longest first. */
export function anyOf(strings: Iterable<string>): string {
  const sorted = [...strings].sort((a, b) => b.length - a.length);
  return `(?:${sorted.map((text) => text.replace(/[$^.*+?()[\]{}|\\]/g, "\\$&")).join("|")})`;
}

/** A table from "key other-key: words" entries with ";" between them. */
export function table(entries: string): Map<string, string> {
  return new Map(
    entries.split(";").flatMap((entry) => {
      const [keys, words] = entry.trim().split(": ");
      return keys.split(" ").map((key) => [key, words] as const);
    }),
  );
}

/** Joins the parts that are there. */
export function phrase(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(" ");
}
