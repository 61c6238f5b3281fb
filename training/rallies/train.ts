import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import {
  footageFrom,
  rallyTimesSchema,
  readDetectedSets,
  readJson,
  type DetectedSet,
} from '../../eval/data';
import { figuresOf } from '../../eval/figures';
import { compareRallies, poolComparisons } from '../../src/core/detection/compare';
import { ralliesIn } from '../../src/core/detection/find-rallies';
import type { RallyModel } from '../../src/core/detection/model';
import { lengthOf } from '../../src/core/span';
import { fitConfidence, fitLengths, fitPlay, fitServe } from './fit-model';
import { realRecording, simulatedRecording, type Recording } from './recordings';

/** How many simulated recordings there are of each length in seconds. Short ones bring variety. */
const TRAINING = { 18: 2000, 40: 600, 90: 300, 300: 500 };
const CALIBRATION = { 90: 100, 300: 170 };
const REAL_VARIANTS = 8;
/** The files of `rally-times` whose licence allows training. */
const RALLY_TIMES = ['indoor-whistle-to-whistle.json', 'beach.json'];
/** Longer ones are time-outs and breaks between sets. */
const LONGEST_ORDINARY_GAP_MS = 45_000;

const range = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

function simulate(counts: Record<number, number>, firstIndex: number): Recording[] {
  return Object.entries(counts)
    .flatMap(([seconds, count]) => range(count).map(() => Number(seconds) * 1000))
    .map((durationMs, index) => simulatedRecording(firstIndex + index, durationMs));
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

function train(dataDir: string, modelPath: string, leaveOut: boolean): void {
  const priors = fitPriors(dataDir);
  const sets = readDetectedSets(dataDir);
  console.error('Scripting matches');
  const simulated = simulate(TRAINING, 0);
  const unseen = simulate(CALIBRATION, simulated.length);
  const serve = fitServe(simulated);
  const fit = (real: readonly DetectedSet[]): RallyModel => {
    console.error(`Fitting with: ${['simulated matches', ...real.map(({ id }) => id)].join(', ')}`);
    const variants = real.flatMap((set) =>
      range(REAL_VARIANTS).map((variant) => realRecording(set, variant)),
    );
    const play = fitPlay(simulated, variants);
    return { ...priors, play, serve, confidence: fitConfidence({ ...priors, play }, unseen) };
  };

  writeFileSync(modelPath, `${JSON.stringify(fit(sets))}\n`);
  if (!leaveOut) return;
  const folds = sets.map((set) => {
    const model = fit(sets.filter((other) => other !== set));
    return compareRallies(ralliesIn(footageFrom(set.sightings()), null, model), set.rallies);
  });
  const each = Object.fromEntries(sets.map(({ id }, index) => [id, figuresOf(folds[index]!)]));
  console.log(
    JSON.stringify(
      { leaveOneRecordingOut: { ...figuresOf(poolComparisons(folds)), each } },
      null,
      2,
    ),
  );
}

const { values } = parseArgs({
  options: {
    data: { type: 'string' },
    out: { type: 'string', default: join(__dirname, '../../models/rallies.json') },
    'no-report': { type: 'boolean', default: false },
  },
});
if (values.data) {
  train(values.data, values.out, !values['no-report']);
} else {
  console.error('Usage: tsx training/rallies/train.ts --data DIR [--out FILE] [--no-report]');
  process.exitCode = 2;
}
