const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const vm = require("node:vm");

const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

const tsx = require("tsx/cjs/api");
const sqlite = require("node-sqlite3-wasm");
const onnxruntime = require("onnxruntime-node");

const { wasmAacEncoder } = tsx.require("../../dev/aac-encoder.ts", module.filename);
const { ensureModel } = tsx.require("../../dev/node/model-cache.ts", module.filename);

/** What Node has, and neither Hermes nor React Native nor Expo provides. */
const ABSENT = `WebAssembly SharedArrayBuffer Atomics Float16Array Buffer crypto MessageChannel
  BroadcastChannel CompressionStream DecompressionStream Intl.Segmenter Intl.PluralRules
  Intl.ListFormat Intl.RelativeTimeFormat Object.groupBy Map.groupBy Array.prototype.toSorted
  ArrayBuffer.prototype.transfer Uint8Array.fromBase64`.split(/\s+/);

/**
 * The app runs in Jest's realm, which is cut down to what a phone has. What stands in for native
 * code runs outside it, and is handed in as `host`.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), "hushwren-phone-"));

  constructor(config, context) {
    super(config, context);
    this.global.host = {
      folder: this.folder,
      ensureModel,
      onnxruntime,
      sqlite,
      wasmAacEncoder,
      realm: globalThis,
    };
    vm.runInContext(ABSENT.map((name) => `delete globalThis.${name};`).join(""), this.context);
    // React Native's own, which has no `reason` and no `throwIfAborted`.
    const { AbortController, AbortSignal } = require("abort-controller");
    Object.assign(this.global, { AbortController, AbortSignal });
    // An app never ends, so its timers must not keep the process alive.
    this.global.setTimeout = (...args) => setTimeout(...args).unref();
    this.global.setInterval = (...args) => setInterval(...args).unref();
  }

  async teardown() {
    fs.rmSync(this.folder, { recursive: true, force: true });
    await super.teardown();
  }
};
