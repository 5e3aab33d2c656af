import { Buffer } from "node:buffer";
import { writeFileSync } from "node:fs";

import { measureJpeg } from "../../shared/media/jpeg-size";
import type { Platform } from "../../shared/platform";
import { pixelsOf, soundOf, streamsOf } from "../video/mp4";
import { photo, PLACE, quarters, withExif } from "../voices/photos";

type Adapters = Pick<Platform, "files" | "videoTools" | "pickers">;

interface Clause<Answer> {
  name: string;
  /** It is sent to a browser as text, so it may use nothing from outside itself. */
  run(given: Adapters & ReturnType<typeof createPhotos>): Promise<Answer>;
  /** Runs in Node, where FFmpeg is. `scratch` is a path to write to. */
  observe(answer: Answer, scratch: string): unknown;
  expected: unknown;
}

const clause = <Answer>(given: Clause<Answer>) => given as Clause<unknown>;
const asItIs = (answer: unknown) => answer;

const UNREADABLE = "UserError: This picture could not be opened. Choose another.";

/** Each is red on the left and blue on the right, as it is stored. */
export const createPhotos = () => ({ small: photo(64, 48), turned: withExif(photo(400, 300)) });

/** Writes what the clauses read: a quarter of a second of silence, then as much of a tone. */
export async function writeSpeech({
  files,
  audioEncoder,
}: Pick<Platform, "files" | "audioEncoder">) {
  const samples = Float32Array.from({ length: 12_000 }, (_, at) =>
    at < 6000 ? 0 : 0.5 * Math.sin(at / 5),
  );
  await files.write("audio/speech.m4a", await audioEncoder.encodeM4a(samples, 24_000));
}

/** What `VideoTools` and the picture `Pickers` do: the phone's under Jest, the browser's in Chromium. */
export const MEDIA_CONTRACT = [
  clause({
    name: "levels come 48 to a second, each the RMS of its own stretch",
    run: ({ videoTools }) => videoTools.measureLevels("audio/speech.m4a"),
    observe: (levels) => [2, 10, 13, 22].map((at) => Math.round(levels[at] * 20) / 20),
    expected: [0, 0, 0.35, 0.35],
  }),
  clause({
    name: "a video has the painter's frames in their colours and the M4A's sound, and replaces the last",
    async run({ files, videoTools, small }) {
      await files.write("video/made.mp4", Uint8Array.of(1));
      const before = await files.uri("video/made.mp4");
      const captions = [{ text: "Hello", startMs: 0, endMs: 500 }];
      const scene = { picture: small, captions, levels: [], durationMs: 500 };
      const painter = await videoTools.openPainter(scene);
      const writer = await videoTools.openWriter("audio/speech.m4a", 12);
      for (let frame = 0; frame < 12; frame++) {
        await writer.addFrame(painter.pixelsAt((frame * 1000) / 24));
      }
      await writer.finish();
      await writer.moveTo("video/made.mp4");
      await writer.close();
      painter.close();
      const after = await files.uri("video/made.mp4");
      return {
        video: await files.read("video/made.mp4"),
        audio: await files.read("audio/speech.m4a"),
        // An object URL is of the file as it was.
        opensAnew: after.startsWith("file:") || after !== before,
      };
    },
    observe({ video, audio, opensAnew }, scratch) {
      writeFileSync(scratch, audio);
      const speech = soundOf(scratch);
      writeFileSync(scratch, video);
      const [{ codec_name, width, height, nb_frames }] = streamsOf(scratch);
      const corners = [0, 1078].flatMap((x) => pixelsOf(scratch, 0, `crop=2:2:${x}:0`).slice(0, 1));
      const caption = pixelsOf(scratch, 0, "crop=300:100:390:760");
      return {
        stream: [codec_name, width, height, nb_frames],
        corners: corners.map((pixel) => pixel.map((value) => Math.round(value / 255))),
        hasCaption: caption.filter((pixel) => Math.min(...pixel) > 200).length > 500,
        sameSound: soundOf(scratch).equals(speech),
        opensAnew,
      };
    },
    expected: {
      stream: ["h264", 1080, 1080, "12"],
      corners: [
        [1, 0, 0],
        [0, 0, 1],
      ],
      hasCaption: true,
      sameSound: true,
      opensAnew: true,
    },
  }),
  clause({
    name: "a writer that is given up, or that has no audio, leaves no draft",
    async run({ files, videoTools }) {
      await files.remove("video");
      const writer = await videoTools.openWriter("audio/speech.m4a", 12);
      await writer.addFrame(new Uint8Array(1080 * 1080 * 4));
      await writer.close();
      const [{ status }] = await Promise.allSettled([videoTools.openWriter("audio/none.m4a", 1)]);
      return [status, await files.list("video")];
    },
    observe: asItIs,
    expected: ["rejected", []],
  }),
  clause({
    name: "a poster is a JPEG of a whole frame, and a picture that is none is refused",
    async run({ videoTools }) {
      const scene = { picture: null, captions: [], levels: [0.5], durationMs: 500 };
      const painter = await videoTools.openPainter(scene);
      const poster = painter.poster();
      painter.close();
      const refusal = videoTools.openPainter({ ...scene, picture: Uint8Array.of(1, 2, 3) });
      return { poster, refusal: await refusal.then(() => "", String) };
    },
    observe: ({ poster, refusal }) => [
      measureJpeg(Buffer.from(poster.replace("data:image/jpeg;base64,", ""), "base64")),
      refusal,
    ],
    expected: [{ width: 1080, height: 1080 }, UNREADABLE],
  }),
  clause({
    name: "a photo is redrawn upright, square and small, without its metadata",
    run: ({ pickers, turned }) => pickers.redrawPicture(turned, 256),
    observe: (jpeg) => [measureJpeg(jpeg), quarters(jpeg), Buffer.from(jpeg).includes(PLACE)],
    expected: [{ width: 256, height: 256 }, ["red", "red", "blue", "blue"], false],
  }),
  clause({
    name: "a small photo is not enlarged, and one that cannot be decoded is refused",
    run: async ({ pickers, small }) => ({
      jpeg: await pickers.redrawPicture(small, 256),
      refusal: await pickers.redrawPicture(small.slice(0, 20), 256).then(() => "", String),
    }),
    observe: ({ jpeg, refusal }) => [measureJpeg(jpeg), refusal],
    expected: [{ width: 48, height: 48 }, UNREADABLE],
  }),
];
