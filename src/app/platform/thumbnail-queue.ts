import type { Thumbnails } from './contract';

const KEPT_PICTURES = 600;

/** Captures one picture at a time, since each takes a decoder, and remembers the latest. */
export function queueThumbnails(
  capture: (uri: string, timeMs: number, height: number) => Promise<string>,
): Thumbnails {
  const pictures = new Map<string, string>();
  let turn: Promise<unknown> = Promise.resolve();
  return {
    async at(uri, timeMs, height, signal) {
      const key = [uri, timeMs, height].join();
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
