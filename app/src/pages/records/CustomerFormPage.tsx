import { badInput } from '@studio/core/contract/problem';
import { customerFields } from '@studio/core/customers/api';
import { defaultChannel, type Customer } from '@studio/core/customers/model';
import { formatPhone, readPhone, requirePhone } from '@studio/core/customers/phones';
import { placeTyped } from '@studio/core/customers/typed';
import { PLATE_TAKEN, vehicleFields } from '@studio/core/vehicles/api';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Choice } from '../../components/Choice';
import { Field } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { SwitchRow } from '../../components/SwitchRow';
import { useRow, useStudio } from '../../hooks/copy';
import { useNav, type PageProps } from '../../hooks/navigation';
import { useAppDispatch } from '../../hooks/store';
import { useForm } from '../../hooks/useForm';
import { newId } from '../../infrastructure/ids';
import { addCustomer, addVehicle, editCustomer } from './edits';
import { usePlateLookup } from './hooks';
import { MakeField } from './MakeField';
import { MissingRecord } from './MissingRecord';
import { PlateField } from './PlateField';
import { SameContact } from './SameContact';

const CHANNELS = [
  { value: 'sms', label: 'Text message' },
  { value: 'email', label: 'Email' },
] as const;

const withFirstVehicle = customerFields.extend({
  plate: z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(vehicleFields.shape.plate.optional()),
  make: vehicleFields.shape.make,
  model: vehicleFields.shape.model,
});

/** A merge can leave a note longer than may be typed. Untouched, it must not stop other edits. */
const schemaFor = (customer: Customer | undefined) =>
  withFirstVehicle.extend({
    notes: z.preprocess(
      (notes) => (notes === customer?.notes ? undefined : notes),
      customerFields.shape.notes,
    ),
  });

function CustomerForm({ customer, typed }: { customer?: Customer; typed?: string }): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const studio = useStudio();
  const [id] = useState(() => customer?.id ?? newId());
  const holderOf = usePlateLookup();
  const form = useForm({
    initial: {
      ...placeTyped(typed),
      ...(customer && {
        name: customer.name,
        phone: formatPhone(customer.phone ?? ''),
        email: customer.email ?? '',
      }),
      make: '',
      model: '',
      preferredChannel: customer?.preferredChannel,
      marketingConsent: customer?.marketingConsent ?? false,
      notes: customer?.notes ?? '',
    },
    schema: schemaFor(customer),
    async onSubmit({ plate, make, model, ...details }) {
      const fields = { ...details, phone: requirePhone(details.phone, studio.country) };
      if (customer) {
        await dispatch(editCustomer(customer, fields));
        return nav.goBack();
      }
      if (plate && holderOf(plate)) throw badInput({ plate: PLATE_TAKEN });
      if (!plate && (make || model)) throw badInput({ plate: 'Enter the plate' });
      await dispatch(addCustomer(id, studio.id, fields));
      if (plate) await dispatch(addVehicle(id, { plate, make, model }));
      nav.replace('Customer', { customerId: id });
    },
  });
  const { phone, email, plate, preferredChannel = defaultChannel(form.values) } = form.values;

  return (
    <FormScreen title={customer ? 'Edit customer' : 'New customer'} saveLabel="Save customer" form={form}>
      <Field label="Name" autoCapitalize="words" autoCorrect={false} {...form.bind('name')} />
      <Field label="Phone" inputMode="tel" {...form.bind('phone')} />
      <SameContact field="phone" value={readPhone(phone, studio.country)} exceptId={id} />
      <Field
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bind('email')}
      />
      <SameContact field="email" value={email.trim().toLowerCase()} exceptId={id} />
      {!customer && (
        <>
          <PlateField holder={form.busy ? undefined : holderOf(plate)} {...form.bind('plate')} />
          <MakeField {...form.bind('make')} />
          <Field label="Model" autoCapitalize="words" autoCorrect={false} {...form.bind('model')} />
        </>
      )}
      <Choice
        label="Preferred channel"
        options={CHANNELS}
        {...form.bind('preferredChannel')}
        value={preferredChannel}
      />
      <SwitchRow
        label="Marketing consent"
        detail="Only if the customer agreed"
        {...form.bind('marketingConsent')}
      />
      <Field label="Pinned note" multiline {...form.bind('notes')} />
    </FormScreen>
  );
}

export function CustomerFormPage({ route }: PageProps<'CustomerForm'>): ReactElement {
  const { customerId, typed } = route.params;
  // As it was when the form opened, so that a colleague's edit or merge meanwhile does no harm.
  const [customer] = useState(useRow('customers', customerId));
  if (customerId && !customer) return <MissingRecord title="Edit customer" />;
  return <CustomerForm customer={customer} typed={typed} />;
}
