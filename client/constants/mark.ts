/** The logo mark: a round wren whose cocked tail is three waveform bars. */

/** The side of the square in which `MARK_PATH` is drawn. */
export const MARK_SIZE = 100;

const BODY =
  "M17 56C30 56 37.5 51 41.5 40.5C45.2 30.5 52.5 24 62.5 24C70.5 24 77 28.2 80.2 34.8" +
  "L94.4 35.6Q95.8 35.9 94.6 36.7L83.2 43.2C83.7 45.7 84 48.3 84 51C84 70 69.5 84 51 84" +
  "C34 84 19.8 72.5 17 56Z";

// These two wind against the body, so they are holes under either fill rule.
const EYE = "M67.3 37a2.7 2.7 0 0 0 5.4 0a2.7 2.7 0 0 0-5.4 0Z";
const WING = "M29 64C44 75 66.5 70 63.5 50C61.5 65.5 46 69.5 29 64Z";

const TAIL = [
  "M13.4 50.4L4.6 19.6A3.2 3.2 0 0 1 10.8 17.9L19.6 48.6A3.2 3.2 0 0 1 13.4 50.4Z",
  "M22.1 48.3L15.9 26.7A3.2 3.2 0 0 1 22.1 25L28.3 46.5A3.2 3.2 0 0 1 22.1 48.3Z",
  "M29.8 42.6L27.1 33.2A3.2 3.2 0 0 1 33.3 31.5L36 40.8A3.2 3.2 0 0 1 29.8 42.6Z",
];

/** SVG path data, which react-native-svg, resvg and Skia all read. */
export const MARK_PATH = [BODY, EYE, WING, ...TAIL].join("");
