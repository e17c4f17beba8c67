import { createService, serviceFields, updateService } from '@studio/core/services/api';
import { formatDuration } from '@studio/core/time';
import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useRow, useStudio } from '../../../hooks/copy';
import { useNav, type PageProps } from '../../../hooks/navigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useForm } from '../../../hooks/useForm';
import { newId } from '../../../infrastructure/ids';
import { selectServices } from '../../../redux/copy/selectors';
import { submit } from '../../../redux/writes';

export function ServiceFormPage({ route }: PageProps<'ServiceForm'>): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const { currency } = useStudio();
  const service = useRow('services', route.params.serviceId);
  const usualVatRate = useAppSelector(selectServices)[0]?.vatRate;
  const [id] = useState(() => service?.id ?? newId());
  const form = useForm({
    initial: {
      name: service?.name ?? '',
      durationMin: String(service?.durationMin ?? ''),
      price: service?.price ?? '',
      vatRate: service?.vatRate ?? usualVatRate ?? '',
      active: service?.active ?? true,
    },
    schema: serviceFields,
    async onSubmit(body) {
      if (service) await dispatch(submit(updateService, { params: { id }, body }));
      else await dispatch(submit(createService, { body: { ...body, id } }));
      nav.goBack();
    },
  });
  const minutes = serviceFields.shape.durationMin.safeParse(form.values.durationMin).data;
  return (
    <FormScreen
      title={service ? 'Edit service' : 'New service'}
      subtitle={service && 'Existing bookings do not change'}
      form={form}
    >
      <Card>
        <Field label="Name" placeholder="Premium wash" {...form.bind('name')} />
        <Field
          label="Duration in minutes"
          hint={minutes ? `Holds a station for ${formatDuration(minutes)}.` : undefined}
          inputMode="numeric"
          {...form.bind('durationMin')}
        />
        <Field
          label="Price"
          hint={`In ${currency}, including VAT.`}
          inputMode="decimal"
          {...form.bind('price')}
        />
        <Field label="VAT %" inputMode="decimal" {...form.bind('vatRate')} />
      </Card>
      {service && (
        <SwitchRow
          label="Active"
          detail="An inactive service cannot be added to a booking."
          {...form.bind('active')}
        />
      )}
    </FormScreen>
  );
}
