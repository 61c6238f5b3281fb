import {
  AV_PIX_FMT_YUV420P,
  AV_PIX_FMT_YUVJ420P,
  AVCOL_RANGE_UNSPECIFIED,
  AVCOL_SPC_UNSPECIFIED,
} from 'node-av/constants';
import { FFmpegError, type Frame } from 'node-av/lib';
import type { Size } from '../../../core/geometry';
import { MIDDLE } from '../../../core/reel/items';
import { FilterChain, pictureSource } from '../filter-chain';
import { turned, windowOf, type Framing } from '../../export/framing';
import type { FrameLayout } from '../../export/platform';
import { blend } from '../../export/sprite';
import { KNEE, PAPER_WHITE_NITS, PEAK } from '../../export/tone-map';
import { isBt2020, isBt601, isHdr, type Colour, type Plane } from '../../export/yuv';

const TURNS = {
  0: [],
  90: ['transpose=clock'],
  180: ['hflip', 'vflip'],
  270: ['transpose=cclock'],
};

function colourFilters(colour: Colour): string[] {
  const range = colour.fullRange ? 'pc' : 'tv';
  if (isHdr(colour)) {
    const transfer = colour.transfer === 'pq' ? 'smpte2084' : 'arib-std-b67';
    return [
      `setparams=range=${range}:color_primaries=bt2020:color_trc=${transfer}:colorspace=bt2020nc`,
      `zscale=t=linear:npl=${PAPER_WHITE_NITS}:p=bt709,format=gbrpf32le`,
      `tonemap=mobius:param=${KNEE}:desat=0:peak=${PEAK}`,
      'zscale=t=bt709:m=bt709:r=tv',
    ];
  }
  if (!isBt2020(colour) && !isBt601(colour) && !colour.fullRange) return [];
  // Phones that say BT.601 mean only its matrix, which is all that `fast` converts.
  const from = isBt2020(colour) ? 'bt2020' : `${isBt601(colour) ? 'bt601-6-625' : 'bt709'}:fast=1`;
  return [`colorspace=all=bt709:range=tv:format=yuv420p:irange=${range}:iall=${from}`];
}

/** FFmpeg's filters for what has to be done to a frame. Most frames need none. */
function filtersFor(frame: Frame, framing: Framing, reel: Size): string[] {
  const { place } = framing;
  const upright = turned(frame, framing.rotation);
  const { width, height } = windowOf(framing, upright, MIDDLE);
  const when = (needed: boolean, filter: string): string[] => (needed ? [filter] : []);
  const scales = width !== place.width || height !== place.height;
  const filters = [
    ...TURNS[framing.rotation],
    ...when(framing.flip, 'hflip'),
    ...when(
      width < upright.width || height < upright.height,
      `crop@window=w=${width}:h=${height}:x=0:y=0:exact=1`,
    ),
    ...when(scales, `scale=${place.width}:${place.height}:flags=bicubic`),
    ...colourFilters(framing.colour),
    ...when(
      place.width < reel.width || place.height < reel.height,
      `pad=${reel.width}:${reel.height}:${place.x}:${place.y}`,
    ),
  ];
  return filters.length > 0 || frame.format !== AV_PIX_FMT_YUV420P
    ? [...filters, 'format=yuv420p']
    : [];
}

/** Turns decoded frames into the reel's, in place: framed, video-range BT.709, with the overlay. */
export class NodePainter {
  private current: { key: string; chain: FilterChain } | null = null;

  constructor(private readonly reel: Size) {}

  async paint(frame: Frame, { framing, centre, sprite }: FrameLayout): Promise<void> {
    // With its colours unnamed, no filter converts a frame but those that are asked to.
    if (frame.format === AV_PIX_FMT_YUVJ420P) frame.format = AV_PIX_FMT_YUV420P;
    frame.colorRange = AVCOL_RANGE_UNSPECIFIED;
    frame.colorSpace = AVCOL_SPC_UNSPECIFIED;

    const filters = filtersFor(frame, framing, this.reel);
    if (filters.length > 0) {
      const { x, y } = windowOf(framing, turned(frame, framing.rotation), centre);
      const chain = this.chainFor(frame, filters);
      chain.command('crop@window', 'x', String(x));
      chain.command('crop@window', 'y', String(y));
      chain.push(frame);
      if (!(await chain.pull(frame))) throw new Error('The filters held a frame back.');
    }
    if (!sprite) return;
    // The decoder may still predict later frames from this one.
    FFmpegError.throwIfError(frame.makeWritable(), 'Copying a frame');
    const { data, linesize } = frame;
    const plane = (n: number): Plane => ({ data: data![n]!, stride: linesize[n]! });
    blend([plane(0), plane(1), plane(2)], sprite);
  }

  close(): void {
    this.current?.chain.free();
    this.current = null;
  }

  private chainFor(frame: Frame, filters: readonly string[]): FilterChain {
    const source = pictureSource(frame);
    const key = [source, ...filters].join();
    if (this.current?.key !== key) {
      this.close();
      this.current = { key, chain: new FilterChain(source, filters) };
    }
    return this.current.chain;
  }
}
