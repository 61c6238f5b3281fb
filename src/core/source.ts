import { z } from 'zod';
import { recordingNoteSchema } from './recording-notes';
import { intersect, type Span } from './span';

/** The timecode that the camera gave a file's first frame. */
const timecodeSchema = z.object({
  /** Frames since 00:00:00:00. Numbers that drop-frame timecode skips are not counted. */
  frames: z.int().nonnegative(),
  /** The whole number of frames in a timecode second: 30 at 29.97 fps. */
  framesPerSecond: z.int().positive(),
  dropFrame: z.boolean(),
});
export type Timecode = z.infer<typeof timecodeSchema>;

/** What probing a file tells. */
export const mediaInfoSchema = z.object({
  /** The length of the picture track, counted from the file's time zero. */
  durationMs: z.int().positive(),
  /** The average frame rate. Real frame times may be uneven. */
  fps: z.number().positive(),
  /** The size as shown: upright, in square pixels. */
  width: z.int().positive(),
  height: z.int().positive(),
  hasSound: z.boolean(),
  /** In bytes. */
  size: z.int().nonnegative(),
  /** Milliseconds since 1970; 0 where the platform does not tell. */
  modifiedAt: z.int(),
  /** When the camera says it recorded, in milliseconds since 1970; null where it does not. */
  recordedAt: z.int().nullable(),
  /** Absent where the file has none. */
  timecode: timecodeSchema.optional(),
  /** SHA-256 of the first 1,048,576 bytes, in lower-case hex. */
  headHash: z.string(),
  /** What its owner should know before exporting. Absent where there is nothing to say. */
  notes: z.array(recordingNoteSchema).readonly().optional(),
});
export type MediaInfo = z.infer<typeof mediaInfoSchema>;

export const sourceFileSchema = mediaInfoSchema.extend({
  /** Whatever this platform's engine opens: a path, a content URI, a bookmark, a handle's key. */
  uri: z.string(),
  name: z.string(),
});
export type SourceFile = z.infer<typeof sourceFileSchema>;

/** The files of one match, in order. They follow each other on one clock. */
export type Sources = readonly [SourceFile, ...SourceFile[]];

export const durationOf = (sources: Sources): number =>
  sources.reduce((sum, file) => sum + file.durationMs, 0);

/** A span in one file's own time. */
export interface Piece extends Span {
  readonly file: SourceFile;
  /** Where the file begins on the match's clock. */
  readonly offsetMs: number;
}

/** Splits a span of the match's clock at the seams between files. */
export function piecesOf(sources: Sources, span: Span): Piece[] {
  const pieces: Piece[] = [];
  let offsetMs = 0;
  for (const file of sources) {
    const local = intersect(
      { startMs: span.startMs - offsetMs, endMs: span.endMs - offsetMs },
      { startMs: 0, endMs: file.durationMs },
    );
    if (local) pieces.push({ ...local, file, offsetMs });
    offsetMs += file.durationMs;
  }
  return pieces;
}

/** Whether two files hold the same recording. Copying changes the modified time, so it is left out. */
export const isSameRecording = (a: MediaInfo, b: MediaInfo): boolean =>
  a.size === b.size && a.headHash === b.headHash && Math.abs(a.durationMs - b.durationMs) <= 1000;
