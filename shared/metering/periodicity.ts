/** A frame is averaged down to this many points: 4 kHz, which holds a voice's lowest harmonics. */
const POINTS = 200;
/** The period of a 60 Hz voice, in points. */
const LONGEST_PERIOD = 67;
/** The pole of a high-pass filter at about 100 Hz, which takes out DC and a room's rumble. */
const HIGH_PASS = 0.85;

function voiceBand(samples: Float32Array): Float32Array {
  const points = new Float32Array(POINTS);
  let previous = 0;
  for (let point = 0; point < POINTS; point++) {
    const from = Math.floor((point * samples.length) / POINTS);
    const to = Math.floor(((point + 1) * samples.length) / POINTS);
    let sum = 0;
    for (let i = from; i < to; i++) sum += samples[i];
    const mean = sum / Math.max(1, to - from);
    if (point > 0) points[point] = HIGH_PASS * points[point - 1] + mean - previous;
    previous = mean;
  }
  return points;
}

/**
 * How closely a 50 ms frame repeats itself at the pitch of a voice, from 0 to 1: the highest
 * normalised autocorrelation. About 13,000 multiplications, whatever the sample rate.
 */
export function measurePeriodicity(samples: Float32Array): number {
  const points = voiceBand(samples);
  let early = points.reduce((sum, x) => sum + x * x, 0);
  let late = early;
  let best = 0;
  // A low sound is like itself at any short lag, so only what comes after a first dip counts.
  let dipped = false;
  for (let lag = 1; lag <= LONGEST_PERIOD; lag++) {
    early -= points[POINTS - lag] ** 2;
    late -= points[lag - 1] ** 2;
    let product = 0;
    for (let i = lag; i < POINTS; i++) product += points[i] * points[i - lag];
    const likeness = product / Math.sqrt(early * late);
    dipped ||= likeness < 0;
    if (dipped && likeness > best) best = likeness;
  }
  points.fill(0);
  return Math.min(1, best);
}
