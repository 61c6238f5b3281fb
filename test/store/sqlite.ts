import { Database } from 'node-sqlite3-wasm';
import type { Sql } from '../../src/store/sql';

export interface TestSql extends Sql {
  readonly database: Database;
  /** Every script that was run, in order. */
  readonly scripts: string[];
}

/** Real SQLite, in memory, behind the interface that the app gives expo-sqlite. */
export function openSql(): TestSql {
  const database = new Database();
  const scripts: string[] = [];
  return {
    database,
    scripts,
    async execAsync(script) {
      scripts.push(script);
      database.exec(script);
    },
    getAllAsync: async <Row>(query: string, params: string[]) =>
      database.all(query, params) as Row[],
  };
}

/** Makes SQLite fail as it does on a full disk, until the returned function is called. */
export function fillDisk({ database }: TestSql): () => void {
  database.exec('PRAGMA max_page_count = 1');
  return () => database.exec('PRAGMA max_page_count = 1000000');
}
