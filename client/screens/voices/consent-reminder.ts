/** Shown before a card leaves the app, and before one comes in. */
export const CONSENT_REMINDER =
  "Only share or use a voice if you have the right and the speaker's consent.";
