import {
  AV_CODEC_ID_AAC,
  AV_CODEC_ID_AC3,
  AV_CODEC_ID_EAC3,
  AV_DISPOSITION_DEFAULT,
  AVDISCARD_ALL,
  AVDISCARD_DEFAULT,
  AVMEDIA_TYPE_AUDIO,
  AVMEDIA_TYPE_DATA,
  AVMEDIA_TYPE_UNKNOWN,
  AVSEEK_FLAG_BACKWARD,
} from 'node-av/constants';
import {
  FFmpegError,
  Frame,
  Packet,
  type CodecContext,
  type FormatContext,
  type Stream,
} from 'node-av/lib';
import type { ByteRange, Ffmpeg } from '../recording/host';
import type { SoundListener, SoundTrack } from '../recording/sound-track';
import { blockOf, registerAudioDecoder } from './audio-decoder';
import { openDemuxer, openStreamDecoder, secondsOf } from './demuxer';
import { decodeSync } from './libav';

/** Most decoders need a few packets to settle. */
const RUN_UP_S = 0.25;
/** These need one, and get only one, as in Mediabunny: the noise that they substitute depends on it. */
const NEEDS_ONE_PACKET = [AV_CODEC_ID_AAC, AV_CODEC_ID_AC3, AV_CODEC_ID_EAC3];
/** A seek may land a little late. */
const SEEK_MARGIN_S = 0.5;
/** A track of which this many packets in a row do not decode is given up. */
const TRIED_PACKETS = 200;
/** Timestamps this close to where the block before ended differ only by the container's rounding. */
const ROUNDING_S = 0.002;

/** Reads one stream on the calling thread, so that no two reads of a file are ever interleaved. */
class StreamReader {
  private decoder: CodecContext | undefined;
  private readonly packet = new Packet();
  private readonly frame = new Frame();
  /** Known once a read has met the end, so that later ones need not search for it. */
  private endedAtS = Infinity;

  constructor(
    private readonly demuxer: FormatContext,
    private readonly stream: Stream,
  ) {
    this.packet.alloc();
    this.frame.alloc();
    for (const other of demuxer.streams) other.discard = AVDISCARD_ALL;
    stream.discard = AVDISCARD_DEFAULT;
  }

  /** What the first block that decodes tells. Asking FFmpeg would have it decode pictures too. */
  describe(): Pick<SoundTrack, 'firstS' | 'sampleRate' | 'channels'> | undefined {
    for (let tried = 0; tried < TRIED_PACKETS && this.nextPacket(); tried++) {
      if (this.stream.codecpar.codecType !== AVMEDIA_TYPE_AUDIO) break;
      try {
        this.decoder ??= openStreamDecoder(this.stream);
        for (const frame of decodeSync(this.decoder, this.packet, this.frame)) {
          const timeS = secondsOf(this.stream, frame.pts);
          if (timeS === undefined) continue;
          const block = blockOf(frame, timeS);
          block.close();
          return {
            firstS: block.timestamp,
            sampleRate: frame.sampleRate,
            channels: frame.channels,
          };
        }
      } catch {
        // A recording may begin in the middle of a packet.
      }
    }
    return undefined;
  }

  read(startS: number, endS: number, { onBlock, onDamage }: SoundListener): void {
    if (startS > this.endedAtS) return;
    const { demuxer, stream, packet } = this;
    const { num, den } = stream.timeBase;
    const target = BigInt(Math.floor(((startS - SEEK_MARGIN_S) * den) / num));
    // A seek back fails where nothing comes before the target.
    if (demuxer.seekFrameSync(stream.index, target, AVSEEK_FLAG_BACKWARD) < 0) {
      demuxer.seekFrameSync(stream.index, target);
    }
    // A fresh one, so that its substituted noise does not depend on earlier reads.
    this.decoder?.freeContext();
    const decoder = (this.decoder = openStreamDecoder(stream));
    let reachedS = -Infinity;
    while (reachedS < endS) {
      if (!this.nextPacket()) {
        if (reachedS > -Infinity) this.endedAtS = reachedS;
        return;
      }
      if (this.endsBeforeRunUp(startS)) continue;
      try {
        for (const frame of decodeSync(decoder, packet, this.frame)) {
          const timeS = secondsOf(stream, frame.pts) ?? reachedS;
          if (timeS === -Infinity) continue;
          const block = blockOf(frame, Math.abs(timeS - reachedS) < ROUNDING_S ? reachedS : timeS);
          reachedS = block.timestamp + block.duration;
          onBlock(block);
          block.close();
        }
      } catch (error) {
        if (!(error instanceof FFmpegError || error instanceof TypeError)) throw error;
        const fromS = secondsOf(stream, packet.pts) ?? reachedS;
        reachedS = fromS + (secondsOf(stream, packet.duration) ?? 0);
        if (fromS >= startS) onDamage?.(fromS, reachedS);
      }
    }
  }

  close(): void {
    this.decoder?.freeContext();
    this.packet.free();
    this.frame.free();
    this.demuxer.closeInputSync();
  }

  private endsBeforeRunUp(startS: number): boolean {
    const { stream, packet } = this;
    const [timeS, lengthS = 0] = [
      secondsOf(stream, packet.pts),
      secondsOf(stream, packet.duration),
    ];
    if (timeS === undefined || lengthS <= 0) return false;
    const runUpS = NEEDS_ONE_PACKET.includes(stream.codecpar.codecId) ? lengthS : RUN_UP_S;
    return timeS + lengthS + runUpS <= startS;
  }

  private nextPacket(): boolean {
    do {
      this.packet.unref();
      if (this.demuxer.readFrameSync(this.packet) < 0) return false;
    } while (this.packet.streamIndex !== this.stream.index || this.packet.size === 0);
    return true;
  }
}

/** FFmpeg puts AAC into a camcorder's format as private data, and knows it again only by its packets. */
const maybeSound = ({ streams, iformat }: FormatContext): Stream[] =>
  streams.filter(
    ({ codecpar: { codecType } }) =>
      codecType === AVMEDIA_TYPE_AUDIO ||
      (iformat?.name === 'mpegts' && [AVMEDIA_TYPE_DATA, AVMEDIA_TYPE_UNKNOWN].includes(codecType)),
  );

/** Each track has a demuxer of its own, which skips every other stream. */
async function openSoundTracks(path: string, range: ByteRange): Promise<SoundTrack[]> {
  const tracks: SoundTrack[] = [];
  for (let tried = 0, count = 1, number = 0; tried < count; tried++) {
    const demuxer = await openDemuxer(path, range);
    const streams = demuxer ? maybeSound(demuxer) : [];
    const stream = streams[tried];
    count = streams.length;
    if (!demuxer || !stream) {
      demuxer?.closeInputSync();
      break;
    }
    const reader = new StreamReader(demuxer, stream);
    const facts = reader.describe();
    if (stream.codecpar.codecType === AVMEDIA_TYPE_AUDIO) number++;
    if (!facts) {
      reader.close();
      continue;
    }
    tracks.push({
      ...facts,
      number,
      isDefault: stream.hasDisposition(AV_DISPOSITION_DEFAULT),
      decodedRate: async () => facts.sampleRate,
      read: async (startS, endS, listener) =>
        reader.read(Math.max(startS, facts.firstS), endS, listener),
      close: () => reader.close(),
    });
  }
  return tracks;
}

export function loadFfmpeg(): Ffmpeg {
  registerAudioDecoder();
  return { openSoundTracks };
}
