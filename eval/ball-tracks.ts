import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ralliesIn } from '../src/core/detection/find-rallies';
import { STEP_MS } from '../src/core/detection/types';
import { formatSpan } from '../src/core/time';
import { footageFrom } from './data';

/** The picture that the positions are measured in. */
const [WIDTH, HEIGHT, FPS] = [1280, 720, 30];
/** A track has positions only, so each stands for a usual ball, seen fairly surely. */
const USUAL = { radius: 0.006, score: 0.8 };

/** The rallies in another model's ball positions, to hold against a plot; null without that folder. */
export function measureBallTracks(dataDir: string): object | null {
  const folder = join(dataDir, 'ball-tracks');
  if (!existsSync(folder)) return null;
  const tracks = readdirSync(folder).filter((name) => name.endsWith('.csv'));
  return Object.fromEntries(
    tracks.map((name) => {
      const [, ...lines] = readFileSync(join(folder, name), 'utf8').trim().split(/\r?\n/);
      const candidates = lines
        .map((line) => line.split(',').map(Number))
        .map(([frame, x, y]) => ({
          ...USUAL,
          step: (frame! * 1000) / FPS / STEP_MS,
          x: x! / WIDTH,
          y: y! / HEIGHT,
        }))
        .filter(({ step }) => Number.isInteger(step))
        .sort((a, b) => a.step - b.step);
      const stepCount = (candidates[candidates.length - 1]?.step ?? 0) + 1;
      const rallies = ralliesIn(footageFrom({ stepCount, aspect: WIDTH / HEIGHT, candidates }));
      const listed = (kept: boolean): string[] =>
        rallies.filter((rally) => rally.kept === kept).map((rally) => formatSpan(rally));
      return [name, { kept: listed(true), possible: listed(false) }];
    }),
  );
}
