import { i18n } from '../i18n';
import type { Wording } from './wording';

/** Edits of the score that break a rule. */
export const SCORE = {
  eventGone: () => i18n.t('That event is no longer in the score.'),
  tooManyEvents: ({ max }: { max: number }) =>
    i18n.t('A score can hold at most {max} events.', { max }),
  setEmpty: () => i18n.t('This set has no rallies yet.'),
  setAlreadyStarts: () => i18n.t('A new set already starts here.'),
  sidesAlreadySwitch: () => i18n.t('The teams already switch here.'),
} satisfies Wording;
