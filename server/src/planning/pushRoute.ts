import { isDeepStrictEqual } from 'node:util';
import { STATION_BUSY } from '@studio/core/bookings/api';
import { isOpen, STATUS_LABEL } from '@studio/core/bookings/status';
import { badInput, ruleRefuses } from '@studio/core/contract/problem';
import { extendAndPush } from '@studio/core/planning/api';
import { planPush, roomToExtend } from '@studio/core/planning/push';
import { toIso } from '@studio/core/time';
import { sql } from 'kysely';
import { changeBooking } from '../bookings/store';
import { requireRow } from '../database/rows';
import type { Api } from '../http/api';
import { occupantsFrom } from './stations';

export function addPushRoute(api: Api): void {
  api.route(extendAndPush, async (scope, { params, body: { extensionMin, moves: agreed } }) => {
    const { tx } = scope;
    const booking = await requireRow(tx, 'bookings', params.id);
    if (!isOpen(booking.status))
      throw ruleRefuses('booking_closed', `${STATUS_LABEL[booking.status]} bookings cannot be changed`);
    const minutes = extensionMin - booking.extensionMin;
    if (minutes === 0) return { items: [booking] };
    if (minutes < 0) throw badInput({ extensionMin: 'This booking is already extended by more than that' });
    if (minutes > roomToExtend(booking))
      throw badInput({ extensionMin: 'A booking can be at most 14 days long' });

    const plan = planPush(booking, minutes, await occupantsFrom(tx, booking));
    if (plan.obstacle) throw ruleRefuses('station_busy', STATION_BUSY);
    const moves = plan.moves.map(({ occupant, start }) => ({ id: occupant.id, start: toIso(start) }));
    if (!isDeepStrictEqual(moves, agreed))
      throw ruleRefuses('plan_changed', 'The calendar changed meanwhile. Check the new times.', { moves });

    // The bookings overlap until the last one has moved.
    await sql`set constraints no_overlap deferred`.execute(tx);
    const items = [await changeBooking(scope, booking, { extensionMin, end: toIso(plan.end) })];
    for (const { occupant, start, end } of plan.moves) {
      const pushed = await requireRow(tx, 'bookings', occupant.id);
      items.push(await changeBooking(scope, pushed, { start: toIso(start), end: toIso(end) }));
    }
    await sql`set constraints no_overlap immediate`.execute(tx);
    return { items };
  });
}
