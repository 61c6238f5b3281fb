import { planItems } from '../../../src/core/reel/items';
import type { SourceFile } from '../../../src/core/source';
import type { ExportRequest } from '../../../src/media/engine';
import { toBase64 } from '../../../src/media/phone/base64';
import type { AudioRequest, VideoRequest } from '../../../src/media/phone/binding';
import { videoPart } from '../../../src/media/phone/shots';
import { audioParts } from '../../../src/media/phone/stretches';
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

/** A second of `FILE`, a still of half a second, and another second. */
export function withStill(): ExportRequest {
  const [before, after] = [1000, 2000].map((startMs) => ({ startMs, endMs: startMs + 1000 }));
  const spans = [before!, { startMs: 2000, endMs: 2001, holdMs: 500 }, after!];
  const sources = spans.map((span) => ({ ...span, file: FILE, offsetMs: 0, projectId: 'p' }));
  return { ...requestFor(sources, TARGET), items: planItems(sources, FILE) };
}

export const withCuts = (
  cuts: readonly (readonly [startMs: number, endMs: number])[],
  change: Change = {},
): ExportRequest =>
  requestFor(
    cuts.map(([startMs, endMs]) => ({ startMs, endMs, file: FILE, offsetMs: 0 })),
    TARGET,
    change,
  );

/** A whole reel's picture as one native request. Each item has a frame at its start, unless given others. */
export function videoOf(request: ExportRequest, frames: readonly number[][] = []): VideoRequest {
  const pieces = request.items.map((item, n) => ({
    item,
    uri: item.file.uri,
    reel: item.reel,
    frameMs: frames[n] ?? [item.startMs],
  }));
  const { reel: _, boards, ...part } = videoPart(request, pieces);
  const encoded = boards.map((board) => ({ ...board, png: toBase64(board.png) }));
  return { ...part, targetUri: TARGET, boards: encoded };
}

/** The first part of a reel's sound, without the silence after the reel's end. */
export function audioOf({ items }: ExportRequest): AudioRequest {
  const [part] = audioParts(items, new Map([[FILE.uri, FILE.uri]]));
  return { targetUri: TARGET, bitrate: 160_000, stretches: part!.stretches.slice(0, items.length) };
}
