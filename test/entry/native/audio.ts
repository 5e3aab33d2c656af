import { expo, host, toPath } from "./host";

/** What the phone's audio system is doing. */
export const audio = {
  /** iOS plays nothing from the start of a stream until the next `setAudioModeAsync`. */
  inRecordMode: false,
  permitted: true,
  streams: new Set<AudioStream>(),
  /** The path of each file that has been heard. */
  heard: [] as string[],
};

class AudioStream extends expo.SharedObject {
  async start() {
    audio.inRecordMode = true;
    if (!audio.permitted) throw new Error("No permission");
    audio.streams.add(this);
  }

  stop() {
    audio.streams.delete(this);
  }

  release() {}
}

export function speakIntoMicrophone(samples: Float32Array, sampleRate: number) {
  for (const stream of audio.streams) {
    stream.emit("audioStreamBuffer", { data: samples.slice().buffer, sampleRate, channels: 1 });
  }
}

class AudioPlayer extends expo.SharedObject {
  constructor(private source: { uri: string }) {
    super();
    setTimeout(() => this.emit("playbackStatusUpdate", { isLoaded: true }));
  }

  play() {
    if (!audio.inRecordMode) audio.heard.push(toPath(this.source.uri));
  }

  pause() {}
  replace() {}
  remove() {}
  release() {}
}

const permission = async () => ({ granted: audio.permitted, canAskAgain: audio.permitted });

export const ExpoAudio = {
  AudioPlayer,
  AudioStream,
  AudioRecorder: class {},
  AudioPlaylist: class {},
  setAudioModeAsync: async () => void (audio.inRecordMode = false),
  getRecordingPermissionsAsync: permission,
  requestRecordingPermissionsAsync: permission,
};

/** Whether Android says that it is short of memory when it is asked. */
export const memory = { low: false };

/** modules/native-media, on FFmpeg's encoder. */
export const NativeMedia = Object.assign(new expo.NativeModule(), {
  aacDelaySamples: 1024,
  async checkMemory() {
    if (memory.low) NativeMedia.emit("onLowMemory");
  },
  async encodeAac(pcm: Uint8Array, sampleRate: number, bitrate: number) {
    const samples = new host.realm.Float32Array(pcm.slice().buffer);
    const { frames } = await host.wasmAacEncoder.encode(samples, sampleRate, bitrate);
    return Uint8Array.from(frames.flatMap((bytes) => [bytes.length >> 8, bytes.length, ...bytes]));
  },
});
