import { formatDecimal } from '../format';
import { i18n } from '../i18n';
import type { NotedFile, RecordingNote } from '../recording-notes';
import { union, type Span } from '../span';
import { formatSpan, formatTime } from '../time';
import { listFirst } from './lists';

/**
 * The copy is named after the file, so that converting another does not replace it. A name that a
 * shell would misread is left for the user to fill in.
 */
export function conversionCommandLine(fileName: string): string {
  const input = /^\w[\w.-]*$/.test(fileName) ? fileName : 'FILE';
  const words = fileName.replace(/\.[^.]*$/, '').match(/[\p{L}\p{M}\p{N}_]+/gu) ?? [input];
  // eslint-disable-next-line lingui/no-unlocalized-strings -- The command is the same in every language.
  return `volleyreel convert ${input} -o ${words.join('-')}-converted.mp4`;
}

/** The way out of every format that a browser, a phone or our own readers cannot handle. */
export const convertAdvice = (fileName: string): string =>
  i18n.t('This command makes a copy that works: {command}', {
    command: conversionCommandLine(fileName),
  });

export const withConvertAdvice = (fileName: string, problem: string): string =>
  `${problem} ${convertAdvice(fileName)}`;

export function wordRecordingNote(note: RecordingNote, fileName: string): string {
  switch (note.code) {
    case 'cutShort':
      return i18n.t(
        '{fileName} is damaged: its last {seconds} s are missing, as after an unfinished copy. The first {usable} is used. Copy it from the camera again to get the rest.',
        {
          fileName,
          seconds: formatDecimal(Math.max(100, note.lostMs) / 1000, 1),
          usable: formatTime(note.usableMs),
        },
      );
    case 'soundUndecodable':
      return withConvertAdvice(
        fileName,
        i18n.t(
          'The sound of {fileName} ({format}) cannot be decoded here, so a reel of it can only be silent.',
          { fileName, format: note.format },
        ),
      );
    case 'otherSoundTrack':
      return i18n.t('The main sound track of {fileName} is silent, so track {track} is used.', {
        fileName,
        track: note.track,
      });
    case 'edited':
      return i18n.t(
        '{fileName} was edited into {parts} parts. Only they are used, in the order that players show them.',
        { fileName, parts: note.parts },
      );
    case 'speedChanged':
      return i18n.t(
        '{fileName} was edited to change speed at {time}. VolleyReel uses normal speed throughout, so it may skip or repeat some of that part. To keep all of it, use the unedited recording.',
        { fileName, time: formatTime(note.atMs) },
      );
    case 'joined':
      return i18n.t(
        '{fileName} holds {parts} recordings joined end to end. All of them are used, one after another.',
        { fileName, parts: note.parts },
      );
    case 'onlyFirstPart':
      return withConvertAdvice(
        fileName,
        i18n.t(
          '{fileName} holds {parts} recordings joined end to end, and only the first is used.',
          { fileName, parts: note.parts },
        ),
      );
    case 'partsSkipped':
      return i18n.t(
        '{fileName} is damaged: {count, plural, one {one stretch} other {# stretches}} of it cannot be decoded, and will be left out.',
        { fileName, count: note.parts },
      );
    case 'lateClock':
      return i18n.t(
        'The clock in {fileName} starts at {time}. Times are counted from its first frame.',
        { fileName, time: formatTime(note.startS * 1000) },
      );
    case 'interlaced':
      return i18n.t('{fileName} is interlaced. Its reel is deinterlaced.', { fileName });
    case 'unplayable':
      return withConvertAdvice(
        fileName,
        i18n.t(
          'This browser can cut {fileName} but cannot play it properly, so you may be unable to watch its rallies here.',
          { fileName },
        ),
      );
  }
}

/** Every note about these files, as sentences to show as they are. */
export const wordRecordingNotes = (files: readonly NotedFile[]): string[] =>
  files.flatMap(({ name, notes = [] }) => notes.map((note) => wordRecordingNote(note, name)));

const LISTED_PLACES = 5;
/** Damage this close together is one place. */
const NEAR_MS = 500;

/** The first few damaged places, as part of a sentence. */
export function listDamage(damaged: readonly Span[]): string {
  const places = union(damaged.map((span) => ({ ...span, endMs: span.endMs + NEAR_MS })));
  const times = places.map(({ startMs, endMs }) =>
    formatSpan({ startMs, endMs: Math.max(startMs + 100, endMs - NEAR_MS) }, 1),
  );
  return listFirst(times, LISTED_PLACES);
}

/** What to say after an export that met damage, at these times of the match. Null for none. */
export const wordExportDamage = (damaged: readonly Span[] = []): string | null =>
  damaged.length > 0
    ? i18n.t(
        'The recording is damaged at {places}. The reel freezes, smears or falls silent there.',
        { places: listDamage(damaged) },
      )
    : null;
