import { useDeferredValue } from 'react';
import { searchRecords } from '../domain/search.js';

/** Filters `records` without delaying the keystroke that changed `query`. */
export function useSearch(records, query) {
  return searchRecords(records, useDeferredValue(query));
}
