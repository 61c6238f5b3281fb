import {
  AudioSample,
  CustomAudioDecoder,
  registerDecoder,
  type AudioCodec,
  type EncodedPacket,
} from 'mediabunny';
import {
  AV_CHANNEL_ORDER_UNSPEC,
  AV_CODEC_ID_AAC,
  AV_CODEC_ID_AC3,
  AV_CODEC_ID_DTS,
  AV_CODEC_ID_EAC3,
  AV_CODEC_ID_FLAC,
  AV_CODEC_ID_MP3,
  AV_CODEC_ID_OPUS,
  AV_CODEC_ID_TRUEHD,
  AV_CODEC_ID_VORBIS,
  AV_SAMPLE_FMT_FLT,
  AV_SAMPLE_FMT_FLTP,
  AV_SAMPLE_FMT_S16,
  AV_SAMPLE_FMT_S16P,
  AV_SAMPLE_FMT_S32,
  AV_SAMPLE_FMT_S32P,
  AV_SAMPLE_FMT_U8,
  AV_SAMPLE_FMT_U8P,
  type AVCodecID,
} from 'node-av/constants';
import { Frame, Packet, Rational, type CodecContext } from 'node-av/lib';
import { decodeSync, fillPacket, openDecoder } from './libav';

const CODEC_IDS: Partial<Record<AudioCodec, AVCodecID>> = {
  aac: AV_CODEC_ID_AAC,
  ac3: AV_CODEC_ID_AC3,
  dts: AV_CODEC_ID_DTS,
  eac3: AV_CODEC_ID_EAC3,
  flac: AV_CODEC_ID_FLAC,
  mp3: AV_CODEC_ID_MP3,
  opus: AV_CODEC_ID_OPUS,
  truehd: AV_CODEC_ID_TRUEHD,
  vorbis: AV_CODEC_ID_VORBIS,
};

const FORMATS = new Map<number, AudioSampleFormat>([
  [AV_SAMPLE_FMT_FLT, 'f32'],
  [AV_SAMPLE_FMT_FLTP, 'f32-planar'],
  [AV_SAMPLE_FMT_S16, 's16'],
  [AV_SAMPLE_FMT_S16P, 's16-planar'],
  [AV_SAMPLE_FMT_S32, 's32'],
  [AV_SAMPLE_FMT_S32P, 's32-planar'],
  [AV_SAMPLE_FMT_U8, 'u8'],
  [AV_SAMPLE_FMT_U8P, 'u8-planar'],
]);

export const blockOf = (frame: Frame, timestamp: number): AudioSample =>
  new AudioSample({
    data: frame.toBuffer(),
    format: FORMATS.get(frame.format)!,
    numberOfChannels: frame.channels,
    sampleRate: frame.sampleRate,
    timestamp,
  });

/** Decodes on the calling thread: a packet of sound takes less time than handing it to another. */
class LibavAudioDecoder extends CustomAudioDecoder {
  private context: CodecContext | undefined;
  private readonly packet = new Packet();
  private readonly frame = new Frame();

  static override supports(codec: AudioCodec): boolean {
    return codec in CODEC_IDS;
  }

  init(): void {
    const { sampleRate, numberOfChannels: nbChannels, description } = this.config;
    this.packet.alloc();
    this.frame.alloc();
    this.context = openDecoder(CODEC_IDS[this.codec]!, description, {}, (context) => {
      context.sampleRate = sampleRate;
      context.channelLayout = { nbChannels, order: AV_CHANNEL_ORDER_UNSPEC, mask: 0n };
      // With this, the timestamp moves on when the decoder drops its first samples, as Opus does.
      context.pktTimebase = new Rational(1, sampleRate);
    });
  }

  decode(packet: EncodedPacket): void {
    fillPacket(this.packet, packet, Math.round(packet.timestamp * this.config.sampleRate));
    this.send(this.packet);
  }

  flush(): void {
    this.send(null);
    this.context?.flushBuffers();
  }

  close(): void {
    this.context?.freeContext();
    this.packet.free();
    this.frame.free();
  }

  private send(packet: Packet | null): void {
    for (const frame of this.context ? decodeSync(this.context, packet, this.frame) : []) {
      this.onSample(blockOf(frame, Number(frame.pts) / this.config.sampleRate));
    }
  }
}

/** Lets `readSound` decode on this thread. Calling it again does nothing. */
export const registerAudioDecoder = (): void => registerDecoder(LibavAudioDecoder);
