import { upsert, type Statement } from './sql';

export interface JobRow {
  readonly id: string;
  readonly json: string;
}

/** The statements that turn the stored queue into the next. An order can be large, so is written once. */
export function changesOfJobs(stored: readonly JobRow[], next: readonly JobRow[]): Statement[] {
  const ids = JSON.stringify(next.map(({ id }) => id));
  const before = new Map(stored.map(({ id, json }) => [id, json]));
  const changed = next.filter(({ id, json }) => before.get(id) !== json);
  return [
    { text: 'DELETE FROM jobs WHERE id NOT IN (SELECT value FROM json_each(?))', values: [ids] },
    ...upsert(
      'jobs',
      changed.map(({ id, json }) => ({ id, json, position: 0 })),
    ),
    {
      text: 'UPDATE jobs SET position = (SELECT key FROM json_each(?) WHERE value = jobs.id)',
      values: [ids],
    },
  ];
}
