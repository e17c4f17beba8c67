import { findDuplicates } from '@studio/core/customers/duplicates';
import { countOf } from '@studio/core/wording';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { useCustomersLoaded, useTable } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';

const STEP = 30;

export function DuplicatesPage(): ReactElement {
  const nav = useNav();
  const customers = useTable('customers');
  const loaded = useCustomersLoaded();
  const pairs = useMemo(() => findDuplicates(customers.values()), [customers]);
  const [shown, setShown] = useState(STEP);
  return (
    <Screen
      title="Possible duplicates"
      subtitle={pairs.length > 0 ? countOf(pairs.length, 'pair') : undefined}
    >
      {pairs.slice(0, shown).map(({ older, newer, shared }) => (
        <ListRow
          key={older.id + newer.id}
          icon={Profile2User}
          title={`${older.name} and ${newer.name}`}
          detail={`Same ${shared.join(', ')}`}
          onPress={() => nav.push('Merge', { customerId: older.id, duplicateId: newer.id })}
        />
      ))}
      {pairs.length > shown && (
        <Button kind="link" label="Show more" onPress={() => setShown(shown + STEP)} />
      )}
      {!loaded && <Loading />}
      {loaded && pairs.length === 0 && (
        <EmptyState
          icon={Profile2User}
          title="No duplicates found"
          text="Customers who share a phone, email or name show here."
        />
      )}
    </Screen>
  );
}
