import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { courtSideSchema } from '../src/core/project';
import type { Span } from '../src/core/span';
import { readJson } from './data';

const spansSchema = z
  .array(z.tuple([z.number(), z.number()]))
  .default([])
  .transform((spans): Span[] =>
    spans.map(([from, to]) => ({ startMs: from * 1000, endMs: to * 1000 })),
  );

const clipSchema = z.object({
  file: z.string(),
  venue: z.string().optional(),
  /** From the toss to the dead ball. */
  live: spansSchema,
  /** Known to hold no play. Other moments are unknown. */
  dead: spansSchema,
  serve: courtSideSchema.nullish(),
});

export type LabelledClip = z.infer<typeof clipSchema> & { readonly path: string };

/** The labelled clips of a data folder, or of a folder of clips itself. Null when there is neither. */
export function readLabelledClips(dataDir: string): LabelledClip[] | null {
  const folder = [join(dataDir, 'clips'), dataDir].find((it) => existsSync(join(it, 'index.json')));
  if (!folder) return null;
  return readJson(join(folder, 'index.json'), z.array(clipSchema))
    .filter(({ live, dead }) => live.length + dead.length > 0)
    .map((clip) => ({ ...clip, path: join(folder, clip.file) }));
}
