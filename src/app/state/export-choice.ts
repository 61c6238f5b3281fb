import { create } from 'zustand';
import { isFiltering } from '../../core/filter';
import { useFilter } from './filter';

export type Rallies = 'all' | 'starred' | 'filter' | 'best';

/** What Preview and Export show of the open project. None of it changes the project. */
export const useExportChoice = create<{ rallies: Rallies }>(() => ({ rallies: 'all' }));

export const chooseRallies = (rallies: Rallies): void => useExportChoice.setState({ rallies });

useFilter.subscribe(({ filter }) => chooseRallies(isFiltering(filter) ? 'filter' : 'all'));
