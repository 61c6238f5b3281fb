import { Command, Option } from 'commander';
import { applyFindings } from '../../core/analysed';
import { compareRallies } from '../../core/detection/compare';
import type { Rally } from '../../core/detection/types';
import { countOf } from '../../core/format';
import type { EditList } from '../../core/formats/edit-list';
import { importEditList } from '../../core/formats/import-edit-list';
import { explainFlag } from '../../core/messages/flags';
import type { Clip, Project } from '../../core/project';
import { rallyNumbers } from '../../core/reel/entries';
import { DEFAULT_SETTINGS } from '../../core/settings';
import { overlapping, totalLength, type Span } from '../../core/span';
import { formatSpan, formatTime } from '../../core/time';
import {
  confidenceOf,
  flagsOf,
  hasDisagreement,
  isPossible,
  playSpan,
  rawSpan,
} from '../../core/timeline/clip';
import { playableSpans } from '../../core/timeline/range';
import {
  FORCE_OPTION,
  TIME_HELP,
  withAnalysisOptions,
  withFileArguments,
  type AnalysisOptions,
} from '../arguments';
import { planNamedOutputs, type Outputs } from '../deliver';
import { loadEditList, saveProject } from '../documents';
import { eachRecording, runBatch, type Batch } from '../each';
import { CommandError } from '../errors';
import { countPossible, NO_RALLIES } from '../findings';
import { listInputs } from '../inputs';
import { analyseMatch, matchOf, openSources, withRanges } from '../match';
import { note, print, say } from '../terminal';
import { inWorkspace, type Workspace } from '../workspace';

interface DetectOptions extends AnalysisOptions {
  readonly json?: boolean;
  readonly compare?: string;
}

type Comparison = ReturnType<typeof compareRallies>;

const THRESHOLD = DEFAULT_SETTINGS.confidenceThreshold;
const percent = (share: number): string => `${Math.round(share * 100)}%`;

const toJson = (clip: Clip): object => ({
  ...rawSpan(clip),
  kept: clip.kept,
  audioScore: clip.audioScore,
  videoScore: clip.videoScore,
  confidence: confidenceOf(clip),
  disagreement: hasDisagreement(clip),
  flagged: flagsOf(clip, THRESHOLD).length > 0,
});

function printRallies(project: Project): void {
  const numbers = rallyNumbers(project);
  for (const clip of project.clips) {
    const columns = [
      String(numbers.get(clip.id) ?? '?').padStart(3),
      formatSpan(rawSpan(clip), 1).padEnd(19),
      percent(confidenceOf(clip)).padStart(4),
      ...flagsOf(clip, THRESHOLD).map((flag) => explainFlag(flag, clip)),
    ];
    print(columns.join('  '));
  }
  const kept = project.clips.filter((clip) => clip.kept).map(rawSpan);
  print(`${countOf(kept.length, 'rally', 'rallies')}, ${formatTime(totalLength(kept))} of play.`);
  const possible = project.clips.filter(isPossible).length;
  if (possible) print(`${countPossible(possible)}, which "cut --with-possible" includes.`);
}

/** Only rallies inside the analysed range count: the detector never saw the others. */
function compare(project: Project, rallies: readonly Rally[], corrected: EditList): Comparison {
  const searched = playableSpans(project);
  const truth = importEditList(project, corrected)
    .clips.filter((clip) => clip.kept)
    .map(playSpan);
  return compareRallies(
    rallies,
    truth.filter((span) => overlapping(searched, span).length),
  );
}

function printComparison(result: Comparison): void {
  const list = (label: string, spans: readonly Span[]): void => {
    if (spans.length) print(`${label}: ${spans.map((span) => formatSpan(span)).join(', ')}`);
  };
  print(
    `Against ${countOf(result.trueCount, 'corrected rally', 'corrected rallies')}: ` +
      `event F1 ${result.eventF1.toFixed(2)}, precision ${percent(result.precision)}, ` +
      `recall ${percent(result.recall)}, ${percent(result.lostShare)} lost.`,
  );
  if (result.boundaryErrorMs !== null) {
    print(`Median error of a start or end: ${(result.boundaryErrorMs / 1000).toFixed(1)} s.`);
  }
  list('Missed', result.missed);
  list('Wrong', result.wrong);
}

async function detectMatch(
  whole: Project,
  options: DetectOptions,
  outputs: Outputs,
  workspace: Workspace,
  corrected?: EditList,
): Promise<void> {
  const project = withRanges(whole, options);
  const analysis = await analyseMatch(project, workspace);
  const { rallies, quality } = analysis;
  const found = applyFindings(project, analysis);
  const comparison = corrected && compare(project, rallies, corrected);

  if (!found.clips.length) note(NO_RALLIES);
  if (options.json) {
    const grade = { quality: quality.grade, qualityCauses: quality.causes };
    print(JSON.stringify({ rallies: found.clips.map(toJson), ...grade, comparison }));
  } else {
    printRallies(found);
    if (comparison) printComparison(comparison);
  }
  // With --json, standard output holds nothing else.
  if (outputs.project)
    await saveProject(outputs.project, found, analysis, options.json ? say : print);
}

function detectEach(
  recordings: string[],
  options: DetectOptions,
  workspace: Workspace,
): Promise<void> {
  const { saveProject: folder, force, cache: _cache, keepOrder: _keepOrder, ...settings } = options;
  if (folder === undefined) {
    throw new CommandError('With --each, add --save-project and a folder for the project files.');
  }
  const make: Batch['make'] = (project, outputs) =>
    detectMatch(project, options, outputs, workspace);
  const batch = { folders: { project: folder }, settings, force, make };
  return runBatch(recordings, batch, (paths) => eachRecording(paths, workspace));
}

async function run(args: string[], options: DetectOptions): Promise<void> {
  await inWorkspace(options, async (workspace) => {
    const recordings = await listInputs(args);
    if (options.each) return detectEach(recordings, options, workspace);
    const { compare: list } = options;
    const outputs = await planNamedOutputs(options, {
      recordings,
      otherInputs: list ? [list] : [],
    });
    const parts = await openSources(recordings, workspace);
    const corrected = list ? await loadEditList(list, parts) : undefined;
    await detectMatch(matchOf(parts, options, corrected), options, outputs, workspace, corrected);
  });
}

export function detectCommand(): Command {
  const each = new Option('--each', 'each file is a match of its own, and --save-project a folder');
  const command = withFileArguments(new Command('detect'))
    .description('list the rallies, without padding, and export nothing')
    .option('--json', 'print JSON')
    .option('--compare <FILE>', 'score the result against an edit list that you have corrected')
    .addOption(each.conflicts(['json', 'compare']))
    .option(...FORCE_OPTION);
  return withAnalysisOptions(command).addHelpText('after', TIME_HELP).action(run);
}
