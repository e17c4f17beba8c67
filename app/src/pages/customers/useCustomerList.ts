import {
  filterTest,
  presenceByCustomer,
  type CustomerFilter,
  type Presence,
} from '@studio/core/search/browse';
import type { Query } from '@studio/core/search/query';
import { useMemo } from 'react';
import { useStudio, useTable } from '../../hooks/copy';
import { useDirectory, useSearch } from '../../hooks/search';
import { useNow } from '../../hooks/useNow';
import { browseItems, resultItems, type ListItem } from './listItems';

export type CustomerList = {
  items: ListItem[];
  query: Query;
  settled: boolean;
  presence: ReadonlyMap<string, Presence>;
  now: number;
  /** How many customers pass the filter. */
  filtered: number;
};

/** The rows to show. A search looks through every customer, whatever the filter. */
export function useCustomerList(typed: string, filter: CustomerFilter): CustomerList {
  const directory = useDirectory();
  const bookings = useTable('bookings');
  const { timezone } = useStudio();
  const now = useNow();
  const { query, matches, similar, settled } = useSearch(directory, typed);

  const presence = useMemo(() => presenceByCustomer(bookings.values(), now), [bookings, now]);
  const entries = useMemo(
    () => (filter === 'all' ? directory : directory.filter(filterTest(filter, presence, now, timezone))),
    [directory, filter, presence, now, timezone],
  );
  const browsed = useMemo(() => browseItems(entries), [entries]);
  const results = useMemo(() => resultItems(matches, similar), [matches, similar]);
  return {
    items: query.text === '' ? browsed : results,
    query,
    settled,
    presence,
    now,
    filtered: entries.length,
  };
}
