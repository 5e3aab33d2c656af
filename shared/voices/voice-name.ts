import { UserError } from "../errors";

/** In Unicode code points. */
const MAX_NAME_LENGTH = 40;

function tidy(typed: string): string {
  return typed
    .normalize("NFC")
    .replace(/[\p{Cc}\p{Cs}\s]+/gu, " ")
    .trim();
}

/** What to show beside the field, or null if the name can be saved. */
export function voiceNameProblem(typed: string): string | null {
  const name = tidy(typed);
  if (!/[^\p{Cf}\p{M} ]/u.test(name)) return "Give the voice a name.";
  if ([...name].length > MAX_NAME_LENGTH) {
    return `A name can have at most ${MAX_NAME_LENGTH} characters.`;
  }
  return null;
}

/** The name as it is saved: if it is taken, in any case, it gets " (2)" and is cut to fit. */
export function uniqueVoiceName(typed: string, takenNames: string[]): string {
  const problem = voiceNameProblem(typed);
  if (problem) throw new UserError(problem);

  const taken = new Set(takenNames.map((name) => name.toLowerCase()));
  const wanted = tidy(typed);
  let name = wanted;
  for (let copy = 2; taken.has(name.toLowerCase()); copy++) {
    const suffix = ` (${copy})`;
    const stem = [...wanted].slice(0, MAX_NAME_LENGTH - suffix.length).join("");
    name = stem.trimEnd() + suffix;
  }
  return name;
}
