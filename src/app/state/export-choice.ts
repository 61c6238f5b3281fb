import { create } from 'zustand';
import { isFiltering } from '../../core/filter';
import type { RankedRally } from '../../core/highlights/rank';
import { DEFAULT_REEL_OPTIONS, type ReelOptions } from '../../core/reel/options';
import type { Title } from '../../core/reel/title';
import { useFilter } from './filter';
import { useOpenProject } from './project';

export type Rallies = 'all' | 'starred' | 'filter' | 'best' | 'one';

/** What Preview and Export show of the open project. None of it changes the project. */
export interface ExportChoice {
  readonly rallies: Rallies;
  /** The ids of those among them that the user has taken out of this export. */
  readonly unticked: readonly string[];
  /** For `one`. Null is the first. */
  readonly clipId: string | null;
  /** For `best`: the time allowed, and the rallies that fill it; null until they have been chosen. */
  readonly bestMs: number | null;
  readonly best: readonly RankedRally[] | null;
  /** But for the scoreboard, which the project stores, and what the settings store. */
  readonly options: ReelOptions;
  /** Null is the match's own. */
  readonly title: Title | null;
  readonly showsTitle: boolean;
  readonly separate: boolean;
}

const FRESH: ExportChoice = {
  rallies: 'all',
  unticked: [],
  clipId: null,
  bestMs: null,
  best: null,
  options: DEFAULT_REEL_OPTIONS,
  title: null,
  showsTitle: false,
  separate: false,
};

export const useExportChoice = create<ExportChoice>(() => FRESH);

export const chooseRallies = (rallies: Rallies): void =>
  useExportChoice.setState({ rallies, unticked: [] });

export const toggleTick = (clipId: string): void =>
  useExportChoice.setState(({ rallies, unticked }) => {
    if (rallies === 'one') return { clipId };
    const others = unticked.filter((id) => id !== clipId);
    return { unticked: others.length < unticked.length ? others : [...unticked, clipId] };
  });

useFilter.subscribe(({ filter }) => chooseRallies(isFiltering(filter) ? 'filter' : 'all'));

useOpenProject.subscribe(({ project }, before) => {
  if (project?.id !== before.project?.id) useExportChoice.setState(FRESH);
});
