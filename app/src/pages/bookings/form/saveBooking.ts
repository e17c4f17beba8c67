import { bookWalkIn, createBooking, STATION_BUSY, updateBooking } from '@studio/core/bookings/api';
import { findStationClash } from '@studio/core/bookings/clashes';
import type { bookingDraft } from '@studio/core/bookings/draft';
import type { Booking } from '@studio/core/bookings/model';
import { replanBooking } from '@studio/core/bookings/plan';
import { changesTo } from '@studio/core/contract/edits';
import { badInput, ruleRefuses } from '@studio/core/contract/problem';
import type { Hours } from '@studio/core/studios/hours';
import { spanOf } from '@studio/core/time';
import type { z } from 'zod';
import { Unreachable } from '../../../api/failure';
import { selectServices, selectTable } from '../../../redux/copy/selectors';
import type { Thunk } from '../../../redux/store';
import { queueEdit, submit } from '../../../redux/writes';

type Draft = z.output<typeof bookingDraft>;

/** The id is made on the phone, so that a retry after a lost answer finds the first attempt. */
export const saveNewBooking =
  (id: string, { car, ...terms }: Draft): Thunk<Promise<Booking>> =>
  async (dispatch) => {
    try {
      return await ('plate' in car
        ? dispatch(submit(bookWalkIn, { body: { id, ...car, ...terms } }))
        : dispatch(submit(createBooking, { body: { id, ...car, ...terms } })));
    } catch (error) {
      if (!(error instanceof Unreachable)) throw error;
      throw ruleRefuses(
        'unreachable',
        'New bookings need a connection. The form is kept: save again once online.',
      );
    }
  };

/** Queues the fields that differ from the booking as it was opened, unless the phone already knows of a clash. */
export const saveEditedBooking =
  (opened: Booking, { car, prices = {}, ...terms }: Draft, hours: Hours): Thunk<Promise<Booking>> =>
  async (dispatch, getState) => {
    if ('plate' in car) throw badInput({ car: 'Choose a car on file' });
    const state = getState();
    const { id } = opened;
    const { stationId, notes, extensionMin = 0 } = terms;
    const plan = replanBooking(opened, { ...terms, extensionMin, prices }, selectServices(state));
    const diary = {
      bookings: [...selectTable.bookings(state).values()],
      blocks: [...selectTable.blocks(state).values()],
    };
    if (findStationClash({ id, stationId, ...spanOf(plan) }, diary, [], hours))
      throw ruleRefuses('station_busy', STATION_BUSY);

    const { set, was } = changesTo(
      { ...opened, serviceIds: opened.services.map((line) => line.serviceId) },
      { ...car, ...terms },
    );
    const shown = changesTo(opened, {
      ...car,
      ...plan,
      stationId,
      notes,
      plate: selectTable.vehicles(state).get(car.vehicleId)?.plate,
      customerName: selectTable.customers(state).get(car.customerId)?.name,
    }).set;
    if (Object.keys(shown).length > 0)
      await dispatch(
        queueEdit(
          updateBooking,
          { params: { id }, body: { ...set, prices, was } },
          { label: `Edit the booking of ${opened.plate}`, effects: [{ table: 'bookings', id, set: shown }] },
        ),
      );
    return { ...opened, ...plan };
  };
