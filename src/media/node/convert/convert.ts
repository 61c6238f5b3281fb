import { statSync } from 'node:fs';
import type { Size } from '../../../core/geometry';
import { messageOf, ReelError } from '../../../core/errors';
import type { Message } from '../../../core/messages';
import type { RecordingNote } from '../../../core/recording-notes';
import type { Control } from '../../engine';
import { badFile } from '../../recording/failures';
import { nodeHost } from '../host';
import { Mp4File } from './mp4-file';
import { openParts } from './parts';
import { pictureWriter } from './picture';
import { soundWriter } from './sound';
import { keptTags } from './tracks';
import { transcode, type Copy } from './transcode';

export interface Converted extends Size {
  readonly durationMs: number;
  readonly bytes: number;
  /** What was damaged, skipped or joined. */
  readonly notes: readonly Message[];
}

function progressReporter(size: number, onProgress: Control['onProgress']): (byte: number) => void {
  let reported = 0;
  return (byte) => {
    if (byte / size >= reported + 0.001 && byte < size) onProgress?.((reported = byte / size));
  };
}

/**
 * Writes anything that FFmpeg's libraries read as an MP4 of H.264 and AAC that browsers play.
 * After a rejection, which is always a `ReelError`, the caller discards the output.
 */
export async function convertRecording(
  path: string,
  outputPath: string,
  { signal, onProgress }: Control = {},
): Promise<Converted> {
  const input = await nodeHost.openFile(path);
  const { name } = input;
  const undo: (() => unknown)[] = [];
  try {
    const { parts, skipped } = await openParts(input, path, (step) => undo.push(step));
    const file = new Mp4File(outputPath, keptTags(parts[0].demuxer));
    undo.push(() => file.close());
    const picture = await pictureWriter(parts[0].picture, file, name);
    undo.push(() => picture.close());
    const firstSound = parts.find((part) => part.sound)?.sound;
    const sound = firstSound && (await soundWriter(firstSound, file));
    undo.push(() => sound?.close());
    await file.start();

    const copy: Copy = { picture, sound, damaged: [], joins: parts.length - 1, missingS: 0 };
    const onPosition = progressReporter(input.size, onProgress);
    for (const part of parts) await transcode(part, copy, { signal, onPosition });
    await picture.finish();
    await sound?.finish();
    if (picture.endS === 0) throw badFile({ id: 'pictureDamaged', name });
    await file.finish();
    onProgress?.(1);

    const durationMs = Math.round(picture.endS * 1000);
    const notes = parts.flatMap(({ note }) => note ?? []).slice(0, 1);
    const addNote = (note: RecordingNote): number =>
      notes.push({ id: 'recordingNote', name, note });
    const { missingS, joins, damaged } = copy;
    if (missingS > 0)
      addNote({ code: 'cutShort', usableMs: durationMs, lostMs: Math.round(missingS * 1000) });
    if (joins > 0) addNote({ code: 'joined', parts: joins + 1 });
    if (skipped > 0) addNote({ code: 'partsSkipped', parts: skipped });
    if (damaged.length > 0) notes.push({ id: 'copyHasDamage', name, damaged });
    return {
      durationMs,
      width: picture.width,
      height: picture.height,
      bytes: statSync(outputPath).size,
      notes,
    };
  } catch (error) {
    if (error instanceof ReelError) throw error;
    const [detail = ''] = messageOf(error).split('\n');
    throw new ReelError('codec', { id: 'conversionFailed', name, detail }, { cause: error });
  } finally {
    for (const step of undo.reverse()) await step();
  }
}
