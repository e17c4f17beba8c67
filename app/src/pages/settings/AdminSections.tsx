import Category from 'iconsax-react-nativejs/dist/esm/Category';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Drop from 'iconsax-react-nativejs/dist/esm/Drop';
import ImportCurve from 'iconsax-react-nativejs/dist/esm/ImportCurve';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { useTable } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';

function ActiveCount({ table }: { table: 'stations' | 'services' | 'users' }): ReactElement {
  const rows: ReadonlyMap<string, { active: boolean }> = useTable(table);
  const count = [...rows.values()].filter((row) => row.active).length;
  return count > 0 ? <Txt kind="secondary">{count}</Txt> : <Badge label="Add one" tone="accent" />;
}

export function AdminSections(): ReactElement {
  const nav = useNav();
  return (
    <>
      <Section title="Studio">
        <Group>
          <ListRow
            icon={Category}
            title="Stations"
            trailing={<ActiveCount table="stations" />}
            onPress={() => nav.navigate('Stations')}
          />
          <ListRow
            icon={Drop}
            title="Services"
            trailing={<ActiveCount table="services" />}
            onPress={() => nav.navigate('Services')}
          />
          <ListRow
            icon={Profile2User}
            title="Employees"
            trailing={<ActiveCount table="users" />}
            onPress={() => nav.navigate('Employees')}
          />
          <ListRow icon={Clock} title="Opening hours" onPress={() => nav.navigate('OpeningHours')} />
        </Group>
      </Section>
      <Section title="Data">
        <Group>
          <ListRow
            icon={ImportCurve}
            title="Import and export"
            onPress={() => nav.navigate('ImportExport')}
          />
          <ListRow icon={Copy} title="Duplicates" onPress={() => nav.navigate('Duplicates')} />
        </Group>
      </Section>
    </>
  );
}
