import type { Random } from '../../src/core/random';
import { isWon } from '../../src/core/score/rules';
import { opponentOf, type Team } from '../../src/core/score/state';

/** A set played at random, in which the receiving team wins a little over half of the rallies. */
export function playSet(target: number, random: Random) {
  const rallies: { servingTeam: Team; winner: Team }[] = [];
  const points = { A: 0, B: 0 };
  let servingTeam: Team = random() < 0.5 ? 'A' : 'B';
  while (!isWon(points.A, points.B, target)) {
    const winner: Team = random() < 0.55 ? opponentOf(servingTeam) : servingTeam;
    rallies.push({ servingTeam, winner });
    points[winner]++;
    servingTeam = winner;
  }
  return { rallies, result: [points.A, points.B] as const };
}
