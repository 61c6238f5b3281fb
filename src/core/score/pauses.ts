import { clamp } from '../span';
import type { Rules } from './state';

type Paused = readonly { readonly pauseMs: number | null }[];

/** What a pause's length speaks for, each as log odds against an ordinary pause. */
export interface PauseOdds {
  readonly setBreak: number;
  readonly changeover: number;
}

// Lengths in seconds. Most pauses are near the match's own median; the rest are these.
const TIME_OUT_S = 55;
const STOPPAGE_S = 150;
const INDOOR_S = { setBreak: 200, changeover: 50 };
const BEACH_S = { setBreak: 110, changeover: 25 };
const RALLY_S = 9;
const LONGEST_S = 400;
/** The share of each that looks like any pause, as when the camera was stopped. */
const UNSEEN = { setBreak: 0.08, changeover: 0.25, rally: 0.1 };
/** The share of rallies that the detector is taken to miss. */
const MISSED = 0.03;

function logNormal(seconds: number, median: number, spread: number): number {
  const away = Math.log(seconds / median) / spread;
  return Math.exp(-0.5 * away * away) / spread;
}

function usualPauseS(turns: Paused): number {
  const pauses = turns.flatMap(({ pauseMs }) => pauseMs ?? []).sort((a, b) => a - b);
  return clamp((pauses[pauses.length >> 1] ?? 0) / 1000, 5, 30);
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
    0.135 * logNormal(seconds, TIME_OUT_S, 0.5) +
    0.005 * logNormal(seconds, STOPPAGE_S, 0.9);
  return unseen + ((1 - unseen) * logNormal(seconds, median, spread)) / ordinary;
}

export function pauseJudge(turns: Paused, rules: Rules): (pauseMs: number) => PauseOdds {
  const usualS = usualPauseS(turns);
  const typical = rules.sides === 'beach' ? BEACH_S : INDOOR_S;
  const changeoverS = Math.max(typical.changeover, 1.4 * usualS);
  return (pauseMs) => ({
    setBreak: Math.log(ratioOf(pauseMs, usualS, UNSEEN.setBreak, typical.setBreak, 0.55)),
    changeover: Math.log(ratioOf(pauseMs, usualS, UNSEEN.changeover, changeoverS, 0.5)),
  });
}

/** Returns the chance that a pause holds a whole rally, and the two pauses around it. */
export function hidingJudge(turns: Paused): (pauseMs: number) => number {
  const usualS = usualPauseS(turns);
  return (pauseMs) => {
    const odds = MISSED * ratioOf(pauseMs, usualS, UNSEEN.rally, 2 * usualS + RALLY_S, 0.3);
    return odds / (1 + odds);
  };
}
