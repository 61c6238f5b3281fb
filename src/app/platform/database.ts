import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Sql, Value } from '../../store/sql';

const NAME = 'volleyreel.db';

let opened: SQLiteDatabase | undefined;

export async function openDatabase(): Promise<Sql> {
  const database = (opened ??= await openDatabaseAsync(NAME));
  return {
    exec: (script) => database.execAsync(script),
    async run<Row>(text: string, values: Value[]) {
      const statement = await database.prepareAsync(text);
      try {
        return await (await statement.executeAsync<Row>(values)).getAllAsync();
      } finally {
        // SQLite repeats a statement's failure here (https://github.com/expo/expo/pull/36843). In
        // expo-sqlite's `getAllAsync`, that second error hides the cause. No bug is filed for it.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}

export async function eraseDatabase(): Promise<void> {
  await opened?.closeAsync();
  opened = undefined;
  await deleteDatabaseAsync(NAME);
}
