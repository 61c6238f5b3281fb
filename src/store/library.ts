import { ReelError } from '../core/errors';
import type { Message } from '../core/messages';
import type { Project } from '../core/project';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../core/settings';
import type { Sources } from '../core/source';
import type { Span } from '../core/span';
import { throwWorded } from './failures';
import { changesOfJobs, type JobRow } from './jobs';
import { changesOf, projectOf, type Row } from './project-rows';
import { migrate } from './schema';
import { runAll, upsert, type Sql, type Statement } from './sql';
import { takingTurns } from './turns';

export type ProjectSummary = Pick<
  Project,
  'id' | 'name' | 'sources' | 'simulated' | 'analysing' | 'createdAt' | 'updatedAt'
>;

/** Enough for the open project, one being analysed, and a few that are only being read. */
const REMEMBERED_PROJECTS = 4;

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
  /** The projects last read or written, as they are in the database. The latest is last. */
  private readonly stored = new Map<string, Project>();
  private storedJobs: readonly JobRow[] = [];

  private constructor(private readonly sql: Sql) {}

  static async open(sql: Sql): Promise<Library> {
    await migrate(sql).catch(throwWorded);
    return new Library(sql);
  }

  async listProjects(): Promise<ProjectSummary[]> {
    type Stored = Omit<ProjectSummary, 'sources' | 'simulated' | 'analysing'> & Row;
    const rows = await this.read<Stored>(
      'SELECT id, name, sources, simulated, analysing, createdAt, updatedAt FROM projects ORDER BY updatedAt DESC',
    );
    return rows.map((row) => ({
      ...row,
      sources: JSON.parse(String(row.sources)) as Sources,
      simulated: row.simulated === 1,
      analysing: row.analysing === 1,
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
      return this.remember(projectOf(row, clips));
    });
  }

  /** Writes what differs from the stored version, in one transaction. */
  saveProject(project: Project): Promise<void> {
    return this.inTurn(async () => {
      await runAll(this.sql, changesOf(this.stored.get(project.id), project));
      this.remember(project);
    });
  }

  /** Stores new projects: all of them, or none. */
  addProjects(projects: readonly Project[]): Promise<void> {
    return this.write(projects.flatMap((project) => changesOf(undefined, project)));
  }

  deleteProject(id: string): Promise<void> {
    return this.inTurn(async () => {
      await this.sql.run('DELETE FROM projects WHERE id = ?', [id]);
      this.stored.delete(id);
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

  /** In the queue's order. */
  loadJobs(): Promise<JobRow[]> {
    return this.read<JobRow>('SELECT id, json FROM jobs ORDER BY position');
  }

  /** Replaces the whole queue. */
  saveJobs(rows: readonly JobRow[]): Promise<void> {
    return this.inTurn(async () => {
      await runAll(this.sql, changesOfJobs(this.storedJobs, rows));
      this.storedJobs = rows;
    });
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

  private remember(project: Project): Project {
    this.stored.delete(project.id);
    this.stored.set(project.id, project);
    const [oldest = ''] = this.stored.keys();
    if (this.stored.size > REMEMBERED_PROJECTS) this.stored.delete(oldest);
    return project;
  }

  private async readExports(condition: string, ...params: string[]): Promise<ExportRecord[]> {
    type Stored = Omit<ExportRecord, 'error'> & { error: string | null };
    const rows = await this.read<Stored>(`SELECT * FROM exports WHERE ${condition}`, ...params);
    return rows.map((row) => ({
      ...row,
      error: JSON.parse(row.error ?? 'null') as Message | null,
    }));
  }

  read<T>(query: string, ...params: string[]): Promise<T[]> {
    return this.inTurn(() => this.sql.run<T>(query, params));
  }

  write(statements: readonly Statement[]): Promise<void> {
    return this.inTurn(() => runAll(this.sql, statements));
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    return this.nextTurn(work).catch(throwWorded);
  }
}
