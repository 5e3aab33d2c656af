import {
  BlobSource,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  type InputAudioTrack,
  MP4,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  VideoSample,
  VideoSampleSource,
} from "mediabunny";

import { ENTRY_FILES } from "@shared/history/entry-files";
import {
  FRAMES_PER_SECOND,
  KEY_FRAME_SECONDS,
  VIDEO_BITRATE,
  VIDEO_SIDE,
  type VideoWriter,
} from "@shared/video/video";

import { openFolder, readBlob, splitPath } from "./opfs";

/** Chromium has this, and the DOM's types lack it. */
interface MovableFile extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

export async function openAudioTrack(path: string): Promise<InputAudioTrack> {
  const input = new Input({ source: new BlobSource(await readBlob(path)), formats: [MP4] });
  return (await input.getPrimaryAudioTrack())!;
}

export async function openWriter(audioPath: string, frameCount: number): Promise<VideoWriter> {
  const track = await openAudioTrack(audioPath);
  const decoderConfig = (await track.getDecoderConfig())!;
  const { packetCount } = await track.computePacketStats();
  const packets = new EncodedPacketSink(track);
  let packet = await packets.getFirstPacket();

  // No entry owns this name, so the next start sweeps what a closed tab leaves.
  const draftName = `${crypto.randomUUID()}.draft`;
  const folder = await openFolder(ENTRY_FILES.video.folder, { create: true });
  const draft = (await folder.getFileHandle(draftName, { create: true })) as MovableFile;
  const file = await draft.createWritable();
  let moved = false;

  // The index goes in room kept at the start, so that the file streams out and still starts fast.
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: "reserve" }),
    target: new StreamTarget(new WritableStream({ write: (chunk) => file.write(chunk) })),
  });
  const video = new VideoSampleSource({
    codec: "avc",
    bitrate: VIDEO_BITRATE,
    keyFrameInterval: KEY_FRAME_SECONDS,
  });
  const audio = new EncodedAudioPacketSource("aac");
  output.addVideoTrack(video, { frameRate: FRAMES_PER_SECOND, maximumPacketCount: frameCount });
  output.addAudioTrack(audio, { maximumPacketCount: packetCount });
  output.setMetadataTags({ creationTime: null });
  await output.start();

  async function copyAudioUntil(seconds: number): Promise<void> {
    for (; packet && packet.timestamp < seconds; packet = await packets.getNextPacket(packet)) {
      await audio.add(packet, { decoderConfig });
    }
  }

  let frame = 0;
  return {
    async addFrame(pixels) {
      const sample = new VideoSample(
        new VideoFrame(pixels, {
          format: "RGBX",
          codedWidth: VIDEO_SIDE,
          codedHeight: VIDEO_SIDE,
          timestamp: (frame * 1e6) / FRAMES_PER_SECOND,
          duration: 1e6 / FRAMES_PER_SECOND,
        }),
      );
      await video.add(sample).finally(() => sample.close());
      await copyAudioUntil(++frame / FRAMES_PER_SECOND);
    },

    async finish() {
      await copyAudioUntil(Infinity);
      await output.finalize();
      await file.close();
    },

    async moveTo(path) {
      const { folder: to, name } = splitPath(path);
      await draft.move(await openFolder(to), name);
      moved = true;
    },

    async close() {
      if (moved) return;
      // Either may have failed already, and the draft has to go all the same.
      await Promise.allSettled([output.state === "started" && output.cancel()]);
      await Promise.allSettled([file.abort()]);
      await folder.removeEntry(draftName);
    },
  };
}
