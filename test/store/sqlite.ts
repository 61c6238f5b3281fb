import { Database } from 'node-sqlite3-wasm';
import type { Sql, Value } from '../../src/store/sql';

export interface TestSql extends Sql {
  readonly database: Database;
  /** Every value that was bound, in order. */
  readonly bound: Value[];
}

/** Real SQLite, in memory, behind the interface that the app gives expo-sqlite. */
export function openSql(): TestSql {
  const database = new Database();
  const bound: Value[] = [];
  return {
    database,
    bound,
    exec: async (script) => database.exec(script),
    async run<Row>(text: string, values: Value[]) {
      bound.push(...values);
      return database.all(text, values) as Row[];
    },
  };
}

/** Makes SQLite fail as it does on a full disk, until the returned function is called. */
export function fillDisk({ database }: TestSql): () => void {
  database.exec('PRAGMA max_page_count = 1');
  return () => database.exec('PRAGMA max_page_count = 1000000');
}
