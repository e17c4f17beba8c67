import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useTable } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';

type SameContactProps = { field: 'phone' | 'email'; value: string | null; exceptId: string };

/** Offers the customer who has this contact already. Saving stays possible, since families share them. */
export function SameContact({ field, value, exceptId }: SameContactProps): ReactElement | null {
  const nav = useNav();
  const customers = useTable('customers');
  const holder = value && [...customers.values()].find((row) => row[field] === value && row.id !== exceptId);
  if (!holder) return null;
  return (
    <Notice title={`${holder.name} has this ${field}`} text="Open that record, or save if they share it.">
      <Chip selected label="Open existing" onPress={() => nav.push('Customer', { customerId: holder.id })} />
    </Notice>
  );
}
