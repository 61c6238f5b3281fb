import { z } from 'zod';

export const MAX_PADDING_MS = 10_000;
export const MAX_MERGE_GAP_MS = 15_000;

const upTo = (maxMs: number, what: string): z.ZodInt => {
  const message = `${what} must be between 0 and ${maxMs / 1000} seconds.`;
  return z.int(message).min(0, message).max(maxMs, message);
};
const paddingMs = upTo(MAX_PADDING_MS, 'Padding');
const mergeGapMs = upTo(MAX_MERGE_GAP_MS, 'The merge gap');

export const cutOptionsSchema = z.object({
  paddingBeforeMs: paddingMs,
  paddingAfterMs: paddingMs,
  mergeGapMs,
});
export type CutOptions = z.infer<typeof cutOptionsSchema>;

export const resolutionSchema = z.enum(['source', '1080p', '720p']);
export type Resolution = z.infer<typeof resolutionSchema>;

export const settingsSchema = z.object({
  defaultPaddingBeforeMs: paddingMs.default(2000),
  defaultPaddingAfterMs: paddingMs.default(3000),
  defaultMergeGapMs: mergeGapMs.default(4000),
  confidenceThreshold: z.number().min(0).max(1).default(0.6),
  exportResolution: resolutionSchema.default('source'),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
