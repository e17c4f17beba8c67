import { listBookings } from '@studio/core/bookings/api';
import { LIMITS } from '@studio/core/limits';
import type { Api } from '../http/api';
import { callerOf } from '../http/authenticate';
import { readCursor } from '../http/paging';
import { bookingPosition, pageStatement, sendBookingPage, type PageRow } from './jsonPage';
import { earliestStartOverlapping } from './stationTime';

const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const OVERLAPPING = pageStatement('"end" > $4 and start < $5', 'asc');

export function addBookingListRoute(api: Api): void {
  api.exchange(listBookings, async ({ query: { from, to, cursor, limit = LIMITS.page }, request, reply }) => {
    const after = readCursor(cursor, bookingPosition) ?? [
      earliestStartOverlapping(Date.parse(from)),
      FIRST_ID,
    ];
    const [page] = await api.services.db.readOnce<PageRow>(callerOf(request), OVERLAPPING, [
      ...after,
      limit,
      from,
      to,
    ]);
    return sendBookingPage(reply, page);
  });
}
