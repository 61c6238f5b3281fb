import { statSync } from 'node:fs';
import { AV_NOPTS_VALUE, AVERROR_EAGAIN, AVERROR_EOF, AVFMT_TS_DISCONT } from 'node-av/constants';
import { Frame, Packet, type CodecContext, type FormatContext, type Stream } from 'node-av/lib';
import type { Size } from '../../../core/geometry';
import { messageOf, ReelError, throwIfCancelled } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import { listDamage, wordRecordingNote } from '../../../core/recording-notes';
import type { Span } from '../../../core/span';
import type { Control } from '../../engine';
import { badFile } from '../../recording/failures';
import { openDemuxer, openStreamDecoder, secondsOf } from '../demuxer';
import { nodeHost } from '../host';
import { JoinedClock } from './clock';
import { Mp4File } from './mp4-file';
import { pictureWriter, type TrackWriter } from './picture';
import { soundWriter } from './sound';
import { keptTags, pictureStream, soundStream } from './tracks';

export interface Converted extends Size {
  readonly durationMs: number;
  readonly bytes: number;
  /** What was damaged, skipped or joined, as sentences. */
  readonly notes: readonly string[];
}

interface Track {
  readonly stream: Stream;
  readonly decoder: CodecContext;
  readonly writer: TrackWriter;
}

/** What is found out about the file while it is read. */
interface Reading {
  /** The file's timestamp of its first frame. */
  readonly zeroS: number;
  readonly clock: JoinedClock | null;
  readonly damaged: Span[];
}

/** Lengths that files state are rough. */
const MISSING_S = 1;

/** Decodes a packet, or null at the end, into the track's writer. */
async function decode(
  { stream, decoder, writer }: Track,
  packet: Packet | null,
  reading: Reading,
): Promise<void> {
  const noteDamage = (): void => {
    const startMs = Math.round(writer.endS * 1000);
    reading.damaged.push({ startMs, endMs: startMs + 100 });
  };
  if ((await decoder.sendPacket(packet)) < 0) noteDamage();
  for (;;) {
    const frame = new Frame();
    frame.alloc();
    const status = await decoder.receiveFrame(frame);
    if (status < 0) {
      frame.free();
      if (status !== AVERROR_EAGAIN && status !== AVERROR_EOF) noteDamage();
      return;
    }
    const statedS = secondsOf(stream, frame.bestEffortTimestamp);
    const timeS = statedS === undefined ? writer.endS : statedS - reading.zeroS;
    const isWild = Math.abs(timeS) * 1000 > LIMITS.durationMs;
    if (frame.decodeErrorFlags !== 0 || isWild) noteDamage();
    await writer.add(frame, isWild ? writer.endS : timeS);
  }
}

function moveOntoClock(packet: Packet, stream: Stream, clock: JoinedClock): void {
  const timeS = secondsOf(stream, packet.dts);
  if (timeS === undefined) return;
  const offsetS = clock.offsetFor(stream.index, timeS, secondsOf(stream, packet.duration) ?? 0);
  const offset = BigInt(Math.round((offsetS * stream.timeBase.den) / stream.timeBase.num));
  packet.dts += offset;
  if (packet.pts !== AV_NOPTS_VALUE) packet.pts += offset;
}

/** Resolves to whether the file could be read to its end. */
async function transcode(
  demuxer: FormatContext,
  tracks: readonly Track[],
  reading: Reading,
  { signal, onPosition }: { signal: AbortSignal | undefined; onPosition: (byte: number) => void },
): Promise<boolean> {
  const packet = new Packet();
  packet.alloc();
  try {
    let status: number;
    while ((status = await demuxer.readFrame(packet)) >= 0) {
      throwIfCancelled(signal);
      const track = tracks.find(({ stream }) => stream.index === packet.streamIndex);
      if (track && packet.size > 0) {
        if (reading.clock) moveOntoClock(packet, track.stream, reading.clock);
        await decode(track, packet, reading);
      }
      onPosition(Number(packet.pos));
      packet.unref();
    }
    for (const track of tracks) {
      await decode(track, null, reading);
      await track.writer.finish();
    }
    return status === AVERROR_EOF;
  } finally {
    packet.free();
  }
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
  const { name, size } = await nodeHost.openFile(path);
  const demuxer = await openDemuxer(path);
  if (!demuxer)
    throw badFile(
      `${name} is not a video, or is too damaged to be read. Copy it from the camera again.`,
    );
  const undo: (() => unknown)[] = [() => demuxer.closeInput()];
  try {
    await demuxer.findStreamInfo();
    const statedS = Math.max(0, Number(demuxer.duration) / 1e6);
    const stream = await pictureStream(demuxer, path, name);
    const sound = await soundStream(demuxer, { path, name, size }, statedS);

    const file = new Mp4File(outputPath, keptTags(demuxer));
    undo.push(() => file.close());
    const tracks: Track[] = [];
    const addTrack = (from: Stream, writer: TrackWriter): void => {
      undo.push(() => writer.close());
      const decoder = openStreamDecoder(from, { threads: 'auto' });
      undo.push(() => decoder.freeContext());
      tracks.push({ stream: from, decoder, writer });
    };
    const picture = await pictureWriter(stream, file, name);
    addTrack(stream, picture);
    if (sound.stream) addTrack(sound.stream, await soundWriter(sound.stream, file));
    await file.start();

    const clock = (demuxer.iformat?.flags ?? 0) & AVFMT_TS_DISCONT ? new JoinedClock() : null;
    const reading: Reading = {
      zeroS: secondsOf(stream, stream.startTime) ?? 0,
      clock,
      damaged: [],
    };
    const onPosition = progressReporter(size, onProgress);
    const isRead = await transcode(demuxer, tracks, reading, { signal, onPosition });
    if (picture.endS === 0)
      throw badFile(`The picture of ${name} is damaged and cannot be decoded.`);
    await file.finish();
    onProgress?.(1);

    const durationMs = Math.round(picture.endS * 1000);
    const notes = sound.note ? [sound.note] : [];
    // Some formats count their length from zero, and some from the first frame.
    const missingS =
      statedS - Math.max(0, reading.zeroS) - Math.max(...tracks.map(({ writer }) => writer.endS));
    if (!clock && missingS > MISSING_S) {
      notes.push(
        wordRecordingNote(
          { code: 'cutShort', usableMs: durationMs, lostMs: Math.round(missingS * 1000) },
          name,
        ),
      );
    } else if (!isRead) reading.damaged.push({ startMs: durationMs, endMs: durationMs + 100 });
    if (clock?.joins)
      notes.push(wordRecordingNote({ code: 'joined', parts: clock.joins + 1 }, name));
    if (reading.damaged.length > 0) {
      notes.push(
        `${name} is damaged at ${listDamage(reading.damaged)}. The copy freezes, smears or falls silent there.`,
      );
    }
    return {
      durationMs,
      width: picture.width,
      height: picture.height,
      bytes: statSync(outputPath).size,
      notes,
    };
  } catch (error) {
    if (error instanceof ReelError) throw error;
    const reason = messageOf(error).split('\n')[0];
    throw new ReelError('codec', `${name} could not be converted (${reason}).`, { cause: error });
  } finally {
    for (const step of undo.reverse()) await step();
  }
}
