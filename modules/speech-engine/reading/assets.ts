export type ReadingAssetName = "lexicon-us" | "lexicon-gb" | "spelling-model" | "heteronyms";
