import type { StoreApi } from "zustand/vanilla";

/** State that screens read with zustand's `useStore`, and that only its service changes. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  "getState" | "getInitialState" | "subscribe"
>;
