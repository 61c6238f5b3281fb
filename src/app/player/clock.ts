import { clamp } from '../../core/maths';
import { durationOf } from '../../core/source';
import type { Span } from '../../core/span';
import type { Player } from './player';

/** The times that the controls show, where they are not the match's own. */
export interface Clock {
  readonly durationMs: number;
  fromMatch(matchMs: number): number;
  toMatch(shownMs: number): number;
}

const same = (timeMs: number): number => timeMs;

export const matchClock = (player: Player): Clock => ({
  durationMs: durationOf(player.sources),
  fromMatch: same,
  toMatch: same,
});

/** From the start of one stretch of the match, such as a rally. */
export const spanClock = ({ startMs, endMs }: Span): Clock => ({
  durationMs: endMs - startMs,
  fromMatch: (matchMs) => clamp(matchMs, startMs, endMs) - startMs,
  toMatch: (shownMs) => Math.min(startMs + shownMs, endMs - 1),
});
