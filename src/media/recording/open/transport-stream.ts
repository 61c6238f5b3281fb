import { ReelError } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import type { RecordingNote } from '../../../core/recording-notes';
import { badFile, cutShort } from '../failures';
import type { ByteRange, OpenFile } from '../host';
import type { Contents, SoundPeriod, Period } from '../recording';
import { findRecordings } from '../../transport-stream/joins';
import { CLOCK_TICKS, openTransportStream, TICKS_PER_SECOND } from '../../transport-stream/packets';
import { fastPictureTrack } from '../../transport-stream/picture-track';
import { unlistedFormats } from '../../transport-stream/streams';
import { openInput, type Opening } from './opening';
import { describePicture, mainVideo } from './picture';
import { mainSound } from './sound';

const CLOCK_S = CLOCK_TICKS / TICKS_PER_SECOND;

const sliceOf = (file: OpenFile, { start, end }: ByteRange): OpenFile => ({
  ...file,
  size: end - start,
  read: (from, to) => file.read(start + from, start + to),
});

/** Each worker of an analysis opens its file again every few minutes of the match. */
let lastFound: { identity: string; ranges: readonly ByteRange[] } | undefined;

async function recordingsIn(file: OpenFile): Promise<readonly ByteRange[]> {
  const identity = JSON.stringify([file.path, file.name, file.size, file.modifiedAt]);
  if (lastFound?.identity !== identity) {
    lastFound = { identity, ranges: await findRecordings(await openTransportStream(file)) };
  }
  return lastFound.ranges;
}

/** One recording of the stream, placed at `startMs` of the file's clock. */
async function openPart(opening: Opening, range: ByteRange, startMs: number) {
  const file = sliceOf(opening.file, range);
  const stream = await openTransportStream(file);
  const input = openInput({ ...opening, file }, { readsAhead: true });
  const unlisted = await unlistedFormats(stream);
  if (unlisted.picture && (await input.getVideoTracks()).length === 0) {
    throw new ReelError('codec', {
      id: 'unsupportedCodec',
      name: file.name,
      format: unlisted.picture,
    });
  }
  const video = await fastPictureTrack(await mainVideo(input, file.name), stream);
  if (!video) throw cutShort(file.name);
  const picture = await describePicture(opening, video);

  const [frameS, endS] = [await video.getFirstTimestamp(), await video.computeDuration()];
  const transport = { range, unlisted: unlisted.sound };
  const { track, notes } = await mainSound(opening, input, { durationS: endS - frameS, transport });
  // The sound's reader may have counted the clock's turn, every 26.5 hours, otherwise than ours.
  const turnS = track ? CLOCK_S * Math.round((track.firstS - frameS) / CLOCK_S) : 0;
  const firstS = startMs === 0 && track ? Math.min(frameS, track.firstS - turnS) : frameS;
  const zeroS = firstS - startMs / 1000;
  const endMs = Math.round((endS - zeroS) * 1000);
  if (!(endMs > startMs)) throw cutShort(file.name);
  const period: Period = { ...picture, zeroS, startMs, endMs };
  const sound = track && {
    track,
    zeroS: zeroS + turnS,
    startS: startMs / 1000,
  };
  return { period, sound, notes };
}

/** A transport stream's clock starts anywhere, and again wherever files were joined end to end. */
export async function readTransportStream(opening: Opening): Promise<Contents> {
  const { host, file } = opening;
  const ranges = await recordingsIn(file);
  if (ranges.length > LIMITS.files) {
    throw badFile({ id: 'tooManyJoins', name: file.name, joins: ranges.length - 1 });
  }
  const [periods, sounds] = [[] as Period[], [] as SoundPeriod[]];
  const notes = new Map<string, RecordingNote>();
  const failures: unknown[] = [];
  for (const range of ranges) {
    try {
      const part = await openPart(opening, range, periods.at(-1)?.endMs ?? 0);
      periods.push(part.period);
      // Only a join cuts sound that outlasts its picture.
      const endS = range === ranges.at(-1) ? Infinity : part.period.endMs / 1000;
      if (part.sound) sounds.push({ ...part.sound, endS });
      for (const note of part.notes) notes.set(note.code, note);
    } catch (error) {
      if (error instanceof ReelError && error.code !== 'badFile') throw error;
      failures.push(error);
    }
  }
  const [first, ...rest] = periods;
  if (!first) throw failures[0];

  const all = [...notes.values()];
  if (rest.length > 0) all.push({ code: 'joined', parts: periods.length });
  if (failures.length > 0) all.push({ code: 'partsSkipped', parts: failures.length });
  if (host.usesVideoElement) all.push({ code: 'unplayable' });
  return { periods: [first, ...rest], sounds, notes: all, recordedAt: null };
}
