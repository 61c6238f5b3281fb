import { z } from 'zod';
import { cornerSchema, resolutionSchema } from '../settings';
import { playerSchema } from '../tags';

/** `wide` keeps the recording's own shape, whatever it is; `vertical` crops it to 9:16. */
const shapeSchema = z.enum(['wide', 'vertical']);

export type Corner = z.infer<typeof cornerSchema>;
export const CORNERS = cornerSchema.options;

/** The limit that chat apps commonly set. */
export const CHAT_BYTES = 16_000_000;

/** How a reel is to look. Every field has a default, so options that were stored earlier still parse. */
export const reelOptionsSchema = z.object({
  shape: shapeSchema.default('wide'),
  resolution: resolutionSchema.default('source'),
  /** Crops closer to the play, in either shape. The reel's size in pixels stays the same. */
  zoom: z.boolean().default(false),
  /** Shows the score over the rallies of each project that has one. */
  scoreboard: z.boolean().default(false),
  /** The scoreboard's. */
  corner: cornerSchema.default('topLeft'),
  /** Shows each rally's note. Off unless asked for, since a note may be private. */
  captions: z.boolean().default(false),
  /** Stands still and draws a ring wherever the user has placed a spotlight. */
  spotlights: z.boolean().default(true),
  /** Whose reel it is. Spotlights on other players are then left out. */
  player: playerSchema.nullable().default(null),
  /** Writes no sound track. */
  mute: z.boolean().default(false),
  /** The file is never larger. */
  maxBytes: z.int().positive().nullable().default(null),
  /** Copy the original picture where possible, and encode only around the cuts. */
  fast: z.boolean().default(false),
});
export type ReelOptions = Readonly<z.infer<typeof reelOptionsSchema>>;

export const DEFAULT_REEL_OPTIONS: ReelOptions = reelOptionsSchema.parse({});
