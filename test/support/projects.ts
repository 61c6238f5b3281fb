import fc from 'fast-check';
import type { MatchFeatures, Rally } from '../../src/core/detection/types';
import { hasCode } from '../../src/core/errors';
import type { ReelOptions } from '../../src/core/reel/options';
import { planReel, type ReelPlan } from '../../src/core/reel/plan';
import { specOf } from '../../src/core/reel/spec';
import { createProject, type Project } from '../../src/core/project';
import type { SourceFile } from '../../src/core/source';
import * as edits from '../../src/core/timeline/edits';
import { addIgnored, setCutOptions, setGameRange } from '../../src/core/timeline/range';

export const sourceFile = (change: Partial<SourceFile> = {}): SourceFile => ({
  uri: '/videos/match.mp4',
  name: 'match.mp4',
  durationMs: 600_000,
  fps: 30,
  width: 1920,
  height: 1080,
  hasSound: true,
  size: 900_000_000,
  modifiedAt: 1,
  recordedAt: null,
  headHash: 'a',
  ...change,
});

/** Times in seconds. */
export const rally = (start: number, end: number, change: Partial<Rally> = {}): Rally => ({
  startMs: Math.round(start * 1000),
  endMs: Math.round(end * 1000),
  kept: true,
  audioScore: 0.9,
  videoScore: 0.9,
  serve: null,
  ...change,
});

/** A ten-minute match with rallies c1, c2 and so on detected at these seconds. */
export const projectWith = (...rallies: [number, number][]): Project =>
  edits.applyRallies(
    createProject({ id: 'p', name: 'Match', sources: [sourceFile()], now: 0 }),
    rallies.map(([start, end]) => rally(start, end)),
  );

type Edit = (project: Project) => Project;

const moment = fc.integer({ min: 0, max: 600_000 });
const frames = Array.from({ length: 18_000 }, (_, frame) => Math.floor((frame * 1001) / 30));
/** What an analysis may find. */
export const detected = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 25 }), fc.integer({ min: 1, max: 15 })), {
    maxLength: 15,
    size: 'max',
  })
  .map((lengths) => {
    let end = 0;
    return lengths.map(([gap, length]) =>
      rally(end + gap, (end += gap + length), { kept: length > 1 }),
    );
  });

const onClip = (change: (project: Project, id: string, nearMs: number) => Project) =>
  fc
    .tuple(fc.nat(), fc.integer({ min: -5000, max: 20_000 }))
    .map(([pick, offset]): Edit => (project) => {
      const clip = project.clips[pick % project.clips.length];
      return clip ? change(project, clip.id, clip.rawStartMs + offset) : project;
    });

const anyEdit: fc.Arbitrary<Edit> = fc.oneof(
  onClip(edits.removeClip),
  onClip(edits.restoreClip),
  onClip(edits.leaveOutClip),
  onClip(edits.splitClip),
  fc.nat(3).map((skip): Edit => (project) => ({
    ...project,
    highlights: skip ? project.clips.filter((_, n) => n % 3 !== skip).map(({ id }) => id) : null,
  })),
  onClip((project, id, at) => edits.trimClip(project, id, 'start', at, frames)),
  onClip((project, id, at) => edits.trimClip(project, id, 'end', at, frames)),
  onClip((project, _, at) => addIgnored(project, { startMs: at, endMs: at + 7001 })),
  moment.map(
    (at): Edit =>
      (project) =>
        edits.addClip(project, at),
  ),
  detected.map(
    (rallies): Edit =>
      (project) =>
        edits.applyRallies(project, rallies),
  ),
  fc.record({ startMs: fc.nat(100_000), endMs: moment }).map(
    (range): Edit =>
      (project) =>
        setGameRange(project, range),
  ),
  fc
    .record({
      paddingBeforeMs: fc.nat(10_000),
      paddingAfterMs: fc.nat(10_000),
      mergeGapMs: fc.nat(15_000),
    })
    .map(
      (options): Edit =>
        (project) =>
          setCutOptions(project, options),
    ),
);

/** Projects as users leave them: an analysis, then any run of edits, less those that were refused. */
export const editedProject: fc.Arbitrary<Project> = fc
  .tuple(detected, fc.array(anyEdit, { maxLength: 20, size: 'max' }))
  .map(([rallies, run]) =>
    run.reduce(
      (project, edit) => {
        try {
          return edit(project);
        } catch (error) {
          if (hasCode(error, 'invalid')) return project;
          throw error;
        }
      },
      edits.applyRallies(projectWith(), rallies),
    ),
  );

export const holdsForEditedProjects = (check: (project: Project) => void): void =>
  fc.assert(fc.property(editedProject, check), { seed: 1, numRuns: 300 });

/** The plan of a project's own cut. */
export const planOf = (
  project: Project,
  options?: Partial<ReelOptions>,
  features?: MatchFeatures,
): ReelPlan =>
  planReel([project], specOf(project, options), features && new Map([[project.id, features]]));

/** A project's own reel in a text format. */
export const written = (
  write: (project: Project, plan: ReelPlan) => string,
  project: Project,
): string => write(project, planOf(project));
