import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { filmDay } from '../../../eval/tournament-day';
import { editedProject } from '../../../test/support/projects';
import { seededRandom, type Random } from '../random';
import { ralliesOf } from '../reel/entries';
import { changeScore } from '../score/edits';
import { intersect, union, type Span } from '../span';
import { gameSpan } from '../timeline/range';
import { isWorthOffering, joinWithPrevious, proposeMatches } from './propose';
import { asFirstMatch, asLaterMatch } from './split';

/** Sets of 45 rallies, with a time-out in each and a break of `breakS` after. */
function matchOf(random: Random, sets: number, breakS = 200): Span[] {
  let clockMs = 0;
  return Array.from({ length: 45 * sets }, (_, n) => {
    const pauseS = n % 45 === 0 ? breakS : n % 45 === 20 ? 70 : 10 + 10 * random();
    const startMs = clockMs + Math.round(1000 * pauseS);
    return { startMs, endMs: (clockMs = startMs + Math.round(4000 + 10_000 * random())) };
  });
}

function dayOf(seed: number, ...sets: number[]) {
  const random = seededRandom(seed);
  return filmDay(
    sets.map((count) => matchOf(random, count)),
    random,
  );
}

describe('proposing matches', () => {
  it.each([1, 2, 3, 4, 5])(
    'finds three matches whole, and the warm-up before each (%i)',
    (seed) => {
      const { project, matches } = dayOf(seed, 2, 3, 5);
      const proposal = proposeMatches(project);
      expect(proposal.matches.map((match, n) => intersect(match, matches[n]!))).toEqual(matches);
      expect(proposal.warmUps).toHaveLength(3);
    },
  );

  it('offers nothing for one match that fills its game range, however long its breaks', () => {
    const random = seededRandom(6);
    const { project, matches } = filmDay([matchOf(random, 4, 330)], random);
    const proposal = proposeMatches(asFirstMatch(project, matches[0]!));
    expect(proposal.matches).toHaveLength(1);
    expect(isWorthOffering(proposal)).toBe(false);
    expect(isWorthOffering(proposeMatches(project))).toBe(true);
  });

  it('keeps its proposals in order, apart and inside the game range, for any project', () => {
    const property = fc.property(editedProject, (project) => {
      const { matches, warmUps } = proposeMatches(project);
      const spans = [...matches, ...warmUps].map(({ startMs, endMs }) => ({ startMs, endMs }));
      const lengths = (list: Span[]) => list.reduce((sum, it) => sum + it.endMs - it.startMs, 0);
      expect(spans.map((span) => intersect(span, gameSpan(project)))).toEqual(spans);
      expect(lengths(union(spans))).toBe(lengths(spans));
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('joins two matches with the warm-up between them', () => {
    const proposal = proposeMatches(dayOf(1, 2, 2, 2).project);
    const [first, second, third] = proposal.matches;
    const joined = joinWithPrevious(proposal, third!.startMs);
    expect(joined.matches).toMatchObject([
      first,
      { startMs: second!.startMs, endMs: third!.endMs },
    ]);
    expect(joined.warmUps).toEqual(proposal.warmUps.slice(0, 2));
  });
});

it('gives a later match its own rallies and a fresh score, and loses no clip', () => {
  const day = dayOf(2, 2, 2).project;
  const project = changeScore(day, { enabled: true, nearTeam: 'B', teams: ['Owls', 'Hawks'] });
  const match = proposeMatches(project).matches[1]!;
  const later = asLaterMatch(project, match);
  expect(ralliesOf(later)).toHaveLength(match.rallyCount);
  expect(later.clips).toBe(project.clips);
  expect(later.score).toMatchObject({ enabled: false, nearTeam: null, teams: ['Owls', 'Away'] });
});
