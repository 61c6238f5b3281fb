import type { Clip } from '../project';
import { planningReel } from '../reel/plan';
import type { Sliced } from '../slices';
import { lengthOf } from '../span';
import { distinctTags, hasTag, isPlayer, STANDARD_PLAYS } from '../tags';
import { playSpan } from '../timeline/clip';
import { isFound, projectsOf, specOfFound, type FoundPick, type ResolvedPick } from './resolve';
import { playedAt, type ReelSetup } from './saved-reel';

export type Arrangement = 'bestFirst' | 'byPlay' | 'asPlayed';

type Comparison = (a: FoundPick, b: FoundPick) => number;

const playsOf = ({ tags }: Clip): Clip['tags'] => tags.filter((tag) => !isPlayer(tag));

/** Matches cannot be compared by their pictures or sound, so this goes by what the user has said. */
const bestFirst: Comparison = ({ clip: a }, { clip: b }) =>
  Number(b.starred) - Number(a.starred) ||
  Math.sign(playsOf(b).length) - Math.sign(playsOf(a).length) ||
  lengthOf(playSpan(b)) - lengthOf(playSpan(a));

const asPlayed: Comparison = (a, b) =>
  playedAt(a.project) - playedAt(b.project) ||
  a.project.id.localeCompare(b.project.id) ||
  a.clip.rawStartMs - b.clip.rawStartMs;

function byPlay(found: readonly FoundPick[]): Comparison {
  const plays = distinctTags([...STANDARD_PLAYS, ...found.flatMap(({ clip }) => playsOf(clip))]);
  const groups = new Map(
    found.map(({ clip }) => {
      const group = plays.findIndex((play) => hasTag(clip, play));
      return [clip, group < 0 ? plays.length : group];
    }),
  );
  return (a, b) => (groups.get(a.clip) ?? 0) - (groups.get(b.clip) ?? 0) || bestFirst(a, b);
}

/** The picks in a new order, with those that are gone at the end. */
export function arranged(picks: readonly ResolvedPick[], how: Arrangement): ResolvedPick[] {
  const found = picks.filter(isFound);
  const compare = how === 'byPlay' ? byPlay(found) : { bestFirst, asPlayed }[how];
  return [...found.sort(compare), ...picks.filter((pick) => !isFound(pick))];
}

export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(Math.max(0, to), 0, ...result.splice(from, 1));
  return result;
}

/** The best of these that fit in `targetMs` with the title card and the spotlights, in their order. */
export function* fitting(
  found: readonly FoundPick[],
  setup: ReelSetup,
  targetMs: number,
): Sliced<FoundPick[]> {
  let [chosen, usedMs] = [[] as FoundPick[], 0];
  for (const pick of [...found].sort(bestFirst)) {
    if (usedMs + lengthOf(playSpan(pick.clip)) > targetMs) continue;
    // Padding and joined gaps depend on the neighbours, so only a plan tells the true length.
    const tried = found.filter((other) => other === pick || chosen.includes(other));
    const spec = { ...specOfFound(tried, setup), shape: 'wide', zoom: false } as const;
    const { durationMs } = yield* planningReel([pick.project, ...projectsOf(tried)], spec);
    if (durationMs <= targetMs) [chosen, usedMs] = [tried, durationMs];
  }
  return chosen;
}
