import { countOf } from '../format';
import type { SetScore } from './score';
import { formatPair } from './standing';

/** What is wrong with a set's score, for the app and the command. Null if nothing is. */
export function describeProblem({ problem, points, result }: SetScore): string | null {
  const typed = formatPair(result ?? points);
  switch (problem?.kind) {
    case 'missing':
      return `${countOf(problem.count, 'rally is', 'rallies are')} missing for ${typed}.`;
    case 'extra':
      return `${countOf(problem.count, 'rally', 'rallies')} too many for ${typed}.`;
    case 'contradiction':
      return `The points that you have set rule out ${typed}.`;
    case 'reversed':
      return `The serves say that the other team won, and not ${typed}.`;
    case 'unlikely':
      return `The rallies are nothing like ${typed}, so no point was changed.`;
    case 'oddEnd':
      return `No set ends ${formatPair(points)}.`;
    default:
      return null;
  }
}
