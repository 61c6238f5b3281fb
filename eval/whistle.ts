import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ALL_FORMATS, FilePathSource, Input } from 'mediabunny';
import { z } from 'zod';
import { GRAPHS } from '../src/core/detection/features/graphs';
import { STEP_MS } from '../src/core/detection/types';
import { findWhistles } from '../src/core/detection/features/whistle';
import { registerAudioDecoder } from '../src/media/node/audio-decoder';
import { loadNodeGraphs } from '../src/media/node/graphs';
import { readSound } from '../src/media/recording/sound';
import { soundTrackOf } from '../src/media/recording/sound-track';
import { readJson } from './data';
import { shareOf } from './figures';

const soundsSchema = z.array(z.object({ file: z.string(), train: z.boolean().default(false) }));

export interface WhistleFigures {
  /** The share of the files under `whistle/` in which a whistle is found. */
  readonly recall: number | null;
  /** The share of all other files in which one is found. */
  readonly falseShare: number | null;
  readonly whistles: number;
  readonly otherSounds: number;
  readonly missed: readonly string[];
  readonly mistaken: readonly string[];
}

/** An engine opens only videos, so this takes a sound file through the same reader and graph. */
async function hearsWhistle(path: string): Promise<boolean> {
  const input = new Input({ source: new FilePathSource(path), formats: ALL_FORMATS });
  try {
    const { sampleRate, marginSteps } = GRAPHS.sound;
    const perStep = (sampleRate * STEP_MS) / 1000;
    const stepCount = Math.ceil(((await input.computeDuration()) * 1000) / STEP_MS);
    const track = await soundTrackOf((await input.getPrimaryAudioTrack())!);
    const [samples] = await readSound(
      { sounds: [{ track, zeroS: 0, startS: 0, endS: Infinity }] },
      {
        firstSample: -marginSteps * perStep,
        sampleCount: (stepCount + 2 * marginSteps) * perStep,
        sampleRate,
        channels: 1,
      },
    );
    const rows = await (await loadNodeGraphs()).soundRows(samples!);
    return findWhistles(rows, 0, stepCount).length > 0;
  } finally {
    input.dispose();
  }
}

/** Listens to the files in `sounds` that are not marked for training; null without that folder. */
export async function measureWhistle(dataDir: string): Promise<WhistleFigures | null> {
  const folder = join(dataDir, 'sounds');
  if (!existsSync(folder)) return null;
  registerAudioDecoder();
  const files = readJson(join(folder, 'index.json'), soundsSchema)
    .filter(({ train }) => !train)
    .map(({ file }) => file);
  const heard = new Set<string>();
  for (const file of files) if (await hearsWhistle(join(folder, file))) heard.add(file);

  const whistles = files.filter((file) => file.startsWith('whistle/'));
  const others = files.filter((file) => !whistles.includes(file));
  const missed = whistles.filter((file) => !heard.has(file));
  const mistaken = others.filter((file) => heard.has(file));
  return {
    recall: shareOf(whistles.length - missed.length, whistles.length),
    falseShare: shareOf(mistaken.length, others.length),
    whistles: whistles.length,
    otherSounds: others.length,
    missed,
    mistaken,
  };
}
