import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** All of the engine's randomness. No graph draws its own, so a seed fixes every sample. */
export interface Random {
  /** Integers from 0 up to, but without, `limit`. */
  integers(count: number, limit: number): Int32Array;
  gaussians(count: number): Float32Array;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start from neighbouring states, which a jump scatters.
  generator.jump();
  const gaussian = (): number =>
    Math.sqrt(-2 * Math.log(1 - uniformFloat64(generator))) *
    Math.cos(2 * Math.PI * uniformFloat64(generator));
  return {
    integers: (count, limit) =>
      new Int32Array(count).map(() => uniformInt(generator, 0, limit - 1)),
    gaussians: (count) => new Float32Array(count).map(gaussian),
  };
}
