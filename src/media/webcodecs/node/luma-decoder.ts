import { setImmediate } from 'node:timers/promises';
import {
  AV_FRAME_FLAG_CORRUPT,
  AV_PIX_FMT_GRAY8,
  AVCOL_RANGE_JPEG,
  SWS_POINT,
  type AVPixelFormat,
} from 'node-av/constants';
import { avGetPixFmtName, Frame, Packet, SoftwareScaleContext } from 'node-av/lib';
import type { DecodedLuma, DecodingJob } from '../features/pictures';
import type { Scaler } from '../features/scale';
import { decodeSync, fillPacket } from './libav';
import { openVideoDecoder } from './video-decoder';

/** The depth of a pixel format whose first plane is luma alone, or null for any other. */
function lumaBits(format: AVPixelFormat): number | null {
  const name = avGetPixFmtName(format) ?? '';
  if (/^p\d1\dle$/.test(name)) return 16;
  const planar = /^(?:yuv[aj]?\d{3}p|gray|nv\d\d)(?:(\d+)le)?$/.exec(name);
  return planar && Number(planar[1] ?? 8);
}

/** For the rare picture stored as RGB, such as a screen recording. */
function copyAsGrey(frame: Frame, scaler: Scaler): void {
  const { width, height } = frame;
  const inbox = scaler.inbox(width * height);
  const converter = new SoftwareScaleContext();
  const format = frame.format as AVPixelFormat;
  converter.getContext(width, height, format, width, height, AV_PIX_FMT_GRAY8, SWS_POINT);
  const grey = Buffer.from(inbox.buffer, inbox.byteOffset, inbox.length);
  converter.scaleSync(frame.data!, frame.linesize, 0, height, [grey], [width]);
  converter.freeContext();
}

function scaledLuma(frame: Frame, scaler: Scaler): Uint8Array {
  const { width, height } = frame;
  const bits = lumaBits(frame.format as AVPixelFormat);
  if (bits === null) {
    copyAsGrey(frame, scaler);
    return scaler.scale({ width, height, stride: width, bits: 8, fullRange: true });
  }
  const plane = frame.data![0]!;
  scaler.inbox(plane.length).set(plane);
  const fullRange = frame.colorRange === AVCOL_RANGE_JPEG;
  return scaler.scale({ width, height, stride: frame.linesize[0]!, bits, fullRange });
}

/**
 * Drives FFmpeg directly, on the worker's own thread. Mediabunny's way would hand every packet to
 * another thread and wrap every frame, though most are never looked at.
 */
export async function* decodeLuma(
  { recording, packets, wanted, scaler }: DecodingJob,
  threads: number,
): AsyncGenerator<DecodedLuma> {
  const context = openVideoDecoder(recording.codec, recording.config, {
    threads,
    ...JSON.parse(process.env.DECOPT ?? '{}'),
  });
  const [packet, frame] = [new Packet(), new Frame()];
  packet.alloc();
  frame.alloc();

  function* send(next: Packet | null): Generator<DecodedLuma> {
    for (const { decodeErrorFlags } of decodeSync(context, next, frame)) {
      if (decodeErrorFlags !== 0 || frame.hasFlags(AV_FRAME_FLAG_CORRUPT)) {
        throw new Error('A frame is damaged.');
      }
      const timeUs = Number(frame.pts);
      if (wanted.has(timeUs)) yield { timeUs, luma: scaledLuma(frame, scaler) };
    }
  }

  try {
    for await (const encoded of packets) {
      fillPacket(packet, encoded, encoded.microsecondTimestamp);
      yield* send(packet);
      // Nothing else here waits, and a request to cancel must get its turn.
      await setImmediate();
    }
    yield* send(null);
  } finally {
    frame.free();
    packet.free();
    context.freeContext();
  }
}
