import type { Thumbnails } from './contract';

const KEPT_PICTURES = 600;

export interface QueuedThumbnails extends Thumbnails {
  /** The picture if it has been captured already, with no wait. */
  peek(uri: string, timeMs: number, height: number): string | null;
}

const keyOf = (uri: string, timeMs: number, height: number): string => [uri, timeMs, height].join();

/** Captures one picture at a time, since each takes a decoder, and remembers the latest. */
export function queueThumbnails(
  capture: (uri: string, timeMs: number, height: number) => Promise<string>,
): QueuedThumbnails {
  const pictures = new Map<string, string>();
  let turn: Promise<unknown> = Promise.resolve();
  return {
    peek: (uri, timeMs, height) => pictures.get(keyOf(uri, timeMs, height)) ?? null,
    async at(uri, timeMs, height, signal) {
      const key = keyOf(uri, timeMs, height);
      const make = async (): Promise<void> => {
        if (signal?.aborted || pictures.has(key)) return;
        pictures.set(key, await capture(uri, timeMs, height));
        const [oldest = key] = pictures.keys();
        if (pictures.size > KEPT_PICTURES) pictures.delete(oldest);
      };
      if (!pictures.has(key)) await (turn = turn.then(make).catch(() => undefined));
      return pictures.get(key) ?? null;
    },
  };
}
