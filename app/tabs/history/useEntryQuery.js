import { useMemo, useState } from 'react';
import { sortEntries } from '../../../store/history/entryOrder.js';
import { filterEntries } from '../../../store/history/entrySearch.js';

const NO_FILTERS = { query: '', site: null, quality: null };

/** Holds the search text, filters and sort order, and applies them to `entries`. */
export function useEntryQuery(entries) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sortOrder, setSortOrder] = useState('newest');
  // Sorting comes first, so that a keystroke only filters.
  const sortedEntries = useMemo(() => sortEntries(entries, sortOrder), [entries, sortOrder]);
  const matches = useMemo(() => filterEntries(sortedEntries, filters), [sortedEntries, filters]);

  return {
    matches,
    filters,
    sortOrder,
    setSortOrder,
    updateFilters: (patch) => setFilters((current) => ({ ...current, ...patch })),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
