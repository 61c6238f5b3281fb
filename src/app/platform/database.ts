import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Sql } from '../../store/sql';

const NAME = 'volleyreel.db';

let opened: SQLiteDatabase | undefined;

export async function openDatabase(): Promise<Sql> {
  opened ??= await openDatabaseAsync(NAME);
  return opened;
}

export async function eraseDatabase(): Promise<void> {
  await opened?.closeAsync();
  opened = undefined;
  await deleteDatabaseAsync(NAME);
}
