import type { Project } from '../project';
import type { ReelPlan } from '../reel/plan';
import { hasScore } from '../score/score';
import { storedNamesOf, ofTeam, TEAMS } from '../score/state';
import { lengthOf } from '../span';
import { labelOf } from '../tags';
import { rallyRows, type RallyRow } from './rally-rows';

type Cell = string | number | null;
type Column = readonly [heading: string, cellOf: (row: RallyRow) => Cell];

/** Always with hours: a spreadsheet reads `1:05` as an hour and five minutes. */
const clock = (ms: number): string => new Date(ms).toISOString().slice(11, 23);

const COLUMNS: Record<string, (row: RallyRow) => Cell> = {
  Rally: (row) => row.number,
  Start: (row) => clock(row.startMs),
  End: (row) => clock(row.endMs),
  'Length (s)': (row) => lengthOf(row) / 1000,
  'In reel at': (row) => (row.reelStartMs === null ? null : clock(row.reelStartMs)),
  Starred: (row) => (row.starred ? 'yes' : null),
};

/** Last, so that the columns before them keep their places. A player's label holds a comma itself. */
const ANNOTATIONS: Column[] = [
  ['Tags', (row) => row.tags.map(labelOf).join('; ')],
  ['Note', (row) => row.note],
];

/** The score after each rally. Each figure has its own column, or a spreadsheet would read 3-2 as a date. */
function scoreColumns({ score }: Project): Column[] {
  const names = storedNamesOf(score);
  const winnerOf = ({ point }: RallyRow): Cell =>
    point &&
    (point.side !== 'none'
      ? ofTeam(names, point.side)
      : point.certainty === 'undecided'
        ? 'undecided'
        : 'nobody');
  const figures = (['points', 'sets'] as const).flatMap((figure) =>
    TEAMS.map((team): Column => [
      `${ofTeam(names, team)} ${figure}`,
      ({ point }) => point && ofTeam(point.after[figure], team),
    ]),
  );
  return [
    ['Set', ({ point }) => point && point.after.setNumber],
    ['Point to', winnerOf],
    ...figures,
  ];
}

/** An apostrophe keeps a spreadsheet from running a name that begins like a formula. */
function cell(value: Cell): string {
  if (typeof value !== 'string') return String(value ?? '');
  const text = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/.test(value) ? `'${value}` : value;
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** One line a rally. The byte-order mark makes Excel read names as UTF-8. */
export function writeRallyCsv(project: Project, plan: ReelPlan): string {
  const rows = rallyRows(project, plan);
  const columns = [
    ...Object.entries(COLUMNS),
    ...(hasScore(project) ? scoreColumns(project) : []),
    ...(rows.some(({ tags, note }) => tags.length || note) ? ANNOTATIONS : []),
  ];
  const lines = [
    columns.map(([heading]) => heading),
    ...rows.map((row) => columns.map(([, cellOf]) => cellOf(row))),
  ];
  return `\uFEFF${lines.map((line) => `${line.map(cell).join(',')}\r\n`).join('')}`;
}
