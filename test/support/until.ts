import type { ReadonlyStore } from "@shared/store";

/** The first state of the store that passes, however briefly it lasts. */
export function until<State>(
  store: ReadonlyStore<State>,
  passes: (state: State) => boolean,
): Promise<State> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Never ${passes}. It is ${JSON.stringify(store.getState())}`)),
      30_000,
    );
    const check = (state: State) => {
      if (!passes(state)) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(state);
    };
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });
}
