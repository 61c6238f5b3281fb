import { MATROSKA, WEBM, type Input } from 'mediabunny';
import type { RecordingNote } from '../../../core/recording-notes';
import { cutShort } from '../failures';
import { withDeclaredFormats } from '../../mp4/formats';
import { findLostEnd } from '../../mp4/lost-end';
import type { TrackHeader } from '../../mp4/movie-header';
import { findMatroskaFiles } from '../matroska';
import { mapPackets } from '../packet-source';
import type { Contents, SoundPeriod, Period } from '../recording';
import type { MovieIndex } from './movie-index';
import type { Opening } from './opening';
import { checkWholeFrames, describePicture, followsPlayableStill, mainVideo } from './picture';
import { mainSound } from './sound';

type PeriodTiming = Omit<SoundPeriod, 'track'>;

/** An encoder's delay puts the first frame a little after zero, and players keep that. */
const LATE_START_S = 0.5;

/** Where a track plays on the file's clock, whose zero is `lateS` on the container's. */
function timingsOf(header: TrackHeader | undefined, lateS: number): PeriodTiming[] {
  if (!header) return [{ zeroS: lateS, startS: 0, endS: Infinity }];
  return header.edits.map(({ startS, endS, fromS }, n) => ({
    // The first edit is already in Mediabunny's timestamps.
    zeroS: lateS + (fromS - startS - header.zeroS),
    startS: n === 0 ? 0 : startS - lateS,
    endS: endS - lateS,
  }));
}

/** How much longer a Matroska file says that it is than its tracks are. */
async function missingFromMatroska(input: Input, pictureEndS: number): Promise<number> {
  const format = await input.getFormat();
  if (format !== MATROSKA && format !== WEBM) return 0;
  const statedS = (await input.getDurationFromMetadata()) ?? 0;
  const missingS = statedS - pictureEndS > 1 ? statedS - (await input.computeDuration()) : 0;
  return missingS > 1 ? missingS : 0;
}

/** An MP4, MOV, Matroska or WebM file, as players show it. */
export async function readMovie(
  opening: Opening,
  input: Input,
  index: MovieIndex,
): Promise<Pick<Contents, 'periods' | 'sounds' | 'notes'>> {
  const { host, file } = opening;
  let video = await mainVideo(input, file.name);
  const indexed = index.of(video);
  const [frameS, endS] = [await video.getFirstTimestamp(), await video.computeDuration()];
  const lost = indexed && (await findLostEnd(file, indexed.header, indexed.tables));
  if (indexed) video = await withDeclaredFormats(file, video, indexed);
  if (lost) {
    video = mapPackets(video, (packet) =>
      packet.sequenceNumber < lost.firstSample ? packet : null,
    );
  }
  const picture = await describePicture(opening, video);
  await checkWholeFrames(picture, file.name);
  const sound = await mainSound(opening, input, { durationS: endS - frameS });
  const soundIndex = (sound.audio && index.of(sound.audio)) ?? undefined;

  const lateS = Math.min(frameS, sound.track?.firstS ?? frameS) > LATE_START_S ? frameS : 0;
  const usableS = lost ? lost.fromS - indexed.header.zeroS : endS;
  const [first, ...rest] = timingsOf(indexed?.header, lateS).flatMap(
    ({ zeroS, ...timing }): Period[] => {
      const startMs = Math.round(timing.startS * 1000);
      const endMs = Math.round(Math.min(timing.endS, usableS - zeroS) * 1000);
      return endMs > startMs ? [{ ...picture, zeroS, startMs, endMs }] : [];
    },
  );
  if (!first) throw cutShort(file.name);

  const { track } = sound;
  const soundTimings = timingsOf(soundIndex?.header, lateS);
  // Sound that outlasts the picture is never asked for, except to end a reel's last sample softly.
  const sounds = track
    ? soundTimings.map((timing) => ({
        ...timing,
        track,
        ...(soundTimings.length === 1 && { endS: Infinity }),
      }))
    : [];

  const lostSound = soundIndex && (await findLostEnd(file, soundIndex.header, soundIndex.tables));
  const lostS = (lost ?? lostSound)?.lengthS ?? (await missingFromMatroska(input, endS));
  const notes: RecordingNote[] = [...sound.notes];
  if (lost || lostSound || lostS > 0) {
    const usableMs = (rest.at(-1) ?? first).endMs;
    notes.push({ code: 'cutShort', usableMs, lostMs: Math.round(lostS * 1000) });
  }
  if (rest.length > 0) notes.push({ code: 'edited', parts: 1 + rest.length });
  const parts = (await findMatroskaFiles(file)).length;
  if (parts > 1) notes.push({ code: 'onlyFirstPart', parts });
  const speedChangeS = indexed?.header.speedChangeS;
  if (speedChangeS !== undefined) {
    notes.push({
      code: 'speedChanged',
      atMs: Math.max(0, Math.round((speedChangeS - lateS) * 1000)),
    });
  }
  if (lateS > 0) notes.push({ code: 'lateClock', startS: lateS });
  // Where an edit list delays the start, Chromium will not seek into as much of the end.
  const isDelayed = lateS > 0 && indexed !== undefined;
  if (host.usesVideoElement && (isDelayed || (await followsPlayableStill(host, input, video)))) {
    notes.push({ code: 'unplayable' });
  }
  return { periods: [first, ...rest], sounds, notes };
}
