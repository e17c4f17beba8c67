import type { Customer } from '@studio/core/customers/model';
import type { Vehicle } from '@studio/core/vehicles/model';
import { countOf } from '@studio/core/wording';
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';

type Props = { customer: Customer | undefined; vehicle: Vehicle | undefined };

export function PinnedNotes({ customer, vehicle }: Props): ReactElement | null {
  const lines = [
    vehicle?.notes,
    customer?.notes,
    customer?.noShows && `${countOf(customer.noShows, 'no-show')} on record`,
  ].filter(Boolean);
  return lines.length > 0 ? <Notice text={lines.join('\n')} /> : null;
}
