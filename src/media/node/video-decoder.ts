import type { VideoCodec } from 'mediabunny';
import {
  AV_CODEC_ID_AV1,
  AV_CODEC_ID_H264,
  AV_CODEC_ID_HEVC,
  AV_CODEC_ID_PRORES,
  AV_CODEC_ID_VP8,
  AV_CODEC_ID_VP9,
  FF_COMPLIANCE_STRICT,
  type AVCodecID,
} from 'node-av/constants';
import type { CodecContext, HardwareDeviceContext } from 'node-av/lib';
import { openDecoder, type CodecOptions } from './libav';

const CODEC_IDS: Record<VideoCodec, AVCodecID> = {
  avc: AV_CODEC_ID_H264,
  hevc: AV_CODEC_ID_HEVC,
  vp8: AV_CODEC_ID_VP8,
  vp9: AV_CODEC_ID_VP9,
  av1: AV_CODEC_ID_AV1,
  prores: AV_CODEC_ID_PRORES,
};

/** Opens FFmpeg's decoder for a picture track. */
export function openVideoDecoder(
  codec: VideoCodec,
  config: VideoDecoderConfig,
  options: CodecOptions,
  hardware: HardwareDeviceContext | null = null,
): CodecContext {
  // Left to guess how far H.264 frames are reordered, the decoder drops some while it learns.
  const all = { strict: FF_COMPLIANCE_STRICT, ...options };
  return openDecoder(CODEC_IDS[codec], config.description, all, (context) => {
    context.width = config.codedWidth ?? 0;
    context.height = config.codedHeight ?? 0;
    // FFmpeg falls back on software by itself if the device lacks this profile.
    if (hardware) context.hwDeviceCtx = hardware;
  });
}
