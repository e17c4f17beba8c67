import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { Screen } from '../../components/Screen';
import { useStudio } from '../../hooks/copy';
import { useAppDispatch } from '../../hooks/store';
import { signOut } from '../../redux/session/actions';

export function SettingsPage(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Screen title="Settings" subtitle={useStudio().name}>
      <Button
        label="Sign out"
        kind="danger"
        icon={Logout}
        onPress={() =>
          void confirm({ title: 'Sign out?', confirmLabel: 'Sign out' }).then((yes) =>
            yes ? dispatch(signOut()) : undefined,
          )
        }
      />
    </Screen>
  );
}
