import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { openSettings } from "expo-linking";

import type { Microphone, MicrophoneListener, OpenMicrophone } from "@shared/metering/microphone";

/** iOS shuts the audio session 100 ms after a player pauses, and would take a stream with it. */
const PLAYER_LETS_GO_MS = 200;

async function open(listener: MicrophoneListener): Promise<OpenMicrophone> {
  await new Promise((resolve) => setTimeout(resolve, PLAYER_LETS_GO_MS));
  // eslint-disable-next-line import/namespace -- It is a native module, not a namespace.
  const stream = new AudioModule.AudioStream({
    sampleRate: 48_000,
    channels: 1,
    encoding: "float32",
  });
  const subscription = stream.addListener("audioStreamBuffer", ({ data, sampleRate, channels }) => {
    // Where iOS cannot convert it sends the hardware's format, whose first channel comes first.
    const samples = new Float32Array(data, 0, Math.floor(data.byteLength / 4 / channels));
    listener.onBuffer({ samples, sampleRate });
  });

  async function close(): Promise<void> {
    subscription.remove();
    stream.stop();
    stream.release();
    // iOS stays in its record category, in which nothing plays. Only "doNotMix" also ends the
    // measurement mode, which would make the speaker faint.
    await setAudioModeAsync({
      allowsRecording: false,
      playsInSilentMode: true,
      interruptionMode: "doNotMix",
    });
  }

  try {
    await stream.start();
  } catch (error) {
    await close();
    throw error;
  }
  return { close };
}

async function permission(): ReturnType<Microphone["permission"]> {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "undecided" : "denied";
}

export const phoneMicrophone: Microphone = {
  open,
  openSettings,
  permission,
  // Android may leave the foreground even to say that it is granted already.
  requestPermission: async () =>
    (await permission()) === "granted" || (await requestRecordingPermissionsAsync()).granted,
};
