import { updateMe, userFields } from '@studio/core/users/api';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { useMe } from '../../../hooks/copy';
import { useNav } from '../../../hooks/navigation';
import { useAppDispatch } from '../../../hooks/store';
import { useForm } from '../../../hooks/useForm';
import { submit } from '../../../redux/writes';
import { ROLE_NAMES } from '../roleNames';

const schema = userFields.pick({ name: true });

export function ProfilePage(): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const me = useMe();
  const form = useForm({
    initial: { name: me.name },
    schema,
    async onSubmit(body) {
      await dispatch(submit(updateMe, { body }));
      nav.goBack();
    },
  });
  return (
    <FormScreen title="Your profile" form={form}>
      <Card>
        <Field label="Name" autoCapitalize="words" autoComplete="name" {...form.bind('name')} />
      </Card>
      <Group>
        <ListRow title="Email" detail={me.email} />
        <ListRow title="Role" detail={ROLE_NAMES[me.role]} />
      </Group>
    </FormScreen>
  );
}
