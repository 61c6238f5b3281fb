import { z } from 'zod';

export const scoreEventSchema = z.object({
  id: z.string(),
  timeMs: z.int().nonnegative(),
  kind: z.enum(['point', 'sideSwitch', 'newSet']),
  side: z.enum(['A', 'B', 'none']),
  inferred: z.boolean(),
  serveSide: z.enum(['A', 'B', 'none']),
});
export type ScoreEvent = z.infer<typeof scoreEventSchema>;

/** What a project stores of its score. */
export const scoreStateSchema = z.object({
  enabled: z.boolean(),
  overlayEnabled: z.boolean(),
  teams: z.tuple([z.string(), z.string()]),
  events: z.array(scoreEventSchema),
});
export type ScoreState = z.infer<typeof scoreStateSchema>;

export const NO_SCORE: ScoreState = {
  enabled: false,
  overlayEnabled: false,
  teams: ['Home', 'Away'],
  events: [],
};
