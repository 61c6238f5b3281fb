import { clamp } from '../../maths';
import { forEachIndex, type Sliced } from '../../slices';
import { pixelSize, type Sightings, type Travel } from './ball-candidates';

/** A candidate in pixels of the scene, which stays put when the camera moves. */
export interface Point {
  readonly step: number;
  readonly x: number;
  readonly y: number;
  readonly radius: number;
  readonly score: number;
  readonly travel: Travel | undefined;
}

const CELL = 4;
const WINDOW_STEPS = 30;
/** A ball at the top of its flight stays in a cell for about four steps. */
const MOST_VISITS = 12;

/** The candidates as points, without those that keep appearing in one place: lamps, spare balls. */
export function* movingPoints({ candidates, camera, aspect }: Sightings): Sliced<Point[]> {
  const { width, height } = pixelSize(aspect);
  const points: Point[] = [];
  const cells = new Uint16Array(candidates.length);
  yield* forEachIndex(candidates.length, (index) => {
    const { step, x, y, radius, score, travel } = candidates[index]!;
    const point = {
      step,
      x: x * width - (camera?.x[step] ?? 0),
      y: y * height - (camera?.y[step] ?? 0),
      radius: clamp(radius * width, 1, 12),
      score,
      travel,
    };
    points.push(point);
    // The grid wraps around, because a panning camera takes the scene beyond the picture.
    cells[index] = ((point.y / CELL) & 255) * 256 + ((point.x / CELL) & 255);
  });

  const visits = new Uint16Array(256 * 256);
  const moving: Point[] = [];
  let [first, end] = [0, 0];
  yield* forEachIndex(points.length, (index) => {
    const { step } = points[index]!;
    while (end < points.length && points[end]!.step <= step + WINDOW_STEPS)
      visits[cells[end++]!]!++;
    while (points[first]!.step < step - WINDOW_STEPS) visits[cells[first++]!]!--;
    if (visits[cells[index]!]! <= MOST_VISITS) moving.push(points[index]!);
  });
  return moving;
}
