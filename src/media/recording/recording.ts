import type { InputVideoTrack, Rotation, VideoCodec } from 'mediabunny';
import type { Size } from '../../core/geometry';
import type { RecordingNote } from '../../core/recording-notes';
import type { Timecode } from '../../core/source';
import { firstIndex, intersect, type Span } from '../../core/span';
import type { OpenFile } from './host';
import type { SoundTrack } from './sound-track';

/** A picture track. Its size is as shown: upright, in square pixels. */
export interface Picture extends Size {
  readonly video: InputVideoTrack;
  readonly codec: VideoCodec;
  readonly config: VideoDecoderConfig;
  /** Clockwise, from the stored picture to the shown one. */
  readonly rotation: Rotation;
  /** Whether the picture is then mirrored left to right. */
  readonly flip: boolean;
  /** A stored pixel's width over its height. */
  readonly pixelAspect: number;
  /** By its H.264 header. Other codecs do not say before they are decoded. */
  readonly isInterlaced: boolean;
}

/**
 * A span of the file's clock over which one track plays without a jump, as in MPEG-DASH.
 * An ordinary file is one period. An edit list makes several, and so do recordings that were
 * joined end to end.
 */
export interface Period extends Picture, Span {
  /** The track's timestamp, in seconds, that would fall on the file's time zero. */
  readonly zeroS: number;
}

/** The same for sound, which is edited on its own, and finer than a millisecond. */
export interface SoundPeriod {
  readonly track: SoundTrack;
  readonly zeroS: number;
  readonly startS: number;
  readonly endS: number;
}

/** What a file shows, on the clock of its players. */
export interface Contents {
  /** In order. Where one ends before the next begins, its last frame stays up. */
  readonly periods: readonly [Period, ...Period[]];
  /** Empty when there is no sound, or none that can be decoded. */
  readonly sounds: readonly SoundPeriod[];
  readonly notes: readonly RecordingNote[];
  readonly recordedAt: number | null;
  readonly timecode?: Timecode;
}

/** An open file with its main tracks chosen. Its size is that of its first picture. */
export interface Recording extends Contents, Size {
  readonly name: string;
  readonly file: OpenFile;
  readonly durationMs: number;
  close(): void;
}

/** A frame's timestamp on the file's clock, rounded down: what cuts are compared with. */
export const fileTimeMs = ({ zeroS }: Pick<Period, 'zeroS'>, timestampS: number): number =>
  // The nudge keeps 0.29 s, which floating point makes 289.99999 ms, at 290.
  Math.floor((timestampS - zeroS) * 1000 + 1e-4);

export const trackTime = ({ zeroS }: Pick<Period, 'zeroS'>, timeMs: number): number =>
  zeroS + timeMs / 1000;

export const periodAt = ({ periods }: Recording, timeMs: number): Period =>
  periods[Math.max(0, firstIndex(periods, ({ startMs }) => startMs > timeMs) - 1)]!;

/** Splits a span where each period begins. */
export function periodsIn({ periods }: Recording, whole: Span): { period: Period; span: Span }[] {
  return periods.flatMap((period, n) => {
    const startMs = n === 0 ? -Infinity : period.startMs;
    const span = intersect(whole, { startMs, endMs: periods[n + 1]?.startMs ?? Infinity });
    return span ? { period, span } : [];
  });
}
