import { i18n } from '../i18n';
import type { Quality, QualityCause } from '../quality';

export const describePoorQuality = (): string =>
  i18n.t(
    'This recording was hard to read, so rallies may be missing or cut wrongly. Check the flagged clips and the possible rallies.',
  );

/** Why a recording was hard, and how to film the next one. */
export interface FilmingAdvice {
  readonly why: string;
  readonly nextTime: string;
}

const ADVICE: Record<QualityCause, () => FilmingAdvice> = {
  cameraMoving: () => ({
    why: i18n.t('The camera was moving.'),
    nextTime: i18n.t('Next time, use a tripod or prop the phone up, and do not follow the ball.'),
  }),
  ballRarelySeen: () => ({
    why: i18n.t('The ball was rarely seen.'),
    nextTime: i18n.t(
      'Next time, get the whole court in the picture, and plenty of air above the net.',
    ),
  }),
  tooDark: () => ({
    why: i18n.t('The picture was too dark.'),
    nextTime: i18n.t('Next time, film with the light behind you, and turn the exposure up.'),
  }),
};

const generalAdvice = (): FilmingAdvice => ({
  why: i18n.t('Play was hard to tell from the time between points.'),
  nextTime: i18n.t('Next time, film from behind an end line, with only your own court in view.'),
});

/** At least one piece for a poor recording, and none for a good one. */
export function filmingAdvice({ grade, causes }: Quality): FilmingAdvice[] {
  if (grade === 'good') return [];
  return causes.length ? causes.map((cause) => ADVICE[cause]()) : [generalAdvice()];
}
