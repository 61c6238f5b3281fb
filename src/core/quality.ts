import { z } from 'zod';

const qualityCauseSchema = z.enum(['cameraMoving', 'ballRarelySeen', 'tooDark']);
export type QualityCause = z.infer<typeof qualityCauseSchema>;

/** How far the rallies found in a recording can be trusted. */
export const qualitySchema = z.object({
  grade: z.enum(['good', 'poor']),
  /** What made a poor recording hard, as far as it can be told. Empty when it is good. */
  causes: z.array(qualityCauseSchema).readonly(),
});
export type Quality = z.infer<typeof qualitySchema>;
