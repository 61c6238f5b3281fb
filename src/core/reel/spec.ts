import type { Project } from '../project';
import { showsScoreboard } from '../score/board';
import type { Resolution } from '../settings';
import type { Span } from '../span';
import { isCropped, type ReelShape } from './size';

export interface ReelOptions {
  readonly shape: ReelShape;
  readonly resolution: Resolution;
  /** Shows the score over the rallies of each project that has one. */
  readonly scoreboard: boolean;
  /** Copy the original picture where possible, and encode only around the cuts. */
  readonly fast: boolean;
}

/** Rallies of one project, in match order. For any other order, give each rally a part of its own. */
export interface RalliesPart {
  readonly kind: 'rallies';
  readonly projectId: string;
  /** Absent for the project's own cut. A rally named here shows even if that cut leaves it out. */
  readonly clipIds?: readonly string[];
  /** The picture stands still at each of these moments of the match, and then goes on. */
  readonly freezes?: readonly { readonly matchMs: number; readonly durationMs: number }[];
  /** Their spans are on the match's clock. */
  readonly captions?: readonly (Span & { readonly text: string })[];
}

/** Lines of text on a plain ground. The first is the heading. */
export interface CardPart {
  readonly kind: 'card';
  readonly lines: readonly string[];
  readonly durationMs: number;
}

/** What a reel is to hold, and how it is to look. Making one never changes a project. */
export interface ReelSpec extends ReelOptions {
  readonly parts: readonly (RalliesPart | CardPart)[];
}

/** The reel of a project's own cut. */
export const specOf = (
  project: Project,
  {
    shape = 'wide',
    resolution = 'source',
    scoreboard = showsScoreboard(project),
    fast = false,
  }: Partial<ReelOptions> = {},
): ReelSpec => ({
  parts: [{ kind: 'rallies', projectId: project.id }],
  shape,
  resolution,
  scoreboard,
  fast,
});

/** Whether the reel crops this project's picture, and so needs its features to follow the play. */
export const needsFeatures = (project: Project, { shape }: Pick<ReelOptions, 'shape'>): boolean =>
  project.sources.some((file) => isCropped(file, shape));
