import { z } from 'zod';

const timeMs = z.int().nonnegative();

/** Something about a recording that its owner should know before exporting. Probing finds them. */
export const recordingNoteSchema = z.discriminatedUnion('code', [
  /** The file stops, or holds only zeros, before its index says that it ends. */
  z.object({ code: z.literal('cutShort'), usableMs: timeMs, lostMs: timeMs }),
  /** There is sound, but this device cannot decode it. */
  z.object({ code: z.literal('soundUndecodable'), format: z.string() }),
  /** The track that players start with is silent. Tracks count from 1. */
  z.object({ code: z.literal('otherSoundTrack'), track: z.int().positive() }),
  /** An edit list leaves parts out, repeats them or reorders them. */
  z.object({ code: z.literal('edited'), parts: z.int().positive() }),
  /** An edit list speeds a part up, slows it down or freezes it, first at this time. */
  z.object({ code: z.literal('speedChanged'), atMs: timeMs }),
  /** The file's clock starts again midway, as where recordings were joined end to end. */
  z.object({ code: z.literal('joined'), parts: z.int().positive() }),
  /** Further Matroska files are joined to its end. Only converting reads them. */
  z.object({ code: z.literal('onlyFirstPart'), parts: z.int().positive() }),
  /** Some of the joined recordings hold no frame that decoding could start from. */
  z.object({ code: z.literal('partsSkipped'), parts: z.int().positive() }),
  /** The file's own clock reads this at its first frame, which is time zero in VolleyReel. */
  z.object({ code: z.literal('lateClock'), startS: z.number().positive() }),
  z.object({ code: z.literal('interlaced') }),
  /** The engine reads the file, but this device's video player does not. */
  z.object({ code: z.literal('unplayable') }),
]);
export type RecordingNote = z.infer<typeof recordingNoteSchema>;

export interface NotedFile {
  readonly name: string;
  readonly notes?: readonly RecordingNote[];
}

/** What a browser's video element calls the file's time zero, in seconds: it keeps the file's clock. */
export const clockStartS = ({ notes = [] }: Pick<NotedFile, 'notes'>): number =>
  notes.find((note) => note.code === 'lateClock')?.startS ?? 0;
