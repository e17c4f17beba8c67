import type { BookedCar } from '@studio/core/bookings/draft';
import { badInput } from '@studio/core/contract/problem';
import { createCustomer, customerFields } from '@studio/core/customers/api';
import type { Customer } from '@studio/core/customers/model';
import { readPhone } from '@studio/core/customers/phones';
import { createVehicle, vehicleFields } from '@studio/core/vehicles/api';
import { normalisePlate } from '@studio/core/vehicles/plates';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { Txt } from '../../../components/Txt';
import { useStudio, useTable } from '../../../hooks/copy';
import { useAppDispatch } from '../../../hooks/store';
import { useForm } from '../../../hooks/useForm';
import { newId } from '../../../infrastructure/ids';
import { submit } from '../../../redux/writes';

const schema = vehicleFields
  .pick({ plate: true, make: true, model: true })
  .extend(customerFields.pick({ name: true, phone: true }).shape);

/** The field that a search which found nobody most likely belongs in. */
function fieldFor(typed: string): 'phone' | 'plate' | 'name' {
  if (/^[+\d\s()-]{7,}$/.test(typed)) return 'phone';
  return /\d/.test(typed) ? 'plate' : 'name';
}

type Props = {
  firstOwner: Customer | undefined;
  typed: string;
  allowWalkIn: boolean;
  onPick: (car: BookedCar) => void;
};

export function NewCarForm({ firstOwner, typed, allowWalkIn, onPick }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { country } = useStudio();
  const customers = useTable('customers');
  const vehicles = useTable('vehicles');
  const [owner, setOwner] = useState(firstOwner);
  const [ids] = useState(() => ({ customer: newId(), vehicle: newId() }));
  const withPlate = (plate: string) =>
    [...vehicles.values()].find((vehicle) => vehicle.plate === plate && vehicle.id !== ids.vehicle);

  const form = useForm({
    initial: {
      plate: '',
      make: '',
      model: '',
      phone: '',
      name: '',
      [fieldFor(typed)]: typed,
      ...(owner && { name: owner.name }),
    },
    schema,
    async onSubmit({ name, phone, ...car }) {
      if (withPlate(car.plate)) throw badInput({ plate: 'A vehicle with this plate exists already' });
      const customer =
        owner ?? (await dispatch(submit(createCustomer, { body: { id: ids.customer, name, phone } })));
      const vehicle = await dispatch(
        submit(createVehicle, { body: { ...car, id: ids.vehicle, customerId: customer.id } }),
      );
      onPick({ customerId: vehicle.customerId, vehicleId: vehicle.id });
    },
  });

  const plate = vehicleFields.shape.plate.safeParse(form.values.plate).data;
  const known = withPlate(normalisePlate(form.values.plate));
  const phone = readPhone(form.values.phone, country);
  const samePhone =
    phone &&
    [...customers.values()].find((customer) => customer.phone === phone && customer.id !== ids.customer);

  function adopt(customer: Customer): void {
    setOwner(customer);
    form.set({ name: customer.name });
  }

  return (
    <>
      {owner && <Txt kind="strong">New vehicle for {owner.name}</Txt>}
      <Field label="Plate" autoCapitalize="characters" autoCorrect={false} {...form.bind('plate')} />
      {known && (
        <Notice text={`${known.plate} belongs to ${customers.get(known.customerId)?.name ?? 'a customer'}.`}>
          <Chip
            label="Book that car"
            onPress={() => onPick({ customerId: known.customerId, vehicleId: known.id })}
          />
        </Notice>
      )}
      {allowWalkIn && !owner && !known && (
        <Button
          kind="secondary"
          label="Walk-in: plate only"
          disabled={!plate}
          onPress={() => plate && onPick({ plate })}
        />
      )}
      {!owner && (
        <>
          <Field label="Customer name" autoCapitalize="words" {...form.bind('name')} />
          <Field label="Phone" inputMode="tel" {...form.bind('phone')} />
          {samePhone ? (
            <Notice text={`${samePhone.name} has this phone.`}>
              <Chip label={`Add the car to ${samePhone.name}`} onPress={() => adopt(samePhone)} />
            </Notice>
          ) : null}
        </>
      )}
      <Field label="Make" autoCapitalize="words" {...form.bind('make')} />
      <Field label="Model" autoCapitalize="words" {...form.bind('model')} />
      {form.error ? <Notice tone="danger" text={form.error} /> : null}
      <Button
        label={owner ? 'Add vehicle' : 'Add customer and vehicle'}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
