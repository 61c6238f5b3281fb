import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { seededRandom } from '../src/core/random';
import { changeScore, setResult } from '../src/core/score/edits';
import { scoreOf, type Score } from '../src/core/score/score';
import { INDOOR } from '../src/core/score/state';
import { likeliestRules } from '../src/core/score/structure';
import type { Project } from '../src/core/project';
import { readJson } from './data';
import { shareOf } from './figures';
import { film, scoresheetSchema, type Filmed, type Noise, type Scoresheet } from './scoresheets';

const NOISE = { wrongServes: 0.1, missedRallies: 0.03 };
const NOISY_RUNS = 30;

/** The logic is given the serves, their times and the starting sides. It works out the rules itself. */
const withRules = (project: Project): Project =>
  changeScore(project, { rules: likeliestRules(project, INDOOR) });

/** Types each true result into the set that holds the true set's middle rally, as a user would. */
function withResults(start: Project, { sets }: Filmed): Project {
  return sets.reduce((project, { rallies, result }) => {
    const seen = rallies.filter(({ clipId }) => clipId);
    const middle = seen[seen.length >> 1]?.clipId;
    const set = scoreOf(project).sets.find(({ events }) => events.some(({ id }) => id === middle));
    return set ? setResult(project, set.number, result) : project;
  }, start);
}

function judge({ sets }: Filmed, score: Score) {
  const events = new Map(score.events.map((event) => [event.clipId, event]));
  return sets.map(({ rallies, result }, index) => {
    const seen = rallies.filter(({ clipId }) => clipId);
    const wrong = seen.filter(({ clipId, winner }) => events.get(clipId)?.side !== winner);
    const found = score.sets[index];
    const ids = found?.events.flatMap(({ clipId }) => clipId ?? []);
    const bounded = ids?.join() === seen.map(({ clipId }) => clipId).join();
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

function measureNoisy(sheets: readonly Scoresheet[], noise: Noise): object {
  const [plain, typed]: [Judged[], Judged[]] = [[], []];
  const random = seededRandom(1);
  for (let run = 0; run < NOISY_RUNS; run++) {
    for (const sheet of sheets) {
      const filmed = film(sheet, random, noise);
      const project = withRules(filmed.project);
      plain.push(...judge(filmed, scoreOf(project)));
      typed.push(...judge(filmed, scoreOf(withResults(project, filmed))));
    }
  }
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
    noisy: measureNoisy(sheets, { ...NOISE, confidence: 'flat' }),
    noisyWithConfidence: measureNoisy(sheets, { ...NOISE, confidence: 'calibrated' }),
  };
}
