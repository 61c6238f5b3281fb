import { ReelError } from '../core/errors';
import { projectSchema, type Clip, type Project } from '../core/project';
import { upsert, type Statement, type Value } from './sql';

export type Row = Record<string, Value>;

/** How the fields that are neither text nor a number are kept in their columns. */
type Encodings<T> = Partial<Record<keyof T, 'json' | 'boolean'>>;

const PROJECT: Encodings<Project> = {
  sources: 'json',
  simulated: 'boolean',
  analysing: 'boolean',
  analysed: 'json',
  quality: 'json',
  ignored: 'json',
  matchesSettled: 'boolean',
  court: 'json',
  highlights: 'json',
  score: 'json',
};

const CLIP: Encodings<Clip> = {
  kept: 'boolean',
  leftOut: 'boolean',
  starred: 'boolean',
  reviewed: 'boolean',
  manualTrim: 'boolean',
  play: 'json',
  serve: 'json',
  tags: 'json',
  spotlights: 'json',
  aim: 'json',
};

function encode(fields: object, encodings: Encodings<Record<string, unknown>>): Row {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      encodings[name] === 'json' ? JSON.stringify(value) : value,
    ]),
  );
}

function decode(row: Row, encodings: Encodings<Record<string, unknown>>): object {
  const fields: Record<string, unknown> = { ...row };
  for (const [name, encoding] of Object.entries(encodings)) {
    fields[name] = encoding === 'json' ? JSON.parse(String(row[name])) : row[name] === 1;
  }
  return fields;
}

export function projectOf(row: Row, clipRows: readonly Row[]): Project {
  try {
    const clips = clipRows.map((clip) => decode(clip, CLIP));
    return projectSchema.parse({ ...decode(row, PROJECT), clips });
  } catch (cause) {
    throw new ReelError('badFile', { id: 'projectDamaged', name: String(row.name) }, { cause });
  }
}

/**
 * The statements that turn the stored version of a project into the next one. Edits keep the
 * objects of the clips that they leave alone, so comparing by identity finds what changed.
 */
export function changesOf(stored: Project | undefined, next: Project): Statement[] {
  const { clips, ...fields } = next;
  // Clips that start together are read in the order of their rows, so those are always written anew.
  const tied = new Set(
    clips.filter(({ rawStartMs }, at) =>
      [clips[at - 1], clips[at + 1]].some((other) => other?.rawStartMs === rawStartMs),
    ),
  );
  const before = new Set(stored?.clips.filter((clip) => !tied.has(clip)));
  const ids = new Set(clips.filter((clip) => !tied.has(clip)).map((clip) => clip.id));
  const gone = stored?.clips.filter((clip) => !ids.has(clip.id)).map((clip) => clip.id);
  const deleteAll = 'DELETE FROM clips WHERE projectId = ?';
  return [
    ...upsert('projects', [encode(fields, PROJECT)]),
    gone
      ? {
          text: `${deleteAll} AND id IN (SELECT value FROM json_each(?))`,
          values: [next.id, JSON.stringify(gone)],
        }
      : { text: deleteAll, values: [next.id] },
    ...upsert(
      'clips',
      clips
        .filter((clip) => !before.has(clip))
        .map((clip) => ({ projectId: next.id, ...encode(clip, CLIP) })),
    ),
  ];
}
