import type { SourceFile } from '../../../src/core/source';
import type { ExportRequest } from '../../../src/media/engine';
import type { ReelRequest } from '../../../src/media/phone/binding';
import { planReel } from '../../../src/media/phone/shots';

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

export const REQUEST: ExportRequest = {
  pieces: [],
  width: 1920,
  height: 1080,
  bitrate: 8e6,
  overlay: null,
  pan: null,
  chapters: [],
  fast: false,
  targetUri: 'file:///reel.mp4',
};

/** The native request for cuts of `FILE`. Each has a frame at its start, unless it says otherwise. */
export function plan(
  cuts: readonly (readonly [startMs: number, endMs: number, firstFrameMs?: number])[],
  changes: Partial<ExportRequest> = {},
): ReelRequest {
  const pieces = cuts.map(([startMs, endMs, firstFrameMs = startMs]) => ({
    ...{ startMs, endMs, firstFrameMs },
    ...{ file: FILE, uri: FILE.uri, offsetMs: 0 },
  }));
  return planReel({ ...REQUEST, ...changes }, pieces);
}
