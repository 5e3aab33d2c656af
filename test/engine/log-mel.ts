const [SIZE, HOP, BANDS, RATE] = [512, 256, 40, 24_000];
const mel = (hertz) => Math.log(1 + hertz / 700);
const COS = Float64Array.from({ length: SIZE }, (_, i) => Math.cos((2 * Math.PI * i) / SIZE));

/** Band levels in decibels for each frame, by a plain DFT that shares nothing with the engine. */
function logMel(samples) {
  const frames = [];
  for (let start = 0; start + SIZE <= samples.length; start += HOP) {
    const frame = COS.map((cos, n) => samples[start + n] * (1 - cos));
    const bands = new Float64Array(BANDS);
    for (let bin = 1; bin < SIZE / 2; bin++) {
      let [real, imaginary] = [0, 0];
      for (let n = 0; n < SIZE; n++) {
        real += frame[n] * COS[(bin * n) % SIZE];
        imaginary += frame[n] * COS[(bin * n + SIZE / 4) % SIZE];
      }
      bands[Math.floor((BANDS * mel((bin * RATE) / SIZE)) / mel(RATE / 2))] +=
        real ** 2 + imaginary ** 2;
    }
    frames.push(...bands.map((power) => 10 * Math.log10(power + 1e-5)));
  }
  return frames;
}

/** The mean difference between two signals' log-mel spectra, in decibels. */
export function logMelDistance(a, b) {
  const [first, second] = [logMel(a), logMel(b)];
  return first.reduce((sum, level, i) => sum + Math.abs(level - second[i]), 0) / first.length;
}
