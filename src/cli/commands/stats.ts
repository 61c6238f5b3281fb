import { Command } from 'commander';
import { readFile, stat } from 'node:fs/promises';
import { countOf, formatPair } from '../../core/format';
import { checkDocumentSize } from '../../core/formats/document';
import { readProjectFile } from '../../core/formats/project-file';
import { describeProblem } from '../../core/messages/set-problems';
import type { Project } from '../../core/project';
import { playedSets, statsOf, type MatchStats } from '../../core/score/stats';
import { fileError } from '../file-errors';
import { note, print } from '../terminal';

async function loadProject(path: string): Promise<Project> {
  try {
    checkDocumentSize(path, (await stat(path)).size);
    return readProjectFile(path, await readFile(path), path).project;
  } catch (error) {
    throw fileError(error, 'read', path);
  }
}

function printStats({ sets, teams }: MatchStats): void {
  print(teams.map(({ name }) => name).join(' – '));
  for (const { number, points, undecided } of sets) {
    const open = undecided ? `, and ${countOf(undecided, 'point')} undecided` : '';
    print(`Set ${number}: ${formatPair(points)}${open}`);
  }
  for (const { name, points, sideOutShare } of teams) {
    const sideOut = sideOutShare === null ? '' : `, side-out ${Math.round(100 * sideOutShare)}%`;
    print(`${name}: ${countOf(points, 'point')}${sideOut}`);
  }
}

async function run(path: string, { json }: { json?: boolean }): Promise<void> {
  const project = await loadProject(path);
  const stats = statsOf(project);
  if (!stats.sets.length) {
    note(`"${path}" has no score yet. Open Score in the app, and then save the project again.`);
  }
  for (const set of playedSets(project)) {
    const problem = describeProblem(set);
    if (problem) note(`Set ${set.number}: ${problem} Score, in the app, helps to put it right.`);
  }
  if (json) print(JSON.stringify(stats));
  else if (stats.sets.length) printStats(stats);
}

export const statsCommand = (): Command =>
  new Command('stats')
    .description("print a saved project's set scores and side-out shares; needs no recording")
    .argument('<PROJECT>', 'a project file, from "Save project" in the app')
    .option('--json', 'print JSON')
    .action(run);
