import { z } from 'zod';
import { isConsistent, projectSchema, type Project } from '../project';
import { durationOf, type SourceFile } from '../source';
import { union, type Span } from '../span';
import { PROJECT_FORMAT, readDocument } from './document';
import { breaks } from './document-problems';
import { PROJECT_VERSION, upgradeProject } from './project-upgrades';

const projectFileSchema = z.object({
  format: z.literal(PROJECT_FORMAT),
  version: z.literal(PROJECT_VERSION),
  project: projectSchema.refine(
    (project) => isConsistent(project) && project.gameEndMs <= durationOf(project.sources),
    breaks({ code: 'contradictory' }),
  ),
  curve: z.array(z.int().min(0).max(255)),
  damaged: projectSchema.shape.ignored,
});

function upgrade(json: unknown): unknown {
  const file = z.looseObject({ version: z.int().min(1) }).safeParse(json).data;
  if (!file) return json;
  return { ...file, version: PROJECT_VERSION, project: upgradeProject(file.project, file.version) };
}

/** All of a project but its recording and its cached features. */
export interface SavedProject {
  readonly project: Project;
  /** The rally-score curve; empty before the first analysis. */
  readonly curve: Uint8Array;
  readonly damaged: readonly Span[];
}

/** A file's address means nothing on another device, and can give away a user's name or folders. */
const unlinked = (file: SourceFile): SourceFile => ({ ...file, uri: '' });

export function writeProjectFile({ project, curve, damaged }: SavedProject): string {
  const [first, ...rest] = project.sources;
  const file: z.input<typeof projectFileSchema> = {
    format: PROJECT_FORMAT,
    version: PROJECT_VERSION,
    project: { ...project, sources: [unlinked(first), ...rest.map(unlinked)] },
    curve: [...curve],
    damaged,
  };
  return `${JSON.stringify(file)}\n`;
}

/** The project comes back under the new `id`, with every source's `uri` empty until it is relinked. */
export function readProjectFile(name: string, bytes: Uint8Array, id: string): SavedProject {
  const format = {
    kind: 'projectFile',
    version: PROJECT_VERSION,
    upgrade,
    schema: projectFileSchema,
  } as const;
  const { project, curve, damaged } = readDocument(format, name, bytes);
  const [first, ...rest] = project.sources;
  const { analysed } = project;
  return {
    project: {
      ...project,
      id,
      sources: [unlinked(first), ...rest.map(unlinked)],
      ignored: union(project.ignored),
      analysed: analysed && { ...analysed, spans: union(analysed.spans) },
      clips: [...project.clips].sort((a, b) => a.rawStartMs - b.rawStartMs),
    },
    curve: Uint8Array.from(curve),
    damaged: union(damaged),
  };
}
