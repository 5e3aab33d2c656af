import type { IconName } from "@/components/icon";

import texts from "./licence-texts.json";
import libraries from "./libraries.json";

export interface Licence {
  icon: IconName;
  title: string;
  credit?: string;
  terms: string;
  /** What Hushwren uses it for, and how it was changed. */
  use: string;
  paragraphs: string[];
}

const SPEECH: Licence[] = [
  {
    icon: "cpu",
    title: "Kokoro-82M",
    credit: "hexgrad",
    terms: "Apache 2.0",
    use: "The speech model and the built-in voices. The voices were packed and given new names.",
    paragraphs: texts.apache,
  },
  {
    icon: "book-open",
    title: "misaki",
    credit: "hexgrad",
    terms: "Apache 2.0",
    use: "American and British pronunciations. They were filtered, corrected and packed, and used to train the reading of other words.",
    paragraphs: texts.apache,
  },
  {
    icon: "book",
    title: "CMU Pronouncing Dictionary",
    credit: "Carnegie Mellon University",
    terms: "BSD 2-Clause",
    use: "More American pronunciations. They were filtered, brought to one notation and packed, and used to train the reading of other words.",
    paragraphs: texts.cmudict,
  },
  {
    icon: "shuffle",
    title: "Wikipedia Homograph Data",
    credit: "Google Inc.",
    terms: "Apache 2.0",
    use: "Used to train the choice between words that are spelled alike and said differently. The app holds none of its sentences.",
    paragraphs: texts.apache,
  },
  {
    icon: "mic",
    title: "LibriSpeech",
    credit: "Vassil Panayotov",
    terms: "CC BY 4.0",
    use: "Used to train the classes of speech sounds that cloning relies on. The app holds none of its recordings.",
    paragraphs: [
      "LibriSpeech (c) 2014 Vassil Panayotov, openslr.org/12.",
      "Licensed under the Creative Commons Attribution 4.0 International License, creativecommons.org/licenses/by/4.0, and offered as it is, without warranties.",
    ],
  },
];

const LETTERING: Licence[] = [
  {
    icon: "type",
    title: "Nunito",
    credit: "The Nunito Project Authors",
    terms: "SIL Open Font License 1.1",
    use: "The typeface of titles and buttons.",
    paragraphs: texts.nunito,
  },
  {
    icon: "feather",
    title: "Feather",
    credit: "Cole Bemis",
    terms: "MIT",
    use: "The thin icons.",
    paragraphs: ["Copyright (c) 2014-2017 Cole Bemis", ...texts.mit],
  },
  {
    icon: "dice",
    title: "Ionicons",
    credit: "Ionic",
    terms: "MIT",
    use: "The dice, and the filled icons.",
    paragraphs: ["Copyright (c) 2016 Drifty (http://drifty.com/)", ...texts.mit],
  },
];

/** What the best-known libraries call themselves, by their first package. They come first. */
const TITLES: Partial<Record<string, string>> = {
  "onnxruntime-common": "ONNX Runtime",
  react: "React and React Native",
  expo: "Expo",
  "@react-navigation/core": "React Navigation",
  "@shopify/react-native-skia": "React Native Skia",
  mediabunny: "Mediabunny",
};

function describe({ packages, terms, source, paragraphs }: (typeof libraries)[number]): Licence {
  const use = `The code of ${packages.join(", ")}.${source ? ` Its source is at ${source}` : ""}`;
  // A line may break after the scope.
  const title = TITLES[packages[0]] ?? packages[0].replace("/", "/\u200b");
  return { icon: "package", title, terms, use, paragraphs };
}

const SKIA: Licence = {
  icon: "package",
  title: "Skia",
  credit: "Google Inc.",
  terms: "BSD-3-Clause",
  use: "Draws the frames of videos.",
  paragraphs: texts.skia,
};

/** By the titles of their groups. */
export const LICENCES: Record<string, Licence[]> = {
  Speech: SPEECH,
  "Type and icons": LETTERING,
  "Main libraries": [
    ...libraries.filter(({ packages }) => TITLES[packages[0]]).map(describe),
    SKIA,
  ],
  "Other libraries": libraries.filter(({ packages }) => !TITLES[packages[0]]).map(describe),
};
