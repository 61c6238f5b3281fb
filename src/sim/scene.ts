import type { Area } from '../core/project';
import { ASPECT, type Point } from './camera';
import { BALL_RADIUS } from './court';
import { peopleAt, type SimulatedMatch } from './match';
import { plus, vector, type Vector } from './vector';

/** Positions are shares of the picture's width and height, and may lie outside 0 to 1. */
export interface BallInPicture {
  /** 0 is the main court. */
  readonly court: number;
  readonly x: number;
  readonly y: number;
  /** As a share of the picture's width. */
  readonly radius: number;
  /** Inside the picture, though a player may hide it. */
  readonly visible: boolean;
}

/** `court` is null for a passer-by. */
export type PersonInPicture = Area & { readonly court: number | null };

const UNIT_PICTURE = { width: 1, height: 1 / ASPECT };

type Locator = (place: Vector | null) => Point | null;

function locatorAt({ camera }: SimulatedMatch, timeS: number): Locator {
  const shake = camera.shakeAt(timeS);
  return (place) => {
    const point = place && camera.project(place, UNIT_PICTURE);
    return point && { x: point.x + shake.x, y: (point.y + shake.y) * ASPECT, scale: point.scale };
  };
}

/** Where the balls are in the picture, without painting it. */
export function ballsInPicture(match: SimulatedMatch, timeMs: number): BallInPicture[] {
  const locate = locatorAt(match, timeMs / 1000);
  return match.games.flatMap(({ balls }, court) =>
    balls.flatMap((ball) => {
      const point = locate(ball.at(timeMs / 1000));
      if (!point) return [];
      const { x, y, scale } = point;
      const visible = x >= 0 && x < 1 && y >= 0 && y < 1;
      return [{ court, x, y, radius: BALL_RADIUS * scale, visible }];
    }),
  );
}

/** The box round each person in the picture. */
export function peopleInPicture(match: SimulatedMatch, timeMs: number): PersonInPicture[] {
  const locate = locatorAt(match, timeMs / 1000);
  return peopleAt(match, timeMs / 1000).flatMap(({ actor, court }) => {
    const { place } = actor.at(timeMs / 1000);
    const [feet, head] = [locate(place), locate(plus(place, vector(0, 0, 1.8)))];
    if (!feet || !head) return [];
    const width = 0.6 * feet.scale;
    return [{ court, x: feet.x - width / 2, y: head.y, width, height: feet.y - head.y }];
  });
}
