import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Page } from '@studio/core/contract/paging';
import type { Problem } from '@studio/core/contract/problem';
import type { Request } from '../api/client';
import { problemOf } from '../api/failure';
import { clientOf, type Link } from './link';

const baseQuery: BaseQueryFn<Request, unknown, Problem> = async (request, { extra }) => {
  try {
    return { data: (await clientOf(extra as Link).send(request)).data };
  } catch (error) {
    return { error: problemOf(error) };
  }
};

/** Reads of what the copy does not hold. Those on screen are read again whenever the studio changes. */
export const remote = createApi({
  reducerPath: 'remote',
  baseQuery,
  tagTypes: ['studio'],
  endpoints: (build) => ({
    read: build.query<unknown, Request>({ query: (request) => request, providesTags: ['studio'] }),
    pages: build.infiniteQuery<Page<unknown>, Request, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (last) => last.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        ...queryArg,
        query: { ...(queryArg.query as object), cursor: pageParam || undefined },
      }),
      providesTags: ['studio'],
    }),
  }),
});
