import { Command } from 'commander';
import { countOf, formatPair } from '../../core/format';
import { describeProblem } from '../../core/messages/set-problems';
import { playedSets, statsOf, type MatchStats } from '../../core/score/stats';
import { loadProject } from '../documents';
import { note, print } from '../terminal';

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
    .argument('<PROJECT>', 'a project file, from the app or from --save-project')
    .option('--json', 'print JSON')
    .action(run);
