import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { seededRandom } from '../src/core/random';
import { addMark, changeScore, lastPointByResult, setResult } from '../src/core/score/edits';
import { scoreOf, type Score } from '../src/core/score/score';
import { INDOOR, TEAMS } from '../src/core/score/state';
import { statsOf } from '../src/core/score/stats';
import { likeliestRules } from '../src/core/score/structure';
import type { Project } from '../src/core/project';
import { readJson } from './data';
import { shareOf } from './figures';
import {
  film,
  NO_NOISE,
  scoresheetSchema,
  type Filmed,
  type Noise,
  type Scoresheet,
} from './scoresheets';
import { countsOnSheet, leadOnSheet } from './sheet-stats';

const NOISE = { wrongServes: 0.1, missedRallies: 0.03 };
/** About six a set. */
const FALSE_CLIPS = 0.14;
const NOISY_RUNS = 30;

/** The logic is given the serves, their times and the starting sides. It works out the rules itself. */
const withRules = (project: Project): Project =>
  changeScore(project, { rules: likeliestRules(project, INDOOR) });

/** Takes the offer to end a set where its typed result puts the end, if there is one. */
function withEndMoved(project: Project, setNumber: number): Project {
  const score = scoreOf(project);
  const set = score.sets.find(({ number }) => number === setNumber);
  const last = set && lastPointByResult(score, set);
  return last ? addMark(project, last.timeMs - 1, 'newSet') : project;
}

/** Types each true result into the set that holds the true set's middle rally, as a user would. */
function withResults(start: Project, { sets }: Filmed, movesEnds: boolean): Project {
  return sets.reduce((project, { rallies, result }) => {
    const seen = rallies.filter(({ clipId }) => clipId);
    const middle = seen[seen.length >> 1]?.clipId;
    const set = scoreOf(project).sets.find(({ events }) => events.some(({ id }) => id === middle));
    if (!set) return project;
    const typed = setResult(project, set.number, result);
    return movesEnds ? withEndMoved(typed, set.number) : typed;
  }, start);
}

function judge({ sets, falseIds }: Filmed, score: Score) {
  const events = new Map(score.events.map((event) => [event.clipId, event]));
  return sets.map(({ rallies, result }, index) => {
    const seen = rallies.filter(({ clipId }) => clipId);
    const wrong = seen.filter(({ clipId, winner }) => events.get(clipId)?.side !== winner);
    const found = score.sets[index];
    const ids = found?.events.flatMap(({ clipId }) => clipId ?? []);
    const extra = ids?.filter((id) => falseIds.includes(id)) ?? [];
    const bounded =
      ids?.filter((id) => !extra.includes(id)).join() === seen.map(({ clipId }) => clipId).join();
    const missed = rallies.filter(({ clipId }) => !clipId);
    const problem = found?.problem;
    const places = problem?.kind === 'missing' ? problem.places : [];
    return {
      exact: bounded && !wrong.length && found?.points.join() === result.join(),
      bounded,
      wrong: wrong.length,
      wrongMarked: wrong.filter(({ clipId }) => events.get(clipId)?.certainty !== 'sure').length,
      marked: seen.filter(({ clipId }) => events.get(clipId)?.certainty !== 'sure').length,
      offBy: found
        ? Math.abs(found.points[0] - result[0]) + Math.abs(found.points[1] - result[1])
        : result[0] + result[1],
      extra: problem?.kind === 'extra' ? extra.length : 0,
      extraPlaced:
        problem?.kind === 'extra'
          ? problem.places.filter(({ clipId }) => extra.some((id) => id === clipId)).length
          : 0,
      missed: missed.length,
      missedTold: (problem?.kind === 'missing' ? problem.count : 0) === missed.length,
      missedPlaced: missed.filter(({ atMs }) =>
        places.some(({ startMs, endMs }) => startMs <= atMs && atMs < endMs),
      ).length,
    };
  });
}

type Judged = ReturnType<typeof judge>[number];
const sum = (sets: readonly Judged[], key: keyof Judged): number =>
  sets.reduce((total, set) => total + Number(set[key]), 0);
const mean = (sets: readonly Judged[], key: keyof Judged): number | null =>
  shareOf(sum(sets, key), sets.length);

