import type { FileStore } from "@shared/storage/file-store";

interface Clause {
  name: string;
  /** Works in a folder that does not exist yet. Its answer is JSON, so it can leave a browser. */
  run(files: FileStore, folder: string): Promise<unknown>;
  expected: unknown;
}

const bytes = (...values: number[]) => Uint8Array.from(values);
const values = async (reading: Promise<Uint8Array>) => [...(await reading)];
const fails = (work: Promise<unknown>) =>
  work.then(
    () => false,
    () => true,
  );

/** What every `FileStore` does: the phone's under Jest, the browser's in Chromium, and Node's. */
export const FILE_STORE_CONTRACT: Clause[] = [
  {
    name: "a write makes its folders, and a second one replaces a longer file whole",
    async run(files, folder) {
      const path = `${folder}/deep/file`;
      await files.write(path, bytes(1, 2, 3, 4));
      await files.write(path, bytes(9, 5, 6, 9).subarray(1, 3));
      return [await values(files.read(path)), await files.list(`${folder}/deep`)];
    },
    expected: [[5, 6], [{ name: "file", size: 2 }]],
  },
  {
    name: "an empty file has the size 0, and a missing one has none and cannot be read",
    async run(files, folder) {
      await files.write(`${folder}/empty`, bytes());
      return {
        empty: await files.size(`${folder}/empty`),
        missing: await files.size(`${folder}/missing`),
        inMissingFolder: await files.size(`${folder}/no/file`),
        readFails: await fails(files.read(`${folder}/missing`)),
        rangeFails: await fails(files.readRange(`${folder}/missing`, 0, 1)),
      };
    },
    expected: { empty: 0, missing: null, inMissingFolder: null, readFails: true, rangeFails: true },
  },
  {
    name: "a range stops at the end of the file",
    async run(files, folder) {
      await files.write(`${folder}/file`, bytes(0, 1, 2, 3, 4));
      const range = (offset: number, length: number) =>
        values(files.readRange(`${folder}/file`, offset, length));
      return [await range(1, 2), await range(3, 9), await range(5, 1)];
    },
    expected: [[1, 2], [3, 4], []],
  },
  {
    name: "an appender makes its file, and a later one goes on at the end",
    async run(files, folder) {
      for (const first of [1, 4]) {
        const file = await files.openAppender(`${folder}/deep/file`);
        await file.append(bytes(first));
        await file.append(bytes(9, first + 1, first + 2).subarray(1));
        await file.close();
      }
      return values(files.read(`${folder}/deep/file`));
    },
    expected: [1, 2, 3, 4, 5, 6],
  },
  {
    name: "a list has the files directly in a folder, under their own names",
    async run(files, folder) {
      await files.write(`${folder}/café 100% #1?.m4a`, bytes(1));
      await files.write(`${folder}/inner/other`, bytes(1, 2));
      return [await files.list(folder), await files.list(`${folder}/missing`)];
    },
    expected: [[{ name: "café 100% #1?.m4a", size: 1 }], []],
  },
  {
    name: "a file, a full folder and nothing at all can each be removed",
    async run(files, folder) {
      const paths = ["kept", "file", "inner/deep/file"].map((name) => `${folder}/${name}`);
      for (const path of paths) await files.write(path, bytes(1));
      for (const name of ["file", "inner", "file", "no/file"]) {
        await files.remove(`${folder}/${name}`);
      }
      return Promise.all(paths.map((path) => files.size(path)));
    },
    expected: [1, null, null],
  },
  {
    name: "there is free space, and a file has an address",
    async run(files, folder) {
      await files.write(`${folder}/file`, bytes(1));
      return [
        (await files.freeBytes()) > 0,
        /^(file|blob):/.test(await files.uri(`${folder}/file`)),
      ];
    },
    expected: [true, true],
  },
];
