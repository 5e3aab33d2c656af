import { RefusalError, type ModelSource } from "./model-source";

interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  body: { getReader(): { read(): Promise<{ value?: Uint8Array }> } } | null;
}

/** What expo/fetch, the browser's fetch and Node's have in common. */
type StreamingFetch = (
  url: string,
  init: {
    method: string;
    headers: Record<string, string>;
    credentials: "omit";
    signal: AbortSignal;
  },
) => Promise<HttpResponse>;

const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

const isBusy = (status: number): boolean => status >= 500 || status === 408 || status === 429;

function requireSuccess({ status }: HttpResponse): void {
  if (status === 200 || status === PARTIAL_CONTENT) return;
  if (isBusy(status)) throw new Error(`HTTP ${status}`);
  throw new RefusalError(`HTTP ${status}`);
}

function offsetOf(response: HttpResponse): number {
  if (response.status !== PARTIAL_CONTENT) return 0;
  const start = /^bytes (\d+)-/.exec(response.headers.get("Content-Range") ?? "")?.[1];
  if (start === undefined) throw new RefusalError("a partial answer without its range");
  return Number(start);
}

export function createHttpModelSource(fetch: StreamingFetch): ModelSource {
  const request = (
    method: string,
    url: string,
    signal: AbortSignal,
    range?: string,
  ): Promise<HttpResponse> =>
    fetch(url, {
      method,
      // Sizes and offsets must count the file's own bytes, not those of a compressed copy.
      headers: { "Accept-Encoding": "identity", ...(range && { Range: range }) },
      credentials: "omit",
      signal,
    });

  return {
    async head(url, signal) {
      const response = await request("HEAD", url, signal);
      requireSuccess(response);
      const length = response.headers.get("Content-Length");
      return {
        size: length === null ? null : Number(length),
        acceptsRanges: response.headers.get("Accept-Ranges") !== "none",
      };
    },

    async fetchRange(url, from, signal) {
      let response = await request("GET", url, signal, from > 0 ? `bytes=${from}-` : undefined);
      if (response.status === RANGE_NOT_SATISFIABLE) response = await request("GET", url, signal);
      requireSuccess(response);
      const reader = response.body?.getReader();
      return {
        offset: offsetOf(response),
        read: async () => (await reader?.read())?.value ?? null,
      };
    },
  };
}
