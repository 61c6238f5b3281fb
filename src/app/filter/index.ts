export { ActiveFilter, FilterPill } from './ActiveFilter';
export { FilterPanel } from './FilterPanel';
export { useFilterSummary } from './summary';
export { wordFilter } from './words';
