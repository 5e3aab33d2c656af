export interface AudioEncoder {
  /** A whole M4A file of mono samples. Equal samples give equal bytes. */
  encodeM4a(samples: Float32Array, sampleRate: number): Promise<Uint8Array>;
}
