import { z } from 'zod';
import { LIMITS } from './limits';
import { saying } from './messages';
import { qualitySchema } from './quality';
import { NO_SCORE, scoreStateSchema, teamSchema } from './score/state';
import { cutOptionsSchema, DEFAULT_SETTINGS, type Settings } from './settings';
import { durationOf, sourceFileSchema, type Sources } from './source';
import { playerSchema, tagSchema } from './tags';

const timeMs = z.int().nonnegative();
const share = z.number().min(0).max(1);
const spanSchema = z.object({ startMs: timeMs, endMs: timeMs });

/** The half of the court as the camera sees it: near or far from an end, left or right from a side. */
export const courtSideSchema = z.enum(['near', 'far', 'left', 'right']);
export type CourtSide = z.infer<typeof courtSideSchema>;

/** A part of the upright picture, in shares of its width and height from the top left. */
export const areaSchema = z.object({ x: share, y: share, width: share, height: share });
export type Area = z.infer<typeof areaSchema>;

/** A place in the upright picture, in the same shares. */
const pointSchema = z.object({ x: share, y: share });
export type Point = z.infer<typeof pointSchema>;

/** Where and when the user tapped a player. The reel stands still there, and draws a ring. */
const spotlightSchema = pointSchema.extend({
  matchMs: timeMs,
  /** Whom it rings, so that one player's reel does not ring another. Null if the user has not said. */
  player: playerSchema.nullable(),
});
export type Spotlight = z.infer<typeof spotlightSchema>;

export const clipSchema = z.object({
  id: z.string(),
  rawStartMs: timeMs,
  rawEndMs: timeMs,
  origin: z.enum(['detected', 'manual', 'split']),
  /** False means "not a rally": it is neither in the reel nor in the score. */
  kept: z.boolean(),
  /** A rally that counts for the score but stays out of the reel. */
  leftOut: z.boolean(),
  /** Always among the highlights. */
  starred: z.boolean(),
  audioScore: share,
  videoScore: share,
  /** The user has edited or confirmed it, so re-analysis leaves it alone. */
  reviewed: z.boolean(),
  /** The raw bounds are final: no padding is added. */
  manualTrim: z.boolean(),
  /** Toss to dead ball, remembered once a trim has made the padding part of the raw bounds. */
  play: spanSchema.nullable(),
  serve: z.object({ side: courtSideSchema, confidence: share }).nullable(),
  // An edit list of version 1 may lack the rest.
  tags: z.array(tagSchema).max(LIMITS.tagsPerClip).readonly().default([]),
  note: z.string().max(LIMITS.noteLength).default(''),
  spotlights: z.array(spotlightSchema).max(LIMITS.tagsPerClip).readonly().default([]),
  /** The centre of a cropped reel's window, where the user has set it. Null follows the play. */
  aim: pointSchema.nullable().default(null),
});
export type Clip = z.infer<typeof clipSchema>;

const MAX_NAME_LENGTH = 60;

export const projectNameSchema = z
  .string()
  .trim()
  .min(1, saying({ id: 'nameEmpty' }))
  .max(MAX_NAME_LENGTH, saying({ id: 'nameTooLong', max: MAX_NAME_LENGTH }));

/**
 * Everything the user has decided about one match. It is never changed in place: an edit is a
 * function from one project to the next, which is also all that undo needs.
 */
export const projectSchema = cutOptionsSchema.extend({
  id: z.string(),
  name: projectNameSchema,
  sources: z.tuple([sourceFileSchema], sourceFileSchema).readonly(),
  /** The recording was made by the simulator, and is labelled so wherever it shows. */
  simulated: z.boolean(),
  /** An analysis is under way. It stays set if the app is closed meanwhile, so that it resumes. */
  analysing: z.boolean(),
  /** Where the last analysis looked, and inside which court frame. Null before the first. */
  analysed: z
    .object({ spans: z.array(spanSchema).readonly(), court: areaSchema.nullable() })
    .nullable(),
  /** How far the last analysis can be trusted. Null where none has said. */
  quality: qualitySchema.nullable(),
  /** Renewed by each edit that changes the reel. An export's record names the one it wrote. */
  revision: z.string(),
  gameStartMs: timeMs,
  gameEndMs: timeMs,
  /** In order and disjoint. They are kept whole, wherever the game range moves. */
  ignored: z.array(spanSchema).readonly(),
  /** The user has answered the offer to split the recording into matches, or to skip its warm-up. */
  matchesSettled: z.boolean(),
  /** "My court", where several are in view. */
  court: areaSchema.nullable(),
  /** In order of their raw start. They may overlap. */
  clips: z.array(clipSchema).max(LIMITS.clips).readonly(),
  /** The ids of the clips chosen as the best minutes; null while the reel holds every rally. */
  highlights: z.array(z.string()).max(LIMITS.clips).readonly().nullable(),
  score: scoreStateSchema,
  /** Whose side "won", "lost", "serving" and "receiving" are told from. */
  ourTeam: teamSchema,
  createdAt: z.int(),
  updatedAt: z.int(),
});
export type Project = Readonly<z.infer<typeof projectSchema>>;

/** What the schema alone cannot check of a project that comes from a file. */
export const isConsistent = ({
  gameStartMs,
  gameEndMs,
  clips,
}: Pick<Project, 'gameStartMs' | 'gameEndMs' | 'clips'>): boolean =>
  gameStartMs < gameEndMs &&
  clips.every((clip) => clip.rawStartMs < clip.rawEndMs) &&
  new Set(clips.map((clip) => clip.id)).size === clips.length;

/** A project whose game range is the whole recording. */
export function createProject(
  start: { id: string; name: string; sources: Sources; now: number; simulated?: boolean },
  settings: Settings = DEFAULT_SETTINGS,
): Project {
  return {
    id: start.id,
    name: start.name,
    sources: start.sources,
    simulated: start.simulated ?? false,
    analysing: false,
    analysed: null,
    quality: null,
    revision: '',
    gameStartMs: 0,
    gameEndMs: durationOf(start.sources),
    ignored: [],
    matchesSettled: false,
    court: null,
    clips: [],
    highlights: null,
    paddingBeforeMs: settings.defaultPaddingBeforeMs,
    paddingAfterMs: settings.defaultPaddingAfterMs,
    mergeGapMs: settings.defaultMergeGapMs,
    score: NO_SCORE,
    ourTeam: 'A',
    createdAt: start.now,
    updatedAt: start.now,
  };
}
