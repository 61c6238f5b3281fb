import type { Project } from '../project';
import { lengthOf } from '../span';
import { rallyRows, type RallyRow } from './rally-rows';

type Cell = string | number | null;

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

/** An apostrophe keeps a spreadsheet from running a name that begins like a formula. */
function cell(value: Cell): string {
  if (typeof value !== 'string') return String(value ?? '');
  const text = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/.test(value) ? `'${value}` : value;
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/** One line a rally. The byte-order mark makes Excel read names as UTF-8. */
export function writeRallyCsv(project: Project): string {
  const lines = [
    Object.keys(COLUMNS),
    ...rallyRows(project).map((row) => Object.values(COLUMNS).map((column) => column(row))),
  ];
  return `\uFEFF${lines.map((line) => `${line.map(cell).join(',')}\r\n`).join('')}`;
}
