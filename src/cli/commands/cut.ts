import { Command, Option } from 'commander';
import { applyFindings } from '../../core/analysed';
import { hasCode } from '../../core/errors';
import { countOf } from '../../core/format';
import { FORMATS } from '../../core/formats';
import { chooseHighlights, type Highlights } from '../../core/highlights/choose';
import { rankRallies, type RankedRally } from '../../core/highlights/rank';
import type { Project } from '../../core/project';
import { CARD_MS } from '../../core/reel/spec';
import { changeScore } from '../../core/score/edits';
import { DEFAULT_SETTINGS } from '../../core/settings';
import { subtract, type Span } from '../../core/span';
import { formatSpan, formatTime } from '../../core/time';
import { isPossible, needsReview, rawSpan } from '../../core/timeline/clip';
import { makeCut } from '../../core/timeline/cut';
import { setCutOptions } from '../../core/timeline/range';
import {
  time,
  TIME_HELP,
  withAnalysisOptions,
  withFormatOptions,
  withFileArguments,
  type AnalysisOptions,
} from '../arguments';
import { checkLetters, deliver, planNamedOutputs, type Outputs } from '../deliver';
import { saveProject } from '../documents';
import { eachRecording, runBatch, type Batch } from '../each';
import { CommandError } from '../errors';
import { describePossible, NO_RALLIES } from '../findings';
import { listInputs } from '../inputs';
import { analyseMatch, matchOf, openSources, withRanges } from '../match';
import { needsScore, select, wordTerm, type Selection, type Term } from '../only';
import { titleOf, variantOf, withReelOptions, type ReelFlags } from '../reel-options';
import { note, print } from '../terminal';
import { inWorkspace, type Workspace } from '../workspace';

interface CutOptions extends AnalysisOptions, ReelFlags {
  readonly before: number;
  readonly after: number;
  readonly mergeGap: number;
  readonly best?: number;
  readonly withPossible?: boolean;
}

/** Where the detector saw what may be a rally, and the reel does not show all of it. */
function possibleLeftOut(project: Project): Span[] {
  const { segments } = makeCut(project);
  const possible = project.clips.filter(isPossible).map(rawSpan);
  return possible.filter((span) => subtract(span, segments).length);
}

/** Nobody has kept the score of a match that was only just analysed, so it is worked out from the serves. */
function selectFound(project: Project, terms: readonly Term[]): Selection {
  if (!needsScore(terms)) return select(project, terms);
  note(
    'The score was worked out from who served, and nobody has checked it. Team A starts near the camera, or on its left.',
  );
  return select(changeScore(project, { enabled: true, nearTeam: 'A' }), terms);
}

/** The best rallies that fit in `totalMs` together with a title card. */
function chooseBeside(
  cardMs: number,
  project: Project,
  ranked: readonly RankedRally[],
  totalMs: number,
): Highlights {
  try {
    return chooseHighlights(project, ranked, totalMs - cardMs);
  } catch (error) {
    if (!cardMs || !hasCode(error, 'invalid')) throw error;
    throw new CommandError(
      `No whole rally fits in ${formatTime(totalMs)} beside the title card. Allow more time.`,
    );
  }
}

/** Refuses what is bound to fail, before the analysis and not after it. */
async function checkOptions(options: CutOptions, workspace: Workspace): Promise<void> {
  const marked = options.only?.find(({ kind }) => kind === 'starred' || kind === 'tag');
  if (marked) {
    throw new CommandError(
      `No rally can meet --only ${wordTerm(marked)} yet, since stars and tags are set in the app. Save a project file there, and give it to "volleyreel export --project".`,
    );
  }
  const title = titleOf(options);
  if (title) await checkLetters([{ kind: 'card', title }], options, workspace);
}

