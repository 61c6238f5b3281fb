import { wordIfAny } from '../../../core/messages';
import { matchNames } from '../../../core/project-name';
import { durationOf, type SourceFile, type Sources } from '../../../core/source';
import { gameRangeProblem } from '../../../core/timeline/range';
import { asMatch } from '../../../jobs/sources';
import { formatDay } from '../../dates';
import { explain } from '../../state/notices';

export interface PlannedMatch {
  readonly name: string;
  readonly sources: Sources;
  /** Why it cannot be analysed; null if it can. */
  readonly problem: string | null;
}

/** What the user has said of the files, by their addresses. */
export interface Choices {
  readonly begins: Readonly<Record<string, boolean>>;
  readonly names: Readonly<Record<string, string>>;
}

export const dayOf = ({ recordedAt }: SourceFile): string => formatDay(recordedAt ?? Date.now());

/** Why these files cannot be one match; null if they can. */
export function matchProblem(files: readonly SourceFile[]): string | null {
  try {
    const endMs = durationOf(asMatch(files));
    return wordIfAny(gameRangeProblem({ startMs: 0, endMs }, endMs));
  } catch (error) {
    return explain(error);
  }
}

/** Divides the files into matches where the user has said so, and elsewhere as `guessed`. */
export function planMatches(
  files: readonly SourceFile[],
  guessed: readonly boolean[],
  choices: Choices,
  takenNames: readonly string[],
): PlannedMatch[] {
  const groups: [SourceFile, ...SourceFile[]][] = [];
  files.forEach((file, index) => {
    const last = groups.at(-1);
    if (!last || (choices.begins[file.uri] ?? guessed[index])) groups.push([file]);
    else last.push(file);
  });
  const problems = groups.map(matchProblem);
  // A few seconds filmed by mistake take no number from the matches.
  const usable = groups.filter((_, index) => !problems[index]);
  const names = matchNames(
    usable.map(([first]) => ({ fileName: first.name, day: dayOf(first) })),
    takenNames,
  );
  return groups.map((sources, index) => ({
    name: choices.names[sources[0].uri] ?? names[usable.indexOf(sources)] ?? sources[0].name,
    sources,
    problem: problems[index] ?? null,
  }));
}
