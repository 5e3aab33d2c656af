import type { Graph } from "../graph/graph";
import type { Value } from "../graph/value";

/** Outputs in one tile. With more, the transforms cost what the smaller products save. */
export const TILE = 12;

/**
 * The matrices that convolve one tile with few multiplications:
 * `output * ((filter * taps) .* (input * samples))`.
 */
interface ToomCook {
  /** [products, TILE + taps - 1] */
  input: number[][];
  /** [products, taps] */
  filter: number[][];
  /** `filter`, for taps that are to count from the last. */
  reversedFilter: number[][];
  /** [TILE, products] */
  output: number[][];
}

/**
 * Where the polynomials are evaluated, chosen so that float32 keeps about four digits. Each of
 * `mirrored` stands for a, -a, 1/a and -1/a. An angle, in degrees, is a pair of conjugate points on
 * the unit circle, which costs three real products.
 */
const POINTS: Record<number, { real: number[]; mirrored: number[]; angles: number[] }> = {
  3: { real: [1, -1], mirrored: [0.16, 0.47, 0.75], angles: [] },
  7: { real: [1, -1], mirrored: [0.13, 0.37, 0.6, 0.81], angles: [] },
  11: { real: [0, Infinity, 1, -1], mirrored: [0.24, 0.46, 0.67, 0.84], angles: [90] },
};

const known = new Map<number, ToomCook>();

export function toomCookMatrix(graph: Graph, taps: number, name: keyof ToomCook): Value {
  return graph.matrix(toomCook(taps)[name], `Toom-Cook ${name} ${taps}`);
}

export function productsFor(taps: number): number {
  return toomCook(taps).filter.length;
}

function toomCook(taps: number): ToomCook {
  const matrices = known.get(taps) ?? derive(taps);
  known.set(taps, matrices);
  return matrices;
}

/** Finds `input` from Σp a[p,i] filter[p,j] input[p,l] = [i + j = l], by least squares. */
function derive(taps: number): ToomCook {
  const a = evaluations(taps, TILE);
  const filter = evaluations(taps, taps);
  const gram = a.map((_, p) => a.map((__, q) => dot(a[p], a[q]) * dot(filter[p], filter[q])));
  const target = a.map((row, p) =>
    sequence(TILE + taps - 1, (l) =>
      row.reduce((sum, x, i) => sum + x * (filter[p][l - i] ?? 0), 0),
    ),
  );
  return {
    input: solve(gram, target),
    filter,
    reversedFilter: filter.map((row) => [...row].reverse()),
    output: sequence(TILE, (i) => a.map((r) => r[i])),
  };
}

/** For each product, the unit row that evaluates a polynomial of `length` coefficients. */
function evaluations(taps: number, length: number): number[][] {
  const { real, mirrored, angles } = POINTS[taps];
  const atPoints = [...real, ...mirrored.flatMap((a) => [a, -a, 1 / a, -1 / a])].map((point) =>
    sequence(length, (j) => (point === Infinity ? Number(j === length - 1) : point ** j)),
  );
  const atAngles = angles.flatMap((degrees) =>
    [0, 60, 120].map((lead) =>
      sequence(length, (j) => Math.cos(((j * degrees + lead) * Math.PI) / 180)),
    ),
  );
  return [...atPoints, ...atAngles].map((row) => {
    const norm = Math.hypot(...row);
    return row.map((x) => x / norm);
  });
}

/** Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting. */
function solve(matrix: number[][], target: number[][]): number[][] {
  let rows = matrix.map((row, i) => [...row, ...target[i]]);
  for (let p = 0; p < rows.length; p++) {
    const pivot = rows[p].map((x) => x / rows[p][p]);
    rows = rows.map((row, i) => (i === p ? pivot : row.map((x, j) => x - row[p] * pivot[j])));
  }
  return rows.map((row) => row.slice(matrix.length));
}

function dot(a: number[], b: number[]): number {
  return a.reduce((sum, x, i) => sum + x * b[i], 0);
}

function sequence<T>(length: number, item: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => item(index));
}
