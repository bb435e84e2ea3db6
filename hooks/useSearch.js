import { useDeferredValue, useMemo } from 'react';
import { searchRecords } from '../domain/search.js';

/** Filters `records` without delaying the keystroke that changed `query`. */
export function useSearch(records, query) {
  const deferredQuery = useDeferredValue(query);
  return useMemo(() => searchRecords(records, deferredQuery), [records, deferredQuery]);
}
