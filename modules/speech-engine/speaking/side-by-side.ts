/**
 * Threads that share one run hand each other every block of the signal, which is slow between
 * caches. So a long text's phrases go through the generator two at a time, each in its own lane.
 * To leave memory for two generators, the whole text takes three passes, with one program loaded.
 */
import { LANES, type PortData, type RunProgram } from "../graph/program";
import { sum } from "../vectors";
import { cutIntoPhrases, joinPhrases } from "./phrases";
import { DECODE_BACK, DECODE_FRONT } from "./programs";
import { finishUtterance, planUtterance, type Say } from "./utter";

/** In tokens. A shorter text does not make up the second or so that the lanes cost. */
export const WORTH_LANES = 1000;

/** Each pass's share of the time. */
const SHARES = { plan: 0.15, front: 0.1, back: 0.75 };

/** No chunk is whole until late, so progress counts the chunks that the work so far amounts to. */
export const sayInLanes: Say = async ({ run, release }, script, take, onDone) => {
  let done = 0;
  const advance = (share: number): void => onDone(Math.floor((done += share) * script.length));
  async function eachInTurn<In, Out>(
    share: number,
    items: In[],
    work: (item: In) => Promise<Out>,
  ): Promise<Out[]> {
    const results = [];
    for (const item of items) {
      results.push(await work(item));
      advance(share / items.length);
    }
    return results;
  }

  const utterances = await eachInTurn(SHARES.plan, script.flat(), async (tokens) => {
    const { feed, thinning } = await planUtterance(run, tokens, take);
    return { phrases: cutIntoPhrases(feed, thinning.heard), thinning };
  }).finally(release);

  const feeds = await eachInTurn(
    SHARES.front,
    utterances.flatMap(({ phrases }) => phrases),
    async ({ feed }) => ({ ...feed, ...(await run(DECODE_FRONT, feed)) }),
  ).finally(release);

  const onPhrase = (share: number): void => advance(SHARES.back * share);
  const decoded = await generateInLanes(run, feeds, onPhrase).finally(release);

  const finished: Float32Array[] = [];
  for (const { phrases, thinning } of utterances) {
    const samples = joinPhrases(phrases, decoded.splice(0, phrases.length));
    finished.push(await finishUtterance(run, samples, thinning, take.voice));
  }
  onDone(script.length);
  return script.map((pieces) => finished.splice(0, pieces.length));
};

/** The samples of each phrase, which are the same from either lane. */
export async function generateInLanes(
  run: RunProgram,
  feeds: PortData<typeof DECODE_BACK.inputs>[],
  onPhrase: (share: number) => void,
): Promise<Float32Array[]> {
  const frames = feeds.map(({ weights }) => weights.length);
  const waiting = [...feeds.keys()].sort((a, b) => frames[a] - frames[b]);
  const decoded: Float32Array[] = [];
  try {
    await Promise.all(
      LANES.map(async (lane) => {
        while (waiting.length > 0) {
          // A lane keeps the memory that its longest phrase took, so one works from each end.
          const i = lane === 0 ? waiting.pop()! : waiting.shift()!;
          decoded[i] = (await run(DECODE_BACK, feeds[i], lane)).samples;
          onPhrase(frames[i] / sum(frames));
        }
      }),
    );
    return decoded;
  } finally {
    // If one lane fails, the other stops too.
    waiting.length = 0;
  }
}
