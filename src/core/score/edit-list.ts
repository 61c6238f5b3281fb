import { z } from 'zod';
import type { Project } from '../project';
import { firstIndex } from '../span';
import { playSpan } from '../timeline/clip';
import { scoreOf } from './score';
import { advance, openingOf, type Standing } from './standing';
import {
  colourSchema,
  eventKindSchema,
  MAX_EVENTS,
  NO_SCORE,
  pairOf,
  pointsSchema,
  setsSchema,
  sideSchema,
  teamSchema,
  type Added,
  type Call,
} from './state';
import { ralliesOf, rallyEndMs } from './turns';

/** A listed point belongs to a rally if it comes at most this long after that rally's end. */
const LATEST_POINT_MS = 10_000;

/** The `score` of an edit list. All but `teams` and `events` is optional, and only for the board. */
export const listedScoreSchema = z.object({
  teams: pairOf(z.string()),
  events: z
    .array(
      z.object({
        timeMs: z.number().nonnegative().transform(Math.floor),
        kind: eventKindSchema,
        /** A point for `none` is undecided. */
        side: sideSchema.default('none'),
      }),
    )
    .max(MAX_EVENTS, `there are more than ${MAX_EVENTS}`),
  colours: pairOf(colourSchema).optional(),
  start: z
    .object({
      points: pairOf(pointsSchema).default([0, 0]),
      sets: pairOf(setsSchema).default([0, 0]),
    })
    .optional(),
  startsLeft: teamSchema.optional(),
  /** One for each set. */
  firstServes: z.array(sideSchema).max(MAX_EVENTS).optional(),
});
export type ListedScore = z.infer<typeof listedScoreSchema>;

export function listScore(project: Project): ListedScore {
  const { enabled, teams, colours, start } = project.score;
  if (!enabled) return { teams, events: [] };
  const { opening, events, sets } = scoreOf(project);
  const firstServes = sets.map((set) => set.firstServer);
  return {
    teams,
    events: events
      .filter(({ before, after }) => before !== after)
      .map(({ timeMs, kind, side }) => ({ timeMs, kind, side })),
    ...(colours.join() !== NO_SCORE.colours.join() && { colours }),
    ...([...start.points, ...start.sets].some(Boolean) && { start }),
    ...(opening.left !== 'A' && { startsLeft: opening.left }),
    ...(firstServes.some((side) => side !== 'none') && { firstServes }),
  };
}

const inOrder = ({ events }: ListedScore): ListedScore['events'] =>
  [...events].sort((a, b) => a.timeMs - b.timeMs);

export interface TimedStanding {
  readonly fromMs: number;
  readonly standing: Standing;
}

/** What the board shows, each from its time until the next one's. The first is from zero. */
export function standingsOf(listed: ListedScore): TimedStanding[] {
  const { start = NO_SCORE.start, startsLeft = 'A', firstServes = [] } = listed;
  const opening = openingOf(start, startsLeft, firstServes[0] ?? 'none');
  const standings = [{ fromMs: 0, standing: opening }];
  let standing = opening;
  for (const event of inOrder(listed)) {
    standing = advance(standing, event, firstServes[standing.setNumber - opening.setNumber + 1]);
    if (standings.at(-1)?.fromMs === event.timeMs) standings.pop();
    standings.push({ fromMs: event.timeMs, standing });
  }
  return standings;
}

/**
 * Makes a listed score the user's own, exactly as it is: each point goes with the rally that it
 * ends, a rally with no point counts for nobody, and no set end or side switch is proposed.
 */
export function adoptScore(project: Project, listed: ListedScore): Project {
  const { teams, colours = NO_SCORE.colours, start = NO_SCORE.start } = listed;
  const events = inOrder(listed);
  if (!events.length) return { ...project, score: { ...NO_SCORE, teams, colours, start } };

  const taken = new Set<number>();
  const calls = ralliesOf(project).flatMap((clip, index, rallies): Call | [] => {
    const endMs = rallyEndMs(project, clip);
    const following = rallies[index + 1];
    const latestMs = Math.min(
      endMs + LATEST_POINT_MS,
      following ? playSpan(following).startMs : Infinity,
    );
    const isAtEnd = ({ timeMs }: { timeMs: number }): boolean => timeMs >= endMs;
    const after = firstIndex(events, isAtEnd);
    const own = [after, after - 1].find((at) => {
      const event = events[at];
      // Among events of one moment a rally's point comes first, so no other may be taken for it.
      if (event?.kind !== 'point' || taken.has(at) || events[at - 1]?.timeMs === event.timeMs)
        return false;
      if (event.timeMs === endMs) return true;
      return event.side !== 'none' && clip.rawStartMs < event.timeMs && event.timeMs <= latestMs;
    });
    const { timeMs = endMs, side = 'none' } = events[own ?? -1] ?? {};
    if (own !== undefined) taken.add(own);
    const undecided = own !== undefined && side === 'none';
    return undecided ? [] : { clipId: clip.id, timeMs, side, keepsTime: timeMs !== endMs };
  });
  const added = events.flatMap((event, at): Added | [] =>
    taken.has(at) ? [] : { id: `e${at + 1}`, ...event },
  );
  const { startsLeft: nearTeam = 'A', firstServes = [] } = listed;
  const adopted = { teams, colours, start, nearTeam, firstServes, calls, added };
  return { ...project, score: { ...NO_SCORE, enabled: true, rules: null, ...adopted } };
}
