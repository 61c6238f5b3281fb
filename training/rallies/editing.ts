import { STEP_MS } from '../../src/core/detection/types';
import type { Span } from '../../src/core/span';
import type { Dice } from '../../src/sim/dice';
import type { LabelledRally, Performance } from './scene';

/** Which moments of a match a recording shows. */
export interface Edit {
  /** The match's time at each step. */
  readonly timesMs: readonly number[];
  /** On the recording's clock. */
  readonly rallies: readonly LabelledRally[];
}

/** What is left of a rally at a recording's end is no rally under this length. */
const SHORTEST_SHOWN_MS = 600;

/** Some people pause the camera between points, and start it again late, even after the serve. */
function pausedSpans({ rallies, durationMs }: Performance, dice: Dice): Span[] {
  const lateness = dice.pick([0, 0.2, 0.8]);
  let startMs = 0;
  const spans = rallies.slice(1).flatMap((next, index): Span[] => {
    const endMs = rallies[index]!.endMs + dice.between(2500, 14_000);
    const lateMs = dice.chance(lateness) ? dice.between(-300, 1500) : -dice.between(300, 4000);
    const resumeMs = next.startMs + Math.min(lateMs, (next.endMs - next.startMs) / 4);
    if (endMs > Math.min(resumeMs, next.startMs) - 500 || dice.chance(0.2)) return [];
    const span = { startMs, endMs };
    startMs = resumeMs;
    return [span];
  });
  return [...spans, { startMs, endMs: durationMs }];
}

/** The match without some of its rallies, so that for a while the ball is only handled. */
function spansWithout(skipped: readonly Span[], durationMs: number): Span[] {
  return [{ endMs: 0 }, ...skipped].map(({ endMs }, index) => ({
    startMs: endMs + (index && 300),
    endMs: (skipped[index]?.startMs ?? durationMs) - 500,
  }));
}

function shownSpans(performance: Performance, showsPlay: boolean, dice: Dice): Span[] {
  const { rallies, durationMs } = performance;
  if (!showsPlay) return spansWithout(rallies, durationMs);
  if (dice.chance(0.3)) return pausedSpans(performance, dice);
  const first = Math.floor(dice.next() * rallies.length * 0.8);
  const breakLength = dice.chance(0.3) ? Math.ceil(dice.next() * rallies.length * 0.6) : 0;
  return spansWithout(rallies.slice(first, first + breakLength), durationMs);
}

/** `lengthMs` of the match from `fromMs`, at a pace of its own, since real play varies in pace. */
export function editOf(
  performance: Performance,
  { fromMs, lengthMs, showsPlay }: { fromMs: number; lengthMs: number; showsPlay: boolean },
  dice: Dice,
): Edit {
  const spans = shownSpans(performance, showsPlay, dice);
  const stepMs = STEP_MS * dice.between(0.88, 1.15);
  const timesMs: number[] = [];
  for (const { startMs, endMs } of spans) {
    for (let timeMs = Math.max(fromMs, startMs); timeMs < endMs; timeMs += stepMs) {
      if (timesMs.length * STEP_MS < lengthMs) timesMs.push(timeMs + dice.within(4));
    }
  }
  const shownAt = (timeMs: number): number => {
    const step = timesMs.findIndex((shown) => shown >= timeMs - STEP_MS / 2);
    return STEP_MS * (step < 0 ? timesMs.length : step);
  };
  const rallies = performance.rallies
    .map((rally) => ({ ...rally, startMs: shownAt(rally.startMs), endMs: shownAt(rally.endMs) }))
    .filter(({ startMs, endMs }) => endMs - startMs > SHORTEST_SHOWN_MS);
  return { timesMs, rallies };
}
