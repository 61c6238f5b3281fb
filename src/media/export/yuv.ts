import type { Size } from '../../core/geometry';

/** Sample (x, y) of a plane is `data[y * stride + x]`. */
export interface Plane<Samples = Uint8Array> {
  readonly data: Samples;
  readonly stride: number;
}

/** An 8-bit 4:2:0 picture. */
export type Planes = readonly [y: Plane, u: Plane, v: Plane];

export const BT709 = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
} as const satisfies VideoColorSpaceInit;

/** The DOM's types lag behind the values that browsers and Mediabunny report. */
export interface Colour {
  readonly primaries?: string | null;
  readonly transfer?: string | null;
  readonly matrix?: string | null;
  readonly fullRange?: boolean | null;
}

export const isHdr = ({ transfer }: Colour): boolean => transfer === 'pq' || transfer === 'hlg';

export const isBt601 = ({ matrix }: Colour): boolean =>
  matrix === 'bt470bg' || matrix === 'smpte170m';

export const isBt2020 = ({ matrix }: Colour): boolean => matrix === 'bt2020-ncl';

/** Video-range BT.709 from 8-bit RGB. Each is counted from its zero: 16 for Y, 128 for U and V. */
export const lumaOf = (r: number, g: number, b: number): number =>
  0.18259 * r + 0.61423 * g + 0.06201 * b;
export const blueOf = (r: number, g: number, b: number): number =>
  -0.10064 * r - 0.33857 * g + 0.43921 * b;
export const redOf = (r: number, g: number, b: number): number =>
  0.43921 * r - 0.39894 * g - 0.04027 * b;

/** Its planes are packed one after another in `bytes`. */
export interface Picture420 {
  readonly bytes: Uint8Array;
  readonly planes: Planes;
}

/** The size must be even. */
export function blackPicture({ width, height }: Size): Picture420 {
  const area = width * height;
  const bytes = new Uint8Array(area * 1.5).fill(16, 0, area).fill(128, area);
  const chroma = (start: number): Plane => ({
    data: bytes.subarray(start, start + area / 4),
    stride: width / 2,
  });
  const luma = { data: bytes.subarray(0, area), stride: width };
  return { bytes, planes: [luma, chroma(area), chroma(area * 1.25)] };
}
