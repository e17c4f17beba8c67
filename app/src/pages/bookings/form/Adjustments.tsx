import type { BookingService } from '@studio/core/bookings/model';
import { LIMITS } from '@studio/core/limits';
import { formatDuration } from '@studio/core/time';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import type { Form } from '../../../hooks/useForm';
import type { BookingValues } from './values';

type Props = { form: Form<BookingValues>; lines: readonly BookingService[] };

/** Price overrides and extra time, folded away because most bookings need neither. */
export function Adjustments({ form, lines }: Props): ReactElement {
  const { prices, extensionMin } = form.values;
  const [open, setOpen] = useState(extensionMin !== '0');
  if (!open) return <Button kind="link" label="Change price or add time" onPress={() => setOpen(true)} />;

  const setPrice = (serviceId: string, typed: string): void =>
    form.set({
      prices: Object.fromEntries(
        Object.entries({ ...prices, [serviceId]: typed }).filter(([, price]) => price !== ''),
      ),
    });

  return (
    <Card>
      {lines.map(({ serviceId, name, priceAtBooking }) => (
        <Field
          key={serviceId}
          label={`Price of ${name}`}
          inputMode="decimal"
          placeholder={priceAtBooking}
          value={prices[serviceId] ?? ''}
          onChange={(typed) => setPrice(serviceId, typed)}
          error={form.errorAt(`prices.${serviceId}`)}
        />
      ))}
      <Field
        label="Extra minutes"
        inputMode="numeric"
        selectTextOnFocus
        hint={`Up to ${formatDuration(LIMITS.extensionMin)} on top of the services`}
        {...form.bind('extensionMin')}
      />
    </Card>
  );
}
