import { initialOf } from '@studio/core/search/browse';
import type { Directory } from '@studio/core/search/directory';
import { listed, type Match } from '@studio/core/search/match';
import { recentEntries } from '@studio/core/search/recent';

export type Heading = { kind: 'heading' | 'letter'; key: string; title: string };
export type ListItem = Heading | { kind: 'customer'; key: string; match: Match };

const RECENT_ROWS = 4;
/** A shorter list is taken in at a glance, and needs neither recent customers nor an index. */
export const LONG_LIST = 12;

const row = (match: Match): ListItem => ({ kind: 'customer', key: match.entry.customer.id, match });
const heading = (title: string): ListItem => ({ kind: 'heading', key: title, title });

export function resultItems(matches: Match[], similar: Match[]): ListItem[] {
  const section = (title: string, rows: Match[]): ListItem[] =>
    rows.length > 0 ? [heading(title), ...rows.map(row)] : [];
  return section('Matches', matches).concat(section('Similar', similar));
}

export function browseItems(entries: Directory): ListItem[] {
  const items: ListItem[] = [];
  if (entries.length >= LONG_LIST) {
    const recent = recentEntries(entries, RECENT_ROWS).map((entry) => row(listed(entry)));
    items.push(heading('Recent'), ...recent.map((item) => ({ ...item, key: `recent ${item.key}` })));
  }
  let letter = '';
  for (const entry of entries) {
    const initial = initialOf(entry);
    if (initial !== letter)
      items.push({ kind: 'letter', key: `letter ${entry.customer.id}`, title: initial });
    letter = initial;
    items.push(row(listed(entry)));
  }
  return items;
}
