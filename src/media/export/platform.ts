import type { AudioSource, StreamTargetChunk, VideoSample } from 'mediabunny';
import type { Size } from '../../core/geometry';
import type { Point } from '../../core/project';
import type { Host } from '../recording/host';
import type { Framing } from './framing';
import type { Sprite } from './sprite';

/** What differs between Node and a browser worker when a reel is made. */
export interface Platform {
  readonly host: Host;
  /** How many picture encoders to run at once. */
  readonly concurrency: number;
  openFile(): Promise<ReelFile>;
  openPictureEncoder(format: PictureFormat, choice: EncoderChoice): Promise<PictureEncoder>;
  openSoundEncoder(format: SoundFormat): Promise<SoundEncoder>;
  /** A PNG's pixels at the given size: RGBA, not premultiplied. */
  decodePng(png: Uint8Array, size: Size): Promise<Uint8ClampedArray>;
}

/** The longest time between two key frames of a run. */
export const KEY_INTERVAL_S = 10;

export type EncoderChoice = 'fastest' | 'software';

/** Its calls reject with a `ReelError`. */
export interface ReelFile {
  write(chunk: StreamTargetChunk): Promise<void>;
  close(): Promise<void>;
  abandon(): Promise<void>;
}

export interface PictureFormat extends Size {
  /** Guides rate control only. Frames get their real times in the MP4. */
  readonly fps: number;
  readonly bitrate: number;
  /** Even an encoder that could hold a constant quality is to keep to `bitrate`. */
  readonly keepsToBitrate?: boolean;
  readonly colour: VideoColorSpaceInit;
  /** The frames will sit between copied ones, so they need to be finer, and in display order. */
  readonly besideCopies: boolean;
}

/** What changes from frame to frame. */
export interface FrameLayout {
  /** The same object for as long as the picture keeps its size. */
  readonly framing: Framing;
  /** The middle of the window, in the upright source. */
  readonly centre: Point;
  readonly sprite: Sprite | null;
}

/** Encodes one run of frames, which starts with a key frame and refers to no other run. */
export interface PictureEncoder {
  /**
   * With no layout, the frame keeps its stored size, orientation and colours. The caller closes the
   * sample afterwards. Resolves to whether the decoder had to patch the frame, where that is known.
   */
  add(sample: VideoSample, layout: FrameLayout | null): Promise<{ isPatched: boolean }>;
  /** Every frame, in decoding order. */
  finish(): Promise<EncodedPicture[]>;
  close(): void;
}

export interface EncodedPicture {
  /** How many frames were added before this one. */
  readonly index: number;
  /** H.264 with start codes. A key frame brings its parameter sets. */
  readonly data: Uint8Array;
}

export interface SoundFormat {
  readonly sampleRate: number;
  readonly channels: 1 | 2;
  readonly bitrate: number;
}

/** Turns one unbroken stream of samples into AAC whose timestamps allow for the encoder's delay. */
export interface SoundEncoder {
  readonly source: AudioSource;
  /** One array a channel. */
  add(planes: readonly Float32Array[]): Promise<void>;
  finish(): Promise<void>;
  close(): void;
}
