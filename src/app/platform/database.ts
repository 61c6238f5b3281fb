import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Sql } from '../../store/sql';

const NAME = 'volleyreel.db';

let opened: SQLiteDatabase | undefined;

export async function openDatabase(): Promise<Sql> {
  const database = (opened ??= await openDatabaseAsync(NAME));
  return {
    execAsync: (script) => database.execAsync(script),
    async getAllAsync<Row>(query: string, params: string[]) {
      try {
        return await database.getAllAsync<Row>(query, params);
      } catch (error) {
        // expo-sqlite hides why a read failed behind its failure to tidy up. A script tells why.
        await database.execAsync(query);
        throw error;
      }
    },
  };
}

export async function eraseDatabase(): Promise<void> {
  await opened?.closeAsync();
  opened = undefined;
  await deleteDatabaseAsync(NAME);
}
