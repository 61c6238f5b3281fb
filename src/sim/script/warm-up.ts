import { placeIn } from '../court';
import { atHeight, bearing, heading, plus } from '../vector';
import { Ball, handsOf } from './ball';
import { TOUCHES } from './rally';
import { scatter, serverOf, strike, type Stage } from './stage';

/** Pairs pass a ball each to and fro across the court, until `untilS`. Returns their balls. */
export function warmUp(stage: Stage, untilS: number): Ball[] {
  const { court, dice, sides } = stage;
  return sides.flatMap((side) =>
    Array.from({ length: side.players.length / 2 }, (_, pairIndex) => {
      const pair = side.players.slice(2 * pairIndex, 2 * pairIndex + 2);
      const spots = [-0.7, 0.7].map((across) =>
        placeIn(court, side.half, 0.3 + 0.27 * pairIndex, across),
      );
      const facingOf = (index: number): number => bearing(spots[index]!, spots[1 - index]!);
      const startS = Math.max(...pair.map((player, i) => player.walk(spots[i]!, -10, facingOf(i))));
      // The first server's pair uses the match ball, which then stays in the server's hands.
      const hasMatchBall = pair.includes(serverOf(sides[0]));
      const ball = hasMatchBall ? stage.ball : new Ball(handsOf(pair[1]!, startS), -10);
      ball.carry(pair[1]!, dice.between(0, 2));
      for (let turn = 0; ball.timeS < untilS - 3 || turn % 2 === 1; turn++) {
        const [player, facing] = [pair[turn % 2]!, facingOf(turn % 2)];
        const stand = scatter(stage, spots[turn % 2]!, 0.6);
        const touch = dice.pick(['bump', 'set'] as const);
        const flightS = dice.between(1.1, 1.7);
        const { height, ahead } = TOUCHES[touch];
        player.run(stand, ball.timeS + 0.2, ball.timeS + flightS, facing);
        ball.fly(atHeight(plus(stand, heading(facing), ahead), height), flightS);
        player.perform(touch, ball.timeS);
        strike({ ...stage, ball }, 'hit', 0.4);
        if (dice.chance(0.15)) ball.carry(player, ball.timeS + dice.between(1, 3));
      }
      ball.carry(pair[1]!, ball.timeS + 0.5);
      return ball;
    }),
  );
}
