import { expect } from 'vitest';
import { createProject, type Project } from '../../src/core/project';
import { planReel, type ReelPlan } from '../../src/core/reel/plan';
import { specOf } from '../../src/core/reel/spec';
import { changeScore, setWinner } from '../../src/core/score/edits';
import type { SourceFile } from '../../src/core/source';
import { setNote, setSpotlight } from '../../src/core/timeline/annotations';
import { applyRallies } from '../../src/core/timeline/edits';
import { frameNumberIn, makeVideo } from '../support/ffmpeg';
import { rally } from '../support/projects';
import { NOISE } from './export-witness';

/* A reel of two projects out of order, with a card, a freeze and overlays, which every engine is held to. */

export const SIZE = { width: 320, height: 180 };
/** The recordings are made no darker than 90, so anything darker than this is an overlay. */
const OVERLAY_LUMA = 55;
/** Clear of the overlays and of the row that the frame's number is read from. */
const RING = { x: 0.92, y: 0.35 };

function projectOf(id: string, file: SourceFile): Project {
  const project = createProject({ id, name: id, sources: [file], now: 0 });
  const unpadded = { ...project, paddingBeforeMs: 0, paddingAfterMs: 0, mergeGapMs: 0 };
  return applyRallies(unpadded, [rally(1, 2), rally(4, 5)]);
}

export async function planMixedReel(
  at: (name: string) => string,
  open: (path: string) => Promise<SourceFile>,
): Promise<ReelPlan> {
  const both = { seconds: 6, filter: "lutyuv=y='max(val,90)'", sound: NOISE };
  const homeFile = await open(makeVideo(at('home.mp4'), { ...both, ...SIZE }));
  const outputArgs = ['-ar', '44100', '-ac', '2'];
  const awayFile = await open(makeVideo(at('away.mp4'), { ...both, fps: 50, outputArgs }));
  const scored = setWinner(changeScore(projectOf('home', homeFile), { enabled: true }), 'c1', 'A');
  const spotlight = { matchMs: 4510, ...RING, player: null };
  const home = setNote(setSpotlight(scored, 'c2', spotlight), 'c2', 'What a dig');
  return planReel([projectOf('away', awayFile), home], {
    ...specOf(home, { scoreboard: true, fast: true, captions: true }),
    parts: [
      {
        kind: 'card',
        title: { heading: 'Maya', number: '12', lines: ['Riverside'] },
        durationMs: 500,
      },
      { kind: 'rallies', projectId: 'home', clipIds: ['c2'] },
      { kind: 'rallies', projectId: 'away', clipIds: ['c1'] },
      { kind: 'rallies', projectId: 'home', clipIds: ['c1'] },
      { kind: 'card', title: { heading: 'The end', number: '', lines: [] }, durationMs: 300 },
    ],
  });
}

export interface Frame {
  readonly timeMs: number;
  /** At `SIZE`. */
  readonly luma: Uint8Array;
}

function describe({ luma }: Frame): string {
  const rows = (from: number, to: number) => luma.subarray(from * SIZE.width, to * SIZE.width);
  const hasOverlay = (part: Uint8Array): boolean => part.some((value) => value < OVERLAY_LUMA);
  if (rows(170, 180).every((value) => value < OVERLAY_LUMA)) {
    return rows(60, 120).some((value) => value > 180) ? 'card' : 'card without text';
  }
  const [board, caption] = [hasOverlay(rows(0, 60)), hasOverlay(rows(120, 180))];
  return `${frameNumberIn(rows(90, 91))}${board ? ' board' : ''}${caption ? ' caption' : ''}`;
}

const frames = (from: number, to: number, fps: number, reelMs: number, overlays = '') =>
  Array.from({ length: to - from }, (_, n) => ({
    shows: `${from + n}${overlays}`,
    timeMs: reelMs + (1000 * n) / fps,
  }));

/** The freeze holds frame 135 for a second more than its own time. */
const SCENES = [
  { shows: 'card', timeMs: 0 },
  ...frames(120, 136, 30, 500, ' board caption'),
  ...frames(136, 150, 30, 2033.33, ' board caption'),
  ...frames(50, 100, 50, 2500),
  ...frames(30, 60, 30, 3500, ' board'),
  { shows: 'card', timeMs: 4500 },
];

/** Requires the right frames under the right overlays, each within `slackMs` of its time. */
export function expectMixedReel(shown: readonly Frame[], slackMs: number): void {
  const scenes = shown
    .map((frame) => ({ shows: describe(frame), timeMs: frame.timeMs }))
    .filter(({ shows }, n, all) => shows !== all[n - 1]?.shows);
  expect(scenes.map(({ shows }) => shows)).toEqual(SCENES.map(({ shows }) => shows));
  const errorsMs = scenes.map(({ timeMs }, n) => Math.abs(timeMs - SCENES[n]!.timeMs));
  expect(Math.max(...errorsMs)).toBeLessThan(slackMs);
}
