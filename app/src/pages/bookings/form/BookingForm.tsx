import { findSameCar, findStationClash } from '@studio/core/bookings/clashes';
import { bookingDraft } from '@studio/core/bookings/draft';
import type { Booking } from '@studio/core/bookings/model';
import { formatMoney } from '@studio/core/money';
import { dayOf, formatDay, formatDuration, MINUTE, spanOf, spanOfDays } from '@studio/core/time';
import { joinParts } from '@studio/core/wording';
import { useRef, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/Choice';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { useSchedule } from '../../../hooks/bookings';
import { useRow, useStudio } from '../../../hooks/copy';
import { useNav } from '../../../hooks/navigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useForm } from '../../../hooks/useForm';
import { newId } from '../../../infrastructure/ids';
import { selectServices, selectStations } from '../../../redux/copy/selectors';
import { queueStatus } from '../detail/statusEdits';
import { Adjustments } from './Adjustments';
import { CarField } from './CarField';
import { ClashNotice } from './ClashNotice';
import { saveEditedBooking, saveNewBooking } from './saveBooking';
import { ServicesField } from './ServicesField';
import { StartField } from './StartField';
import { TimeWarnings } from './TimeWarnings';
import { previewPlan, type BookingValues } from './values';

/** How far ahead the phone itself looks for the next free slot. */
const LOOK_AHEAD_DAYS = 42;

type Props = { initial: BookingValues; booking?: Booking; customerId?: string };

export function BookingForm(props: Props): ReactElement {
  // As opened: a colleague's change meanwhile must neither reset the form nor count as this user's edit.
  const [{ initial, booking, customerId }] = useState(props);
  const [id] = useState(() => booking?.id ?? newId());
  const nav = useNav();
  const dispatch = useAppDispatch();
  const studio = useStudio();
  const stations = useAppSelector(selectStations);
  const catalogue = useAppSelector(selectServices);
  const zone = studio.timezone;

  const startsAtOnce = useRef(false);

  const form = useForm({
    initial,
    schema: bookingDraft,
    async onSubmit(draft) {
      const saved = await dispatch(
        booking ? saveEditedBooking(booking, draft, studio) : saveNewBooking(id, draft),
      );
      if (startsAtOnce.current) await dispatch(queueStatus(saved, 'in_progress'));
      nav.popTo('Tabs', { screen: 'Calendar', params: { day: dayOf(Date.parse(saved.start), zone) } });
    },
  });
  const { car, stationId, start } = form.values;
  const vehicle = useRow('vehicles', car && 'vehicleId' in car ? car.vehicleId : undefined);
  const day = dayOf(Date.parse(start), zone);
  const diary = useSchedule(spanOfDays(day, LOOK_AHEAD_DAYS, zone));

  const plan = previewPlan(form.values, catalogue, booking);
  const wanted = plan && { id, stationId, ...spanOf(plan) };
  const clash = wanted && findStationClash(wanted, diary, stations, studio);
  const clashNotice = clash && <ClashNotice clash={clash} start={start} onChange={form.set} />;
  // A refused save moves the ways out next to the button that was just pressed.
  const refusedAsBusy = clash !== undefined && form.problem?.code === 'station_busy';

  const save = (andStart: boolean) => (): void => {
    startsAtOnce.current = andStart;
    form.submit();
  };
  const walkIn = car !== null && 'plate' in car;

  return (
    <FormScreen
      title={booking ? 'Edit booking' : 'New booking'}
      subtitle={joinParts(formatDay(day), stations.find((station) => station.id === stationId)?.name)}
      form={{ ...form, submit: save(false), error: refusedAsBusy ? undefined : form.error }}
      footer={
        refusedAsBusy
          ? clashNotice
          : walkIn && (
              <Button kind="secondary" label="Save and start" disabled={form.busy} onPress={save(true)} />
            )
      }
      saveLabel="Save booking"
      summary={
        plan &&
        wanted &&
        joinParts(formatDuration((wanted.end - wanted.start) / MINUTE), formatMoney(plan.total))
      }
    >
      <CarField
        {...form.bind('car')}
        error={form.errorAt('car') ?? form.errorAt('vehicleId')}
        customerId={customerId}
        allowWalkIn={!booking}
      />
      <ServicesField
        form={form}
        catalogue={catalogue}
        booked={booking?.services ?? []}
        lastTime={vehicle?.lastServiceIds ?? []}
      />
      <Choice
        label="Station"
        options={stations
          .filter(({ active }) => active)
          .map((station) => ({ value: station.id, label: station.name }))}
        {...form.bind('stationId')}
      />
      <StartField {...form.bind('start')} end={plan?.end} />
      {!refusedAsBusy && clashNotice}
      {wanted && <TimeWarnings wanted={wanted} sameCar={vehicle && findSameCar(wanted, vehicle.id, diary)} />}
      <Adjustments form={form} lines={plan?.services ?? []} />
      <Field label="Notes" multiline {...form.bind('notes')} />
    </FormScreen>
  );
}
