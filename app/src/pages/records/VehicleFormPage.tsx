import { badInput } from '@studio/core/contract/problem';
import { PLATE_TAKEN, vehicleFields } from '@studio/core/vehicles/api';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { useRow } from '../../hooks/copy';
import { useNav, type PageProps } from '../../hooks/navigation';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { addVehicle, editVehicle } from './edits';
import { usePlateLookup, useTransfer } from './hooks';
import { MakeField } from './MakeField';
import { PlateField } from './PlateField';

export function VehicleFormPage({ route }: PageProps<'VehicleForm'>): ReactElement {
  const { customerId, vehicleId } = route.params;
  const nav = useNav();
  const dispatch = useAppDispatch();
  const owner = useRow('customers', customerId);
  // As it was when the form opened, so that a colleague's edit meanwhile is not undone.
  const [vehicle] = useState(useRow('vehicles', vehicleId));
  const holderOf = usePlateLookup(vehicleId);
  const transfer = useTransfer();
  const transferring = useAction();
  const form = useForm({
    initial: {
      plate: vehicle?.plate ?? '',
      make: vehicle?.make ?? '',
      model: vehicle?.model ?? '',
      year: String(vehicle?.year ?? ''),
      colour: vehicle?.colour ?? '',
      vin: vehicle?.vin ?? '',
      notes: vehicle?.notes ?? '',
    },
    schema: vehicleFields,
    async onSubmit(fields) {
      if (holderOf(fields.plate)) throw badInput({ plate: PLATE_TAKEN });
      await dispatch(vehicle ? editVehicle(vehicle, fields) : addVehicle(customerId, fields));
      nav.goBack();
    },
  });
  const holder = form.busy ? undefined : holderOf(form.values.plate);

  return (
    <FormScreen
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      subtitle={owner?.name}
      saveLabel="Save vehicle"
      form={{ ...form, busy: form.busy || transferring.busy }}
    >
      <PlateField holder={holder} {...form.bind('plate')}>
        {holder && owner && !vehicle && holder.customerId !== owner.id && (
          <Chip
            label="Transfer here"
            onPress={() => transferring.run(async () => (await transfer(holder, owner)) && nav.goBack())}
          />
        )}
      </PlateField>
      <MakeField {...form.bind('make')} />
      <Field label="Model" autoCapitalize="words" autoCorrect={false} {...form.bind('model')} />
      <Field label="Year" inputMode="numeric" {...form.bind('year')} />
      <Field label="Colour" {...form.bind('colour')} />
      <Field label="VIN" autoCapitalize="characters" autoCorrect={false} {...form.bind('vin')} />
      <Field label="Pinned note" multiline {...form.bind('notes')} />
    </FormScreen>
  );
}
