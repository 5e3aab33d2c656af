import type { IconName } from "@/components/icon";

import texts from "./licence-texts.json";

export interface Licence {
  icon: IconName;
  title: string;
  credit: string;
  terms: string;
  /** What Hushwren uses it for, and how it was changed. */
  use: string;
  paragraphs: string[];
}

export const LICENCES: Licence[] = [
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
  {
    icon: "type",
    title: "Nunito",
    credit: "The Nunito Project Authors",
    terms: "SIL Open Font License 1.1",
    use: "The typeface of titles and buttons.",
    paragraphs: texts.nunito,
  },
];
