import type { Booking } from '@studio/core/bookings/model';
import { badInput, fieldMessages, ruleRefuses } from '@studio/core/contract/problem';
import { cancelFollowing, repeatBooking } from '@studio/core/planning/api';
import { cancellableFrom, planRepeat, repeatRuleFrom } from '@studio/core/planning/repeat';
import { dayOf, formatDay, toIso } from '@studio/core/time';
import { changeBooking, insertBooking } from '../bookings/store';
import { requireRow } from '../database/rows';
import type { Api } from '../http/api';
import { occupantsFrom, requireActiveStation } from './stations';

export function addSeriesRoutes(api: Api): void {
  api.route(repeatBooking, async (scope, { params, body }) => {
    const { tx } = scope;
    const booking = await requireRow(tx, 'bookings', params.id);
    const { timezone: zone } = await scope.studio();
    const rule = repeatRuleFrom(dayOf(Date.parse(booking.start), zone)).safeParse({ skip: [], ...body });
    if (!rule.success) throw badInput(fieldMessages(rule.error.issues));
    await requireRow(tx, 'vehicles', booking.vehicleId);
    await requireActiveStation(tx, booking.stationId);

    const calendar = { zone, now: Date.now(), occupants: await occupantsFrom(tx, booking) };
    const dates = planRepeat(booking, rule.data, calendar).filter(({ day }) => !rule.data.skip.includes(day));
    if (dates.length === 0) throw badInput({ until: 'There is no date to book before this day' });
    const days = dates.filter(({ clash }) => clash).map(({ day }) => day);
    if (days.length > 0) {
      const listed = days.map((day) => formatDay(day)).join(', ');
      throw ruleRefuses('repeat_clashes', `The station is busy on ${listed}`, { days });
    }

    const seriesId = booking.seriesId ?? booking.id;
    await changeBooking(scope, booking, { seriesId });
    const { customerId, vehicleId, stationId, services, extensionMin, total, notes } = booking;
    const shared = { customerId, vehicleId, stationId, services, extensionMin, total, notes, seriesId };
    const items: Booking[] = [];
    for (const { start, end } of dates)
      items.push(await insertBooking(scope, { ...shared, start: toIso(start), end: toIso(end) }));
    return { items };
  });

  api.route(cancelFollowing, async (scope, { params }) => {
    const booking = await requireRow(scope.tx, 'bookings', params.id);
    if (!booking.seriesId) throw ruleRefuses('not_repeated', 'This booking is not part of a series');
    const later = await scope.tx
      .selectFrom('bookings')
      .selectAll()
      .where('seriesId', '=', booking.seriesId)
      .where('start', '>=', booking.start)
      .where('deletedAt', 'is', null)
      .execute();
    const items: Booking[] = [];
    for (const each of cancellableFrom(booking, later))
      items.push(await changeBooking(scope, each, { status: 'cancelled' }));
    return { items };
  });
}
