import { Command } from 'commander';
import { countOf, formatPair } from '../../core/format';
import { describeProblem } from '../../core/messages/set-problems';
import {
  describeUnchecked,
  formatLength,
  formatShare,
  formatWonOf,
  nameBand,
  placeRun,
} from '../../core/messages/stats';
import type { Project } from '../../core/project';
import {
  figuresOf,
  leadOf,
  SHORTEST_RUN,
  type Figures,
  type Share,
  type Tally,
} from '../../core/score/figures';
import { namesOf, ofTeam, TEAMS, type Pair } from '../../core/score/state';
import { playedSets, statsOf, type MatchStats } from '../../core/score/stats';
import { loadProject } from '../documents';
import { note, print } from '../terminal';

function printSummary({ sets, teams }: MatchStats): void {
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

function printHeading(text: string): void {
  print('');
  print(text);
}

/** Names go in the last column, where the width of their letters shifts nothing. */
function printTable(rows: readonly (readonly string[])[]): void {
  const widthOf = (column: number): number =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0));
  for (const row of rows) {
    print(`  ${row.map((cell, column) => cell.padEnd(widthOf(column))).join('   ')}`.trimEnd());
  }
}

/** A star marks a figure that rests on unchecked points. */
const marked = (text: string | number, ...tallies: readonly (Tally | null)[]): string =>
  tallies.some((tally) => tally?.unchecked) ? `${text} *` : `${text}`;

function printTeams({ teams }: Figures, names: Pair<string>): void {
  const cell = (share: Share): string =>
    marked(`${formatShare(share)} (${formatWonOf(share)})`, share.won, share.lost);
  printTable([
    ['Won', 'Side-out', 'Break point', 'Longest run', ''],
    ...TEAMS.map((team) => {
      const { won, sideOut, breakPoint, longestRun } = ofTeam(teams, team);
      const run = marked(longestRun?.count ?? 0, longestRun);
      return [marked(won.count, won), cell(sideOut), cell(breakPoint), run, ofTeam(names, team)];
    }),
  ]);
}

function printDetails(project: Project): void {
  const [sets, names] = [playedSets(project), namesOf(project.score)];
  const match = figuresOf(project, sets);
  printHeading('Match');
  printTeams(match, names);
  for (const set of sets) {
    printHeading(`Set ${set.number}`);
    printTeams(figuresOf(project, [set]), names);
    const margins = leadOf(set).margins.map((margin) => (margin > 0 ? `+${margin}` : margin));
    print(`  Lead of ${names[0]}: ${margins.join(' ')}`);
  }
  if (match.runs.length) printHeading(`Runs of ${SHORTEST_RUN} or more`);
  printTable(
    match.runs.map((run) => [marked(run.count, run), placeRun(run), ofTeam(names, run.team)]),
  );
  if (match.lengths) {
    const { meanMs, longestMs, bands } = match.lengths;
    printHeading(
      `Rally lengths: ${formatLength(meanMs)} on average, the longest ${formatLength(longestMs)}`,
    );
    printTable(
      bands.map((band) => [
        nameBand(band),
        countOf(band.all.count, 'rally', 'rallies'),
        marked(`won ${formatPair([band.won[0].count, band.won[1].count])}`, ...band.won),
      ]),
    );
  }
  const unchecked = describeUnchecked(match);
  if (unchecked) printHeading(`${match.doubtful ? '* ' : ''}${unchecked}`);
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
  if (json) return print(JSON.stringify(stats));
  if (!stats.sets.length) return;
  printSummary(stats);
  printDetails(project);
}

export const statsCommand = (): Command =>
  new Command('stats')
    .description(
      "print a saved project's set scores, side-outs, runs and rally lengths; needs no recording",
    )
    .argument('<PROJECT>', 'a project file, from the app or from --save-project')
    .option('--json', 'print JSON')
    .action(run);
