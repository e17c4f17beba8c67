import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { buildDirectory, type Directory } from '@studio/core/search/directory';
import { findMatches, type Match } from '@studio/core/search/match';
import { readQuery, type Query } from '@studio/core/search/query';
import { findSimilar } from '@studio/core/search/similar';
import { useEffect, useMemo, useState } from 'react';
import { selectTable } from '../redux/copy/selectors';
import { useAppSelector } from './store';

const TYPING_PAUSE_MS = 150;
/** With this many matches, nobody scrolls on to look for a typo. */
const PLENTY = 20;

const selectDirectory = createSelector(
  [selectTable.customers, selectTable.vehicles],
  (customers, vehicles) => buildDirectory(customers.values(), vehicles.values()),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

export const useDirectory = (): Directory => useAppSelector(selectDirectory);

export type SearchResult = {
  query: Query;
  matches: Match[];
  similar: Match[];
  /** False until typing has paused and `similar` is known. */
  settled: boolean;
};

/** Searches this phone's copy: matches on each keystroke, and typos once typing pauses. */
export function useSearch(directory: Directory, typed: string): SearchResult {
  const query = useMemo(() => readQuery(typed), [typed]);
  const matches = useMemo(() => findMatches(directory, query), [directory, query]);
  const [pausedAt, setPausedAt] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setPausedAt(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const settled = pausedAt === query;
  const similar = useMemo(
    () => (settled && matches.length < PLENTY ? findSimilar(directory, query, matches) : []),
    [settled, directory, query, matches],
  );
  return { query, matches, similar, settled };
}
