import { joinParts } from '@studio/core/wording';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import User from 'iconsax-react-nativejs/dist/esm/User';
import type { ReactElement } from 'react';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useMe, useStudio } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { AdminSections } from './AdminSections';
import { ROLE_NAMES } from './roleNames';
import { SignOutButton } from './SignOutButton';
import { StudioLogo } from './studio/StudioLogo';

export function SettingsPage(): ReactElement {
  const nav = useNav();
  const studio = useStudio();
  const me = useMe();
  const admin = me.role === 'admin';
  return (
    <Screen title="Settings" subtitle={studio.name}>
      <ListRow
        leading={<StudioLogo side={38} />}
        title="Studio profile"
        detail={joinParts(studio.timezone, studio.currency, studio.country)}
        onPress={admin ? () => nav.navigate('StudioProfile') : undefined}
      />
      {admin && <AdminSections />}
      <Section title="Your account">
        <Group>
          <ListRow
            icon={User}
            title="Your profile"
            detail={joinParts(me.name, ROLE_NAMES[me.role])}
            onPress={() => nav.navigate('Profile')}
          />
          <ListRow icon={Lock} title="Change password" onPress={() => nav.navigate('Password')} />
        </Group>
      </Section>
      <SignOutButton />
    </Screen>
  );
}
