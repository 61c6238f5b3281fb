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

/** A span of one file in a video. It is never empty. */
export interface Shot {
  readonly uri: string;
  readonly startMs: number;
  readonly endMs: number;
  /** Where it starts in the video, which is where the one before ends. */
  readonly reelMs: number;
  /** False for a stretch in which the camera recorded only sound. */
  readonly hasFrames: boolean;
  /** Above zero for a still: the shot's one frame stays up this much longer. */
  readonly holdMs: number;
  /** The frames to leave out, by their times in the file. */
  readonly skippedMs: readonly number[];
  /** The part of the upright picture that is shown, in shares of its width and height. */
  readonly cropWidth: number;
  readonly cropHeight: number;
  /** That part's edges at evenly spaced moments, from the shot's start to its end. */
  readonly cropLefts: readonly number[];
  readonly cropTops: readonly number[];
  /** Where that part is drawn, in pixels. The rest is black. */
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

/** An overlay's image, laid over the reel at its own size until the next one's time. */
export interface Board {
  readonly reelMs: number;
  readonly left: number;
  readonly top: number;
  /** In base 64. */
  readonly png: string;
}

export interface VideoRequest {
  readonly targetUri: string;
  readonly width: number;
  readonly height: number;
  readonly bitrate: number;
  /** Whether keeping to the bit rate matters more than the picture's quality. */
  readonly isCapped: boolean;
  /** A hint for the encoder's rate control. Frames keep their own times. */
  readonly fps: number;
  readonly shots: readonly Shot[];
  /** Their times rise, starting from zero. */
  readonly boards: readonly Board[];
}

/** A span of one file's sound. It is never empty, and is silent wherever the file has no sound. */
export interface Stretch {
  /** Empty for silence. */
  readonly uri: string;
  readonly startMs: number;
  readonly endMs: number;
  readonly fadeInMs: number;
  readonly fadeOutMs: number;
}

export interface AudioRequest {
  readonly targetUri: string;
  readonly bitrate: number;
  /** They are laid end to end. */
  readonly stretches: readonly Stretch[];
}

export interface ShareRequest {
  /** Of MP4 files. On Android they are `content:` URIs. */
  readonly uris: readonly string[];
}

export interface CopyRequest {
  readonly uri: string;
  readonly targetUri: string;
}

export interface GalleryRequest {
  readonly uri: string;
  readonly name: string;
}

export interface CommonCalls {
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
  /** Writes an MP4 of H.264 alone, stored upright. Its index may come anywhere. */
  writeVideo: VideoRequest;
  /** Writes an MP4 of AAC-LC alone, at 48 kHz. */
  writeAudio: AudioRequest;
  /** Opens the share sheet, and does not wait for it to close. */
  share: ShareRequest;
  /** Answers with the memory that the system charges the app for. */
  memoryBytes: object;
}

export interface AndroidCalls {
  /** Access to a target from the save dialog is kept, so that a cut-off copy can be deleted later. */
  copy: CopyRequest;
  /** Answers with the name that a `content:` URI has for the user, or with nothing. */
  displayName: FileRequest;
  /** From Android 10. */
  addToGallery: GalleryRequest;
}

export interface IosCalls {
  /** Answers once with a new bookmark if `locate` found this one stale, and otherwise with nothing. */
  renewedBookmark: FileRequest;
}

export type Calls = CommonCalls & AndroidCalls & IosCalls;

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
  /** It can only be read from its start, as a transport stream or a fragmented MP4 without an index. */
  'unseekable',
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
