/**
 * What the speaker reads: about 25 s, with every sound of English. Most of them are in the first
 * sentence, which is all that a 5 s take holds.
 */
export const PASSAGE =
  "Each day, just as the shops open, a young bird with a huge voice calls loudly through my garden. " +
  "She is no bigger than a thumb, yet her song is a pleasure that could fill a church. " +
  "I put down my book, make coffee, and watch her hop along the fence. " +
  "Where does she find the air? " +
  "Nobody knows, but I am always glad to hear it.";
