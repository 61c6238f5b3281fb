import { planItems } from '../../../src/core/reel/items';
import type { SourceFile } from '../../../src/core/source';
import type { ReelRequest } from '../../../src/media/phone/binding';
import { nativeReel } from '../../../src/media/phone/shots';
import { requestFor, type Change } from '../../media/export-witness';

export const FILE: SourceFile = {
  uri: 'file:///match.mp4',
  name: 'match.mp4',
  durationMs: 600_000,
  fps: 30,
  width: 1920,
  height: 1080,
  hasSound: true,
  size: 1,
  modifiedAt: 0,
  recordedAt: null,
  headHash: '',
};

export const TARGET = 'file:///reel.mp4';

/** The native request for a second of `FILE`, a still of half a second, and another second. */
export function planWithStill(): ReelRequest {
  const [before, after] = [1000, 2000].map((startMs) => ({ startMs, endMs: startMs + 1000 }));
  const spans = [before!, { startMs: 2000, endMs: 2001, holdMs: 500 }, after!];
  const sources = spans.map((span) => ({ ...span, file: FILE, offsetMs: 0, projectId: 'p' }));
  const located = planItems(sources, FILE).map((item) => ({
    ...item,
    uri: FILE.uri,
    frameMs: item.startMs,
  }));
  return nativeReel(requestFor(sources, TARGET), located).request;
}

/** The native request for cuts of `FILE`. Each has a frame at its start, unless it says otherwise. */
export function plan(
  cuts: readonly (readonly [startMs: number, endMs: number, firstFrameMs?: number])[],
  change: Change = {},
): ReelRequest {
  const pieces = cuts.map(([startMs, endMs]) => ({ startMs, endMs, file: FILE, offsetMs: 0 }));
  const request = requestFor(pieces, TARGET, change);
  const located = request.items.map((item, n) => ({
    ...item,
    uri: FILE.uri,
    frameMs: cuts[n]![2] ?? item.startMs,
  }));
  return nativeReel(request, located).request;
}
