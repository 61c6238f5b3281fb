import { clamp } from '../maths';
import type { Rules } from './state';

/** From a pause's length, the log likelihood ratio of each cause against an ordinary pause. */
export interface PauseLogits {
  readonly setBreak: number;
  readonly sideSwitch: number;
}

// Lengths in seconds. Most pauses are near the match's own median; the rest are these.
const TIME_OUT_S = 55;
const STOPPAGE_S = 150;
const SIDE_SWITCH_S = { indoor: 50, beach: 25 };
const RALLY_S = 9;
const LONGEST_S = 400;
/** The share of side switches, and of missed rallies, that leave an ordinary pause, as when the camera was stopped. */
const ORDINARY_SHARE = { sideSwitch: 0.25, rally: 0.1 };
/** The share of rallies that the detector is taken to miss. */
const MISSED = 0.03;
/** The share of clips that are false, and of true rallies that lie as close to their neighbours. */
const [SPURIOUS, CROWDED] = [0.02, 0.02];

/** How a match's breaks between sets show in its recording. Those of one match are much alike. */
export interface BreakModel {
  readonly medianS: number;
  /** The share that are no longer than an ordinary pause. */
  readonly ordinaryShare: number;
  /** The prior log odds of this model. */
  readonly logit: number;
}

const BREAK_SPREAD = 0.36;
/** Three-minute breaks, as indoors; shorter ones, as on sand; breaks that were not recorded. */
export const breakModels = ({ sides }: Rules): BreakModel[] => [
  { medianS: 230, ordinaryShare: 0.001, logit: sides === 'beach' ? -1 : 0 },
  { medianS: 100, ordinaryShare: 0.003, logit: sides === 'beach' ? 0 : -4 },
  { medianS: 230, ordinaryShare: 0.97, logit: -4 },
];

function logNormal(seconds: number, median: number, spread: number): number {
  const away = Math.log(seconds / median) / spread;
  return Math.exp(-0.5 * away * away) / spread;
}

/** The match's ordinary pause, in seconds, from all its pauses between rallies. */
export function usualPauseS(pausesMs: readonly number[]): number {
  const sorted = [...pausesMs].sort((a, b) => a - b);
  return clamp((sorted[sorted.length >> 1] ?? 0) / 1000, 5, 30);
}

/** How much likelier a pause is under some cause than as an ordinary one. */
function likelihoodRatio(
  pauseMs: number,
  usualS: number,
  ordinaryShare: number,
  median: number,
  spread: number,
): number {
  const seconds = clamp(pauseMs / 1000, usualS, LONGEST_S);
  const ordinary =
    0.86 * logNormal(seconds, usualS, 0.35) +
    0.138 * logNormal(seconds, TIME_OUT_S, 0.5) +
    0.002 * logNormal(seconds, STOPPAGE_S, 0.9);
  return ordinaryShare + ((1 - ordinaryShare) * logNormal(seconds, median, spread)) / ordinary;
}

export function pauseScorer(
  usualS: number,
  rules: Rules,
  breaks: BreakModel,
): (pauseMs: number) => PauseLogits {
  const typicalS = rules.sides === 'beach' ? SIDE_SWITCH_S.beach : SIDE_SWITCH_S.indoor;
  const sideSwitchS = Math.max(typicalS, 1.4 * usualS);
  return (pauseMs) => ({
    setBreak: Math.log(
      likelihoodRatio(pauseMs, usualS, breaks.ordinaryShare, breaks.medianS, BREAK_SPREAD),
    ),
    sideSwitch: Math.log(
      likelihoodRatio(pauseMs, usualS, ORDINARY_SHARE.sideSwitch, sideSwitchS, 0.5),
    ),
  });
}

/** The chance that a pause holds a whole rally, and the two pauses around it. */
export function missedRallyChance(pauseMs: number, usualS: number): number {
  const odds =
    MISSED * likelihoodRatio(pauseMs, usualS, ORDINARY_SHARE.rally, 2 * usualS + RALLY_S, 0.3);
  return odds / (1 + odds);
}

/** The chance that a clip is no rally, from the time between the clips on either side of it. */
export function spuriousChance(gapMs: number, usualS: number): number {
  const cycleS = 2 * usualS + RALLY_S;
  const odds =
    SPURIOUS / likelihoodRatio(Math.min(gapMs, 1000 * cycleS), usualS, CROWDED, cycleS, 0.3);
  return odds / (1 + odds);
}

/** How many usual rallies, each with its pause, would fill the time between two others. */
export const roomForRallies = (gapMs: number, usualS: number): number =>
  (gapMs / 1000 - usualS) / (usualS + RALLY_S);
