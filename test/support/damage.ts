import { readFileSync, writeFileSync } from 'node:fs';
import type { Span } from '../../src/core/span';
import { readPackets } from './ffmpeg';

/** Enough to leave a packet's length and its slice header standing. */
const HEADER_BYTES = 9;

/**
 * Copies a video with the frames of a span ruined: `wiped` as by a bad card, or `scrambled` within
 * intact headers, which only a decoder can notice.
 */
export function damageFrames(
  from: string,
  to: string,
  span: Span,
  kind: 'wiped' | 'scrambled',
): string {
  const bytes = readFileSync(from);
  for (const { timeS, position, size } of readPackets(from)) {
    if (timeS * 1000 < span.startMs || timeS * 1000 >= span.endMs) continue;
    if (kind === 'wiped') bytes.fill(0, position, position + size);
    else bytes.fill(0xfb, position + HEADER_BYTES, position + size);
  }
  writeFileSync(to, bytes);
  return to;
}
