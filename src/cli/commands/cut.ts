import { Command, Option } from 'commander';
import { ReelError } from '../../core/errors';
import { countOf } from '../../core/format';
import { FORMATS } from '../../core/formats';
import { chooseHighlights } from '../../core/highlights/choose';
import { rankRallies } from '../../core/highlights/rank';
import type { Project } from '../../core/project';
import { DEFAULT_SETTINGS } from '../../core/settings';
import { formatSpan } from '../../core/time';
import { needsReview } from '../../core/timeline/clip';
import { applyRallies } from '../../core/timeline/edits';
import { setCutOptions } from '../../core/timeline/range';
import {
  time,
  TIME_HELP,
  withAnalysisOptions,
  withFormatOptions,
  withReelOptions,
  type AnalysisOptions,
  type ReelOptions,
} from '../arguments';
import { cutEach } from '../club';
import { deliver, outputPaths } from '../deliver';
import { analyseMatch, NO_RALLIES, openMatch, withRanges } from '../match';
import { checkOutputs } from '../output';
import { print } from '../terminal';
import { inWorkspace, type Workspace } from '../workspace';

interface CutOptions extends AnalysisOptions, ReelOptions {
  readonly before: number;
  readonly after: number;
  readonly mergeGap: number;
  readonly best?: number;
  readonly each?: boolean;
}

async function cutMatch(whole: Project, options: CutOptions, workspace: Workspace): Promise<void> {
  let project = setCutOptions(withRanges(whole, options), {
    paddingBeforeMs: options.before,
    paddingAfterMs: options.after,
    mergeGapMs: options.mergeGap,
  });
  const { rallies, features } = await analyseMatch(project, workspace);
  project = applyRallies(project, rallies);

  const kept = project.clips.filter((clip) => clip.kept);
  if (!kept.length) throw new ReelError('invalid', NO_RALLIES);
  const doubtful = kept.filter((clip) => needsReview(clip, DEFAULT_SETTINGS.confidenceThreshold));
  const doubts = doubtful.length ? `, ${doubtful.length} of them doubtful` : '';
  print(`Found ${countOf(kept.length, 'rally', 'rallies')}${doubts}.`);

  if (options.best !== undefined) {
    const best = chooseHighlights(project, rankRallies(project, features), options.best);
    project = best.project;
    print(`Chose ${best.chosen.length}:`);
    for (const rally of best.chosen) print(`  ${formatSpan(rally)}  ${rally.reasons.join(', ')}`);
  }
  await deliver(project, options, workspace, features);
}

async function run(paths: string[], options: CutOptions): Promise<void> {
  await inWorkspace(options, async (workspace) => {
    if (!options.each) {
      await checkOutputs(outputPaths(options), paths);
      return cutMatch(await openMatch(paths, workspace), options, workspace);
    }
    const { output: folder, cache: _cache, ...shaping } = options;
    const settings = JSON.stringify(Object.entries(shaping).sort());
    await cutEach(paths, { folder, settings }, workspace, async (project, output) => {
      await checkOutputs([output], paths);
      await cutMatch(project, { ...options, output }, workspace);
    });
  });
}

const seconds = (flags: string, description: string, defaultMs: number): Option =>
  new Option(flags, description).argParser(time).default(defaultMs, String(defaultMs / 1000));

export function cutCommand(): Command {
  const { defaultPaddingBeforeMs, defaultPaddingAfterMs, defaultMergeGapMs } = DEFAULT_SETTINGS;
  const command = new Command('cut')
    .description('find the rallies and export them as one reel')
    .argument('<FILE...>', 'the recording');
  withReelOptions(command)
    .addOption(seconds('--before <S>', 'seconds before each rally, to 10', defaultPaddingBeforeMs))
    .addOption(seconds('--after <S>', 'seconds after each rally, to 10', defaultPaddingAfterMs))
    .addOption(seconds('--merge-gap <S>', 'join clips this close, to 15', defaultMergeGapMs))
    .option('--best <T>', 'only the best rallies that fit this time, such as 3:00', time)
    .addOption(
      new Option('--each', 'each file is a match of its own, and -o names a folder').conflicts(
        Object.keys(FORMATS),
      ),
    );
  return withFormatOptions(withAnalysisOptions(command))
    .option('--edit-list <FILE>', 'Edit list, as JSON')
    .addHelpText('after', TIME_HELP)
    .action(run);
}
