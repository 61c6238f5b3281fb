import type { Area } from '../core/project';
import { ASPECT } from './camera';
import { BALL_RADIUS } from './court';
import { peopleAt, type SimulatedMatch } from './match';
import { plus, vector, type Vector } from './vector';

/** Positions are shares of the picture's width and height, and may lie outside 0 to 1. */
export interface Scene {
  readonly balls: readonly {
    /** 0 is the main court. */
    readonly court: number;
    readonly x: number;
    readonly y: number;
    /** As a share of the picture's width. */
    readonly radius: number;
    /** Inside the picture, though a player may hide it. */
    readonly visible: boolean;
  }[];
  /** `court` is null for a passer-by. */
  readonly people: readonly (Area & { readonly court: number | null })[];
}

/** Where the balls and people are in the picture, without painting it. */
export function sceneAt(match: SimulatedMatch, timeMs: number): Scene {
  const timeS = timeMs / 1000;
  const shake = match.camera.shakeAt(timeS);
  const locate = (place: Vector | null): { x: number; y: number; scale: number } | null => {
    const point = place && match.camera.project(place, { width: 1, height: 1 / ASPECT });
    return point && { x: point.x + shake.x, y: (point.y + shake.y) * ASPECT, scale: point.scale };
  };
  return {
    balls: match.games.flatMap(({ balls }, court) =>
      balls.flatMap((ball) => {
        const point = locate(ball.at(timeS));
        if (!point) return [];
        const { x, y, scale } = point;
        const visible = x >= 0 && x < 1 && y >= 0 && y < 1;
        return [{ court, x, y, radius: BALL_RADIUS * scale, visible }];
      }),
    ),
    people: peopleAt(match, timeS).flatMap(({ actor, court }) => {
      const { place } = actor.at(timeS);
      const [feet, head] = [locate(place), locate(plus(place, vector(0, 0, 1.8)))];
      if (!feet || !head) return [];
      const width = 0.6 * feet.scale;
      return [{ court, x: feet.x - width / 2, y: head.y, width, height: feet.y - head.y }];
    }),
  };
}
