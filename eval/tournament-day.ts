import { LIMITS } from '../src/core/limits';
import { createProject, type Clip, type Project } from '../src/core/project';
import type { Random } from '../src/core/random';
import type { Span } from '../src/core/span';
import { plainClip } from '../src/core/timeline/edits';

/** A project that holds what the finder might make of a day's recording, and the truth beside it. */
export interface TournamentDay {
  readonly project: Project;
  /** From the first rally that was found of each match to the last. */
  readonly matches: readonly Span[];
}

type Range = readonly [least: number, most: number];

/** How each drill looks to the finder. These are guesses: no real warm-up has been measured. */
const DRILLS = {
  passing: { lengthS: [8, 90], pauseS: [0, 4], keptShare: 0.1, sideChanges: 0.5 },
  hitting: { lengthS: [3, 12], pauseS: [1, 7], keptShare: 0.7, sideChanges: 0.05 },
  serving: { lengthS: [2, 8], pauseS: [1, 8], keptShare: 0.6, sideChanges: 0.5 },
} as const;
const DRILL_S: Range = [60, 180];
/** The court stands empty before and after a warm-up. */
const EMPTY_S: Range = [30, 240];
const LINE_UP_S: Range = [20, 150];

const SIDE_OUT_SHARE = 0.55;
const [MISSED_SHARE, FALSE_SHARE] = [0.03, 0.03];

const FILE = {
  ...{ uri: '', name: 'day.mp4', size: 0, modifiedAt: 0, recordedAt: null, headHash: '' },
  ...{ fps: 30, width: 1920, height: 1080, hasSound: false, durationMs: LIMITS.durationMs },
};

/** Plays matches, given as their rallies' times, one after another, with a warm-up before each. */
export function filmDay(matches: readonly (readonly Span[])[], random: Random): TournamentDay {
  const drawMs = ([least, most]: Range): number =>
    Math.round(1000 * (least + random() * (most - least)));
  const clips: Clip[] = [];
  let [clockMs, isNear] = [0, true];

  function detect(span: Span, kept: boolean, score: number, sideChanges: number): void {
    if (random() < sideChanges) isNear = !isNear;
    clips.push({
      ...plainClip(`c${clips.length + 1}`, span),
      ...{ origin: 'detected', reviewed: false, kept, audioScore: score, videoScore: score },
      serve: { side: isNear ? 'near' : 'far', confidence: 0.6 + 0.4 * random() },
    });
  }

  function warmUp(): void {
    clockMs += drawMs(EMPTY_S);
    for (const { lengthS, pauseS, keptShare, sideChanges } of Object.values(DRILLS)) {
      for (const endMs = clockMs + drawMs(DRILL_S); clockMs < endMs; clockMs += drawMs(pauseS)) {
        const kept = random() < keptShare;
        const span = { startMs: clockMs, endMs: (clockMs += drawMs(lengthS)) };
        detect(span, kept, kept ? 0.2 + 0.7 * random() : 0.4 * random(), sideChanges);
      }
    }
    clockMs += drawMs(LINE_UP_S);
  }

  function play(rallies: readonly Span[]): Span {
    const shiftMs = clockMs - rallies[0]!.startMs;
    const found = rallies
      .map(({ startMs, endMs }) => ({ startMs: startMs + shiftMs, endMs: endMs + shiftMs }))
      .filter(() => random() >= MISSED_SHARE);
    found.forEach((rally, index) => {
      detect(rally, true, 1 - 0.7 * random() ** 4, SIDE_OUT_SHARE);
      const stray = { startMs: rally.endMs + 2000, endMs: rally.endMs + 5000 };
      const hasRoom = stray.endMs < (found[index + 1]?.startMs ?? 0);
      if (hasRoom && random() < FALSE_SHARE) detect(stray, random() < 0.5, 0.5, 0);
    });
    clockMs = found.at(-1)!.endMs;
    return { startMs: found[0]!.startMs, endMs: clockMs };
  }

  const played = matches.map((rallies) => (warmUp(), play(rallies)));
  const project = createProject({ id: 'day', name: 'Tournament', sources: [FILE], now: 0 });
  return { project: { ...project, clips, gameEndMs: clockMs + drawMs(EMPTY_S) }, matches: played };
}
