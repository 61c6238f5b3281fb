import { z } from 'zod';
import { breaks } from '../formats/document-problems';
import type { Project } from '../project';
import { ralliesOf } from '../reel/entries';
import { firstIndex } from '../span';
import { playSpan } from '../timeline/clip';
import { hasScore, scoreOf } from './score';
import {
  colourSchema,
  eventKindSchema,
  MAX_EVENTS,
  NO_SCORE,
  pairOf,
  pointsSchema,
  scoreStateSchema,
  setsSchema,
  sideSchema,
  teamSchema,
  type AddedEvent,
  type WinnerCall,
  type ScoreState,
} from './state';
import { rallyEndMs } from './sequence';

/** A listed point belongs to a rally if it comes at most this long after that rally's end. */
const LATEST_POINT_MS = 10_000;

/** The `score` of an edit list. All but `teams` and `events` is optional. */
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
    .refine(({ length }) => length <= MAX_EVENTS, breaks({ code: 'tooMany', limit: MAX_EVENTS })),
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
  /** The set-up and corrections that `events` were derived from. Other tools may drop it. */
  tracking: scoreStateSchema.optional(),
});
export type ListedScore = z.infer<typeof listedScoreSchema>;

function listEvents(project: Project): ListedScore['events'] {
  return (hasScore(project) ? scoreOf(project).events : [])
    .filter(({ before, after }) => before !== after)
    .map(({ timeMs, kind, side }) => ({ timeMs, kind, side }));
}

const isSame = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

/** Parsing puts the fields in one order. */
const isUntouched = (score: ScoreState): boolean =>
  isSame(scoreStateSchema.safeParse(score).data, scoreStateSchema.parse(NO_SCORE));

/** All that the board shows. */
function listBoard(project: Project): ListedScore {
  const { teams, colours, start } = project.score;
  const listed = {
    teams,
    events: listEvents(project),
    ...(!isSame(colours, NO_SCORE.colours) && { colours }),
    ...([...start.points, ...start.sets].some(Boolean) && { start }),
  };
  if (!listed.events.length) return listed;
  const { opening, sets } = scoreOf(project);
  const firstServes = sets.map((set) => set.firstServer);
  return {
    ...listed,
    ...(opening.left !== 'A' && { startsLeft: opening.left }),
    ...(firstServes.some((side) => side !== 'none') && { firstServes }),
  };
}

export const listScore = (project: Project): ListedScore => ({
  ...listBoard(project),
  ...(!isUntouched(project.score) && { tracking: project.score }),
});

const inOrder = ({ events }: ListedScore): ListedScore['events'] =>
  [...events].sort((a, b) => a.timeMs - b.timeMs);

/**
 * A listed score as the user's own, exactly as it is: each point goes with the rally that it
 * ends, a rally with no point counts for nobody, and no set end or side switch is proposed.
 */
function takeAsListed(project: Project, listed: ListedScore): Partial<ScoreState> {
  const events = inOrder(listed);
  const taken = new Set<number>();
  const calls = ralliesOf(project).flatMap((clip, index, rallies): WinnerCall | [] => {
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
  const added = events.flatMap((event, at): AddedEvent | [] =>
    taken.has(at) ? [] : { id: `e${at + 1}`, ...event },
  );
  const { startsLeft: nearTeam = 'A', firstServes = [] } = listed;
  return { enabled: true, rules: null, nearTeam, firstServes, calls, added };
}

/** What of a listed score does not come straight from the set-up. */
const derivedPartOf = (listed: ListedScore): unknown[] => [
  inOrder(listed).map(({ timeMs, kind, side }) => [timeMs, kind, side]),
  listed.startsLeft ?? 'A',
  listed.firstServes ?? [],
];

/**
 * Gives a project the score of an edit list. The list's `tracking`, or else the project's own, is
 * kept if it yields that very score, and with it the doubts and the rules. If the list has been
 * edited since, its events win.
 */
export function adoptScore(project: Project, listed: ListedScore): Project {
  const { teams, colours = NO_SCORE.colours, start = NO_SCORE.start, tracking } = listed;
  const known = { ...(tracking ?? project.score), teams, colours, start };
  const restored = { ...project, score: known };
  const mayRestore = tracking !== undefined || listed.events.length > 0;
  if (mayRestore && isSame(derivedPartOf(listBoard(restored)), derivedPartOf(listed)))
    return restored;

  const blank = { ...NO_SCORE, teams, colours, start, overlayEnabled: known.overlayEnabled };
  if (!listed.events.length) return { ...project, score: blank };
  const results = tracking?.results ?? [];
  return { ...project, score: { ...blank, results, ...takeAsListed(project, listed) } };
}
