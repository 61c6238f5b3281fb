import { z } from 'zod';
import type { Control } from '../engine';

/*
 * The whole interface of `modules/reel-media`. Requests cross as JSON and answers as text, so that
 * the Kotlin and Swift that read them need no platform, and are tested on any machine.
 * Every `uri` is one that `locate` gave. Times are whole milliseconds, rounded down.
 */

export interface FileRequest {
  readonly uri: string;
}

export interface SpanRequest {
  readonly uri: string;
  readonly startMs: number;
  readonly endMs: number;
}

export interface ThumbnailRequest {
  readonly uri: string;
  readonly timeMs: number;
  readonly height: number;
}

export interface PictureRequest {
  readonly uri: string;
  readonly graphUri: string;
  /** The upright size at which the graph sees the picture. */
  readonly width: number;
  readonly height: number;
  /** Times of real frames, never falling; at least three. Each three in a row give one row. */
  readonly frameMs: readonly number[];
}

export interface SoundRequest {
  readonly uri: string;
  readonly graphUri: string;
  readonly sampleRate: number;
  /** May lie before the file's start, and the last sample after its end. */
  readonly firstSample: number;
  readonly sampleCount: number;
}

/** A span of one file in the reel. It is never empty. */
export interface Shot {
  readonly uri: string;
  readonly startMs: number;
  readonly endMs: number;
  /** Where it starts in the reel, which is where the one before ends. */
  readonly reelMs: number;
  /** False for a stretch in which the camera recorded only sound. */
  readonly hasFrames: boolean;
  /** Above zero for a still: the shot's one frame stays up this much longer, and all is silent. */
  readonly holdMs: number;
  /** Of the sound. Together they are shorter than the shot. */
  readonly fadeInMs: number;
  readonly fadeOutMs: number;
  /** The size at which the upright picture is drawn, midway between the reel's top and bottom. */
  readonly width: number;
  readonly height: number;
  /** The picture's left edge at evenly spaced moments, from the shot's start to its end. */
  readonly lefts: readonly number[];
}

/** An overlay's image, laid over the reel at its own size until the next one's time. */
export interface Board {
  readonly reelMs: number;
  readonly left: number;
  readonly top: number;
  /** In base 64. */
  readonly png: string;
}

export interface ReelRequest {
  readonly targetUri: string;
  readonly width: number;
  readonly height: number;
  readonly bitrate: number;
  /** A hint for the encoder's rate control. Frames keep their own times. */
  readonly fps: number;
  readonly shots: readonly Shot[];
  /** Their times rise, starting from zero. */
  readonly boards: readonly Board[];
}

export interface Calls {
  /** Opens a bookmark, or checks a URI. Answers with the URI that the other calls take. */
  locate: FileRequest;
  /** Answers with `fileFactsSchema` as JSON. */
  describe: FileRequest;
  /** Answers with a JSON list, in any order, of the frames in a span and at least one either side. */
  frameTimes: SpanRequest;
  /** Answers with a JPEG in base 64. */
  thumbnail: ThumbnailRequest;
  /** Answers with the rows in base 64. */
  pictureRows: PictureRequest;
  /** Answers with the rows in base 64, or with nothing if the file has no sound. */
  soundRows: SoundRequest;
  /** Writes H.264 and AAC to an MP4, whose index may come anywhere. Answers with its URI. */
  writeReel: ReelRequest;
}

export const fileFactsSchema = z.object({
  durationMs: z.number(),
  /** 0 where the file does not tell. */
  fps: z.number(),
  /** In square pixels, before the picture is turned upright. */
  width: z.number(),
  height: z.number(),
  isSideways: z.boolean(),
  hasSound: z.boolean(),
  size: z.number(),
  modifiedAt: z.number(),
  /** ISO 8601 in UTC, with or without its separators; empty where the file does not tell. */
  recordedAt: z.string(),
  headHash: z.string(),
});

export const reasonSchema = z.enum([
  'cancelled',
  'codec',
  /** The decoder started, and then failed. */
  'damaged',
  'emptyFile',
  /** The system took the codec away. It says nothing about the file. */
  'interrupted',
  'noPicture',
  'noSpace',
  'sourceMissing',
  /** No container that the platform knows, or one without its index. */
  'unreadable',
]);
export type Reason = z.infer<typeof reasonSchema>;

export class NativeFailure extends Error {
  constructor(
    readonly reason: Reason,
    detail: string,
  ) {
    super(detail);
  }
}

export interface ReelMediaModule {
  /** Runs a call on a thread of its own. It rejects with a `Reason` as the error's `code`. */
  start(id: number, call: keyof Calls, request: string): Promise<string>;
  /** The call rejects as `cancelled` once it has let go of its codecs and files. */
  cancel(id: number): Promise<void>;
  addListener(
    event: 'onProgress',
    listener: (progress: { id: number; share: number }) => void,
  ): { remove(): void };
}

/** Rejects with a `NativeFailure`. */
export type Call = <Name extends keyof Calls>(
  name: Name,
  request: Calls[Name],
  control?: Control,
) => Promise<string>;

const rejectionSchema = z
  .object({ code: reasonSchema.catch('codec'), message: z.string() })
  .catch({ code: 'codec', message: 'No reason was given' });

export function bind(module: ReelMediaModule): Call {
  let lastId = 0;
  return async (name, request, { signal, onProgress } = {}) => {
    if (signal?.aborted) throw new NativeFailure('cancelled', 'Cancelled');
    const id = ++lastId;
    const cancel = (): void => void module.cancel(id);
    const listening =
      onProgress &&
      module.addListener('onProgress', (progress) => {
        if (progress.id === id) onProgress(progress.share);
      });
    signal?.addEventListener('abort', cancel);
    try {
      return await module.start(id, name, JSON.stringify(request));
    } catch (error) {
      const { code, message } = rejectionSchema.parse(error);
      // Leaving the foreground both aborts the work and takes its codecs away, in either order.
      throw new NativeFailure(signal?.aborted ? 'cancelled' : code, message);
    } finally {
      signal?.removeEventListener('abort', cancel);
      listening?.remove();
    }
  };
}
