import type { FormatContext, Stream } from 'node-av/lib';
import { hasCode } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import type { Message } from '../../../core/messages';
import { badFile } from '../../recording/failures';
import type { ByteRange, OpenFile } from '../../recording/host';
import { findMatroskaFiles } from '../../recording/matroska';
import { findRecordings } from '../../transport-stream/joins';
import { openTransportStream } from '../../transport-stream/packets';
import { openDemuxer, secondsOf } from '../demuxer';
import { pictureStream, soundStream, type Input } from './tracks';

/** One recording in a file. Where files were joined end to end, each has its own streams and clock. */
export interface Part {
  readonly range: ByteRange;
  readonly demuxer: FormatContext;
  readonly picture: Stream;
  readonly sound?: Stream;
  readonly note?: Message;
  /** How long its header says that it is; zero if it does not say. */
  readonly statedS: number;
}

function statedLengthS(demuxer: FormatContext, picture: Stream): number {
  // FFmpeg scales an AVI's duration down to what is left of the file, but not its count of frames.
  const isAvi = demuxer.iformat?.name === 'avi';
  const lengthS = isAvi
    ? (secondsOf(picture, picture.nbFrames) ?? 0)
    : Number(demuxer.duration) / 1e6;
  // One that was written as a stream has a huge placeholder there.
  return isAvi && lengthS * 1000 > LIMITS.durationMs ? 0 : Math.max(0, lengthS);
}

async function describePart(demuxer: FormatContext, input: Input): Promise<Part> {
  await demuxer.findStreamInfo();
  const picture = await pictureStream(demuxer, input);
  const statedS = statedLengthS(demuxer, picture);
  const { stream: sound, note } = await soundStream(demuxer, input, statedS);
  return { range: input.range, demuxer, picture, sound, note, statedS };
}

async function joinedRanges(file: OpenFile, whole: FormatContext): Promise<ByteRange[]> {
  try {
    return whole.iformat?.name === 'mpegts'
      ? await findRecordings(await openTransportStream(file))
      : await findMatroskaFiles(file);
  } finally {
    file.release();
  }
}

/** Opens the recordings in a file, and counts those that are too damaged to have a picture. */
export async function openParts(
  file: OpenFile,
  path: string,
  onClose: (step: () => unknown) => void,
): Promise<{ parts: [Part, ...Part[]]; skipped: number }> {
  const { name } = file;
  const open = async (range?: ByteRange): Promise<FormatContext> => {
    const demuxer = await openDemuxer(path, range);
    if (!demuxer) throw badFile({ id: 'notConvertible', name });
    onClose(() => demuxer.closeInput());
    return demuxer;
  };
  const whole = await open();
  const ranges = await joinedRanges(file, whole);
  // So many breaks are a faulty clock and not joins. `JoinedClock` mends those as they come.
  if (ranges.length < 2 || ranges.length > LIMITS.files) {
    const range = { start: 0, end: file.size };
    return { parts: [await describePart(whole, { path, name, range })], skipped: 0 };
  }

  const [parts, failures] = [[] as Part[], [] as unknown[]];
  for (const range of ranges) {
    try {
      parts.push(await describePart(await open(range), { path, name, range }));
    } catch (error) {
      if (!hasCode(error, 'badFile')) throw error;
      failures.push(error);
    }
  }
  const [first, ...rest] = parts;
  if (!first) throw failures[0];
  return { parts: [first, ...rest], skipped: failures.length };
}
