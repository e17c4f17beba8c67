import type { User } from '@studio/core/users/model';
import { joinParts } from '@studio/core/wording';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { useTable } from '../../../hooks/copy';
import { useNav } from '../../../hooks/navigation';
import { ROLE_NAMES } from '../roleNames';

function AccountBadge({ user }: { user: User }): ReactElement | null {
  if (!user.active) return <Badge label="Deactivated" />;
  return user.joinedAt ? null : <Badge label="Invited" tone="accent" />;
}

export function EmployeesPage(): ReactElement {
  const nav = useNav();
  const users = [...useTable('users').values()].sort(
    (a, b) => Number(b.active) - Number(a.active) || a.name.localeCompare(b.name),
  );
  return (
    <Screen
      title="Employees"
      subtitle="Who can sign in to this studio"
      footer={<Button label="Invite employee" icon={Add} onPress={() => nav.navigate('EmployeeForm', {})} />}
    >
      <Group>
        {users.map((user) => (
          <ListRow
            key={user.id}
            title={user.name}
            detail={joinParts(ROLE_NAMES[user.role], user.email)}
            trailing={<AccountBadge user={user} />}
            onPress={() => nav.navigate('EmployeeForm', { userId: user.id })}
          />
        ))}
      </Group>
    </Screen>
  );
}