async function cutMatch(
  whole: Project,
  options: CutOptions,
  outputs: Outputs,
  workspace: Workspace,
): Promise<void> {
  let project = setCutOptions(withRanges(whole, options), {
    paddingBeforeMs: options.before,
    paddingAfterMs: options.after,
    mergeGapMs: options.mergeGap,
  });
  const analysis = await analyseMatch(project, workspace);
  const { rallies, quality, features } = analysis;
  const taken = options.withPossible ? rallies.map((rally) => ({ ...rally, kept: true })) : rallies;
  project = applyFindings(project, { rallies: taken, quality });

  const kept = project.clips.filter((clip) => clip.kept);
  const possible = possibleLeftOut(project);
  if (!kept.length) {
    // Rallies can still be accepted or added in the app.
    if (outputs.project) await saveProject(outputs.project, project, analysis);
    const unsure = `No rally was certain enough to keep. ${describePossible(possible)}`;
    throw new CommandError(possible.length ? unsure : NO_RALLIES);
  }
  const doubtful = kept.filter((clip) => needsReview(clip, DEFAULT_SETTINGS.confidenceThreshold));
  const doubts = doubtful.length ? `, ${doubtful.length} of them doubtful` : '';
  print(`Found ${countOf(kept.length, 'rally', 'rallies')}${doubts}.`);
  if (possible.length) note(describePossible(possible));

  let selection: Selection | undefined;
  try {
    selection = options.only && selectFound(project, options.only);
    if (options.best !== undefined) {
      const isWanted = ({ clipId }: RankedRally): boolean =>
        selection?.clipIds.includes(clipId) ?? true;
      const ranked = rankRallies(project, features).filter(isWanted);
      const cardMs = options.title && !options.separate ? CARD_MS : 0;
      const best = chooseBeside(cardMs, project, ranked, options.best);
      [project, selection] = [best.project, undefined];
      print(`Chose ${best.chosen.length}:`);
      for (const rally of best.chosen) print(`  ${formatSpan(rally)}  ${rally.reasons.join(', ')}`);
    }
  } finally {
    if (outputs.project) await saveProject(outputs.project, project, analysis);
  }
  await deliver(project, options, outputs, workspace, { selection, features });
}

function batchOf(options: CutOptions, workspace: Workspace): Batch {
  const { output, saveProject, force, cache: _cache, keepOrder: _keepOrder, ...settings } = options;
  const best = options.best === undefined ? undefined : `best-${Math.round(options.best / 1000)}s`;
  return {
    folders: { reel: output, project: saveProject },
    force,
    variant: variantOf(options, best),
    separate: options.separate,
    settings,
    make: (project, outputs) => cutMatch(project, options, outputs, workspace),
  };
}

async function run(args: string[], options: CutOptions): Promise<void> {
  await inWorkspace(options, async (workspace) => {
    await checkOptions(options, workspace);
    const recordings = await listInputs(args);
    if (options.each) {
      const batch = batchOf(options, workspace);
      return runBatch(recordings, batch, (paths) => eachRecording(paths, workspace));
    }
    const outputs = await planNamedOutputs(options, { recordings });
    const project = matchOf(await openSources(recordings, workspace), options);
    await cutMatch(project, options, outputs, workspace);
  });
}

const seconds = (flags: string, description: string, defaultMs: number): Option =>
  new Option(flags, description).argParser(time).default(defaultMs, String(defaultMs / 1000));

export function cutCommand(): Command {
  const { defaultPaddingBeforeMs, defaultPaddingAfterMs, defaultMergeGapMs } = DEFAULT_SETTINGS;
  const command = withFileArguments(new Command('cut')).description(
    'find the rallies and export them as one reel',
  );
  withReelOptions(command)
    .addOption(seconds('--before <S>', 'seconds before each rally, to 10', defaultPaddingBeforeMs))
    .addOption(seconds('--after <S>', 'seconds after each rally, to 10', defaultPaddingAfterMs))
    .addOption(seconds('--merge-gap <S>', 'join clips this close, to 15', defaultMergeGapMs))
    .option('--with-possible', 'also the possible rallies, which were too doubtful to keep')
    .option('--best <T>', 'only the best rallies that fit this time, such as 3:00', time)
    .addOption(
      new Option(
        '--each',
        'each file is a match of its own, and the outputs name folders',
      ).conflicts(Object.keys(FORMATS)),
    );
  return withFormatOptions(withAnalysisOptions(command))
    .option('--edit-list <FILE>', 'Edit list, as JSON; "volleyreel export" reads one')
    .addHelpText('after', TIME_HELP)
    .action(run);
}
