/* eslint-disable @typescript-eslint/no-require-imports -- Only a test that draws loads these. */
import fs from "node:fs";
import path from "node:path";

import { host, toPath } from "./host";

const WEB = "@shopify/react-native-skia/lib/commonjs/skia/web";

let canvasKit: any;

/**
 * Call before Skia is imported. CanvasKit has to run among the app's own arrays, which it tests with
 * `instanceof`, so it is lent the two globals that a phone lacks.
 */
export async function loadCanvasKit() {
  const file = require.resolve("canvaskit-wasm/bin/full/canvaskit.js");
  const source = `${fs.readFileSync(file, "utf8")}; return CanvasKitInit;`;
  const lent = {
    WebAssembly: host.realm.WebAssembly,
    TextDecoder: host.realm.TextDecoder,
    require,
    __dirname: path.dirname(file),
  };
  canvasKit = await new Function(...Object.keys(lent), source)(...Object.values(lent))();
}

/** A surface in memory whose canvas reads its pixels into a fourth argument, as the C++ does. */
function makeSurface(width: number, height: number) {
  const { JsiSkSurface } = require(`${WEB}/JsiSkSurface`);
  const format = {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Premul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const memory = canvasKit.Malloc(Uint8Array, 4 * width * height);
  const direct = canvasKit.MakeRasterDirectSurface(format, memory, 4 * width);
  const surface = new JsiSkSurface(canvasKit, direct);
  const canvas = surface.getCanvas();
  const read = canvasKit.Malloc(Uint8Array, memory.length);
  canvas.readPixels = (x: number, y: number, info: { colorType: number }, into: Uint8Array) => {
    const colorType = canvasKit.ColorType.values[info.colorType];
    into.set(direct.getCanvas().readPixels(x, y, { ...format, colorType }, read));
    return into;
  };
  return Object.assign(surface, { getCanvas: () => canvas });
}

/** The binding beneath React Native Skia, on the same Skia built as WebAssembly. */
export const RNSkiaModule = {
  install() {
    const SkiaApi = require(WEB).JsiSkApi(canvasKit);
    SkiaApi.Surface.Make = makeSurface;
    SkiaApi.Data.fromURI = async (uri: string) =>
      SkiaApi.Data.fromBytes(new Uint8Array(fs.readFileSync(toPath(uri))));
    Object.assign(globalThis, { SkiaApi });
    return true;
  },
};
