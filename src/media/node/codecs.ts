import { availableParallelism } from 'node:os';
import { AvFrameVideoSampleResource, registerMediabunnyServer } from '@mediabunny/server';
import {
  CustomVideoDecoder,
  registerDecoder,
  VideoSample,
  type EncodedPacket,
  type VideoCodec,
} from 'mediabunny';
import { AVERROR_EAGAIN, AVERROR_EOF } from 'node-av/constants';
import { FFmpegError, Frame, Packet, Rational, type CodecContext } from 'node-av/lib';
import { registerAudioDecoder } from './audio-decoder';
import { Deinterlacer } from './deinterlacer';
import { fillPacket } from './libav';
import { openVideoDecoder } from './video-decoder';

/** More threads hold more frames, and no encoder keeps up with them. */
const MAX_THREADS = 8;

/** Takes the place of the decoder in `@mediabunny/server`, which uses one thread. */
class ThreadedVideoDecoder extends CustomVideoDecoder {
  private context!: CodecContext;
  private readonly packet = new Packet();
  private readonly timings = new Map<number, { timestamp: number; duration: number }>();

  private readonly deinterlacer = new Deinterlacer((frame) => this.emit(frame));

  static override supports(codec: VideoCodec): boolean {
    return codec !== 'prores';
  }

  init(): void {
    this.packet.alloc();
    const threads = Math.min(MAX_THREADS, availableParallelism());
    this.context = openVideoDecoder(this.codec, this.config, { threads });
  }

  async decode(packet: EncodedPacket): Promise<void> {
    const { timestamp, duration, microsecondTimestamp } = packet;
    this.timings.set(microsecondTimestamp, { timestamp, duration });
    fillPacket(this.packet, packet, microsecondTimestamp);
    await this.send(this.packet);
  }

  async flush(): Promise<void> {
    await this.send(null);
    await this.deinterlacer.flush();
    this.context.flushBuffers();
    this.timings.clear();
  }

  close(): void {
    this.context.freeContext();
    this.packet.free();
    this.deinterlacer.close();
  }

  private async send(packet: Packet | null): Promise<void> {
    FFmpegError.throwIfError(await this.context.sendPacket(packet), 'Decoding');
    for (;;) {
      const frame = new Frame();
      frame.alloc();
      const status = await this.context.receiveFrame(frame);
      if (status < 0) frame.free();
      if (status === AVERROR_EAGAIN || status === AVERROR_EOF) return;
      FFmpegError.throwIfError(status, 'Decoding');
      await this.deinterlacer.add(frame);
    }
  }

  private emit(frame: Frame): void {
    const tag = Number(frame.pts);
    const timing = this.timings.get(tag) ?? { timestamp: tag / 1e6, duration: 0 };
    this.timings.delete(tag);
    // The container's pixel shape overrules the stream's, until the picture changes its size.
    const { codedWidth, codedHeight } = this.config;
    const { displayAspectWidth = frame.width, displayAspectHeight = frame.height } = this.config;
    if (frame.width === codedWidth && frame.height === codedHeight) {
      frame.sampleAspectRatio = new Rational(
        displayAspectWidth * frame.height,
        displayAspectHeight * frame.width,
      );
    } else if (frame.sampleAspectRatio.num === 0) frame.sampleAspectRatio = new Rational(1, 1);
    this.onSample(new VideoSample(new AvFrameVideoSampleResource(frame), timing));
  }
}

let isRegistered = false;

/** Gives Mediabunny its codecs. It prefers those registered first, so call this after your own. */
export function registerNodeCodecs(): void {
  if (isRegistered) return;
  isRegistered = true;
  registerDecoder(ThreadedVideoDecoder);
  registerAudioDecoder();
  registerMediabunnyServer();
}
