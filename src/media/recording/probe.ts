import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { EncodedPacketSink } from 'mediabunny';
import { LIMITS } from '../../core/limits';
import type { MediaInfo } from '../../core/source';
import type { Span } from '../../core/span';
import { badFile } from './failures';
import { listPackets } from './frame-index';
import { trackTime, type Recording } from './recording';

const HEAD_BYTES = 2 ** 20;
/** The frame rate is averaged over this much, since some containers must be read to be counted. */
const RATE_SAMPLE_MS = 30_000;
/** Probing needs no more of the index than this, and its two ends. */
export const PROBED_SPAN: Span = { startMs: 0, endMs: RATE_SAMPLE_MS };

function checkLimits({ name, durationMs, periods }: Recording): void {
  if (durationMs > LIMITS.durationMs) throw badFile({ id: 'fileTooLong', name, durationMs });
  for (const { width, height, config } of periods) {
    const sides = [width, height, config.codedWidth ?? 0, config.codedHeight ?? 0];
    if (Math.max(...sides) <= LIMITS.pictureSide) continue;
    throw badFile({ id: 'pictureTooLarge', name, width, height });
  }
}

async function frameRate({ periods: [period], durationMs }: Recording): Promise<number> {
  const first = await new EncodedPacketSink(period.video).getFirstPacket({ metadataOnly: true });
  const untilS = Math.max(first?.timestamp ?? 0, trackTime(period, 0)) + RATE_SAMPLE_MS / 1000;
  const times = (await listPackets(period, first, untilS))
    .map(({ timestamp }) => timestamp)
    .filter((time) => time <= untilS)
    .sort((a, b) => a - b);
  const spanS = (times[times.length - 1] ?? 0) - (times[0] ?? 0);
  const fps = spanS > 0 ? (times.length - 1) / spanS : 1000 / durationMs;
  return Number(fps.toPrecision(5));
}

export async function probe(recording: Recording): Promise<MediaInfo> {
  checkLimits(recording);
  const { durationMs, width, height, sounds, file, recordedAt, timecode, notes } = recording;
  return {
    durationMs,
    fps: await frameRate(recording),
    width,
    height,
    hasSound: sounds.length > 0,
    size: file.size,
    modifiedAt: file.modifiedAt,
    recordedAt,
    ...(timecode && { timecode }),
    ...(notes.length > 0 && { notes }),
    headHash: bytesToHex(sha256(await file.read(0, Math.min(file.size, HEAD_BYTES)))),
  };
}
