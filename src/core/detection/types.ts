import type { Area, Clip } from '../project';
import type { Quality } from '../quality';
import type { Span } from '../span';

/** Features describe the recording in steps of this length. Step `n` is the moment `n * STEP_MS`. */
export const STEP_MS = 100;

/** The feature graphs' output for a whole match: one row of bytes a step, on the match's clock. */
export interface MatchFeatures {
  readonly stepCount: number;
  /** `stepCount` rows of the picture graph. Rows that were not analysed are zero. */
  readonly picture: Uint8Array;
  /** `stepCount` rows of the sound graph, or null when the recording has no sound track. */
  readonly sound: Uint8Array | null;
  /** The upright picture's width over its height. */
  readonly aspect: number;
}

export interface FinderOptions {
  /** Where to look, in order and disjoint. Rows outside them never affect the result. */
  readonly spans: readonly Span[];
  /** "My court"; null favours the most prominent one. */
  readonly court: Area | null;
}

/** A rally from serve toss to dead ball, unpadded. `kept` is false for a possible rally. */
export type Rally = Span & Pick<Clip, 'kept' | 'audioScore' | 'videoScore' | 'serve'>;

export interface Findings {
  /** In order and disjoint. */
  readonly rallies: readonly Rally[];
  /** How much each step looks like play, from 0 to 255. */
  readonly curve: Uint8Array;
  readonly quality: Quality;
}
