export type Value = string | number | boolean | Uint8Array | null;

/** What the store needs of SQLite. */
export interface Sql {
  /** Runs statements that take no values. */
  exec(script: string): Promise<void>;
  /** Runs one statement with `values` bound to its parameters, and gives its rows. */
  run<Row>(text: string, values: Value[]): Promise<Row[]>;
}

export interface Statement {
  readonly text: string;
  readonly values: Value[];
}

/** SQLite binds at most 32,766 values to a statement. */
const ROWS_AT_ONCE = 1000;

/** Inserts rows, or updates those whose key is taken. All rows must have the same columns. */
export function upsert(table: string, rows: readonly Record<string, Value>[]): Statement[] {
  const columns = Object.keys(rows[0] ?? {});
  const updates = columns.map((name) => `${name} = excluded.${name}`);
  return Array.from({ length: Math.ceil(rows.length / ROWS_AT_ONCE) }, (_, index) => {
    const some = rows.slice(index * ROWS_AT_ONCE, (index + 1) * ROWS_AT_ONCE);
    const places = some.map(() => `(${columns.map(() => '?')})`);
    return {
      text: `INSERT INTO ${table} (${columns}) VALUES ${places} ON CONFLICT DO UPDATE SET ${updates}`,
      values: some.flatMap((row) => columns.map((name) => row[name] ?? null)),
    };
  });
}

export async function inTransaction(sql: Sql, work: () => Promise<void>): Promise<void> {
  try {
    await sql.exec('BEGIN');
    await work();
    await sql.exec('COMMIT');
  } catch (error) {
    // SQLite has already rolled back after some failures, such as a full disk.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Runs all of the statements, or none. A single one is a transaction by itself. */
export function runAll(sql: Sql, statements: readonly Statement[]): Promise<void> {
  const work = async (): Promise<void> => {
    for (const { text, values } of statements) await sql.run(text, values);
  };
  return statements.length > 1 ? inTransaction(sql, work) : work();
}
