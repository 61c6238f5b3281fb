import { formatPair } from '../../../core/format';
import { i18n } from '../../../core/i18n';
import { nameFlag } from '../../../core/messages/flags';
import type { Clip, Project } from '../../../core/project';
import type { ScoreEvent } from '../../../core/score/score';
import { namesOf, ofTeam } from '../../../core/score/state';
import { subtract, totalLength } from '../../../core/span';
import { formatTime } from '../../../core/time';
import { confidenceOf, flagsOf, isInReel, isPossible } from '../../../core/timeline/clip';
import { shownSpan } from './clips';

/** Where a clip starts and how long it lasts, without what is ignored of it. */
export function timesOf(project: Project, clip: Clip): string {
  const span = shownSpan(project, clip);
  const parts = subtract(span, project.ignored);
  const length = i18n.t('{seconds} s', { seconds: Math.round(totalLength(parts) / 1000) });
  return `${formatTime((parts[0] ?? span).startMs)} · ${length}`;
}

/** What a row is called, where it has no score to show. */
export function titleOf(clip: Clip, number: number | undefined): string {
  if (number) return i18n.t('Rally {number}', { number });
  return isPossible(clip)
    ? nameFlag('possibleRally')
    : i18n.t({ id: 'Removed (a clip)', message: 'Removed' });
}

/** Below this, the finder's figure is too rough to be worth a number. */
const UNLIKELY_PERCENT = 10;

/** Why a clip is in doubt or out of the reel. Nothing, for most. */
export function warningOf(project: Project, clip: Clip, threshold: number): string {
  if (!clip.kept && clip.reviewed) return i18n.t('Not a rally');
  if (isPossible(clip)) {
    const percent = Math.round(100 * confidenceOf(clip));
    return percent < UNLIKELY_PERCENT
      ? i18n.t('Unlikely')
      : i18n.t('{share, number, percent} likely', { share: percent / 100 });
  }
  // The first flag is the most telling, and the others add nothing that the user could act on.
  const [flag] = clip.reviewed ? [] : flagsOf(clip, threshold);
  const parts = [flag && nameFlag(flag), !isInReel(project, clip) && i18n.t('Not in the reel')];
  return parts.filter(Boolean).join(' · ');
}

/** What the user has done to a clip's ends. */
export const historyOf = ({ origin, manualTrim }: Clip): string =>
  [
    origin === 'manual' && i18n.t('Added'),
    origin === 'split' && i18n.t({ id: 'Split (a clip that came of a split)', message: 'Split' }),
    manualTrim && i18n.t('Trimmed'),
  ]
    .filter(Boolean)
    .join(' · ');

export interface PointText {
  /** After the rally, team A first. */
  readonly score: string;
  /** A guess that nobody has checked is a question. */
  readonly winner: string;
  readonly colour: string | null;
  /** Empty in a match of one set. */
  readonly set: string;
}

export function pointTextOf({ score }: Project, point: ScoreEvent, namesSet: boolean): PointText {
  const { side, certainty, before, after } = point;
  const set = namesSet ? i18n.t('Set {number}', { number: before.setNumber }) : '';
  const where = { score: formatPair(after.points), set };
  if (side === 'none') {
    return {
      ...where,
      winner: certainty === 'undecided' ? i18n.t('Who won?') : i18n.t('No point'),
      colour: null,
    };
  }
  const team = ofTeam(namesOf(score), side);
  const winner =
    certainty === 'sure' ? i18n.t('{team} won', { team }) : i18n.t('{team} won?', { team });
  return { ...where, winner, colour: ofTeam(score.colours, side) };
}
