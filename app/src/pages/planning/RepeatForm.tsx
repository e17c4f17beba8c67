import type { Booking } from '@studio/core/bookings/model';
import { repeatBooking } from '@studio/core/planning/api';
import { lastRepeatDay, planRepeat, repeatRuleFrom } from '@studio/core/planning/repeat';
import { fitsOpeningHours } from '@studio/core/studios/hours';
import { addMonths, dayOf, formatDay, formatTime, type Day } from '@studio/core/time';
import { countOf, joinParts } from '@studio/core/wording';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Choice } from '../../components/Choice';
import { DateField } from '../../components/DateField';
import { FormScreen } from '../../components/FormScreen';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { toast } from '../../components/toast';
import { useStudio } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { useAppDispatch } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import { submit } from '../../redux/writes';
import { useOccupants } from './useOccupants';

const INTERVALS = [1, 2, 3, 4, 6, 8, 12, 26].map((value) => ({ value, label: countOf(value, 'week') }));
const FULL_DATE = 'ddd D MMM YYYY';

export function RepeatForm({ booking }: { booking: Booking }): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const studio = useStudio();
  const zone = studio.timezone;
  const calendar = { zone, now: useNow(), occupants: useOccupants() };
  const first = dayOf(Date.parse(booking.start), zone);
  const schema = repeatRuleFrom(first);

  const form = useForm({
    initial: { everyWeeks: 2, until: addMonths(first, 3), skip: [] as Day[] },
    schema,
    async onSubmit(rule) {
      const skip = planRepeat(booking, rule, calendar)
        .filter(({ day, clash }) => clash ?? rule.skip.includes(day))
        .map(({ day }) => day);
      const { items } = await dispatch(
        submit(repeatBooking, { params: { id: booking.id }, body: { ...rule, skip } }),
      );
      toast(`${countOf(items.length, 'booking')} added`);
      nav.goBack();
    },
  });

  const { skip } = form.values;
  const rule = schema.safeParse(form.values).data;
  const dates = rule ? planRepeat(booking, rule, calendar) : [];
  const clashing = dates.filter(({ clash }) => clash);
  const booked = dates.filter(({ day, clash }) => !clash && !skip.includes(day));

  return (
    <FormScreen
      title="Repeat"
      subtitle={joinParts(booking.plate, formatTime(Date.parse(booking.start), zone, 'dddd[s at] HH:mm'))}
      form={form}
      saveLabel="Book these dates"
      summary={countOf(booked.length, 'booking')}
    >
      <Choice label="Every" options={INTERVALS} {...form.bind('everyWeeks')} />
      <DateField mode="date" label="Until" {...form.bind('until')} />
      {dates.length === 0 && (
        <Notice
          tone="neutral"
          text={`No dates. Choose a last day up to ${formatDay(lastRepeatDay(first), FULL_DATE)}.`}
        />
      )}
      {clashing.length > 0 && (
        <Notice
          title={`${countOf(clashing.length, 'date')} will be skipped`}
          text={`The station is busy on ${clashing.map(({ day }) => formatDay(day)).join(', ')}.`}
        />
      )}
      {dates.length > 0 && (
        <Section title="Dates">
          <Group>
            {dates.map(({ day, clash, ...span }) =>
              clash ? (
                <ListRow
                  key={day}
                  title={formatDay(day, FULL_DATE)}
                  detail={`Taken by ${clash}`}
                  trailing={<Badge label="Skipped" tone="warning" />}
                />
              ) : (
                <SwitchRow
                  key={day}
                  label={formatDay(day, FULL_DATE)}
                  detail={fitsOpeningHours(span, studio) ? undefined : 'Outside opening hours'}
                  value={!skip.includes(day)}
                  onChange={(on) =>
                    form.set({ skip: on ? skip.filter((other) => other !== day) : [...skip, day] })
                  }
                />
              ),
            )}
          </Group>
        </Section>
      )}
    </FormScreen>
  );
}
