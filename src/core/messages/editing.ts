import { i18n } from '../i18n';
import { LIMITS } from '../limits';
import type { Span } from '../span';
import { formatSpan, formatTime } from '../time';
import { listFirst } from './lists';
import type { Wording } from './wording';

const LISTED_SPANS = 3;

/** Edits that break a rule, and why a project should be analysed again. */
export const EDITING = {
  notATime: ({ text }: { text: string }) =>
    i18n.t('"{text}" is not a time. Write seconds, m:ss or h:mm:ss.', { text }),
  notInRange: ({ min, max }: { min: number; max: number }) =>
    i18n.t('Write a whole number from {min} to {max}.', { min, max }),
  nameEmpty: () => i18n.t('Give the project a name.'),
  nameTooLong: ({ max }: { max: number }) =>
    i18n.t('A name can have at most {max} characters.', { max }),
  badPadding: ({ maxMs }: { maxMs: number }) =>
    i18n.t('Padding must be between 0 and {seconds} seconds.', { seconds: maxMs / 1000 }),
  badMergeGap: ({ maxMs }: { maxMs: number }) =>
    i18n.t('The merge gap must be between 0 and {seconds} seconds.', { seconds: maxMs / 1000 }),

  recordingTooShort: ({ durationMs, minMs }: { durationMs: number; minMs: number }) =>
    i18n.t(
      'The recording is only {length} long. Finding rallies needs at least {seconds} seconds.',
      { length: formatTime(durationMs), seconds: minMs / 1000 },
    ),
  gameOutsideRecording: ({ durationMs }: { durationMs: number }) =>
    i18n.t('The game range must lie inside the recording, which is {length} long.', {
      length: formatTime(durationMs),
    }),
  gameReversed: () => i18n.t('The game must start before it ends.'),
  gameTooShort: ({ minMs }: { minMs: number }) =>
    i18n.t('The game range must be at least {seconds} seconds long.', { seconds: minMs / 1000 }),
  ignoredReversed: () => i18n.t('An ignored section must start before it ends.'),
  ignoredOutsideRecording: () => i18n.t('An ignored section must lie in the recording.'),

  clipGone: () => i18n.t('That clip is no longer in the project.'),
  tooManyClips: () => i18n.t('A project can hold at most {max} clips.', { max: LIMITS.clips }),
  clipOutsideGame: () => i18n.t('This clip lies outside the game range.'),
  splitTooNearEdge: () => i18n.t('A split must leave at least 1 second on each side.'),
  playheadOutsideGame: () => i18n.t('Move the playhead into the game range to add a rally.'),

  playerEmpty: () => i18n.t('Give the player a name or a number.'),
  playEmpty: () => i18n.t('Give the play a name.'),
  shirtNumberTooLong: ({ max }: { max: number }) =>
    i18n.t('A shirt number can have at most {max} characters.', { max }),
  tooManyTags: () =>
    i18n.t('A rally can have at most {max} tags, and as many spotlights.', {
      max: LIMITS.tagsPerClip,
    }),
  noteTooLong: () =>
    i18n.t('A note can have at most {max} characters.', { max: LIMITS.noteLength }),

  notAnalysedYet: ({ spans }: { spans: readonly Span[] }) => {
    const times = listFirst(
      spans.map((span) => formatSpan(span)),
      LISTED_SPANS,
    );
    return i18n.t('Not analysed yet: {times}. Rallies there are missing.', { times });
  },
  courtChanged: () => i18n.t('Your court’s frame has changed since the rallies were found.'),
} satisfies Wording;
