import fs from "node:fs";

import { MODEL_URL } from "@shared/model/pinned-model";

import { expo, host } from "./host";

/** The method and address of each request. None leaves this process. */
export const requests: string[] = [];

class NativeResponse extends expo.SharedObject {
  file = "";

  get status() {
    return 200;
  }

  get _rawHeaders() {
    return [["Content-Length", String(fs.statSync(this.file).size)]];
  }

  async startStreaming() {
    fs.createReadStream(this.file, { highWaterMark: 2 ** 20 })
      .on("data", (bytes) => this.emit("didReceiveResponseData", new Uint8Array(bytes as Buffer)))
      .on("end", () => this.emit("didComplete"));
    return null;
  }
}

class NativeRequest {
  constructor(private response: NativeResponse) {}

  async start(url: string, { method }: { method: string }) {
    requests.push(`${method} ${url}`);
    if (url !== MODEL_URL) throw new Error("Only the model is on offer");
    this.response.file = await host.ensureModel();
  }

  cancel() {}
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
