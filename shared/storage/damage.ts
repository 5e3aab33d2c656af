import { UserError } from "../errors";

/** At a start, the app answers this with the offer of a repair. */
export class DamagedLibraryError extends UserError {
  constructor(cause: unknown) {
    super("Your library is damaged. Close the app and open it again to repair it.", { cause });
  }
}

/** SQLite's words for SQLITE_CORRUPT, SQLITE_NOTADB and a header that it cannot follow. */
const DAMAGE = /malformed|not a database|unsupported file format/i;

export function throwNamingDamage(error: unknown): never {
  throw DAMAGE.test(String(error)) ? new DamagedLibraryError(error) : error;
}