const figuresOf = (sets: readonly Judged[]): Record<string, number | null> => ({
  wrongPointsPerSet: mean(sets, 'wrong'),
  finalScoreErrorPerSet: mean(sets, 'offBy'),
  markedPointsPerSet: mean(sets, 'marked'),
  wrongMarkedShare: shareOf(sum(sets, 'wrongMarked'), sum(sets, 'wrong')),
  exactSetEndsShare: mean(sets, 'bounded'),
});

/** Every set of every run, before and after the true results are typed. */
function judgeRuns(
  sheets: readonly Scoresheet[],
  noise: Noise,
  movesEnds = false,
): [Judged[], Judged[]] {
  const [plain, typed]: [Judged[], Judged[]] = [[], []];
  const random = seededRandom(1);
  for (let run = 0; run < NOISY_RUNS; run++) {
    for (const sheet of sheets) {
      const filmed = film(sheet, random, noise);
      const project = withRules(filmed.project);
      plain.push(...judge(filmed, scoreOf(project)));
      typed.push(...judge(filmed, scoreOf(withResults(project, filmed, movesEnds))));
    }
  }
  return [plain, typed];
}

function measureSetEnds(
  sheets: readonly Scoresheet[],
  noise: Partial<Noise>,
  movesEnds = false,
): object {
  const [, typed] = judgeRuns(sheets, { ...NO_NOISE, ...noise }, movesEnds);
  return {
    exactSetEndsShare: mean(typed, 'bounded'),
    ...(noise.falseClips && {
      falsePlacedShare: shareOf(sum(typed, 'extraPlaced'), sum(typed, 'extra')),
    }),
  };
}

function measureNoisy(sheets: readonly Scoresheet[], noise: Noise): object {
  const [plain, typed] = judgeRuns(sheets, noise);
  return {
    missedRalliesPerSet: mean(plain, 'missed'),
    withoutResult: figuresOf(plain),
    withResult: {
      ...figuresOf(typed),
      missingCountRightShare: mean(typed, 'missedTold'),
      missingPlacedShare: shareOf(sum(typed, 'missedPlaced'), sum(typed, 'missed')),
    },
  };
}

/** The share of sets whose statistics are all the sheet's, when every rally and serve is seen. */
function measureStats(sheets: readonly Scoresheet[]): object {
  const random = seededRandom(1);
  const exactShare = (typesResults: boolean): number | null => {
    const agreed = sheets.flatMap((sheet) => {
      const filmed = film(sheet, random);
      const project = withRules(filmed.project);
      const { sets } = statsOf(typesResults ? withResults(project, filmed, false) : project);
      return sheet.sets
        .filter(({ rallies }) => rallies.length)
        .map(({ rallies }, index) =>
          isDeepStrictEqual(
            [sets[index]?.teams, sets[index]?.lead],
            [TEAMS.map((team) => countsOnSheet([rallies], team)), leadOnSheet(rallies)],
          ),
        );
    });
    return shareOf(agreed.filter(Boolean).length, agreed.length);
  };
  return { exactSetShare: exactShare(false), exactSetShareWithResults: exactShare(true) };
}

/** Null when the data has no scoresheets. */
export function measureScore(dataDir: string): object | null {
  const folder = join(dataDir, 'scoresheets');
  if (!existsSync(folder)) return null;
  const sheets = readdirSync(folder)
    .filter((name) => name.endsWith('.json') && name !== 'index.json')
    .sort()
    .map((name) => readJson(join(folder, name), scoresheetSchema));
  const random = seededRandom(1);
  const sets = sheets.flatMap((sheet) => {
    const filmed = film(sheet, random);
    return judge(filmed, scoreOf(withRules(filmed.project)));
  });
  return {
    sets: sets.length,
    exactSetShare: mean(sets, 'exact'),
    stats: measureStats(sheets),
    noisy: measureNoisy(sheets, { ...NOISE, confidence: 'flat' }),
    noisyWithConfidence: measureNoisy(sheets, { ...NOISE, confidence: 'calibrated' }),
    withFalseClips: measureSetEnds(sheets, { falseClips: FALSE_CLIPS }),
    withoutBreaks: measureSetEnds(sheets, { skipsBreaks: true }),
    withoutBreaksEndsMoved: measureSetEnds(sheets, { skipsBreaks: true }, true),
  };
}
