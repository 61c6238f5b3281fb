import type { Box, Size } from '../../../core/geometry';
import type { Point } from '../../../core/project';
import { showsAll } from '../../../core/reel/placement';
import { planeDeinterlacer } from '../../export/deinterlace';
import { turned, windowOf, type Framing } from '../../export/framing';
import { draw, fromRgba, toBt709, upright, type View } from '../../export/pixels';
import type { FrameLayout } from '../../export/platform';
import { blend } from '../../export/sprite';
import { toneMapper } from '../../export/tone-map';
import {
  blackPicture,
  BT709,
  isBt2020,
  isBt601,
  isHdr,
  type Colour,
  type Picture420,
  type Plane,
} from '../../export/yuv';

type Views = readonly [y: View, u: View, v: View];

interface DeepPicture {
  readonly planes: readonly Plane<Uint16Array>[];
  readonly map: ReturnType<typeof toneMapper>;
}

/** What it takes to bring a frame's colours to video-range BT.709. */
type Route = 'none' | 'convert' | 'toneMap' | 'canvas';

function routeOf(format: string | null, colour: Colour): Route {
  if (isHdr(colour)) return format === 'I420P10' ? 'toneMap' : 'canvas';
  if ((format !== 'I420' && format !== 'NV12') || isBt2020(colour)) return 'canvas';
  return isBt601(colour) || colour.fullRange ? 'convert' : 'none';
}

/**
 * Turns decoded frames into the reel's: framed, video-range BT.709, with the overlay. It works on
 * the planes themselves where it can, because a canvas is slower and shifts the colours.
 */
export class BrowserPainter {
  private result: Picture420 | undefined;
  private inputBuffer = new ArrayBuffer(0);
  private canvas: { context: OffscreenCanvasRenderingContext2D; picture: Picture420 } | undefined;
  private deep: DeepPicture | undefined;
  private deinterlacers = [0, 1, 2].map(planeDeinterlacer);
  private hasOverlay = false;
  private lastTimestamp = NaN;

  constructor(
    readonly framing: Framing,
    private readonly reel: Size,
    private readonly encoderScales: boolean,
  ) {}

  /** Null if the frame needs at most scaling, which the encoder does by itself, and faster. */
  async paint(
    frame: VideoFrame,
    { centre, sprite }: FrameLayout,
    timing: { timestamp: number; duration: number },
  ): Promise<VideoFrame | null> {
    const { framing, reel } = this;
    const { place } = framing;
    const route = routeOf(frame.format, frame.colorSpace);
    const fills = place.width === reel.width && place.height === reel.height;
    const isWhole = fills && framing.rotation === 0 && !framing.flip && showsAll(framing);
    const isPlain = route === 'none' && isWhole && !sprite && !framing.isInterlaced;
    if (isPlain && this.encoderScales) return null;

    const views =
      route === 'canvas' ? this.throughCanvas(frame) : await this.planesOf(frame, route);
    // A still's frame seems not to move when it is compared with itself, and would keep its combing.
    if (frame.timestamp === this.lastTimestamp)
      this.deinterlacers = [0, 1, 2].map(planeDeinterlacer);
    this.lastTimestamp = frame.timestamp;
    if (framing.isInterlaced) views.forEach((view, n) => this.deinterlacers[n]!(view));
    const { bytes, planes } = (this.result ??= blackPicture(reel));
    // An overlay may have lain on the bars, where the frame does not paint over it.
    if (this.hasOverlay && !fills) planes.forEach(({ data }, n) => data.fill(n === 0 ? 16 : 128));
    this.hasOverlay = !!sprite;
    if (route === 'toneMap') {
      const deep = (this.deep ??= this.deepPicture(frame.colorSpace));
      this.drawWindow(views, centre, deep.planes, { ...place, x: 0, y: 0 });
      deep.map(
        deep.planes.map(({ data }) => data),
        planes,
        place,
      );
    } else {
      this.drawWindow(views, centre, planes, place);
      if (route === 'convert') toBt709(planes, place, frame.colorSpace);
    }
    if (sprite) blend(planes, sprite);
    const { width: codedWidth, height: codedHeight } = reel;
    return new VideoFrame(bytes, {
      ...timing,
      format: 'I420',
      codedWidth,
      codedHeight,
      colorSpace: BT709,
    });
  }

