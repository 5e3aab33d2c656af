import { FILE_STORE_CONTRACT } from "./file-store";

/** Runs in the page. Gives each clause's answer by its name. */
export async function runFileStoreContract() {
  const { files } = (window as any).platform;
  const answers: Record<string, unknown> = {};
  for (const [index, { name, run }] of FILE_STORE_CONTRACT.entries()) {
    answers[name] = await run(files, `contract-${index}`);
  }
  return answers;
}
