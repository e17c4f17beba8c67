import { updateUser } from '@studio/core/users/api';
import type { User } from '@studio/core/users/model';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { confirm } from '../../../components/confirm';
import { toast } from '../../../components/toast';
import { useAppDispatch } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';
import { submit } from '../../../redux/writes';

export function ActivationButton({ user }: { user: User }): ReactElement {
  const dispatch = useAppDispatch();
  const { busy, run } = useAction();

  async function setActive(active: boolean): Promise<void> {
    await dispatch(submit(updateUser, { params: { id: user.id }, body: { active } }));
    toast(`${user.name} ${active ? 'can sign in again' : 'is deactivated'}`);
  }

  async function deactivate(): Promise<void> {
    const agreed = await confirm({
      title: `Deactivate ${user.name}?`,
      text: 'They are signed out and cannot sign in. Their bookings stay, and you can reactivate them later.',
      confirmLabel: 'Deactivate',
      danger: true,
    });
    if (agreed) await setActive(false);
  }

  return user.active ? (
    <Button label="Deactivate account" kind="danger" busy={busy} onPress={() => run(deactivate)} />
  ) : (
    <Button
      label="Reactivate account"
      kind="secondary"
      busy={busy}
      onPress={() => run(() => setActive(true))}
    />
  );
}
