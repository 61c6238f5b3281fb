import { statSync } from 'node:fs';
import { AV_NOPTS_VALUE, AVERROR_EAGAIN, AVERROR_EOF, AVFMT_TS_DISCONT } from 'node-av/constants';
import { Frame, Packet, type CodecContext, type FormatContext, type Stream } from 'node-av/lib';
import type { Size } from '../../../core/geometry';
import { messageOf, ReelError, throwIfCancelled } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import type { Message } from '../../../core/messages';
import type { RecordingNote } from '../../../core/recording-notes';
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
  /** What was damaged, skipped or joined. */
  readonly notes: readonly Message[];
}

interface Track {
  readonly stream: Stream;
  readonly decoder: CodecContext;
  readonly writer: TrackWriter;
}

/** The file's clock, and the damage met so far. */
interface ReadState {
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
  state: ReadState,
): Promise<void> {
  const noteDamage = (): void => {
    const startMs = Math.round(writer.endS * 1000);
    state.damaged.push({ startMs, endMs: startMs + 100 });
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
    const timeS = statedS === undefined ? writer.endS : statedS - state.zeroS;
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
  state: ReadState,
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
        if (state.clock) moveOntoClock(packet, track.stream, state.clock);
        await decode(track, packet, state);
      }
      onPosition(Number(packet.pos));
      packet.unref();
    }
    for (const track of tracks) {
      await decode(track, null, state);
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
  if (!demuxer) throw badFile({ id: 'notConvertible', name });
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
    const state: ReadState = {
      zeroS: secondsOf(stream, stream.startTime) ?? 0,
      clock,
      damaged: [],
    };
    const onPosition = progressReporter(size, onProgress);
    const isRead = await transcode(demuxer, tracks, state, { signal, onPosition });
    if (picture.endS === 0) throw badFile({ id: 'pictureDamaged', name });
    await file.finish();
    onProgress?.(1);

    const durationMs = Math.round(picture.endS * 1000);
    const notes = sound.note ? [sound.note] : [];
    const addNote = (note: RecordingNote): number =>
      notes.push({ id: 'recordingNote', name, note });
    // Some formats count their length from zero, and some from the first frame.
    const missingS =
      statedS - Math.max(0, state.zeroS) - Math.max(...tracks.map(({ writer }) => writer.endS));
    if (!clock && missingS > MISSING_S) {
      addNote({ code: 'cutShort', usableMs: durationMs, lostMs: Math.round(missingS * 1000) });
    } else if (!isRead) state.damaged.push({ startMs: durationMs, endMs: durationMs + 100 });
    if (clock?.joins) addNote({ code: 'joined', parts: clock.joins + 1 });
    if (state.damaged.length > 0) notes.push({ id: 'copyHasDamage', name, damaged: state.damaged });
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
