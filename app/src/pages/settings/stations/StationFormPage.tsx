import { createStation, stationFields, updateStation } from '@studio/core/stations/api';
import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useRow } from '../../../hooks/copy';
import { useNav, type PageProps } from '../../../hooks/navigation';
import { useAppDispatch } from '../../../hooks/store';
import { useForm } from '../../../hooks/useForm';
import { newId } from '../../../infrastructure/ids';
import { submit } from '../../../redux/writes';

export function StationFormPage({ route }: PageProps<'StationForm'>): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const station = useRow('stations', route.params.stationId);
  const [id] = useState(() => station?.id ?? newId());
  const form = useForm({
    initial: { name: station?.name ?? '', active: station?.active ?? true },
    schema: stationFields,
    async onSubmit(body) {
      if (station) await dispatch(submit(updateStation, { params: { id }, body }));
      else await dispatch(submit(createStation, { body: { ...body, id } }));
      nav.goBack();
    },
  });
  return (
    <FormScreen title={station ? 'Edit station' : 'New station'} form={form}>
      <Card>
        <Field label="Name" placeholder="Wash bay 1" onSubmitEditing={form.submit} {...form.bind('name')} />
      </Card>
      {station && (
        <SwitchRow
          label="Active"
          detail="An inactive station takes no bookings. Its past days stay."
          {...form.bind('active')}
        />
      )}
    </FormScreen>
  );
}
