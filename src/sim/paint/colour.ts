import { clamp } from '../../core/maths';

/** `0xRRGGBB`. */
export type Colour = number;

export const css = (colour: Colour, opacity = 1): string =>
  `rgba(${colour >> 16},${(colour >> 8) & 255},${colour & 255},${opacity})`;

/** Darker for a factor below 1, lighter above. */
export function shade(colour: Colour, factor: number): Colour {
  const channel = (shift: number): number =>
    clamp(Math.round(((colour >> shift) & 255) * factor), 0, 255) << shift;
  return channel(16) | channel(8) | channel(0);
}

/** The BT.709 video-range weights of red, green and blue, then the offset, for Y, U and V. */
const PLANE_WEIGHTS = [
  [0.1826, 0.6142, 0.062, 16],
  [-0.1006, -0.3386, 0.4392, 128],
  [0.4392, -0.3989, -0.0403, 128],
] as const;

export function levelOf(colour: Colour, plane: number): number {
  const weights = PLANE_WEIGHTS[plane]!;
  const [red, green, blue] = [colour >> 16, (colour >> 8) & 255, colour & 255];
  return weights[0] * red + weights[1] * green + weights[2] * blue + weights[3];
}
