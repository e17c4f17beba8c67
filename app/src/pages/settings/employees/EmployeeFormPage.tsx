import { createUser, updateUser, userFields } from '@studio/core/users/api';
import type { Role } from '@studio/core/users/model';
import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Choice, type Option } from '../../../components/Choice';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { useMe, useRow } from '../../../hooks/copy';
import { useNav, type PageProps } from '../../../hooks/navigation';
import { useAppDispatch } from '../../../hooks/store';
import { useForm } from '../../../hooks/useForm';
import { newId } from '../../../infrastructure/ids';
import { submit } from '../../../redux/writes';
import { ROLE_NAMES } from '../roleNames';
import { ActivationButton } from './ActivationButton';
import { PasswordLink } from './PasswordLink';

const ROLES: Option<Role>[] = [
  { value: 'employee', label: ROLE_NAMES.employee },
  { value: 'admin', label: ROLE_NAMES.admin },
];

export function EmployeeFormPage({ route }: PageProps<'EmployeeForm'>): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const user = useRow('users', route.params.userId);
  const [id] = useState(() => route.params.userId ?? newId());
  const isMe = useMe().id === id;
  const form = useForm({
    initial: { name: user?.name ?? '', email: user?.email ?? '', role: user?.role ?? 'employee' },
    schema: userFields,
    async onSubmit(body) {
      if (user) {
        await dispatch(submit(updateUser, { params: { id }, body }));
        nav.goBack();
      } else {
        const { inviteUrl } = await dispatch(submit(createUser, { body: { ...body, id } }));
        nav.setParams({ userId: id, inviteUrl });
      }
    },
  });
  return (
    <FormScreen
      title={user ? 'Edit employee' : 'Invite employee'}
      saveLabel={user ? 'Save' : 'Create invite'}
      form={form}
    >
      <Card>
        <Field label="Name" autoCapitalize="words" {...form.bind('name')} />
        <Field
          label="Email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.bind('email')}
        />
        {!isMe && <Choice label="Role" options={ROLES} {...form.bind('role')} />}
      </Card>
      {user && !isMe && (
        <>
          {user.active && <PasswordLink user={user} firstLink={route.params.inviteUrl} />}
          <ActivationButton user={user} />
        </>
      )}
    </FormScreen>
  );
}
