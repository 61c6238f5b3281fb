import type { Wording } from './wording';

/** Edits of the score that break a rule. */
export const SCORE = {
  eventGone: 'That event is no longer in the score.',
  tooManyEvents: ({ max }: { max: number }) => `A score can hold at most ${max} events.`,
  setEmpty: 'This set has no rallies yet.',
  setAlreadyStarts: 'A new set already starts here.',
  sidesAlreadySwitch: 'The teams already switch here.',
} satisfies Wording;
