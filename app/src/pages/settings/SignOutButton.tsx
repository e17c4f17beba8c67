import { countOf } from '@studio/core/wording';
import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { signOut } from '../../redux/session/actions';

export function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(
    (state) => state.outbox.filter((edit) => edit.appliedAt === undefined).length,
  );

  async function askThenSignOut(): Promise<void> {
    const warning = unsent > 0 && {
      text: `This phone has ${countOf(unsent, 'unsent edit')}. Your colleagues will not see that work until you sign in here again.`,
      danger: true,
    };
    if (await confirm({ title: 'Sign out?', confirmLabel: 'Sign out', ...warning }))
      await dispatch(signOut());
  }

  return <Button label="Sign out" kind="danger" icon={Logout} onPress={() => void askThenSignOut()} />;
}
