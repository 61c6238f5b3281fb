import { ReelError } from '../core/errors';
import { inTransaction, type Sql } from './sql';

/** Entry `n` takes the database from version `n` to `n + 1`. Add to the end; never edit one. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sources TEXT NOT NULL,
    simulated INTEGER NOT NULL,
    status TEXT NOT NULL,
    gameStartMs INTEGER NOT NULL,
    gameEndMs INTEGER NOT NULL,
    ignored TEXT NOT NULL,
    court TEXT NOT NULL,
    paddingBeforeMs INTEGER NOT NULL,
    paddingAfterMs INTEGER NOT NULL,
    mergeGapMs INTEGER NOT NULL,
    score TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE clips (
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    id TEXT NOT NULL,
    rawStartMs INTEGER NOT NULL,
    rawEndMs INTEGER NOT NULL,
    origin TEXT NOT NULL,
    kept INTEGER NOT NULL,
    leftOut INTEGER NOT NULL,
    starred INTEGER NOT NULL,
    audioScore REAL NOT NULL,
    videoScore REAL NOT NULL,
    reviewed INTEGER NOT NULL,
    manualTrim INTEGER NOT NULL,
    play TEXT NOT NULL,
    serve TEXT NOT NULL,
    PRIMARY KEY (projectId, id)
  ) STRICT;
  CREATE TABLE analyses (
    projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    curve BLOB NOT NULL,
    damaged TEXT NOT NULL
  ) STRICT;
  CREATE TABLE exports (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind TEXT NOT NULL,
    targetName TEXT NOT NULL,
    targetUri TEXT,
    durationMs INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    status TEXT NOT NULL,
    error TEXT
  ) STRICT;
  CREATE TABLE settings (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL) STRICT`,

  // The stored status gives way to the facts that it is derived from. Version 1 did not note where
  // an analysis had looked, so that is taken to be the game range. Errors become messages.
  `ALTER TABLE projects ADD COLUMN analysing INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE projects ADD COLUMN analysed TEXT NOT NULL DEFAULT 'null';
  ALTER TABLE projects ADD COLUMN quality TEXT NOT NULL DEFAULT 'null';
  ALTER TABLE projects ADD COLUMN highlights TEXT NOT NULL DEFAULT 'null';
  ALTER TABLE projects ADD COLUMN revision TEXT NOT NULL DEFAULT '';
  ALTER TABLE exports ADD COLUMN revision TEXT;
  UPDATE projects SET analysing = (status = 'analysing');
  UPDATE projects SET analysed = json_object(
    'spans', json_array(json_object('startMs', gameStartMs, 'endMs', gameEndMs)),
    'court', json(court)
  ) WHERE json_valid(court) AND (status IN ('review', 'exported')
    OR id IN (SELECT projectId FROM analyses UNION SELECT projectId FROM clips));
  UPDATE exports SET revision = ''
    WHERE projectId IN (SELECT id FROM projects WHERE status = 'exported');
  UPDATE exports SET error = json_object('id', 'storedSentence', 'text', error)
    WHERE error IS NOT NULL;
  ALTER TABLE projects DROP COLUMN status`,

  // Tags and notes, saved reels, and the queue of jobs. A saved reel outlives its projects.
  `ALTER TABLE projects ADD COLUMN ourTeam TEXT NOT NULL DEFAULT 'A';
  ALTER TABLE projects ADD COLUMN matchesSettled INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE clips ADD COLUMN tags TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE clips ADD COLUMN note TEXT NOT NULL DEFAULT '';
  ALTER TABLE clips ADD COLUMN spotlights TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE clips ADD COLUMN aim TEXT NOT NULL DEFAULT 'null';
  CREATE TABLE reels (id TEXT PRIMARY KEY, json TEXT NOT NULL, updatedAt INTEGER NOT NULL) STRICT;
  CREATE TABLE jobs (id TEXT PRIMARY KEY, position INTEGER NOT NULL, json TEXT NOT NULL) STRICT`,
];

/** Brings a database up to date. A step that fails leaves it at the version before. */
export async function migrate(sql: Sql, migrations = MIGRATIONS): Promise<void> {
  const [row] = await sql.run<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new ReelError('invalid', { id: 'databaseNewer' });
  }
  for (const [index, step] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(sql, () => sql.exec(`${step}; PRAGMA user_version = ${index + 1}`));
  }
  await sql.exec('PRAGMA foreign_keys = ON');
}
