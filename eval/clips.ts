import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { findRallies } from '../src/core/detection/find-rallies';
import { courtSideSchema } from '../src/core/project';
import { intersect, overlaps, totalLength, type Span } from '../src/core/span';
import type { FeatureTools } from '../src/jobs/features';
import { readJson } from './data';
import { everywhere, featuresOf } from './features';
import { shareOf } from './figures';

const spansSchema = z
  .array(z.tuple([z.number(), z.number()]))
  .default([])
  .transform((spans): Span[] =>
    spans.map(([from, to]) => ({ startMs: from * 1000, endMs: to * 1000 })),
  );

const clipsSchema = z.array(
  z.object({
    file: z.string(),
    live: spansSchema,
    dead: spansSchema,
    serve: courtSideSchema.nullish(),
  }),
);

/** Each labelled real clip, taken as a recording of its own; null without that folder. */
export async function measureClips(dataDir: string, tools: FeatureTools): Promise<object | null> {
  const folder = join(dataDir, 'clips');
  if (!existsSync(folder)) return null;
  const labelled = readJson(join(folder, 'index.json'), clipsSchema).filter(
    ({ live, dead }) => live.length + dead.length > 0,
  );
  const clips = await Promise.all(
    labelled.map(async (clip) => {
      const features = await featuresOf(join(folder, clip.file), tools);
      const kept = findRallies(features, everywhere(features)).rallies.filter(
        (rally) => rally.kept,
      );
      const first = kept.find((rally) => clip.live.some((span) => overlaps(span, rally)));
      return { ...clip, kept, foundServe: first?.serve?.side ?? null };
    }),
  );
  const keptShare = (label: 'live' | 'dead'): number | null => {
    const covered = clips.flatMap((clip) =>
      clip[label].flatMap((span) => clip.kept.flatMap((rally) => intersect(span, rally) ?? [])),
    );
    return shareOf(totalLength(covered), totalLength(clips.flatMap((clip) => clip[label])));
  };
  const serves = clips.filter(({ serve }) => serve);
  const wrong = serves.filter(({ serve, foundServe }) => serve !== foundServe);
  return {
    labelled: clips.length,
    liveKeptShare: keptShare('live'),
    deadKeptShare: keptShare('dead'),
    serves: serves.length,
    serveSideShare: shareOf(serves.length - wrong.length, serves.length),
    wrongServes: wrong.map(({ file }) => file),
  };
}
