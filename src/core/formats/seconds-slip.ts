import { ReelError } from '../errors';
import type { Span } from '../span';

interface Times {
  readonly source: { readonly durationMs: number };
  readonly segments: readonly Span[];
}

/** Refuses an edit list whose times make sense only as seconds, which would give a blink of a reel. */
export function checkMilliseconds(name: string, list: Times, recordingMs: number): void {
  const recordingS = recordingMs / 1000;
  const hasLengthInSeconds =
    Math.abs(list.source.durationMs - recordingS) <= 1 && recordingMs - recordingS > 1000;
  const hasSegmentsInSeconds =
    list.segments.some(({ startMs, endMs }) => startMs < endMs) &&
    list.segments.every(({ startMs, endMs }) => endMs <= recordingS + 1 && endMs - startMs < 1000);
  if (!hasLengthInSeconds && !hasSegmentsInSeconds) return;
  throw new ReelError('invalid', { id: 'listInSeconds', name });
}
