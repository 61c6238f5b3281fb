import { clamp } from '../span';
import type { Rules } from './state';
import type { Turn } from './turns';

/** What a pause's length speaks for, each as log odds against an ordinary pause. */
export interface PauseOdds {
  readonly setBreak: number;
  readonly changeover: number;
  /** A whole rally that was not found lies in it. */
  readonly hiddenRally: number;
}

// Lengths in seconds. Most pauses are near the match's own median; the rest are these.
const TIME_OUT_S = 55;
const STOPPAGE_S = 150;
const INDOOR_S = { setBreak: 200, changeover: 50 };
const BEACH_S = { setBreak: 110, changeover: 25 };
const RALLY_S = 9;
/** The share of set breaks, and of changeovers, that look like any pause: the camera was stopped. */
const UNSEEN = { setBreak: 0.08, changeover: 0.25 };

function logNormal(seconds: number, median: number, spread: number): number {
  const away = Math.log(seconds / median) / spread;
  return Math.exp(-0.5 * away * away) / spread;
}

function usualPauseS(turns: readonly Turn[]): number {
  const pauses = turns.flatMap(({ pauseMs }) => pauseMs ?? []).sort((a, b) => a - b);
  return clamp((pauses[pauses.length >> 1] ?? 0) / 1000, 5, 30);
}

/** Returns the judge of this match's pauses. */
export function pauseJudge(
  turns: readonly Turn[],
  rules: Rules | null,
): (pauseMs: number) => PauseOdds {
  const usualS = usualPauseS(turns);
  const typical = rules?.sides === 'beach' ? BEACH_S : INDOOR_S;
  return (pauseMs) => {
    const seconds = clamp(pauseMs / 1000, usualS, 2 * typical.setBreak);
    const ordinary =
      0.86 * logNormal(seconds, usualS, 0.35) +
      0.135 * logNormal(seconds, TIME_OUT_S, 0.5) +
      0.005 * logNormal(seconds, STOPPAGE_S, 0.9);
    const odds = (unseen: number, median: number, spread: number): number =>
      Math.log(unseen + ((1 - unseen) * logNormal(seconds, median, spread)) / ordinary);
    return {
      setBreak: odds(UNSEEN.setBreak, typical.setBreak, 0.55),
      changeover: odds(UNSEEN.changeover, Math.max(typical.changeover, 1.4 * usualS), 0.5),
      hiddenRally: odds(0.02, 2 * usualS + RALLY_S, 0.3),
    };
  };
}
