import { clamp } from '../maths';
import type { Rules } from './state';

/** What a pause's length speaks for, each as log odds against an ordinary pause. */
export interface PauseOdds {
  readonly setBreak: number;
  readonly changeover: number;
}

// Lengths in seconds. Most pauses are near the match's own median; the rest are these.
const TIME_OUT_S = 55;
const STOPPAGE_S = 150;
const CHANGEOVER_S = { indoor: 50, beach: 25 };
const RALLY_S = 9;
const LONGEST_S = 400;
/** The share of each that looks like any pause, as when the camera was stopped. */
const UNSEEN = { changeover: 0.25, rally: 0.1 };
/** The share of rallies that the detector is taken to miss. */
const MISSED = 0.03;
/** The share of clips that it is taken to make up, and of true rallies that are as crowded as those. */
const [MADE_UP, CROWDED] = [0.02, 0.02];

/** How a match's breaks between sets show in its recording. Those of one match are much alike. */
export interface Breaks {
  readonly medianS: number;
  /** The share that look like any pause. */
  readonly unseen: number;
  /** The log odds of such a match, before its rallies are known. */
  readonly odds: number;
}

const BREAK_SPREAD = 0.36;
/** The three minutes of the indoor rules; the minute or two of sand and of friendlies; none at all. */
export const kindsOfBreaks = ({ sides }: Rules): Breaks[] => [
  { medianS: 230, unseen: 0.001, odds: sides === 'beach' ? -1 : 0 },
  { medianS: 100, unseen: 0.003, odds: sides === 'beach' ? 0 : -4 },
  { medianS: 230, unseen: 0.97, odds: -4 },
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
function ratioOf(
  pauseMs: number,
  usualS: number,
  unseen: number,
  median: number,
  spread: number,
): number {
  const seconds = clamp(pauseMs / 1000, usualS, LONGEST_S);
  const ordinary =
    0.86 * logNormal(seconds, usualS, 0.35) +
    0.138 * logNormal(seconds, TIME_OUT_S, 0.5) +
    0.002 * logNormal(seconds, STOPPAGE_S, 0.9);
  return unseen + ((1 - unseen) * logNormal(seconds, median, spread)) / ordinary;
}

export function pauseJudge(
  usualS: number,
  rules: Rules,
  breaks: Breaks,
): (pauseMs: number) => PauseOdds {
  const typicalS = rules.sides === 'beach' ? CHANGEOVER_S.beach : CHANGEOVER_S.indoor;
  const changeoverS = Math.max(typicalS, 1.4 * usualS);
  return (pauseMs) => ({
    setBreak: Math.log(ratioOf(pauseMs, usualS, breaks.unseen, breaks.medianS, BREAK_SPREAD)),
    changeover: Math.log(ratioOf(pauseMs, usualS, UNSEEN.changeover, changeoverS, 0.5)),
  });
}

/** The chance that a pause holds a whole rally, and the two pauses around it. */
export function hidingChance(pauseMs: number, usualS: number): number {
  const odds = MISSED * ratioOf(pauseMs, usualS, UNSEEN.rally, 2 * usualS + RALLY_S, 0.3);
  return odds / (1 + odds);
}

/** The chance that a clip is no rally, from the time between the clips on either side of it. */
export function madeUpChance(gapMs: number, usualS: number): number {
  const cycleS = 2 * usualS + RALLY_S;
  const odds = MADE_UP / ratioOf(Math.min(gapMs, 1000 * cycleS), usualS, CROWDED, cycleS, 0.3);
  return odds / (1 + odds);
}

/** How many usual rallies, each with its pause, would fill the time between two others. */
export const roomForRallies = (gapMs: number, usualS: number): number =>
  (gapMs / 1000 - usualS) / (usualS + RALLY_S);
