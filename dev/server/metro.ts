import { createInterface } from "node:readline";

import getPort from "get-port";

import { spawnExpo } from "./expo-cli";
import { LOOPBACK } from "./server";

/** Starts Metro on a free port of the loopback address, and gives its address once it listens. */
export async function startMetro(): Promise<string> {
  const port = await getPort({ host: LOOPBACK });
  const metro = spawnExpo(["start", "--localhost", "--port", String(port)]);
  metro.once("exit", (code) => process.exit(code ?? 1));
  return new Promise((resolve) => {
    createInterface({ input: metro.stdout! }).on("line", (line) => {
      // Metro's own address is held back, so that only the one that works is printed.
      if (line.includes(`:${port}`)) resolve(`http://${LOOPBACK}:${port}`);
      else console.log(line);
    });
  });
}
