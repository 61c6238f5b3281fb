import { ReelError } from '../../core/errors';
import type { Piece } from '../../core/source';
import { lengthOf, totalLength } from '../../core/span';
import type { Control, ExportRequest, ExportResult } from '../engine';
import { framesAround } from './frames';
import type { PhoneHost } from './host';
import { putIndexFirst } from './index-first';
import { planReel, type LocatedPiece } from './shots';

/** The part of the progress bar that goes to encoding. The rest goes to moving the index. */
const ENCODING_SHARE = 0.95;
const NOT_FAST = "A phone's own encoder makes every reel, so there is no faster way here.";

async function locatePiece(host: PhoneHost, piece: Piece, control: Control): Promise<LocatedPiece> {
  const uri = await host.locate(piece.file.uri);
  const [startMs, endMs] = [Math.ceil(piece.startMs), Math.ceil(piece.endMs)];
  const frames = await framesAround(host.call, uri, { startMs, endMs: startMs }, control);
  const firstFrameMs = frames.find((time) => time >= startMs) ?? Infinity;
  return { ...piece, startMs, endMs, uri, firstFrameMs };
}

export async function writeReel(
  host: PhoneHost,
  request: ExportRequest,
  { signal, onProgress }: Control,
): Promise<ExportResult> {
  const pieces: LocatedPiece[] = [];
  for (const piece of request.pieces.filter((span) => lengthOf(span) >= 1)) {
    pieces.push(await locatePiece(host, piece, { signal }));
  }
  if (!pieces.some(({ firstFrameMs, endMs }) => firstFrameMs < endMs)) {
    throw new ReelError('badFile', 'The recording has no picture in the kept clips.');
  }

  const reel = planReel(request, pieces);
  await host.call('writeReel', reel, {
    signal,
    onProgress: (share) => onProgress?.(ENCODING_SHARE * share),
  });

  const file = host.openFile(request.targetUri);
  try {
    await putIndexFirst(file, request.chapters, {
      signal,
      onProgress: (share) => onProgress?.(ENCODING_SHARE + (1 - ENCODING_SHARE) * share),
    });
    const notFastBecause = request.fast ? NOT_FAST : null;
    return { durationMs: totalLength(reel.shots), bytes: file.size, notFastBecause };
  } finally {
    file.close();
  }
}
