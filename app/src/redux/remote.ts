import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { listBookings } from '@studio/core/bookings/api';
import type { Booking } from '@studio/core/bookings/model';
import type { Page } from '@studio/core/contract/paging';
import type { Problem } from '@studio/core/contract/problem';
import type { Client, Request } from '../api/client';
import { problemOf } from '../api/failure';
import { clientOf, type Link } from './link';

const baseQuery: BaseQueryFn<Request, unknown, Problem> = async (request, { extra }) => {
  try {
    return { data: (await clientOf(extra as Link).send(request)).data };
  } catch (error) {
    return { error: problemOf(error) };
  }
};

async function readBookings(
  client: Client,
  query: { from: string; to: string; cursor?: string },
): Promise<Booking[]> {
  const { items, nextCursor } = await client.call(listBookings, { query });
  return nextCursor ? [...items, ...(await readBookings(client, { ...query, cursor: nextCursor }))] : items;
}

/** Reads of what the copy does not hold. Those on screen are read again whenever the studio changes. */
export const remote = createApi({
  reducerPath: 'remote',
  baseQuery,
  tagTypes: ['studio'],
  endpoints: (build) => ({
    read: build.query<unknown, Request>({ query: (request) => request, providesTags: ['studio'] }),
    bookingsBetween: build.query<Booking[], { from: string; to: string }>({
      async queryFn(range, { extra }) {
        try {
          return { data: await readBookings(clientOf(extra as Link), range) };
        } catch (error) {
          return { error: problemOf(error) };
        }
      },
      providesTags: ['studio'],
    }),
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
