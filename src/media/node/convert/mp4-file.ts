import {
  AV_CODEC_FLAG_GLOBAL_HEADER,
  AVERROR_EAGAIN,
  AVERROR_EOF,
  type FFEncoderCodec,
} from 'node-av/constants';
import {
  Codec,
  CodecContext,
  Dictionary,
  FFmpegError,
  FormatContext,
  Packet,
  type Frame,
} from 'node-av/lib';
import { constants } from 'node:os';
import { ReelError } from '../../../core/errors';
import type { CodecOptions } from '../libav';

/** Takes a track's frames in order, and null at its end. */
export type Encode = (frame: Frame | null) => Promise<void>;

function checkWritten(status: number): void {
  if (status >= 0) return;
  const { ENOSPC, EDQUOT, EFBIG } = constants.errno;
  if ([ENOSPC, EDQUOT, EFBIG].includes(-status)) {
    throw new ReelError('noSpace', { id: 'noRoomForCopy' });
  }
  throw new ReelError('invalid', { id: 'copyUnwritable', detail: FFmpegError.strerror(status) });
}

/** An MP4 with its index first, and the encoders that fill it. */
export class Mp4File {
  private readonly muxer = new FormatContext();
  private readonly encoders: CodecContext[] = [];
  private readonly packet = new Packet();
  private isOpen = false;

  constructor(path: string, tags: Record<string, string>) {
    this.packet.alloc();
    checkWritten(this.muxer.allocOutputContext2(null, 'mp4', `file:${path}`));
    this.muxer.metadata = Dictionary.fromObject(tags);
  }

  /** Call it for every track before `start`. */
  async addTrack(
    name: string,
    settings: Partial<CodecContext>,
    options: CodecOptions,
  ): Promise<Encode> {
    const { muxer, packet } = this;
    const [codec, encoder] = [Codec.findEncoderByName(name as FFEncoderCodec), new CodecContext()];
    encoder.allocContext3(codec);
    this.encoders.push(Object.assign(encoder, settings));
    encoder.setFlags(AV_CODEC_FLAG_GLOBAL_HEADER);
    FFmpegError.throwIfError(
      await encoder.open2(codec, Dictionary.fromObject(options)),
      'Opening an encoder',
    );
    const stream = muxer.newStream();
    stream.codecpar.fromContext(encoder);
    stream.timeBase = encoder.timeBase;
    if (settings.framerate) stream.avgFrameRate = settings.framerate;

    return async (frame) => {
      FFmpegError.throwIfError(await encoder.sendFrame(frame), 'Encoding');
      for (;;) {
        const status = await encoder.receivePacket(packet);
        if (status === AVERROR_EAGAIN || status === AVERROR_EOF) return;
        FFmpegError.throwIfError(status, 'Encoding');
        packet.rescaleTs(encoder.timeBase, stream.timeBase);
        packet.streamIndex = stream.index;
        checkWritten(await muxer.interleavedWriteFrame(packet));
        packet.unref();
      }
    };
  }

  async start(): Promise<void> {
    checkWritten(await this.muxer.openOutput());
    this.isOpen = true;
    checkWritten(await this.muxer.writeHeader(Dictionary.fromObject({ movflags: 'faststart' })));
  }

  async finish(): Promise<void> {
    checkWritten(await this.muxer.writeTrailer());
  }

  async close(): Promise<void> {
    if (this.isOpen) await this.muxer.closeOutput();
    this.muxer.freeContext();
    for (const encoder of this.encoders) encoder.freeContext();
    this.packet.free();
  }
}
