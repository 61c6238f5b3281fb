import { createContext, useContext } from 'react';
import { nameSet } from '../../../core/messages/stats';
import type { Tally } from '../../../core/score/figures';
import type { Pair } from '../../../core/score/state';

/** What every part of the statistics page needs. */
export interface StatsScope {
  readonly names: Pair<string>;
  /** Short enough to head a column. */
  readonly shortNames: Pair<string>;
  readonly colours: Pair<string>;
  /** Lists a figure's rallies in Review, under these words. */
  open(tally: Tally, words: string): void;
}

export const StatsScopeContext = createContext<StatsScope | null>(null);

export function useStatsScope(): StatsScope {
  const scope = useContext(StatsScopeContext);
  if (!scope) throw new Error('This belongs inside Statistics.');
  return scope;
}

/** A figure's words, with the set that it is of. Null is the whole match. */
export const inSet = (words: string, setNumber: number | null): string =>
  setNumber === null ? words : `${words} · ${nameSet(setNumber)}`;
