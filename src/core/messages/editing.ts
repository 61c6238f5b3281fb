import { LIMITS } from '../limits';
import type { Span } from '../span';
import { formatSpan, formatTime } from '../time';
import type { Wording } from './wording';

const LISTED_SPANS = 3;

/** Edits that break a rule, and why a project should be analysed again. */
export const EDITING = {
  notATime: ({ text }: { text: string }) =>
    `"${text}" is not a time. Write seconds, m:ss or h:mm:ss.`,
  notInRange: ({ min, max }: { min: number; max: number }) =>
    `Write a whole number from ${min} to ${max}.`,
  nameEmpty: 'Give the project a name.',
  nameTooLong: ({ max }: { max: number }) => `A name can have at most ${max} characters.`,
  badPadding: ({ maxMs }: { maxMs: number }) =>
    `Padding must be between 0 and ${maxMs / 1000} seconds.`,
  badMergeGap: ({ maxMs }: { maxMs: number }) =>
    `The merge gap must be between 0 and ${maxMs / 1000} seconds.`,

  recordingTooShort: ({ durationMs, minMs }: { durationMs: number; minMs: number }) =>
    `The recording is only ${formatTime(durationMs)} long. Finding rallies needs at least ${minMs / 1000} seconds.`,
  gameOutsideRecording: ({ durationMs }: { durationMs: number }) =>
    `The game range must lie inside the recording, which is ${formatTime(durationMs)} long.`,
  gameReversed: 'The game must start before it ends.',
  gameTooShort: ({ minMs }: { minMs: number }) =>
    `The game range must be at least ${minMs / 1000} seconds long.`,
  ignoredReversed: 'An ignored section must start before it ends.',
  ignoredOutsideRecording: 'An ignored section must lie in the recording.',

  clipGone: 'That clip is no longer in the project.',
  tooManyClips: `A project can hold at most ${LIMITS.clips} clips.`,
  clipOutsideGame: 'This clip lies outside the game range.',
  splitTooNearEdge: 'A split must leave at least 1 second on each side.',
  playheadOutsideGame: 'Move the playhead into the game range to add a rally.',

  playerEmpty: 'Give the player a name or a number.',
  playEmpty: 'Give the play a name.',
  shirtNumberTooLong: ({ max }: { max: number }) =>
    `A shirt number can have at most ${max} characters.`,
  tooManyTags: `A rally can have at most ${LIMITS.tagsPerClip} tags, and as many spotlights.`,
  noteTooLong: `A note can have at most ${LIMITS.noteLength} characters.`,

  notAnalysedYet: ({ spans }: { spans: readonly Span[] }) => {
    const listed = spans.slice(0, LISTED_SPANS).map((span) => formatSpan(span));
    const more = spans.length > LISTED_SPANS ? ` and ${spans.length - LISTED_SPANS} more` : '';
    return `Not analysed yet: ${listed.join(', ')}${more}. Rallies there are missing.`;
  },
  courtChanged: 'Your court’s frame has changed since the rallies were found.',
} satisfies Wording;
