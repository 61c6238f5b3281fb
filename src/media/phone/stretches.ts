import type { ReelItem } from '../../core/reel/items';
import { intersect, lengthOf, type Span } from '../../core/span';
import type { Stretch } from './binding';
import { fileMsOf } from './pieces';

/*
 * Sound is encoded in parts too, which have to join without a gap. AAC packets are 1024 samples, so
 * at 48 kHz a packet begins every 64 ms. Parts that begin on that grid have packets that line up
 * with those of one long encoding. Each is encoded with a margin, whose packets are then dropped,
 * because an encoder's first and last packets fade from and to silence.
 */
const GRID_MS = 64;
const PART_MS = 1000 * GRID_MS;
const MARGIN_MS = 4 * GRID_MS;

export interface AudioPart {
  /** What it gives to the reel. */
  readonly reel: Span;
  /** The moment of the reel at which the stretches begin, margin included. */
  readonly fromMs: number;
  readonly stretches: readonly Stretch[];
}

const silence = (lengthMs: number): Stretch => ({
  uri: '',
  startMs: 0,
  endMs: lengthMs,
  fadeInMs: 0,
  fadeOutMs: 0,
});

function stretchOf(item: ReelItem, heard: Span, uri: string): Stretch {
  if (item.kind === 'still' || !item.file.hasSound) return silence(lengthOf(heard));
  return {
    uri,
    startMs: fileMsOf(item, heard.startMs),
    endMs: fileMsOf(item, heard.endMs),
    fadeInMs: heard.startMs === item.reel.startMs ? item.fadeInMs : 0,
    fadeOutMs: heard.endMs === item.reel.endMs ? item.fadeOutMs : 0,
  };
}

/** The reel's sound; none if no file has any. `uris` holds what `locate` gave for each file. */
export function audioParts(
  items: readonly ReelItem[],
  uris: ReadonlyMap<string, string>,
): AudioPart[] {
  if (!items.some(({ file }) => file.hasSound)) return [];
  const durationMs = items.at(-1)!.reel.endMs;
  return Array.from({ length: Math.ceil(durationMs / PART_MS) }, (_, n) => {
    const reel = { startMs: n * PART_MS, endMs: Math.min(durationMs, (n + 1) * PART_MS) };
    const encoded = {
      startMs: Math.max(0, reel.startMs - MARGIN_MS),
      endMs: reel.endMs + MARGIN_MS,
    };
    const stretches = items.flatMap((item) => {
      const heard = intersect(item.reel, encoded);
      return heard ? [stretchOf(item, heard, uris.get(item.file.uri)!)] : [];
    });
    if (encoded.endMs > durationMs) stretches.push(silence(encoded.endMs - durationMs));
    return { reel, fromMs: encoded.startMs, stretches };
  });
}
