import type { EncodedPacket, VideoCodec } from 'mediabunny';
import {
  AV_CODEC_ID_AV1,
  AV_CODEC_ID_H264,
  AV_CODEC_ID_HEVC,
  AV_CODEC_ID_PRORES,
  AV_CODEC_ID_VP8,
  AV_CODEC_ID_VP9,
  AV_NOPTS_VALUE,
  FF_COMPLIANCE_STRICT,
  type AVCodecID,
} from 'node-av/constants';
import { Codec, CodecContext, Dictionary, FFmpegError, type Packet } from 'node-av/lib';
import { bytesOf } from '../bytes';

const CODEC_IDS: Record<VideoCodec, AVCodecID> = {
  avc: AV_CODEC_ID_H264,
  hevc: AV_CODEC_ID_HEVC,
  vp8: AV_CODEC_ID_VP8,
  vp9: AV_CODEC_ID_VP9,
  av1: AV_CODEC_ID_AV1,
  prores: AV_CODEC_ID_PRORES,
};

/** Opens FFmpeg's decoder for a track. `options` are libavcodec's, such as `threads`. */
export function openVideoDecoder(
  codecName: VideoCodec,
  config: VideoDecoderConfig,
  options: Record<string, string | number>,
): CodecContext {
  const codec = Codec.findDecoder(CODEC_IDS[codecName]);
  const context = new CodecContext();
  context.allocContext3(codec);
  context.width = config.codedWidth ?? 0;
  context.height = config.codedHeight ?? 0;
  if (config.description) context.extraData = Buffer.from(bytesOf(config.description));
  // Left to guess how far H.264 frames are reordered, the decoder drops some while it learns.
  const dictionary = Dictionary.fromObject({ strict: FF_COMPLIANCE_STRICT, ...options });
  const status = context.open2Sync(codec, dictionary);
  dictionary.free();
  if (status < 0) context.freeContext();
  FFmpegError.throwIfError(status, 'Opening the decoder');
  return context;
}

/** `tag` comes back as the `pts` of the packet's frame. */
export function fillPacket(target: Packet, { data, type }: EncodedPacket, tag: number): void {
  target.unref();
  target.data = Buffer.from(data.buffer, data.byteOffset, data.byteLength);
  target.isKeyframe = type === 'key';
  target.pts = BigInt(tag);
  target.dts = AV_NOPTS_VALUE;
}
