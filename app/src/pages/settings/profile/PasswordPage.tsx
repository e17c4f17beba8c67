import { changePassword } from '@studio/core/auth/api';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { toast } from '../../../components/toast';
import { useNav } from '../../../hooks/navigation';
import { useAppDispatch } from '../../../hooks/store';
import { useForm } from '../../../hooks/useForm';
import { submit } from '../../../redux/writes';

const schema = changePassword.body
  .extend({ repeated: z.string() })
  .refine(({ password, repeated }) => password === repeated, {
    path: ['repeated'],
    message: 'The two passwords differ',
  });

const SECRET = { secureTextEntry: true, autoCapitalize: 'none' } as const;

export function PasswordPage(): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const form = useForm({
    initial: { currentPassword: '', password: '', repeated: '' },
    schema,
    async onSubmit({ repeated, ...body }) {
      await dispatch(submit(changePassword, { body }));
      toast('Password changed');
      nav.goBack();
    },
  });
  return (
    <FormScreen title="Change password" subtitle="Your other phones will be signed out" form={form}>
      <Card>
        <Field
          label="Current password"
          autoComplete="current-password"
          {...SECRET}
          {...form.bind('currentPassword')}
        />
        <Field
          label="New password"
          hint="At least 8 characters."
          autoComplete="new-password"
          {...SECRET}
          {...form.bind('password')}
        />
        <Field
          label="Repeat new password"
          autoComplete="new-password"
          onSubmitEditing={form.submit}
          {...SECRET}
          {...form.bind('repeated')}
        />
      </Card>
    </FormScreen>
  );
}
