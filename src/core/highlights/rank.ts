import type { MatchFeatures } from '../detection/types';
import { i18n } from '../i18n';
import type { Project } from '../project';
import { ralliesOf } from '../reel/entries';
import { setPointClips } from '../score/score';
import { clamp } from '../maths';
import { atOnce, mapSliced, type Sliced } from '../slices';
import { lengthOf, type Span } from '../span';
import { confidenceOf, playSpan } from '../timeline/clip';
import { measuringAction, type Action } from './measure';

/** Its span is the play itself, without padding. */
export interface RankedRally extends Span {
  readonly clipId: string;
  readonly starred: boolean;
  /** Only the order of these means anything. */
  readonly merit: number;
  /** What speaks for it, strongest first, in a few words each. Never empty. */
  readonly reasons: readonly string[];
}

type Facts = Action & { readonly seconds: number };

interface Quality {
  readonly of: (facts: Facts) => number;
  readonly weight: number;
  /** A difference between rallies that is smaller than this is noise. */
  readonly leastSpread: number;
  readonly say: (facts: Facts) => string;
}

// The weights are a judgement of what is good to watch. There are no labels to fit them to.
const QUALITIES: readonly Quality[] = [
  {
    of: ({ seconds }) => seconds,
    weight: 1,
    leastSpread: 1,
    say: ({ seconds }) => i18n.t('a long rally ({seconds} s)', { seconds: Math.round(seconds) }),
  },
  {
    of: ({ flights }) => flights,
    weight: 1,
    leastSpread: 1,
    say: () => i18n.t('lots of back and forth'),
  },
  { of: ({ pace }) => pace, weight: 0.5, leastSpread: 0.03, say: () => i18n.t('fast play') },
  { of: ({ cheerDb }) => cheerDb, weight: 0.8, leastSpread: 3, say: () => i18n.t('a loud cheer') },
];
const SET_POINT_MERIT = 2;
/** A false rally is often a long one, so the detector's doubt weighs against it. */
const DOUBT_WEIGHT = 4;
/** In spreads above this match's average: what is worth saying, and the most that counts. */
const [NOTABLE, OUTSTANDING] = [0.5, 3];

/** Returns how far a rally stands above this match's average in one quality, in spreads. */
function standing(quality: Quality, all: readonly Facts[]): (facts: Facts) => number {
  const average = (of: (facts: Facts) => number): number =>
    all.reduce((sum, facts) => sum + of(facts), 0) / all.length;
  const mean = average(quality.of);
  const spread = Math.sqrt(average((facts) => (quality.of(facts) - mean) ** 2));
  const unit = Math.max(spread, quality.leastSpread);
  return (facts) => clamp((quality.of(facts) - mean) / unit, -OUTSTANDING, OUTSTANDING);
}

/** Every rally but those that the user left out by hand, best first. */
export function* rankingRallies(project: Project, features: MatchFeatures): Sliced<RankedRally[]> {
  const setPoints = setPointClips(project);
  const rallies = ralliesOf(project).filter((clip) => !clip.leftOut);
  const measured = yield* mapSliced(rallies, function* (clip) {
    const play = playSpan(clip);
    const action = yield* measuringAction(features, play, project.court);
    return { clip, play, seconds: lengthOf(play) / 1000, ...action };
  });
  const scales = QUALITIES.map((quality) => ({ ...quality, rate: standing(quality, measured) }));

  const ranked = measured.map(({ clip, play, ...facts }): RankedRally => {
    const merits = scales.map(({ rate, weight, say }) => ({
      merit: weight * rate(facts),
      say: rate(facts) >= NOTABLE ? say : null,
    }));
    if (setPoints.has(clip.id))
      merits.push({ merit: SET_POINT_MERIT, say: () => i18n.t('set point') });
    const doubt = clip.reviewed ? 0 : DOUBT_WEIGHT * (1 - confidenceOf(clip));
    merits.sort((a, b) => b.merit - a.merit);
    return {
      ...play,
      clipId: clip.id,
      starred: clip.starred,
      merit: merits.reduce((sum, { merit }) => sum + merit, -doubt),
      // Worded when read, since a ranking outlives a change of language.
      get reasons() {
        const reasons = merits.flatMap(({ say }) => say?.(facts) ?? []);
        if (clip.starred) reasons.unshift(i18n.t({ id: 'starred (a rally)', message: 'starred' }));
        return reasons.length ? reasons : [i18n.t('the best of the rest that fits')];
      },
    };
  });
  return ranked.sort((a, b) => b.merit - a.merit || a.startMs - b.startMs);
}

export const rankRallies = (project: Project, features: MatchFeatures): RankedRally[] =>
  atOnce(rankingRallies(project, features));
