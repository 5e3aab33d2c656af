import { once } from "node:events";

import express from "express";

import { spawnExpo } from "../../../dev/server/expo-cli";
import { serve } from "../../../dev/server/server";
import { EXPORT_FOLDER, PORT } from "./settings";

async function serveExport() {
  const expo = spawnExpo(["export", "--platform", "web", "--output-dir", EXPORT_FOLDER]);
  expo.stdout!.pipe(process.stdout);
  const [code] = await once(expo, "exit");
  if (code !== 0) process.exit(1);
  await serve(express.static(EXPORT_FOLDER), PORT);
}

void serveExport();
