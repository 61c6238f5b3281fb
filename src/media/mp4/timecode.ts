import type { Timecode } from '../../core/source';
import type { OpenFile } from '../recording/host';
import { viewOf } from './boxes';
import type { MovieHeader } from './movie-header';
import { BrokenIndex, readSampleTables } from './tables';

/** Where the fields of a `tmcd` description lie (QuickTime File Format, "Timecode media"). */
const AT = { flags: 12, ticksPerSecond: 16, ticksPerFrame: 20, framesPerSecond: 24 };
const DROP_FRAME = 1;

/** The timecode at the movie's start. A damaged timecode track counts as none. */
export async function readTimecode(
  file: OpenFile,
  { tracks }: MovieHeader,
): Promise<Timecode | undefined> {
  const track = tracks.find(({ format }) => format === 'tmcd');
  const description = track?.descriptions[0];
  if (!description || description.end - description.start <= AT.framesPerSecond) return undefined;
  const tables = await readSampleTables(file, track.box).catch((error: unknown) => {
    if (!(error instanceof BrokenIndex)) throw error;
  });
  if (!tables?.sampleCount || tables.chunkOffset(0) + 4 > file.size) return undefined;

  const read = async (start: number, length: number): Promise<DataView> =>
    viewOf(await file.read(start, start + length));
  const fields = await read(description.start, AT.framesPerSecond + 1);
  const rate = fields.getUint32(AT.ticksPerSecond) / fields.getUint32(AT.ticksPerFrame);
  const trimmedFrames = Math.round(track.edits[0]!.fromS * rate);
  const frames = (await read(tables.chunkOffset(0), 4)).getInt32(0) + trimmedFrames;
  const framesPerSecond = fields.getUint8(AT.framesPerSecond);
  if (!Number.isSafeInteger(frames) || frames < 0 || framesPerSecond === 0) return undefined;
  return { frames, framesPerSecond, dropFrame: (fields.getUint32(AT.flags) & DROP_FRAME) !== 0 };
}
