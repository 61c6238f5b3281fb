import type { EncodedPacket } from 'mediabunny';
import {
  AV_LOG_QUIET,
  AV_NOPTS_VALUE,
  AVERROR_EAGAIN,
  AVERROR_EOF,
  type AVCodecID,
} from 'node-av/constants';
import { Codec, CodecContext, FFmpegError, Log, type Frame, type Packet } from 'node-av/lib';
import { bytesOf } from '../bytes';

/** libavcodec's own, such as `threads`. */
export type CodecOptions = Record<string, string | number>;

/** Failures come back as return values; FFmpeg's own lines would break into the progress bar. */
export const silenceLibav = (): void => Log.setLevel(AV_LOG_QUIET);

export function openDecoder(
  id: AVCodecID,
  description: AllowSharedBufferSource | undefined,
  options: CodecOptions,
  configure: (context: CodecContext) => void,
): CodecContext {
  silenceLibav();
  const codec = Codec.findDecoder(id);
  const context = new CodecContext();
  context.allocContext3(codec);
  if (description) context.extraData = Buffer.from(bytesOf(description));
  configure(context);
  // One by one: node-av's `open2Sync` crashes when given a dictionary. We found no report of it.
  for (const [name, value] of Object.entries(options)) context.setOption(name, String(value));
  const status = context.open2Sync(codec, null);
  if (status < 0) context.freeContext();
  FFmpegError.throwIfError(status, 'Opening the decoder');
  return context;
}

/** `tag` comes back as the `pts` of the packet's frame. */
export function fillPacket(target: Packet, { data, type }: EncodedPacket, tag: number): void {
  // node-av crashes on an empty buffer. We found no report of it.
  if (data.length === 0) throw new Error('The packet is empty.');
  target.unref();
  target.data = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
  target.isKeyframe = type === 'key';
  target.pts = BigInt(tag);
  target.dts = AV_NOPTS_VALUE;
}

/** Sends a packet, or null at the end, and yields `frame` each time the decoder has refilled it. */
export function* decodeSync(
  context: CodecContext,
  packet: Packet | null,
  frame: Frame,
): Generator<Frame> {
  FFmpegError.throwIfError(context.sendPacketSync(packet), 'Decoding');
  for (;;) {
    const status = context.receiveFrameSync(frame);
    if (status === AVERROR_EAGAIN || status === AVERROR_EOF) return;
    FFmpegError.throwIfError(status, 'Decoding');
    yield frame;
  }
}
