import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { footageOfSet, rallyTimesSchema, readDetectedSets, readJson } from '../../eval/data';
import { figuresOf } from '../../eval/figures';
import { loadReport } from '../../eval/reports';
import { compareRallies } from '../../src/core/detection/compare';
import { ralliesIn } from '../../src/core/detection/find-rallies';
import type { RallyModel } from '../../src/core/detection/model';
import { lengthOf } from '../../src/core/span';
import { fitConfidence, fitFusion, fitLengths, fitPlay, fitServe } from './fit-model';
import { realRecording, simulatedRecording, type Recording } from './recordings';
import { recordingsOf } from './reports';

/** How many simulated recordings there are of each length in seconds. Short ones bring variety. */
const FOR_BALL = { 18: 1200, 45: 800, 100: 800, 240: 800 };
/** These have motion too. The play network never sees them, so it errs on them as on new footage. */
const FOR_THE_REST = { 18: 400, 60: 300, 180: 450, 480: 100 };
const REAL_VARIANTS = 150;
/** The files of `rally-times` whose licence allows training. */
const RALLY_TIMES = ['indoor-whistle-to-whistle.json', 'beach.json'];
/** Longer ones are time-outs and breaks between sets. */
const LONGEST_ORDINARY_GAP_MS = 45_000;

const range = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

function simulate(counts: Record<number, number>, first: number, hasMotion: boolean): Recording[] {
  return Object.entries(counts)
    .flatMap(([seconds, count]) => range(count).map(() => Number(seconds) * 1000))
    .map((lengthMs, index) => simulatedRecording(first + index, lengthMs, hasMotion));
}

function fitPriors(dataDir: string): Pick<RallyModel, 'rallyLengths' | 'gapLengths'> {
  const matches = RALLY_TIMES.flatMap(
    (name) => readJson(join(dataDir, 'rally-times', name), rallyTimesSchema).recordings,
  );
  const gaps = matches.flatMap(({ rallies }) =>
    rallies.slice(1).map(({ startMs }, index) => startMs - rallies[index]!.endMs),
  );
  return {
    rallyLengths: fitLengths(matches.flatMap(({ rallies }) => rallies.map(lengthOf))),
    gapLengths: fitLengths(gaps.filter((ms) => ms > 0 && ms < LONGEST_ORDINARY_GAP_MS)),
  };
}

interface Options {
  readonly dataDir: string;
  /** The paths of users' detection reports. */
  readonly reports: readonly string[];
  readonly modelPath: string;
  readonly effort: number;
  /** Prints this real set's figures by a model that never saw it, and writes nothing. */
  readonly leftOut?: string;
}

function train({ dataDir, reports, modelPath, effort, leftOut }: Options): void {
  // The later networks must see the play network's errors on new footage, so each piece serves only one side.
  const reported = reports.flatMap((path) => recordingsOf(loadReport(path)));
  const reportedFor = (side: 0 | 1): Recording[] =>
    reported.filter((_, index) => index % 2 === side);
  const sets = readDetectedSets(dataDir);
  const unseen = sets.find(({ id }) => id === leftOut);
  if (leftOut && !unseen)
    throw new Error(`The real sets are: ${sets.map(({ id }) => id).join(', ')}.`);

  console.error('Scripting and filming matches');
  const simulated = simulate(FOR_BALL, 0, false);
  const withMotion = simulate(FOR_THE_REST, simulated.length, true).concat(reportedFor(1));
  const real = sets
    .filter((set) => set !== unseen)
    .flatMap((set) => range(REAL_VARIANTS).map((variant) => realRecording(set, variant)))
    .concat(reportedFor(0));

  console.error('Fitting the networks for play, fusion, confidence and serves');
  const play = fitPlay(simulated, real, effort);
  const frames = { ...fitPriors(dataDir), play, fusion: fitFusion(play, withMotion, effort) };
  const confidence = fitConfidence(frames, withMotion, effort);
  const model: RallyModel = { ...frames, serve: fitServe(simulated, effort), confidence };

  if (!unseen) return writeFileSync(modelPath, `${JSON.stringify(model)}\n`);
  const found = ralliesIn(footageOfSet(unseen), model);
  console.log(JSON.stringify(figuresOf(compareRallies(found, unseen.rallies)), null, 2));
}

const { values } = parseArgs({
  options: {
    data: { type: 'string' },
    report: { type: 'string', multiple: true, default: [] },
    out: { type: 'string', default: join(__dirname, '../../models/rallies.json') },
    effort: { type: 'string', default: '1' },
    'leave-out': { type: 'string' },
  },
});
if (values.data) {
  const { data: dataDir, report: reports, out: modelPath, 'leave-out': leftOut } = values;
  train({ dataDir, reports, modelPath, effort: Number(values.effort), leftOut });
} else {
  console.error(
    'Usage: tsx training/rallies/train.ts --data DIR [--report FILE]... [--out FILE | --leave-out SET] [--effort SHARE]',
  );
  process.exitCode = 2;
}