  private drawWindow(
    views: Views,
    centre: Point,
    planes: readonly Plane<Uint8Array | Uint16Array>[],
    box: Box,
  ): void {
    const { framing } = this;
    const { x, y, width, height } = windowOf(framing, turned(views[0], framing.rotation), centre);
    const halved = { x: box.x / 2, y: box.y / 2, width: box.width / 2, height: box.height / 2 };
    views.forEach((stored, n) => {
      const [view, shift] = [upright(stored, framing), n === 0 ? 0 : 1];
      const origin = view.origin + (x >> shift) * view.across + (y >> shift) * view.down;
      draw(
        { ...view, origin, width: width >> shift, height: height >> shift },
        planes[n]!,
        shift ? halved : box,
      );
    });
  }

  private deepPicture(colour: Colour): DeepPicture {
    const { place } = this.framing;
    const planes = [1, 2, 2].map((step) => ({
      data: new Uint16Array((place.width * place.height) / step ** 2),
      stride: place.width / step,
    }));
    return { planes, map: toneMapper(colour) };
  }

  private async planesOf(frame: VideoFrame, route: Route): Promise<Views> {
    if (this.inputBuffer.byteLength !== frame.allocationSize())
      this.inputBuffer = new ArrayBuffer(frame.allocationSize());
    const [y, u, v] = (await frame.copyTo(this.inputBuffer)) as [
      PlaneLayout,
      PlaneLayout,
      PlaneLayout?,
    ];
    const data =
      route === 'toneMap' ? new Uint16Array(this.inputBuffer) : new Uint8Array(this.inputBuffer);
    const start = ({ offset, stride }: PlaneLayout): Pick<View, 'data' | 'origin' | 'down'> => ({
      data,
      origin: offset / data.BYTES_PER_ELEMENT,
      down: stride / data.BYTES_PER_ELEMENT,
    });
    const { width, height } = frame.visibleRect!;
    // NV12 has two planes, with U and V in turns in the second.
    const half = { width: (width + 1) >> 1, height: (height + 1) >> 1, across: v ? 1 : 2 };
    return [
      { ...start(y), width, height, across: 1 },
      { ...start(u), ...half },
      { ...start(v ?? { ...u, offset: u.offset + 1 }), ...half },
    ];
  }

  /** For frames that only the browser can read, such as HDR from hardware. It tone-maps those. */
  private throughCanvas(frame: VideoFrame): Views {
    const { place, window, rotation } = this.framing;
    const whole = {
      width: 2 * Math.round(place.width / window.width / 2),
      height: 2 * Math.round(place.height / window.height / 2),
    };
    // Scaling would mix the two fields of an interlaced frame.
    const stored = frame.visibleRect!;
    const size = this.framing.isInterlaced
      ? { width: stored.width & ~1, height: stored.height & ~1 }
      : turned(whole, rotation);
    const { width, height } = size;
    const { context, picture } = (this.canvas ??= {
      context: new OffscreenCanvas(width, height).getContext('2d', { alpha: false })!,
      picture: blackPicture(size),
    });
    context.drawImage(frame, 0, 0, width, height);
    fromRgba(context.getImageData(0, 0, width, height).data, size, picture.planes);
    const viewOf = (n: 0 | 1 | 2): View => {
      const { data, stride } = picture.planes[n];
      return {
        data,
        origin: 0,
        across: 1,
        down: stride,
        width: stride,
        height: data.length / stride,
      };
    };
    return [viewOf(0), viewOf(1), viewOf(2)];
  }
}
