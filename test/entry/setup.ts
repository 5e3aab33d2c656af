/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mocks are made by `require`. */
import { jest } from "@jest/globals";
import { NativeModules } from "react-native";
import "react-native-gesture-handler/jestSetup";

import { ExpoAudio, NativeMedia } from "./native/audio";
import { ExpoFetchModule } from "./native/fetch";
import { ExpoAsset, ExponentFileSystem, FileSystem } from "./native/file-system";
import { expo } from "./native/host";
import { Onnxruntime } from "./native/onnxruntime";
import { ExpoImageManipulator, ExponentImagePicker } from "./native/pictures";
import { RNSkiaModule } from "./native/skia";
import { ExpoSQLite } from "./native/sqlite";
import { ExpoCrypto, ExpoDocumentPicker, ExpoSharing } from "./native/system";
import { NativeVideo } from "./native/video";

// As in a release, where no library looks for a dev server.
Object.assign(globalThis, { __DEV__: false });

// jest-expo replaces these two whole. Here their JavaScript is to run.
jest.unmock("expo-file-system/legacy");
jest.unmock("@react-native/assets-registry/registry");

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

/** The native modules that work. For any other, jest-expo has one that does nothing. */
const MODULES: Record<string, object> = {
  ExpoAsset,
  ExpoAudio,
  ExpoCrypto,
  ExpoDocumentPicker,
  ExpoFetchModule,
  ExpoImageManipulator,
  ExponentFileSystem,
  ExponentImagePicker,
  ExpoSharing,
  ExpoSQLite,
  FileSystem,
  NativeMedia,
  NativeVideo,
  // Only imported: no test here plays a video.
  ExpoVideo: { VideoPlayer: class extends expo.SharedObject {} },
};

const core = require("expo-modules-core");
for (const finder of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const findIdle = core[finder];
  core[finder] = (name: string) => MODULES[name] ?? findIdle(name);
}
NativeModules.Onnxruntime = Onnxruntime;
Object.defineProperty(NativeModules, "RNSkiaModule", { value: RNSkiaModule });
