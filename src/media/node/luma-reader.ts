import {
  AV_PIX_FMT_GRAY8,
  AVCOL_RANGE_JPEG,
  SWS_POINT,
  type AVPixelFormat,
} from 'node-av/constants';
import { avGetPixFmtName, FFmpegError, Frame, SoftwareScaleContext } from 'node-av/lib';
import type { Scaler } from '../features/scale';

/** The depth of a pixel format whose first plane is luma alone, or null for any other. */
function lumaBits(format: AVPixelFormat): number | null {
  const name = avGetPixFmtName(format) ?? '';
  if (/^p\d1\dle$/.test(name)) return 16;
  const planar = /^(?:yuv[aj]?\d{3}p|gray|nv\d\d)(?:(\d+)le)?$/.exec(name);
  return planar && Number(planar[1] ?? 8);
}

/**
 * Has FFmpeg copy the luma of decoded frames straight into the scaler. Looking at each frame's planes
 * from here would cost no less, as V8 counts them as new memory, and collects garbage without end.
 */
export class LumaReader {
  /** Owns no memory: `fromBuffer` points it at the scaler's. */
  private readonly inbox = new Frame();
  private readonly fetched = new Frame();
  private fetchedShape = '';

  constructor(private readonly scaler: Scaler) {
    this.inbox.alloc();
    this.fetched.alloc();
  }

  read(decoded: Frame): Uint8Array {
    const { inbox, scaler } = this;
    const frame = decoded.isHwFrame() ? this.fetch(decoded) : decoded;
    const { width, height, format } = frame;
    const bits = lumaBits(format as AVPixelFormat);
    if (bits === null) return this.readAsGrey(frame);

    // Taken for a grey picture of single bytes, a frame has only its first plane copied.
    const stride = bits > 8 ? 2 * width : width;
    const asGrey = { width: stride, height, format: AV_PIX_FMT_GRAY8 };
    const pointed = Object.assign(inbox, asGrey).fromBuffer(this.inputBuffer(stride * height));
    FFmpegError.throwIfError(pointed, 'Making room for a frame');
    const copied = inbox.copy(Object.assign(frame, asGrey));
    Object.assign(frame, { width, format });
    FFmpegError.throwIfError(copied, 'Copying a frame');
    const fullRange = decoded.colorRange === AVCOL_RANGE_JPEG;
    return scaler.scale({ width, height, stride, bits, fullRange });
  }

  close(): void {
    this.inbox.free();
    this.fetched.free();
  }

  private inputBuffer(bytes: number): Buffer {
    const { buffer, byteOffset } = this.scaler.inputBuffer(bytes);
    return Buffer.from(buffer, byteOffset, bytes);
  }

  /** Fetching from the hardware makes its own room, in a format of the driver's choice. */
  private fetch(frame: Frame): Frame {
    const shape = `${frame.width} ${frame.height} ${frame.format}`;
    if (shape !== this.fetchedShape) this.fetched.unref();
    this.fetchedShape = shape;
    FFmpegError.throwIfError(frame.hwframeTransferDataSync(this.fetched, 0), 'Fetching a frame');
    return this.fetched;
  }

  /** For the rare picture stored as RGB, such as a screen recording. */
  private readAsGrey(frame: Frame): Uint8Array {
    const { width, height, data, linesize } = frame;
    const format = frame.format as AVPixelFormat;
    const grey = this.inputBuffer(width * height);
    const converter = new SoftwareScaleContext();
    converter.getContext(width, height, format, width, height, AV_PIX_FMT_GRAY8, SWS_POINT);
    converter.scaleSync(data!, linesize, 0, height, [grey], [width]);
    converter.freeContext();
    return this.scaler.scale({ width, height, stride: width, bits: 8, fullRange: true });
  }
}
