import type { Box, Size } from '../../geometry';
import { clamp } from '../../maths';
import type { Point } from '../../project';
import { COLOURS, even, type Drawing, type Ring } from './shapes';

/** In shares of the reel's picture. */
export interface Circle extends Point {
  /** As a share of the height. */
  readonly radius: number;
}

/** The ring's own line, and the dark one that sets it off from a light floor, in radii. */
const [LINE, HALO] = [0.085, 0.035];

/** The part of the picture that a ring takes. */
export function spotlightBox({ x, y, radius }: Circle, { width, height }: Size): Box {
  const reach = radius * height + 1;
  const edges = (centre: number, size: number): [start: number, length: number] => {
    const start = clamp(even(centre - reach), 0, even(size) - 2);
    return [start, clamp(even(centre + reach + 2), start + 2, even(size)) - start];
  };
  const [[left, wide], [top, tall]] = [edges(x * width, width), edges(y * height, height)];
  return { x: left, y: top, width: wide, height: tall };
}

/** A ring stays centred on its player, and is cut off where it crosses the picture's edge. */
export function layOutSpotlight(circle: Circle, picture: Size): Drawing {
  const box = spotlightBox(circle, picture);
  const outer = circle.radius * picture.height;
  const ring = (radius: number, thickness: number, colour: string): Ring => ({
    kind: 'ring',
    x: circle.x * picture.width - radius - box.x,
    y: circle.y * picture.height - radius - box.y,
    width: 2 * radius,
    height: 2 * radius,
    thickness,
    colour,
  });
  const [line, halo] = [Math.max(2, LINE * outer), HALO * outer];
  return {
    box,
    shapes: [ring(outer, line + 2 * halo, COLOURS.halo), ring(outer - halo, line, COLOURS.ball)],
  };
}
