import { studioProfile, studioSettings, updateStudio } from '@studio/core/studios/api';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { useStudio } from '../../../hooks/copy';
import { useNav } from '../../../hooks/navigation';
import { useAppDispatch } from '../../../hooks/store';
import { useForm } from '../../../hooks/useForm';
import { submit } from '../../../redux/writes';
import { LogoCard } from './LogoCard';

const schema = studioProfile.extend({ qrBaseUrl: studioSettings.shape.qrBaseUrl });

export function StudioProfilePage(): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const { name, timezone, currency, country, qrBaseUrl } = useStudio();
  const form = useForm({
    initial: { name, timezone, currency, country, qrBaseUrl: qrBaseUrl ?? '' },
    schema,
    async onSubmit(body) {
      await dispatch(submit(updateStudio, { body }));
      nav.goBack();
    },
  });
  return (
    <FormScreen title="Studio profile" form={form}>
      <LogoCard />
      <Card>
        <Field label="Name" autoCapitalize="words" {...form.bind('name')} />
        <Field
          label="Time zone"
          hint="The calendar shows this zone’s time on every phone."
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bind('timezone')}
        />
        <Field
          label="Currency"
          hint="Changing it does not convert prices."
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={3}
          {...form.bind('currency')}
        />
        <Field
          label="Country"
          hint="For phone numbers typed without a + prefix."
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={2}
          {...form.bind('country')}
        />
        <Field
          label="Public address"
          hint="Where links point. Leave it empty to use the server’s own."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bind('qrBaseUrl')}
        />
      </Card>
    </FormScreen>
  );
}
