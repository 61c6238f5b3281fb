/** The part of expo-sqlite's database that the store uses. */
export interface Sql {
  execAsync(script: string): Promise<void>;
  getAllAsync<Row>(query: string, params: string[]): Promise<Row[]>;
}

export type Value = string | number | boolean | Uint8Array | null;

const hexOf = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

export function literal(value: Value): string {
  if (value === null) return 'NULL';
  if (value instanceof Uint8Array) return `X'${hexOf(value)}'`;
  if (typeof value !== 'string') return String(Number(value));
  return `'${value.replace(/\0/g, '').replace(/'/g, "''")}'`;
}

/** Inserts rows, or updates those whose key is taken. All rows must have the same columns. */
export function upsert(table: string, rows: readonly Record<string, Value>[]): string[] {
  const columns = Object.keys(rows[0] ?? {});
  if (!columns.length) return [];
  const values = rows.map((row) => `(${columns.map((name) => literal(row[name] ?? null))})`);
  const updates = columns.map((name) => `${name} = excluded.${name}`);
  return [
    `INSERT INTO ${table} (${columns}) VALUES ${values} ON CONFLICT DO UPDATE SET ${updates}`,
  ];
}

/**
 * Runs statements as one transaction. They travel as a single script, with their values written
 * in, because bound statements take several round trips each, and a tab can close between two.
 */
export async function transact(sql: Sql, statements: readonly string[]): Promise<void> {
  try {
    await sql.execAsync(['BEGIN', ...statements, 'COMMIT'].join(';\n'));
  } catch (error) {
    // SQLite has already rolled back after some failures, such as a full disk.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
