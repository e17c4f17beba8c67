import { formatPhone } from '@studio/core/customers/phones';
import { foldCode } from '@studio/core/search/fold';
import type { Match } from '@studio/core/search/match';
import type { Query } from '@studio/core/search/query';
import type { Vehicle } from '@studio/core/vehicles/model';
import type { ReactElement } from 'react';
import { PlateTag } from '../PlateTag';
import { Txt } from '../Txt';
import { Highlighted, type HighlightedProps } from './Highlighted';

type MatchProps = { match: Match; query: Query };

export function MatchName({ match, query }: MatchProps): ReactElement {
  const byName = match.field === 'name' || match.field === 'nameAndPlate';
  return (
    <Txt kind="strong" numberOfLines={2}>
      <Highlighted text={match.entry.customer.name} as="words" query={byName ? query : undefined} />
    </Txt>
  );
}

export function MatchPlate({ match, query, vehicle }: MatchProps & { vehicle: Vehicle }): ReactElement {
  return (
    <PlateTag>
      <Highlighted
        text={vehicle.plate}
        as="code"
        query={match.vehicles.includes(vehicle) ? query : undefined}
      />
    </PlateTag>
  );
}

function reasonFor(
  { entry, field }: Match,
  query: Query,
  vehicle?: Vehicle,
): (HighlightedProps & { label?: string }) | undefined {
  const { phone, email } = entry.customer;
  const formerPlate = vehicle?.formerPlates.find((plate) => foldCode(plate).includes(query.code));
  if (field === 'phone' && phone) return { text: formatPhone(phone), as: 'phone' };
  if (field === 'email' && email) return { text: email, as: 'code' };
  if (field === 'vin' && vehicle?.vin) return { label: 'VIN ', text: vehicle.vin, as: 'code' };
  if (field === 'formerPlate' && formerPlate) return { label: 'Formerly ', text: formerPlate, as: 'code' };
  return undefined;
}

/** The matched field where a row would not otherwise show it, or else the row's usual line. */
export function MatchReason({
  match,
  query,
  vehicle = match.vehicles[0],
  otherwise,
}: MatchProps & { vehicle?: Vehicle; otherwise: string }): ReactElement | null {
  const reason = reasonFor(match, query, vehicle);
  if (!reason && otherwise === '') return null;
  return (
    <Txt kind="secondary" numberOfLines={1}>
      {reason?.label}
      {reason ? <Highlighted text={reason.text} as={reason.as} query={query} /> : otherwise}
    </Txt>
  );
}
