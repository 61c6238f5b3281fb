import type { View } from './pixels';

/** A sample that changes by no more than this between frames is still, and merely noisy. */
const STILL = 6;

/**
 * Takes the combing out of one plane of successive frames, in place. The even rows stay. An odd
 * row's sample stays where the picture is still, and is drawn from the rows beside it where it moves.
 */
export function planeDeinterlacer(): (view: View) => void {
  let before: View['data'] | undefined;
  return ({ data, origin, across, down, width, height }) => {
    const now = data.slice(origin, origin + (height - 1) * down + (width - 1) * across + 1);
    const last = before?.length === now.length ? before : undefined;
    const moved = (at: number): boolean => !last || Math.abs(now[at]! - last[at]!) > STILL;
    for (let row = 1; row < height; row += 2) {
      const below = row + 1 < height ? down : -down;
      for (let at = row * down, end = at + width * across; at < end; at += across) {
        if (moved(at) || moved(at - down) || moved(at + below)) {
          data[origin + at] = (now[at - down]! + now[at + below]! + 1) >> 1;
        }
      }
    }
    before = now;
  };
}
