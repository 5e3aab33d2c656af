import { UserError } from "@shared/errors";
import type { Microphone, MicrophoneListener, OpenMicrophone } from "@shared/metering/microphone";

import { PROCESSOR, WORKLET_URL } from "./microphone-worklet";

/** Left on, gain control alone takes a steady -20 dBFS down to -40. */
const UNTOUCHED = { autoGainControl: false, noiseSuppression: false, echoCancellation: false };

const PERMISSIONS = { granted: "granted", denied: "denied", prompt: "undecided" } as const;

async function openTrack(): Promise<MediaStreamTrack> {
  return (await navigator.mediaDevices.getUserMedia({ audio: UNTOUCHED })).getAudioTracks()[0];
}

async function open(listener: MicrophoneListener): Promise<OpenMicrophone> {
  const track = await openTrack();
  const context = new AudioContext({ sampleRate: track.getSettings().sampleRate });
  let port: MessagePort | undefined;

  function close(): Promise<void> {
    if (port) port.onmessage = null;
    track.stop();
    return context.close();
  }

  try {
    await context.audioWorklet.addModule(WORKLET_URL);
    const worklet = new AudioWorkletNode(context, PROCESSOR, {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
    });
    port = worklet.port;
    port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      listener.onBuffer({ samples: data, sampleRate: context.sampleRate });
    track.onended = listener.onLost;
    context.createMediaStreamSource(new MediaStream([track])).connect(worklet);
  } catch (error) {
    await close();
    throw error;
  }
  return { close };
}

async function permission(): ReturnType<Microphone["permission"]> {
  return PERMISSIONS[(await navigator.permissions.query({ name: "microphone" })).state];
}

export const browserMicrophone: Microphone = {
  open,
  permission,
  async requestPermission() {
    if ((await permission()) === "granted") return true;
    try {
      (await openTrack()).stop();
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === "NotAllowedError") return false;
      throw error;
    }
  },
  async openSettings() {
    throw new UserError("In a browser, allow the microphone from the icon beside the address.");
  },
};
