export interface Example {
  /** For each choice, the keys of the weights whose sum is its score. */
  keys: number[][];
  answer: number;
  weight: number;
}

const ROUNDS = 150;
const LEARNING_RATE = 0.3;
const L2_PENALTY = 0.15;

/** Multinomial logistic regression by AdaGrad on the whole set, so no order or seed matters. */
export function fitWeights(examples: Example[]): Map<number, number> {
  const keys = [...new Set(examples.flatMap((example) => example.keys.flat()))];
  const slots = new Map(keys.map((key, slot) => [key, slot]));
  const choices = examples.map((example) =>
    example.keys.map((list) => list.map((key) => slots.get(key) as number)),
  );
  const weights = new Float64Array(keys.length);
  const squares = new Float64Array(keys.length).fill(1);
  for (let round = 0; round < ROUNDS; round++) {
    const gradient = weights.map((weight) => L2_PENALTY * weight);
    examples.forEach(({ answer, weight }, example) => {
      const odds = choices[example].map((list) =>
        Math.exp(list.reduce((sum, slot) => sum + weights[slot], 0)),
      );
      const total = odds.reduce((sum, value) => sum + value);
      choices[example].forEach((list, choice) => {
        const error = weight * (odds[choice] / total - Number(choice === answer));
        for (const slot of list) gradient[slot] += error;
      });
    });
    gradient.forEach((slope, slot) => {
      squares[slot] += slope * slope;
      weights[slot] -= (LEARNING_RATE * slope) / Math.sqrt(squares[slot]);
    });
  }
  return new Map(keys.map((key, slot) => [key, weights[slot]]));
}
