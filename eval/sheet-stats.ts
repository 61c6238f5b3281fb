import type { TeamCounts } from '../src/core/score/stats';
import type { Team } from '../src/core/score/state';
import type { Scoresheet } from './scoresheets';

type Rallies = Scoresheet['sets'][number]['rallies'];

/** A team's figures, read straight off a scoresheet's sets. It shares no code with the product's. */
export function countsOnSheet(sets: readonly Rallies[], team: Team): TeamCounts {
  const rallies = sets.flat();
  const wonOf = (some: Rallies): number => some.filter(({ winner }) => winner === team).length;
  const received = rallies.filter(({ servingTeam }) => servingTeam !== team);
  const served = rallies.filter(({ servingTeam }) => servingTeam === team);
  const winners = sets.map((set) => set.map(({ winner }) => winner).join('')).join('|');
  return {
    ralliesWon: wonOf(rallies),
    received: received.length,
    sideOuts: wonOf(received),
    sideOutShare: received.length ? wonOf(received) / received.length : null,
    served: served.length,
    breakPoints: wonOf(served),
    breakPointShare: served.length ? wonOf(served) / served.length : null,
    longestRun: Math.max(
      0,
      ...(winners.match(new RegExp(`${team}+`, 'g')) ?? []).map((run) => run.length),
    ),
  };
}

/** A's lead before a set's first rally, and after each. */
export function leadOnSheet(rallies: Rallies): number[] {
  let lead = 0;
  return [0, ...rallies.map(({ winner }) => (lead += winner === 'A' ? 1 : -1))];
}
