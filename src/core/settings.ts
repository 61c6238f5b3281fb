import { z } from 'zod';
import { languageSchema } from './languages';
import { saying, type Message } from './messages';
import { tagSchema } from './tags';

export const MAX_PADDING_MS = 10_000;
export const MAX_MERGE_GAP_MS = 15_000;

export const BAD_PADDING: Message = { id: 'badPadding', maxMs: MAX_PADDING_MS };
export const BAD_MERGE_GAP: Message = { id: 'badMergeGap', maxMs: MAX_MERGE_GAP_MS };

const paddingMs = z.int(saying(BAD_PADDING)).min(0).max(MAX_PADDING_MS);
const mergeGapMs = z.int(saying(BAD_MERGE_GAP)).min(0).max(MAX_MERGE_GAP_MS);

export const cutOptionsSchema = z.object({
  paddingBeforeMs: paddingMs,
  paddingAfterMs: paddingMs,
  mergeGapMs,
});
export type CutOptions = z.infer<typeof cutOptionsSchema>;

export const resolutionSchema = z.enum(['source', '1080p', '720p']);
export type Resolution = z.infer<typeof resolutionSchema>;

export const cornerSchema = z.enum(['topLeft', 'topRight', 'bottomLeft', 'bottomRight']);

export const settingsSchema = z.object({
  defaultPaddingBeforeMs: paddingMs.default(2000),
  defaultPaddingAfterMs: paddingMs.default(3000),
  defaultMergeGapMs: mergeGapMs.default(4000),
  confidenceThreshold: z.number().min(0).max(1).default(0.6),
  exportResolution: resolutionSchema.default('source'),
  /** The last one chosen: a club's camera shows its own board in the same corner of every match. */
  scoreboardCorner: cornerSchema.default('topLeft'),
  /** Null follows the system. */
  language: languageSchema.nullable().default(null),
  /** How Projects is sorted. */
  projectOrder: z.enum(['edited', 'recorded', 'name']).default('edited'),
  /** The players and the user's own plays, which every project offers. */
  tags: z.array(tagSchema).readonly().default([]),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
