import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import { diskCache } from '../src/store/disk-cache';
import { messageOf } from '../src/core/errors';
import { createNodeEngine } from '../src/media/node/engine';
import { measureBall } from './ball';
import { measureBallDetections } from './ball-detections';
import { measureBallTracks } from './ball-tracks';
import { measureClips } from './clips';
import { measureGrid } from './grid';
import { FORM_NAMES, type FormName } from './grid/forms';
import { measureMatches } from './matches';
import { measureRecordings } from './recordings';
import { measureReports } from './reports';
import { measureScore } from './score';
import { measureSimulated } from './simulated';
import { measureWhistle } from './whistle';

interface Options {
  readonly data?: string;
  readonly recording?: string[];
  readonly report?: string[];
  readonly simulated?: number;
  readonly minutes: number;
  readonly venues?: string[];
  readonly forms?: FormName[];
  readonly videos: string;
  readonly only?: string[];
  readonly json?: boolean;
  readonly cache: boolean;
}

function parseCount(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number above 0.');
  return Number(text);
}

function parseMinutes(text: string): number {
  if (!(Number(text) > 0)) throw new InvalidArgumentError('Give a number above 0.');
  return Number(text);
}

function* lines(value: unknown, path: string): Generator<string> {
  if (value && typeof value === 'object' && !Array.isArray(value)) {
    for (const [key, inner] of Object.entries(value))
      yield* lines(inner, path ? `${path}.${key}` : key);
  } else {
    yield `${path.padEnd(56)} ${JSON.stringify(value)}`;
  }
}

async function evaluate(options: Options): Promise<void> {
  const { data, recording, report: reports, simulated, only, json, cache } = options;
  if (!data && !recording && !reports && !simulated)
    throw new Error('Give --data, --recording, --report or --simulated.');
  if (data && !existsSync(data)) throw new Error(`There is no folder "${data}".`);
  const tools = { engine: createNodeEngine(), cache: cache ? diskCache() : null };
  const suites: Record<string, () => unknown> = {
    ...(data && {
      ballDetections: () => measureBallDetections(data),
      ballTracks: () => measureBallTracks(data),
      ball: () => measureBall(data),
      score: () => measureScore(data),
      matches: () => measureMatches(data),
      whistle: () => measureWhistle(data),
      clips: () => measureClips(data, tools),
      grid: () => measureGrid(data, { ...options, folder: options.videos }, tools),
    }),
    ...(recording && { recordings: () => measureRecordings(recording, tools) }),
    ...(reports && { reports: () => measureReports(reports) }),
    ...(simulated && { simulated: () => measureSimulated(simulated, tools.cache) }),
  };
  const unknown = only?.find((name) => !(name in suites));
  if (unknown) throw new Error(`"${unknown}" is not one of: ${Object.keys(suites).join(', ')}.`);

  const report: Record<string, unknown> = {};
  try {
    for (const name of only ?? Object.keys(suites)) {
      console.error(`Measuring ${name}`);
      const figures = await suites[name]!();
      if (figures) report[name] = figures;
      else console.error(`Skipped ${name}: the data has no folder for it`);
    }
  } finally {
    await tools.engine.close();
  }
  console.log(json ? JSON.stringify(report, null, 2) : [...lines(report, '')].join('\n'));
}

new Command('npm run eval --')
  .description('Measures the shipped code and weights. Nothing is refitted.')
  .option('--data <dir>', 'labelled data, laid out as docs/detection.md describes')
  .option('--recording <video...>', 'videos with their true rallies beside them, in <video>.json')
  .option('--report <file...>', 'detection reports that users have saved')
  .option(
    '--simulated <count>',
    'simulated four-minute matches; each takes about a minute',
    parseCount,
  )
  .option('--minutes <length>', "the length of each of the grid's recordings", parseMinutes, 1)
  .option('--venues <name...>', "only these of the grid's venues")
  .addOption(new Option('--forms <name...>', "only these of the grid's forms").choices(FORM_NAMES))
  .option('--videos <dir>', "where the grid's videos are kept", join(__dirname, '../.cache/grid'))
  .option('--only <suite...>', 'run only these parts of the report')
  .option('--json', 'print JSON')
  .option('--no-cache', 'neither read nor write cached features')
  .action(evaluate)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  });
