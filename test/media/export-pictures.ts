import { readFileSync, writeFileSync } from 'node:fs';
import { ffprobe } from '../support/ffmpeg';
import {
  CHART,
  colourError,
  coloursAt,
  halfImage,
  inColours,
  inHdr,
  makeChart,
  QUARTERS,
  turn,
  type Change,
  type Rgb,
} from './export-witness';

/** A source, a request, and what the reel must show. Both platforms are held to the same cases. */
export interface PictureCase {
  readonly name: string;
  make(path: string): string;
  readonly change?: Change;
  readonly size: readonly [width: number, height: number];
  readonly looks: readonly { frame?: number; points: number[][]; colours: readonly Rgb[] }[];
  /** The largest error allowed in a channel. The wrong matrix or range is off by 15 or more. */
  readonly within?: number;
}

const PLAIN = inColours('bt709', 'tv');
const [RED, GREEN, BLUE, GREY] = CHART as [Rgb, Rgb, Rgb, Rgb];
const [BLACK, YELLOW]: [Rgb, Rgb] = [
  [0, 0, 0],
  [255, 220, 0],
];
const quarters = (...colours: Rgb[]) => [{ points: QUARTERS, colours }];
const chart = (filter: string, args?: string[]) => (path: string) => makeChart(path, filter, args);
const turnedChart = (degrees: number) => (path: string) => turn(makeChart(path, PLAIN), degrees);
const VP9 = ['-c:v', 'libvpx-vp9'];
const AS_IT_WAS = { size: [320, 180], looks: quarters(...CHART) } as const;

function likeGoPro(path: string): string {
  const bytes = readFileSync(
    makeChart(path, inColours('bt709', 'pc'), ['-movflags', 'write_colr']),
  );
  bytes[bytes.lastIndexOf('colrnclx') + 14] = 0;
  writeFileSync(path, bytes);
  return path;
}

export const PICTURE_CASES: readonly PictureCase[] = [
  { name: 'BT.709', make: chart(PLAIN), ...AS_IT_WAS },
  { name: 'full range', make: chart(inColours('bt709', 'pc')), ...AS_IT_WAS },
  { name: 'full range in a file that denies it', make: likeGoPro, ...AS_IT_WAS },
  { name: 'BT.601', make: chart(inColours('smpte170m', 'tv')), ...AS_IT_WAS },
  { name: 'BT.601 in full range', make: chart(inColours('smpte170m', 'pc')), ...AS_IT_WAS },
  { name: '10 bits', make: chart(`${PLAIN},format=yuv420p10le`, VP9), ...AS_IT_WAS, within: 8 },
  { name: 'HLG', make: chart(inHdr('arib-std-b67'), VP9), ...AS_IT_WAS, within: 16 },
  { name: 'PQ', make: chart(inHdr('smpte2084'), VP9), ...AS_IT_WAS, within: 16 },
  {
    name: 'a turn of 90',
    make: turnedChart(90),
    size: [180, 320],
    looks: quarters(BLUE, RED, GREY, GREEN),
  },
  {
    name: 'a turn of 180',
    make: turnedChart(180),
    size: [320, 180],
    looks: quarters(GREY, BLUE, GREEN, RED),
  },
  {
    name: 'a turn of 270, made smaller',
    make: turnedChart(270),
    change: { width: 54, height: 96 },
    size: [54, 96],
    looks: quarters(GREEN, GREY, RED, BLUE),
  },
  { name: 'wide pixels', make: chart(`scale=240:180,${PLAIN},setsar=4/3`), ...AS_IT_WAS },
  { name: 'an odd size', make: chart(`scale=321:181,${PLAIN},setsar=1`, VP9), ...AS_IT_WAS },
  {
    name: 'another shape, on black',
    make: turnedChart(90),
    change: { width: 320, height: 180 },
    size: [320, 180],
    looks: [
      {
        points: [
          [0.3, 0.25],
          [0.4, 0.25],
          [0.6, 0.75],
          [0.7, 0.75],
        ],
        colours: [BLACK, BLUE, GREEN, BLACK],
      },
    ],
  },
  {
    name: 'an overlay on the black bars, which leaves no trace',
    make: turnedChart(90),
    change: {
      ...{ width: 320, height: 180 },
      overlays: [
        {
          startMs: 0,
          endMs: 200,
          box: { x: 0, y: 0, width: 80, height: 96 },
          png: halfImage('rgb(255,220,0)', 80, 96),
        },
      ],
    },
    size: [320, 180],
    looks: [YELLOW, YELLOW, BLACK].map((colour, frame) => ({
      frame,
      points: [[0.05, 0.25]],
      colours: [colour],
    })),
  },
  {
    name: 'a window that pans',
    make: chart(PLAIN),
    change: { width: 102, height: 180, pan: (ms) => Math.min(0.8, 0.2 + (0.6 * ms) / 400) },
    size: [102, 180],
    looks: [
      { frame: 0, points: QUARTERS, colours: [RED, RED, BLUE, BLUE] },
      {
        frame: 2,
        points: [
          [0.44, 0.25],
          [0.56, 0.25],
        ],
        colours: [RED, GREEN],
      },
      { frame: 4, points: QUARTERS, colours: [GREEN, GREEN, GREY, GREY] },
    ],
  },
  {
    name: 'a zoomed window that moves both ways',
    make: chart(PLAIN),
    change: {
      crop: {
        fills: false,
        zoom: 2,
        centreAt: (ms) => ({ x: 0.25 + ms / 800, y: 0.25 + ms / 800 }),
      },
    },
    size: [320, 180],
    looks: [
      { frame: 0, points: QUARTERS, colours: [RED, RED, RED, RED] },
      { frame: 2, points: QUARTERS, colours: [RED, GREEN, BLUE, GREY] },
      { frame: 4, points: QUARTERS, colours: [GREY, GREY, GREY, GREY] },
    ],
  },
  {
    name: 'an upright overlay that changes on time and spares the rest',
    make: (path) => turn(makeChart(path, inColours('smpte170m', 'pc')), 90),
    change: {
      overlays: [
        { startMs: 100, endMs: 201, png: halfImage('rgb(255,220,0)', 80, 96) },
        { startMs: 201, endMs: 500, png: halfImage('rgba(0,0,0,0.5)', 80, 96) },
      ].map((image) => ({ ...image, box: { x: 8, y: 16, width: 80, height: 96 } })),
    },
    size: [180, 320],
    looks: [BLUE, YELLOW, YELLOW, [25, 35, 100] as const].map((board, frame) => ({
      frame,
      points: [
        [0.15, 0.2],
        [0.38, 0.2],
        [0.75, 0.75],
      ],
      colours: [board, BLUE, GREEN],
    })),
  },
];

/** The tags of a reel, and its worst colour error, beside what a case wants of them. */
export function judge(reelPath: string, { size, looks, within = 6 }: PictureCase) {
  const errors = looks.map(({ frame, points, colours }) =>
    colourError(coloursAt(reelPath, points, frame), colours),
  );
  const bt709 = { color_space: 'bt709', color_primaries: 'bt709', color_transfer: 'bt709' };
  return {
    stream: ffprobe(reelPath).streams[0]!,
    wantedStream: {
      width: size[0],
      height: size[1],
      pix_fmt: 'yuv420p',
      color_range: 'tv',
      ...bt709,
    },
    error: Math.max(...errors),
    within,
  };
}
