import { skipToken } from '@reduxjs/toolkit/query';
import type { AnswerOf, Endpoint, InputOf } from '@studio/core/contract/endpoint';
import type { Page } from '@studio/core/contract/paging';
import type { Problem } from '@studio/core/contract/problem';
import { useMemo } from 'react';
import { requestFor } from '../api/client';
import { remote } from '../redux/remote';

/** Neither `data` nor `problem` means loading. Both mean that a refresh failed. */
export type Remote<Data> = { data: Data | undefined; problem: Problem | undefined; retry: () => void };
export type RemotePages<Item> = Remote<Item[]> & { loadMore: (() => void) | undefined };

type ItemOf<E extends Endpoint> = AnswerOf<E> extends Page<infer Item> ? Item : never;

/** Reads from the server, and again whenever the studio changes. A null input reads nothing. */
export function useRemote<E extends Endpoint>(endpoint: E, input: InputOf<E> | null): Remote<AnswerOf<E>> {
  const { currentData, error, refetch } = remote.useReadQuery(
    input ? requestFor(endpoint, input) : skipToken,
  );
  const problem = error as Problem | undefined;
  return {
    data: problem?.code === 'not_found' ? undefined : (currentData as AnswerOf<E> | undefined),
    problem,
    retry: () => void refetch(),
  };
}

/** As `useRemote`, for a paged list. `loadMore` is undefined on the last page. */
export function useRemotePages<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
): RemotePages<ItemOf<E>> {
  const { currentData, error, refetch, hasNextPage, fetchNextPage } = remote.usePagesInfiniteQuery(
    input ? requestFor(endpoint, input) : skipToken,
  );
  const data = useMemo(() => currentData?.pages.flatMap((page) => page.items as ItemOf<E>[]), [currentData]);
  return {
    data,
    problem: error as Problem | undefined,
    retry: () => void refetch(),
    loadMore: hasNextPage ? () => void fetchNextPage() : undefined,
  };
}
