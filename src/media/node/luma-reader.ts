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
 * Takes the luma of decoded frames by way of one frame of its own. Looking at each decoded frame's
 * planes would spare a copy, but V8 counts them as new memory, and collects garbage without end.
 */
export class LumaReader {
  private readonly copy = new Frame();
  private takenFormat: number | undefined;

  constructor(private readonly scaler: Scaler) {
    this.copy.alloc();
  }

  read(frame: Frame): Uint8Array {
    const { copy, scaler } = this;
    const { width, height } = frame;
    this.take(frame);
    const bits = lumaBits(copy.format as AVPixelFormat);
    if (bits === null) return this.readAsGrey();
    const plane = copy.data![0]!;
    scaler.inputBuffer(plane.length).set(plane);
    const fullRange = frame.colorRange === AVCOL_RANGE_JPEG;
    return scaler.scale({ width, height, stride: copy.linesize[0]!, bits, fullRange });
  }

  close(): void {
    this.copy.free();
  }

  private take(frame: Frame): void {
    const { copy } = this;
    const { width, height, format } = frame;
    if (copy.width !== width || copy.height !== height || this.takenFormat !== format) {
      this.takenFormat = format;
      copy.unref();
      // Fetching a frame from the hardware makes its own room, in a format of the driver's choice.
      if (!frame.isHwFrame()) {
        Object.assign(copy, { width, height, format });
        FFmpegError.throwIfError(copy.allocBuffer(), 'Making room for a frame');
      }
    }
    const status = frame.isHwFrame() ? frame.hwframeTransferDataSync(copy, 0) : copy.copy(frame);
    FFmpegError.throwIfError(status, 'Copying a frame');
  }

  /** For the rare picture stored as RGB, such as a screen recording. */
  private readAsGrey(): Uint8Array {
    const { width, height, data, linesize } = this.copy;
    const format = this.copy.format as AVPixelFormat;
    const inputBuffer = this.scaler.inputBuffer(width * height);
    const grey = Buffer.from(inputBuffer.buffer, inputBuffer.byteOffset, inputBuffer.length);
    const converter = new SoftwareScaleContext();
    converter.getContext(width, height, format, width, height, AV_PIX_FMT_GRAY8, SWS_POINT);
    converter.scaleSync(data!, linesize, 0, height, [grey], [width]);
    converter.freeContext();
    return this.scaler.scale({ width, height, stride: width, bits: 8, fullRange: true });
  }
}
