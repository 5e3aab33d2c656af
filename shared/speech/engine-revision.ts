/**
 * The second part of the model's version. It rises whenever a change to our code changes the audio
 * for some voice, text and seed. The download and fingerprints never depend on it.
 */
export const ENGINE_REVISION = 3;
