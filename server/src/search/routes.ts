import type { Page, PageQuery } from '@studio/core/contract/paging';
import { LIMITS } from '@studio/core/limits';
import { listCustomers } from '@studio/core/search/api';
import type { Directory, Entry } from '@studio/core/search/directory';
import { findMatches } from '@studio/core/search/match';
import { readQuery } from '@studio/core/search/query';
import { findSimilar } from '@studio/core/search/similar';
import { z } from 'zod';
import type { Api } from '../http/api';
import { pageOfAll, readCursor, toPage } from '../http/paging';
import { createDirectories } from './directories';

function alphabetical(directory: Directory, { cursor, limit = LIMITS.page }: PageQuery): Page<Entry> {
  const after = readCursor(cursor, z.string()) ?? '';
  const start = directory.findIndex((entry) => entry.sortKey > after);
  return toPage(start < 0 ? [] : directory.slice(start, start + limit + 1), limit, (last) => last.sortKey);
}

/** An API caller cannot tell a guess from a match, so similar names are given only when nothing matches. */
function ranked(directory: Directory, typed: string): Entry[] {
  const query = readQuery(typed);
  const matches = findMatches(directory, query);
  return (matches.length > 0 ? matches : findSimilar(directory, query, [])).map((match) => match.entry);
}

export function addSearchRoutes(api: Api): void {
  const directoryOf = createDirectories();

  api.route(listCustomers, async (scope, { query: { q, ...paging } }) => {
    const directory = await directoryOf(scope);
    const page = q?.trim() ? pageOfAll(ranked(directory, q), paging) : alphabetical(directory, paging);
    return { ...page, items: page.items.map((entry) => entry.customer) };
  });
}
