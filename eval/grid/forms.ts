import type { Span } from '../../src/core/span';

/**
 * A way of filming, as an ffmpeg filter graph that turns a steady recording into it. Some forms
 * happen round the rallies, and get their times.
 */
type Form = (rallies: readonly Span[]) => string;

const [WIDTH, HEIGHT] = [640, 360];
const FILL = `scale=${WIDTH}:${HEIGHT}`;

/** An ffmpeg expression that is 1 within any of the spans. */
const within = (spans: readonly Span[]): string =>
  [
    '0',
    ...spans.map(({ startMs, endMs }) => `gte(t,${startMs / 1000})*lt(t,${endMs / 1000})`),
  ].join('+');

/** A window on the picture. Its size and its top left corner are shares, or expressions of `t`. */
const window = (
  width: number,
  height: number,
  left: number | string,
  top: number | string,
): string => `crop=w=iw*${width}:h=ih*${height}:x='iw*(${left})':y='ih*(${top})'`;

/** Spectators along the bottom edge, drawn as blobs, who sway and bob while `isRestless` is 1. */
function stands(isRestless: string): string {
  const blobs = `color=gray:size=44x9,noise=all_strength=100,trim=end_frame=1,eq=contrast=3`;
  const [x, y] = [`-30+25*(${isRestless})*sin(t*2.7)`, `H*0.7+8*(${isRestless})*sin(t*7)`];
  return (
    `${FILL}[hall];${blobs},scale=${WIDTH + 60}:130:flags=bicubic[crowd];` +
    `[hall][crowd]overlay=x='${x}':y='${y}'`
  );
}

/** A dark figure as tall as the picture, with its left edge at `x` while `isThere` is 1. */
const figure = (width: number, x: string, isThere: string): string =>
  `${FILL}[hall];color=0x28242c:size=${width}x${HEIGHT},trim=end_frame=1[figure];` +
  `[hall][figure]overlay=x='${x}':enable='${isThere}'`;

export const FORMS = {
  'as-filmed': () => 'null',
  /** High passes leave the top of the picture. */
  'low-aim': () => `${window(0.75, 0.75, 0.125, 0.25)},${FILL}`,
  /** The servers are outside the picture. */
  tight: () => `${window(0.6, 0.82, 0.2, 0)},scale=-2:${HEIGHT}`,
  /** The court fills half the picture's width. */
  far: () => `scale=${WIDTH / 2}:${HEIGHT / 2},pad=${WIDTH}:${HEIGHT}:170:110:0x585450`,
  /** A hand that wanders from side to side, and trembles. */
  swinging: () =>
    `${window(0.7, 0.85, '0.15+0.135*sin(t*1.15)+0.008*sin(t*8.3)', '0.05+0.04*cos(t*1.9)')},${FILL}`,
  upright: () => `crop=ih*0.7:ih,scale=${HEIGHT}:-2,pad=${HEIGHT}:${WIDTH}:0:(oh-ih)/2:0x585450`,
  tilted: () => `rotate=-0.13,${window(0.85, 0.85, 0.075, 0.075)},${FILL}`,
  fisheye: () => `${FILL},lenscorrection=k1=0.3:k2=0.05:i=bilinear`,
  /** The stands are still during rallies, and move between them. */
  crowd: (rallies) => stands(`not(${within(rallies)})`),
  /** Somebody stops in front of the lens in the middle of each rally. */
  blocked: (rallies) =>
    figure(
      250,
      '200',
      within(rallies.map(({ startMs }) => ({ startMs: startMs + 1800, endMs: startMs + 4000 }))),
    ),
  /** Long exposures at half the frame rate, with grain. */
  dim: () =>
    `${FILL},tblend=all_mode=average,framestep=2,lutyuv=y=val*0.6,noise=c0_strength=10:c0_flags=t`,
  /** The stands jump up after each point. */
  cheering: (rallies) =>
    stands(within(rallies.map(({ endMs }) => ({ startMs: endMs, endMs: endMs + 4000 })))),
  /** Somebody walks past the lens every seven seconds, whatever is going on. */
  'passers-by': () => figure(170, '-w+260*mod(t,7)', '1'),
  /** Filmed through a safety net. */
  netted: () => `${FILL},drawgrid=width=23:height=23:thickness=1:color=black@0.7`,
} satisfies Record<string, Form>;

export type FormName = keyof typeof FORMS;
export const FORM_NAMES = Object.keys(FORMS) as FormName[];
