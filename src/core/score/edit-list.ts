import { z } from 'zod';
import type { Project } from '../project';
import { NO_SCORE, scoreEventSchema, type ScoreState } from './state';

/** The `score` of an edit list. */
export const listedScoreSchema = z.object({
  teams: z.tuple([z.string(), z.string()]),
  events: z.array(
    z.object({
      timeMs: z.number().nonnegative().transform(Math.floor),
      kind: scoreEventSchema.shape.kind,
      side: scoreEventSchema.shape.side.default('none'),
    }),
  ),
});
export type ListedScore = z.infer<typeof listedScoreSchema>;

export const listScore = ({ score }: Project): ListedScore => ({
  teams: score.teams,
  events: score.enabled
    ? score.events.map(({ timeMs, kind, side }) => ({ timeMs, kind, side }))
    : [],
});

/** A listed score as the user's own: nothing in it is inferred again. */
export const adoptScore = ({ teams, events }: ListedScore): ScoreState => ({
  ...NO_SCORE,
  enabled: events.length > 0,
  teams,
  events: events.map((event, index) => ({
    ...event,
    id: `e${index + 1}`,
    inferred: false,
    serveSide: 'none',
  })),
});
