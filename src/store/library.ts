import { ReelError } from '../core/errors';
import type { Message } from '../core/messages';
import type { Project } from '../core/project';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../core/settings';
import type { Sources } from '../core/source';
import type { Span } from '../core/span';
import { throwWorded } from './failures';
import { changesOf, projectOf, type Row } from './project-rows';
import { migrate } from './schema';
import { runAll, upsert, type Sql, type Statement } from './sql';
import { takingTurns } from './turns';

export type ProjectSummary = Pick<Project, 'id' | 'name' | 'sources' | 'simulated' | 'updatedAt'>;

/** What an analysis leaves beside the clips. */
export interface StoredAnalysis {
  /** How much each step looks like play, from 0 to 255. */
  readonly curve: Uint8Array;
  /** Stretches whose picture could not be decoded, on the match's clock. */
  readonly damaged: readonly Span[];
}

export interface ExportRecord {
  readonly id: string;
  readonly projectId: string;
  readonly kind: 'mp4' | 'json';
  readonly targetName: string;
  /** Where a reel was written, so that a partial one can be deleted after a crash. */
  readonly targetUri: string | null;
  readonly durationMs: number;
  readonly createdAt: number;
  /** The project's revision that was written. Null where that is not known. */
  readonly revision: string | null;
  /**
   * `unsaved` is a whole reel for which the user chose no place. `replaced` is one whose file was
   * chosen for a later export, and so is gone.
   */
  readonly status: 'running' | 'done' | 'failed' | 'cancelled' | 'unsaved' | 'replaced';
  readonly error: Message | null;
}

/** Everything the app stores but the feature cache. Calls take effect in the order they are made. */
export class Library {
  private readonly nextTurn = takingTurns();
  /** The project last read or written, as it is in the database. */
  private stored: Project | undefined;

  private constructor(private readonly sql: Sql) {}

  static async open(sql: Sql): Promise<Library> {
    await migrate(sql).catch(throwWorded);
    return new Library(sql);
  }

  async listProjects(): Promise<ProjectSummary[]> {
    type Stored = Omit<ProjectSummary, 'sources' | 'simulated'> & Row;
    const rows = await this.read<Stored>(
      'SELECT id, name, sources, simulated, updatedAt FROM projects ORDER BY updatedAt DESC',
    );
    return rows.map((row) => ({
      ...row,
      sources: JSON.parse(String(row.sources)) as Sources,
      simulated: row.simulated === 1,
    }));
  }

  loadProject(id: string): Promise<Project> {
    return this.inTurn(async () => {
      const [[row], clips] = await Promise.all([
        this.sql.run<Row>('SELECT * FROM projects WHERE id = ?', [id]),
        this.sql.run<Row>('SELECT * FROM clips WHERE projectId = ? ORDER BY rawStartMs, rowid', [
          id,
        ]),
      ]);
      if (!row) throw new ReelError('invalid', { id: 'projectDeleted' });
      this.stored = projectOf(row, clips);
      return this.stored;
    });
  }

  /** Writes what differs from the stored version, in one transaction. */
  saveProject(project: Project): Promise<void> {
    return this.inTurn(async () => {
      const stored = this.stored?.id === project.id ? this.stored : undefined;
      await runAll(this.sql, changesOf(stored, project));
      this.stored = project;
    });
  }

  deleteProject(id: string): Promise<void> {
    return this.inTurn(async () => {
      await this.sql.run('DELETE FROM projects WHERE id = ?', [id]);
      this.stored = undefined;
    });
  }

  async loadAnalysis(projectId: string): Promise<StoredAnalysis | null> {
    const [row] = await this.read<{ curve: Uint8Array; damaged: string }>(
      'SELECT curve, damaged FROM analyses WHERE projectId = ?',
      projectId,
    );
    return row ? { curve: row.curve, damaged: JSON.parse(row.damaged) as Span[] } : null;
  }

  saveAnalysis(projectId: string, { curve, damaged }: StoredAnalysis): Promise<void> {
    return this.write(upsert('analyses', [{ projectId, curve, damaged: JSON.stringify(damaged) }]));
  }

  /** Newest first. */
  listExports(projectId: string): Promise<ExportRecord[]> {
    return this.readExports('projectId = ? ORDER BY createdAt DESC', projectId);
  }

  /** Of every project. */
  finishedReels(): Promise<ExportRecord[]> {
    return this.readExports("kind = 'mp4' AND status = 'done'");
  }

  /** At start-up, these are the exports that a crash or a closed tab cut short. */
  runningExports(): Promise<ExportRecord[]> {
    return this.readExports("status = 'running'");
  }

  saveExport(record: ExportRecord): Promise<void> {
    return this.write(
      upsert('exports', [{ ...record, error: record.error && JSON.stringify(record.error) }]),
    );
  }

  async loadSettings(): Promise<Settings> {
    const [row] = await this.read<{ json: string }>('SELECT json FROM settings');
    try {
      return settingsSchema.parse(JSON.parse(row?.json ?? '{}'));
    } catch {
      // Damaged settings are no reason to keep anyone from their projects.
      return DEFAULT_SETTINGS;
    }
  }

  saveSettings(settings: Settings): Promise<void> {
    return this.write(upsert('settings', [{ id: 1, json: JSON.stringify(settings) }]));
  }

  private async readExports(condition: string, ...params: string[]): Promise<ExportRecord[]> {
    type Stored = Omit<ExportRecord, 'error'> & { error: string | null };
    const rows = await this.read<Stored>(`SELECT * FROM exports WHERE ${condition}`, ...params);
    return rows.map((row) => ({
      ...row,
      error: JSON.parse(row.error ?? 'null') as Message | null,
    }));
  }

  private read<T>(query: string, ...params: string[]): Promise<T[]> {
    return this.inTurn(() => this.sql.run<T>(query, params));
  }

  private write(statements: readonly Statement[]): Promise<void> {
    return this.inTurn(() => runAll(this.sql, statements));
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    return this.nextTurn(work).catch(throwWorded);
  }
}
