import { z } from 'zod';
import { i18n } from '../i18n';
import { breaks } from '../formats/document-problems';
import { LIMITS } from '../limits';
import { saying } from '../messages';

const MAX_POINTS = 99;
const MAX_SETS = 9;
export const MAX_NAME_LENGTH = 60;
export const MAX_EVENTS = 2 * LIMITS.clips;

export const teamSchema = z.enum(['A', 'B']);
export type Team = z.infer<typeof teamSchema>;
export const TEAMS = teamSchema.options;
export const opponentOf = (team: Team): Team => (team === 'A' ? 'B' : 'A');

export const sideSchema = z.enum(['A', 'B', 'none']);
export type Side = z.infer<typeof sideSchema>;

/** Something of team A's, and the same of team B's. */
export type Pair<T = number> = readonly [T, T];
export const ofTeam = <T>(pair: Pair<T>, team: Team): T => pair[team === 'A' ? 0 : 1];
export const withTeam = <T>(pair: Pair<T>, team: Team, value: T): Pair<T> =>
  team === 'A' ? [value, pair[1]] : [pair[0], value];

export const pairOf = <T>(item: z.ZodType<T>): z.ZodType<Pair<T>, Pair<unknown>> =>
  z.tuple([item, item]).readonly();

const between = (min: number, max: number): z.ZodInt =>
  z
    .int(saying({ id: 'notInRange', min, max }))
    .min(min)
    .max(max);
export const pointsSchema = between(0, MAX_POINTS);
export const setsSchema = between(0, MAX_SETS);
export const targetSchema = between(5, MAX_POINTS);
export const bestOfSchema = between(1, MAX_SETS);
export const colourSchema = z
  .string()
  .refine((text) => /^#[0-9a-f]{6}$/i.test(text), breaks({ code: 'colour' }));

export const eventKindSchema = z.enum(['point', 'sideSwitch', 'newSet']);
export type EventKind = z.infer<typeof eventKindSchema>;
export type MarkKind = Exclude<EventKind, 'point'>;

const rulesSchema = z.object({
  setPoints: targetSchema,
  deciderPoints: targetSchema,
  /** The number of the deciding set. */
  bestOf: bestOfSchema,
  sides: z.enum(['indoor', 'beach', 'never']),
});
export type Rules = z.infer<typeof rulesSchema>;

const timeMs = z.int().nonnegative();
const listOf = <T>(item: z.ZodType<T>): z.ZodType<readonly T[]> =>
  z.array(item).max(MAX_EVENTS).readonly();

const callSchema = z.object({
  clipId: z.string(),
  /** When the rally ended. It finds the right half again after a split. */
  timeMs,
  /** `none` is a rally that counts for nobody. */
  side: sideSchema,
  /** The point is shown at `timeMs`, whatever the clip's bounds are. Edit lists give such times. */
  keepsTime: z.boolean(),
});
export type WinnerCall = z.infer<typeof callSchema>;

const addedSchema = z.object({ id: z.string(), timeMs, kind: eventKindSchema, side: sideSchema });
export type AddedEvent = z.infer<typeof addedSchema>;

/**
 * What a project stores of its score: the set-up, and what the user has said. The score itself is
 * derived from these and the clips, so no edit of the clips can leave it out of step.
 */
export const scoreStateSchema = z.object({
  enabled: z.boolean(),
  overlayEnabled: z.boolean(),
  teams: pairOf(z.string()),
  colours: pairOf(colourSchema),
  /** Null proposes no set ends and no side switches. */
  rules: rulesSchema.nullable(),
  /** Who is near the camera, or on its left, in the first rally. Null until the user has said. */
  nearTeam: teamSchema.nullable(),
  start: z.object({ points: pairOf(pointsSchema), sets: pairOf(setsSchema) }),
  /** Who serves first in each set, where an edit list has said so. */
  firstServes: listOf(sideSchema),
  /** Who won a rally, according to the user. */
  calls: listOf(callSchema),
  /** Points that have no clip, side switches and new sets. */
  added: listOf(addedSchema),
  /** Proposals that the user has deleted. */
  vetoes: listOf(z.object({ timeMs, kind: eventKindSchema.exclude(['point']) })),
  /** Typed results, each of the set that is in play at `timeMs`. */
  results: listOf(z.object({ timeMs, points: pairOf(pointsSchema) })),
});
export type ScoreState = z.infer<typeof scoreStateSchema>;

export const INDOOR: Rules = { setPoints: 25, deciderPoints: 15, bestOf: 5, sides: 'indoor' };
export const BEACH: Rules = { setPoints: 21, deciderPoints: 15, bestOf: 3, sides: 'beach' };

export const NO_SCORE: ScoreState = {
  enabled: false,
  overlayEnabled: true,
  teams: ['Home', 'Away'],
  colours: ['#D7263D', '#1E6FE0'],
  rules: INDOOR,
  nearTeam: null,
  start: { points: [0, 0], sets: [0, 0] },
  firstServes: [],
  calls: [],
  added: [],
  vetoes: [],
  results: [],
};

/** A name fit to show: on one line, of bounded length, and never empty. */
function tidyName(name: string, team: Team): string {
  const line = name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return Array.from(line).slice(0, MAX_NAME_LENGTH).join('') || ofTeam(NO_SCORE.teams, team);
}

type Named = { readonly teams: Pair<string> };

/** The names for files that programs read, which are the same in every language. */
export const storedNamesOf = ({ teams }: Named): Pair<string> => [
  tidyName(teams[0], 'A'),
  tidyName(teams[1], 'B'),
];

/** A project stores the English default until its user names the team. */
export const isDefaultName = (name: string, team: Team): boolean =>
  name === ofTeam(NO_SCORE.teams, team);

export const defaultNameOf = (team: Team): string =>
  team === 'A'
    ? i18n.t({ id: 'Home (the home team)', message: 'Home' })
    : i18n.t({ id: 'Away (the visiting team)', message: 'Away' });

/** The names as people see them: a team that has not been named follows the language. */
export function namesOf(score: Named): Pair<string> {
  const shown = (team: Team): string => {
    const name = ofTeam(storedNamesOf(score), team);
    return isDefaultName(name, team) ? defaultNameOf(team) : name;
  };
  return [shown('A'), shown('B')];
}
