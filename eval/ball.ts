import { existsSync } from 'node:fs';
import { join, parse } from 'node:path';
import { z } from 'zod';
import { ballSightings } from '../src/core/detection/tracking/ball-candidates';
import { trackBall, type BallTrack } from '../src/core/detection/tracking/tracker';
import { STEP_MS } from '../src/core/detection/types';
import type { MediaEngine } from '../src/media/engine';
import { createNodeEngine } from '../src/media/node/engine';
import { readJson } from './data';
import { shareOf } from './figures';

const PEER_FPS = 30;
const [WIDTH, TOLERANCE] = [512, 6];
const [STEADY_FRAMES, JUMP] = [15, 25];

const clipsSchema = z.array(z.object({ file: z.string(), train: z.boolean().default(false) }));
const peerSchema = z.array(z.tuple([z.number(), z.number()]).nullable());

export interface BallFigures {
  /** The share of all the peer model's positions that our one track is within 6 px of, at 512 wide. */
  readonly agreement: number | null;
  /** The same over the clips that are not marked for training. */
  readonly agreementNotTrainedOn: number | null;
  /**
   * The same over the positions that the peer holds for half a second without a gap or a jump.
   * Many of the rest are heads and shoes, which it reports when it has lost the ball.
   */
  readonly agreementWhereSteady: number | null;
  readonly positions: number;
  readonly byClip: Record<string, number | null>;
}

interface Position {
  readonly isMatched: boolean;
  readonly isSteady: boolean;
}

/** The track between two steps; beside a flight's end, carried on by at most half a step. */
function ballAt(track: BallTrack, axis: 'x' | 'y', timeMs: number): number {
  const at = timeMs / STEP_MS;
  const [before, nearest] = [Math.floor(at), Math.round(at)];
  const [from = NaN, to = NaN] = track[axis].subarray(before, before + 2);
  if (!Number.isNaN(from + to)) return from + (to - from) * (at - before);
  const seconds = (timeMs - nearest * STEP_MS) / 1000;
  return (track[axis][nearest] ?? NaN) + (track[`v${axis}`][nearest] ?? 0) * seconds;
}

async function compare(engine: MediaEngine, video: string, peerFile: string): Promise<Position[]> {
  const { durationMs, width, height } = await engine.probe(video);
  const stepCount = Math.ceil(durationMs / STEP_MS);
  const batch = await engine.extractFrames(video, { firstStep: 0, stepCount });
  const aspect = width / height;
  const track = trackBall(ballSightings({ ...batch, stepCount, aspect }));
  const pixels = (dx: number, dy: number): number => Math.hypot(dx, dy / aspect) * WIDTH;

  const runs: boolean[][] = [];
  readJson(peerFile, peerSchema).forEach((peer, frame, all) => {
    if (!peer) return;
    const before = all[frame - 1];
    if (!before || pixels(peer[0] - before[0], peer[1] - before[1]) > JUMP) runs.push([]);
    const timeMs = (frame * 1000) / PEER_FPS;
    const [x, y] = [ballAt(track, 'x', timeMs), ballAt(track, 'y', timeMs)];
    runs.at(-1)!.push(pixels(x - peer[0], y - peer[1]) <= TOLERANCE);
  });
  return runs.flatMap((run) =>
    run.map((isMatched) => ({ isMatched, isSteady: run.length >= STEADY_FRAMES })),
  );
}

const agreementOf = (positions: readonly Position[]): number | null =>
  shareOf(positions.filter(({ isMatched }) => isMatched).length, positions.length);

/** Compares the shipped ball finder and tracker with `clips/peer-ball`; null without that folder. */
export async function measureBall(dataDir: string): Promise<BallFigures | null> {
  const folder = join(dataDir, 'clips');
  if (!existsSync(join(folder, 'peer-ball'))) return null;
  const clips = readJson(join(folder, 'index.json'), clipsSchema)
    .map((clip) => ({ ...clip, peer: join(folder, 'peer-ball', `${parse(clip.file).name}.json`) }))
    .filter(({ peer }) => existsSync(peer));

  const engine = createNodeEngine();
  const compared: { file: string; train: boolean; positions: Position[] }[] = [];
  try {
    for (let first = 0; first < clips.length; first += engine.concurrency) {
      const running = clips.slice(first, first + engine.concurrency).map(async (clip) => ({
        ...clip,
        positions: await compare(engine, join(folder, clip.file), clip.peer),
      }));
      compared.push(...(await Promise.all(running)));
    }
  } finally {
    await engine.close();
  }

  const all = compared.flatMap(({ positions }) => positions);
  return {
    agreement: agreementOf(all),
    agreementNotTrainedOn: agreementOf(compared.flatMap((it) => (it.train ? [] : it.positions))),
    agreementWhereSteady: agreementOf(all.filter(({ isSteady }) => isSteady)),
    positions: all.length,
    byClip: Object.fromEntries(compared.map((it) => [it.file, agreementOf(it.positions)])),
  };
}
