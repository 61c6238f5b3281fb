import { AV_NOPTS_VALUE, AVERROR_EAGAIN, AVERROR_EOF, AVFMT_TS_DISCONT } from 'node-av/constants';
import { Frame, Packet, type CodecContext, type Stream } from 'node-av/lib';
import { throwIfCancelled } from '../../../core/errors';
import { LIMITS } from '../../../core/limits';
import type { Span } from '../../../core/span';
import { openStreamDecoder, secondsOf } from '../demuxer';
import { JoinedClock } from './clock';
import type { Part } from './parts';
import type { TrackWriter } from './picture';

/** The copy that is being written, and what has been met on the way. Times are the copy's. */
export interface Copy {
  readonly picture: TrackWriter;
  readonly sound: TrackWriter | undefined;
  readonly damaged: Span[];
  /** How often a part's clock started again. */
  joins: number;
  /** How much shorter the parts were than their headers say. */
  missingS: number;
}

interface Track {
  readonly stream: Stream;
  readonly decoder: CodecContext;
  readonly writer: TrackWriter;
}

/** Lengths that files state are rough, so a shortfall up to this is none. */
const MISSING_S = 1;

function noteDamage({ damaged }: Copy, { endS }: TrackWriter): void {
  const startMs = Math.round(endS * 1000);
  damaged.push({ startMs, endMs: startMs + 100 });
}

/** Decodes a packet, or null at the end, into the track's writer. `zeroS` is the stream's time at the copy's start. */
async function decode(
  { stream, decoder, writer }: Track,
  packet: Packet | null,
  zeroS: number,
  copy: Copy,
): Promise<void> {
  if ((await decoder.sendPacket(packet)) < 0) noteDamage(copy, writer);
  for (;;) {
    const frame = new Frame();
    frame.alloc();
    const status = await decoder.receiveFrame(frame);
    if (status < 0) {
      frame.free();
      if (status !== AVERROR_EAGAIN && status !== AVERROR_EOF) noteDamage(copy, writer);
      return;
    }
    const statedS = secondsOf(stream, frame.bestEffortTimestamp);
    const timeS = statedS === undefined ? writer.endS : statedS - zeroS;
    const isWild = Math.abs(timeS) * 1000 > LIMITS.durationMs;
    if (frame.decodeErrorFlags !== 0 || isWild) noteDamage(copy, writer);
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

/** Adds a part to the end of the copy. `onPosition` is told how far into the file it has got. */
export async function transcode(
  { demuxer, range, statedS, ...streams }: Part,
  copy: Copy,
  { signal, onPosition }: { signal: AbortSignal | undefined; onPosition: (byte: number) => void },
): Promise<void> {
  const firstS = secondsOf(streams.picture, streams.picture.startTime) ?? 0;
  const startS = copy.picture.endS;
  const clock = (demuxer.iformat?.flags ?? 0) & AVFMT_TS_DISCONT ? new JoinedClock() : null;
  const tracks: Track[] = [];
  const packet = new Packet();
  packet.alloc();
  try {
    for (const kind of ['picture', 'sound'] as const) {
      const [stream, writer] = [streams[kind], copy[kind]];
      if (!stream || !writer) continue;
      tracks.push({ stream, writer, decoder: openStreamDecoder(stream, { threads: 'auto' }) });
    }
    let status: number;
    while ((status = await demuxer.readFrame(packet)) >= 0) {
      throwIfCancelled(signal);
      const track = tracks.find(({ stream }) => stream.index === packet.streamIndex);
      if (track && packet.size > 0) {
        if (clock) moveOntoClock(packet, track.stream, clock);
        await decode(track, packet, firstS - startS, copy);
      }
      onPosition(range.start + Number(packet.pos));
      packet.unref();
    }
    for (const track of tracks) await decode(track, null, firstS - startS, copy);

    copy.joins += clock?.joins ?? 0;
    // Some formats count their length from zero, and some from the first frame.
    const writtenS = Math.max(...tracks.map(({ writer }) => writer.endS)) - startS;
    const missingS = statedS - Math.max(0, firstS) - writtenS;
    if (!clock && missingS > MISSING_S) copy.missingS += missingS;
    else if (status !== AVERROR_EOF) noteDamage(copy, copy.picture);
  } finally {
    packet.free();
    for (const { decoder } of tracks) decoder.freeContext();
  }
}
