/** Arithmetic on short arrays. Anything as long as audio belongs in a graph. */

export function sum(values: Float32Array | number[]): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

export function weightedMean(vectors: Float32Array[], weights: ArrayLike<number>): Float32Array {
  const total = sum(Array.from(weights));
  const mean = new Float32Array(vectors[0].length);
  vectors.forEach((vector, v) => {
    for (let i = 0; i < mean.length; i++) mean[i] += (vector[i] * weights[v]) / total;
  });
  return mean;
}

export function evenMean(vectors: Float32Array[]): Float32Array {
  return weightedMean(
    vectors,
    vectors.map(() => 1),
  );
}

/** A flat matrix's rows, as views. */
export function rowsOf(matrix: Float32Array, width: number): Float32Array[] {
  return Array.from({ length: matrix.length / width }, (_, i) =>
    matrix.subarray(i * width, (i + 1) * width),
  );
}

export function concatenate(parts: Float32Array[]): Float32Array {
  const joined = new Float32Array(sum(parts.map((part) => part.length)));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

export function floatsOf(bytes: Uint8Array): Float32Array {
  // Copied, since a float array must start at a multiple of four bytes.
  return new Float32Array(new Uint8Array(bytes).buffer);
}
