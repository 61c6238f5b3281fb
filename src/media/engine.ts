import type { Box } from '../core/geometry';
import type { Budget } from '../core/reel/budget';
import type { Damage } from '../core/reel/damage';
import type { NotFastReason } from '../core/reel/fast';
import type { ReelPlan } from '../core/reel/plan';
import type { MediaInfo } from '../core/source';
import type { Span } from '../core/span';

/**
 * Decodes, runs the feature graphs and encodes. It holds no product rules.
 *
 * Every time is in milliseconds of one file's own clock, whose zero is where players start it.
 * A span holds the frames whose timestamps lie in `[startMs, endMs)`.
 * Calls reject with a `ReelError`: `noSpace`, `codec`, `cancelled`, `sourceMissing` or `badFile`.
 */
export interface MediaEngine {
  /** How many `extractFrames` calls to keep in flight to use the device fully. */
  readonly concurrency: number;

  /** Rejects with `codec` at once if this device cannot decode the picture. */
  probe(uri: string): Promise<MediaInfo>;

  /** The timestamps of the frames in a span, ascending, each rounded down. Decodes nothing. */
  frameTimes(uri: string, span: Span): Promise<number[]>;

  /**
   * One batch of features. Calls share no state, so pausing and resuming are the caller's, and a
   * step's rows do not depend on the batch it was asked for in.
   */
  extractFrames(uri: string, steps: StepRange, control?: Control): Promise<FeatureBatch>;

  /** Writes one MP4 over whatever the target holds: H.264, AAC, index first. After a rejection the caller discards the target. */
  export(request: ExportRequest, control?: Control): Promise<ExportResult>;

  /** How many bytes `export` would write. Absent where the encoder keeps to the plan's bit rate. */
  estimate?(request: SizeRequest, control?: Control): Promise<number>;
}

export interface Control {
  readonly signal?: AbortSignal;
  /** The share of this call that is done, from 0 to 1. */
  readonly onProgress?: (share: number) => void;
}

export interface StepRange {
  readonly firstStep: number;
  readonly stepCount: number;
}

export interface FeatureBatch {
  /** `stepCount` rows of the picture graph. */
  readonly picture: Uint8Array;
  /** `stepCount` rows of the sound graph; null when the file has no sound that can be decoded. */
  readonly sound: Uint8Array | null;
  /** Stretches whose picture could not be decoded and was passed over. */
  readonly damaged: readonly Span[];
}

/** A plan whose overlays have been painted, as `exportRequestFor` makes it. */
export interface ExportRequest extends Pick<
  ReelPlan,
  'width' | 'height' | 'bitrate' | 'fast' | 'items' | 'chapters'
> {
  /** Write no sound track. */
  readonly mute?: boolean;
  /** Given when the file has to fit a size. `bitrate` is then an average to keep to, as closely as can be. */
  readonly budget?: Budget;
  /** In order and disjoint, on the reel's clock. */
  readonly overlays: readonly OverlayImage[];
  /** Whatever this platform's engine writes to: a path, or a file handle's key. */
  readonly targetUri: string;
}

/** What decides a reel's size. Overlays hardly do. */
export type SizeRequest = Omit<ExportRequest, 'overlays' | 'chapters' | 'targetUri'>;

export interface OverlayImage extends Span {
  /** Where it goes in the reel's picture, all even. */
  readonly box: Box;
  readonly png: Uint8Array;
}

export interface ExportResult {
  readonly durationMs: number;
  readonly bytes: number;
  /** Why a fast export was made the ordinary way instead; otherwise null. */
  readonly notFastBecause: NotFastReason | null;
  /** Where picture or sound could not be decoded, on each match's clock; absent if nowhere. */
  readonly damaged?: readonly Damage[];
}
