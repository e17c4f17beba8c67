import { studioSettings, updateStudio } from '@studio/core/studios/api';
import { useState, type ReactElement } from 'react';
import { FormScreen } from '../../components/FormScreen';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { toast } from '../../components/toast';
import { useMe, useStudio } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { useAppDispatch } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { submit } from '../../redux/writes';
import { ClosedDays } from './ClosedDays';
import { USUAL_DAY, WeekdayHours } from './WeekdayHours';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const USUAL_WEEK = WEEKDAYS.map((_name, index) => (index < 5 ? USUAL_DAY : null));
const hoursSchema = studioSettings.pick({ openingHours: true, closedDays: true });

export function OpeningHoursPage(): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const isAdmin = useMe().role === 'admin';
  const { openingHours, closedDays, timezone } = useStudio();
  const [initial] = useState({ openingHours, closedDays });
  const form = useForm({
    initial,
    schema: hoursSchema,
    async onSubmit(body) {
      await dispatch(submit(updateStudio, { body }));
      toast('Opening hours saved');
      nav.goBack();
    },
  });
  const week = form.values.openingHours;

  if (!isAdmin) {
    return (
      <Screen title="Opening hours" width="form">
        <Notice tone="neutral" text="Ask your studio administrator to change the opening hours." />
      </Screen>
    );
  }

  return (
    <FormScreen title="Opening hours" subtitle={`Times in ${timezone}`} form={form}>
      <SwitchRow
        label="Set opening hours"
        detail="Free times are offered only inside them. Booking outside them gives a warning."
        value={week !== null}
        onChange={(on) => form.set({ openingHours: on ? (openingHours ?? USUAL_WEEK) : null })}
      />
      {week && (
        <Group>
          {WEEKDAYS.map((name, index) => (
            <WeekdayHours
              key={name}
              name={name}
              value={week[index] ?? null}
              error={form.errorAt(`openingHours.${index}.close`)}
              onChange={(hours) =>
                form.set({ openingHours: week.map((old, at) => (at === index ? hours : old)) })
              }
            />
          ))}
        </Group>
      )}
      {form.errorAt('openingHours') ? <Notice tone="danger" text={form.errorAt('openingHours')} /> : null}
      <ClosedDays {...form.bind('closedDays')} />
    </FormScreen>
  );
}
