import type { Size } from '../../../core/detection/graphs';
import { turned, windowOf, type Box, type Framing } from './framing';
import { draw, fromRgba, toBt709, upright, type View } from './pixels';
import type { Dressing } from './platform';
import { blend } from './sprite';
import { blackPicture, BT709, isBt2020, isBt601, isHdr, type Colour, type Picture420 } from './yuv';

type Views = readonly [y: View, u: View, v: View];

const halved = ({ x, y, width, height }: Box): Box => ({
  x: x / 2,
  y: y / 2,
  width: width / 2,
  height: height / 2,
});

const needsConverting = (colour: Colour): boolean => isBt601(colour) || colour.fullRange === true;

const hasPlainPlanes = ({ format, colorSpace }: VideoFrame): boolean =>
  (format === 'I420' || format === 'NV12') && !isHdr(colorSpace) && !isBt2020(colorSpace);

/**
 * Turns decoded frames into the reel's: framed, video-range BT.709, with the overlay. It works on
 * the planes themselves, because a canvas is slower and shifts the colours.
 */
export class BrowserPainter {
  private result: Picture420 | undefined;
  private inbox = new Uint8Array();
  private canvas: { context: OffscreenCanvasRenderingContext2D; picture: Picture420 } | undefined;

  constructor(
    private readonly framing: Framing,
    private readonly reel: Size,
  ) {}

  /** Null if the frame needs at most scaling, which the encoder does by itself, and faster. */
  async paint(
    frame: VideoFrame,
    { centre, sprite }: Dressing,
    timing: { timestamp: number; duration: number },
  ): Promise<VideoFrame | null> {
    const { framing, reel } = this;
    const { place } = framing;
    const isPlain = hasPlainPlanes(frame);
    const converts = isPlain && needsConverting(frame.colorSpace);
    const fills = place.width === reel.width && place.height === reel.height;
    const isWhole = fills && framing.rotation === 0 && !framing.flip && framing.windowShare === 1;
    if (isPlain && isWhole && !converts && !sprite) return null;

    const views = isPlain ? await this.planesOf(frame) : this.throughCanvas(frame);
    const { bytes, planes } = (this.result ??= blackPicture(reel));
    // The overlay may lie on the bars, where the frame does not paint over it.
    if (sprite && !fills) planes.forEach(({ data }, n) => data.fill(n === 0 ? 16 : 128));
    const { left, width } = windowOf(framing, turned(views[0], framing.rotation).width, centre);
    views.forEach((stored, n) => {
      const view = upright(stored, framing);
      const shift = n === 0 ? 0 : 1;
      const origin = view.origin + (left >> shift) * view.across;
      draw({ ...view, origin, width: width >> shift }, planes[n]!, shift ? halved(place) : place);
    });
    if (converts) toBt709(planes, place, frame.colorSpace);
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

  private async planesOf(frame: VideoFrame): Promise<Views> {
    if (this.inbox.length < frame.allocationSize())
      this.inbox = new Uint8Array(frame.allocationSize());
    const data = this.inbox;
    const [y, u, v] = (await frame.copyTo(data)) as [PlaneLayout, PlaneLayout, PlaneLayout?];
    const { width, height } = frame.visibleRect!;
    const half = { data, width: (width + 1) >> 1, height: (height + 1) >> 1, across: v ? 1 : 2 };
    return [
      { data, width, height, origin: y.offset, across: 1, down: y.stride },
      { ...half, origin: u.offset, down: u.stride },
      { ...half, origin: v?.offset ?? u.offset + 1, down: (v ?? u).stride },
    ];
  }

  /** Only the browser can read HDR frames, which hardware keeps to itself. It tone-maps them too. */
  private throughCanvas(frame: VideoFrame): Views {
    const { place, windowShare, rotation } = this.framing;
    const whole = { width: 2 * Math.round(place.width / windowShare / 2), height: place.height };
    const size = turned(whole, rotation);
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
