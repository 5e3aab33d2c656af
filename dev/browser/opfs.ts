/** The counterpart of the phone's document directory. SQLite keeps a folder of its own beside it. */
export const DOCUMENTS = "documents";

export async function openFolder(
  path: string,
  options?: { create: boolean },
): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  let folder = await root.getDirectoryHandle(DOCUMENTS, { create: true });
  for (const name of path.split("/").filter(Boolean)) {
    folder = await folder.getDirectoryHandle(name, options);
  }
  return folder;
}

export function splitPath(path: string): { folder: string; name: string } {
  const slash = path.lastIndexOf("/");
  return { folder: path.slice(0, slash + 1), name: path.slice(slash + 1) };
}

export async function openFile(
  path: string,
  options?: { create: boolean },
): Promise<FileSystemFileHandle> {
  const { folder, name } = splitPath(path);
  return (await openFolder(folder, options)).getFileHandle(name, options);
}

export async function readBlob(path: string): Promise<File> {
  return (await openFile(path)).getFile();
}
