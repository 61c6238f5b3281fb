import type { Size } from '../../core/geometry';
import { SHAKE_REACH } from '../camera';
import { peopleAt, type SimulatedMatch } from '../match';
import { bearing, heading, vector } from '../vector';
import { Easel } from './easel';
import { ballAt, personAt, type Figure, type Rod } from './figures';
import { paintLabel } from './label';
import { paintNet } from './markings';
import { createGrain } from './noise';
import { paletteOf, type Palette } from './palette';
import { Plane, type Stroke } from './plane';
import { paintVenue } from './venue';

/** Paints any moment, in any order, in BT.709 video range. Each call returns a new array. */
export interface Painter {
  lumaAt(timeMs: number): Uint8Array;
  /** The planes Y, U and V of a 4:2:0 frame, one after another. */
  frameAt(timeMs: number): Uint8Array;
}

/** What moves in one frame, in the order of painting, either side of the net. */
interface Strokes {
  readonly beyondNet: readonly Stroke[];
  readonly beforeNet: readonly Stroke[];
}

/** Both sides of `size` must be even. */
export function createPainter(match: SimulatedMatch, size: Size): Painter {
  const { scenario, camera } = match;
  const palette = paletteOf(scenario);
  // A handheld picture is a moving window on a larger, steady one.
  const margin = scenario.handheld ? 2 * Math.ceil((SHAKE_REACH * size.width) / 2 + 1) : 0;
  const [venue, nets] = [new Easel(camera, size, margin), new Easel(camera, size, margin)];
  paintVenue(venue, scenario, palette);
  for (const { court } of [...match.games].reverse()) paintNet(nets, court, scenario, palette);
  const label = paintLabel(size);

  const planePainter = (index: number): ((strokes: Strokes, timeMs: number) => Uint8Array) => {
    const steady = new Plane(venue.canvas, index);
    const seen = margin > 0 ? new Plane(size, index) : steady;
    steady.lay(steady.layerOf(venue.canvas));
    const backdrop = steady.pixels.slice();
    const [netLayer, labelLayer] = [steady.layerOf(nets.canvas), seen.layerOf(label)];
    const addGrain = index === 0 ? createGrain(scenario, seen.pixels) : null;
    return ({ beyondNet, beforeNet }, timeMs) => {
      steady.pixels.set(backdrop);
      for (const stroke of beyondNet) steady.draw(stroke);
      steady.lay(netLayer);
      for (const stroke of beforeNet) steady.draw(stroke);
      const shake = camera.shakeAt(timeMs / 1000);
      if (margin > 0)
        seen.crop(steady, margin - shake.x * size.width, margin - shake.y * size.width);
      seen.lay(labelLayer);
      addGrain?.(timeMs);
      return seen.pixels;
    };
  };
  const paintLuma = planePainter(0);
  let chromaPainters: (typeof paintLuma)[] | undefined;

  return {
    lumaAt: (timeMs) => paintLuma(strokesAt(match, palette, venue, timeMs), timeMs).slice(),
    frameAt(timeMs) {
      chromaPainters ??= [planePainter(1), planePainter(2)];
      const strokes = strokesAt(match, palette, venue, timeMs);
      return Buffer.concat([paintLuma, ...chromaPainters].map((paint) => paint(strokes, timeMs)));
    },
  };
}

function strokesAt(match: SimulatedMatch, palette: Palette, easel: Easel, timeMs: number): Strokes {
  const { camera, scenario, games } = match;
  const { size, margin } = easel;
  const [timeS, exposureS] = [timeMs / 1000, scenario.exposureMs / 1000];
  const across = heading(bearing(camera.eye, vector(0, 0)) + Math.PI / 2);
  const furthestFirst = <T extends Pick<Figure, 'place'>>(items: readonly T[]): T[] =>
    items
      .map((item) => ({ item, depth: camera.depthOf(item.place) }))
      .sort((a, b) => b.depth - a.depth)
      .map(({ item }) => item);
  const figures = [
    ...peopleAt(match, timeS).map(({ actor }) => personAt(actor, timeS, palette, across)),
    ...games.flatMap(({ balls }) =>
      balls.flatMap((ball) => ballAt(ball, timeS, exposureS, palette, across) ?? []),
    ),
  ];

  const [beyondNet, beforeNet]: [Stroke[], Stroke[]] = [[], []];
  const add = (strokes: Stroke[], rod: Rod): void => {
    const from = camera.project(rod.from, size, margin);
    const to = camera.project(rod.to, size, margin);
    if (from && to) strokes.push({ ...rod, from, to });
  };
  for (const { shadows } of figures) for (const rod of shadows) add(beyondNet, rod);
  for (const { place, parts } of furthestFirst(figures)) {
    const strokes = place.x * camera.eye.x > 0 ? beforeNet : beyondNet;
    for (const { rods } of furthestFirst(parts)) for (const rod of rods) add(strokes, rod);
  }
  return { beyondNet, beforeNet };
}
