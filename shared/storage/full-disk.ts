import { UserError } from "../errors";
import type { FileStore } from "./file-store";

export const NOT_ENOUGH_STORAGE = "Not enough storage";

/** More than any one write of ours but the model's. */
const NEARLY_FULL_BYTES = 20e6;

/** iOS words its errors in the user's language, so the free space is asked as well. */
export async function isDiskFull(files: FileStore, error: unknown): Promise<boolean> {
  if (/ENOSPC|disk is full|QuotaExceeded/i.test(String(error))) return true;
  return (await files.freeBytes()) < NEARLY_FULL_BYTES;
}

/** Runs work that writes, and tells a full disk in the user's words. */
export async function saving<Result>(
  files: FileStore,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (!(await isDiskFull(files, error))) throw error;
    throw new UserError(`${NOT_ENOUGH_STORAGE}. Free some space and try again.`);
  }
}
