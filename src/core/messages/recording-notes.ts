import type { NotedFile, RecordingNote } from '../recording-notes';
import { union, type Span } from '../span';
import { formatSpan, formatTime } from '../time';

/**
 * The copy is named after the file, so that converting another does not replace it. A name that a
 * shell would misread is left for the user to fill in.
 */
export function convertCommand(fileName: string): string {
  const input = /^\w[\w.-]*$/.test(fileName) ? fileName : 'FILE';
  const words = fileName.replace(/\.[^.]*$/, '').match(/[\p{L}\p{M}\p{N}_]+/gu) ?? [input];
  return `volleyreel convert ${input} -o ${words.join('-')}-converted.mp4`;
}

/** The way out of every format that a browser, a phone or our own readers cannot handle. */
export const convertAdvice = (fileName: string): string =>
  `This command makes a copy that works: ${convertCommand(fileName)}`;

export function wordRecordingNote(note: RecordingNote, fileName: string): string {
  switch (note.code) {
    case 'cutShort':
      return (
        `${fileName} is damaged: its last ${(Math.max(100, note.lostMs) / 1000).toFixed(1)} s are missing, as after an unfinished copy. ` +
        `The first ${formatTime(note.usableMs)} is used. Copy it from the camera again to get the rest.`
      );
    case 'soundUndecodable':
      return `The sound of ${fileName} (${note.format}) cannot be decoded here, so a reel of it can only be silent. ${convertAdvice(fileName)}`;
    case 'otherSoundTrack':
      return `The main sound track of ${fileName} is silent, so track ${note.track} is used.`;
    case 'edited':
      return `${fileName} was edited into ${note.parts} parts. Only they are used, in the order that players show them.`;
    case 'speedChanged':
      return `${fileName} was edited to change speed at ${formatTime(note.atMs)}. VolleyReel uses normal speed throughout, so it may skip or repeat some of that part. To keep all of it, use the unedited recording.`;
    case 'joined':
      return `${fileName} holds ${note.parts} recordings joined end to end. All of them are used, one after another.`;
    case 'onlyFirstPart':
      return `${fileName} holds ${note.parts} recordings joined end to end, and only the first is used. ${convertAdvice(fileName)}`;
    case 'partsSkipped':
      return `${fileName} is damaged: ${note.parts === 1 ? 'one stretch' : `${note.parts} stretches`} of it cannot be decoded, and will be left out.`;
    case 'lateClock':
      return `The clock in ${fileName} starts at ${formatTime(note.startS * 1000)}. Times are counted from its first frame.`;
    case 'interlaced':
      return `${fileName} is interlaced. Its reel is deinterlaced.`;
    case 'unplayable':
      return `This browser can cut ${fileName} but cannot play it properly, so you may be unable to watch its rallies here. ${convertAdvice(fileName)}`;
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
  const listed = places
    .slice(0, LISTED_PLACES)
    .map(({ startMs, endMs }) =>
      formatSpan({ startMs, endMs: Math.max(startMs + 100, endMs - NEAR_MS) }, 1),
    );
  const more = places.length - listed.length;
  return `${listed.join(', ')}${more > 0 ? ` and ${more} more` : ''}`;
}

/** What to say after an export that met damage, at these times of the match. Null for none. */
export const wordExportDamage = (damaged: readonly Span[] = []): string | null =>
  damaged.length > 0
    ? `The recording is damaged at ${listDamage(damaged)}. The reel freezes, smears or falls silent there.`
    : null;
