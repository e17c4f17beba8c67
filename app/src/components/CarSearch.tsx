import type { Customer } from '@studio/core/customers/model';
import { activeVehicles } from '@studio/core/search/directory';
import { listed, type Match } from '@studio/core/search/match';
import type { Query } from '@studio/core/search/query';
import { recentEntries } from '@studio/core/search/recent';
import { makeAndModel, type Vehicle } from '@studio/core/vehicles/model';
import { countOf, joinParts } from '@studio/core/wording';
import Car from 'iconsax-react-nativejs/dist/esm/Car';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCustomersLoaded } from '../hooks/copy';
import { useDirectory, useSearch } from '../hooks/search';
import { layout } from '../theme/metrics';
import { Button } from './Button';
import { ListRow } from './ListRow';
import { MatchName, MatchPlate, MatchReason } from './search/MatchParts';
import { SearchBox } from './search/SearchBox';
import { undoFocusScroll } from './search/undoFocusScroll';
import { Section } from './Section';
import { Txt } from './Txt';

export type CarPick = { customer: Customer; vehicle?: Vehicle };
export type CarSearchProps = {
  /** With the vehicle, if its plate matched or it is the customer's only one. */
  onPick: (pick: CarPick) => void;
  /** Offers to add what was typed, which may be nothing. */
  onAdd?: (typed: string) => void;
};

const MOST_ROWS = 20;
const RECENT_ROWS = 6;

type Option = { match: Match; vehicle?: Vehicle };

function optionsOf(match: Match): Option[] {
  if (match.vehicles.length > 0) return match.vehicles.map((vehicle) => ({ match, vehicle }));
  const owned = activeVehicles(match.entry);
  return [{ match, vehicle: owned.length === 1 ? owned[0] : undefined }];
}

function OptionRow({
  match,
  vehicle,
  query,
  onPick,
}: Option & { query: Query; onPick: CarSearchProps['onPick'] }): ReactElement {
  const summary = vehicle
    ? joinParts(makeAndModel(vehicle), vehicle.archived && 'Archived')
    : countOf(activeVehicles(match.entry).length, 'vehicle');
  return (
    <ListRow
      icon={vehicle ? Car : User}
      title={<MatchName match={match} query={query} />}
      detail={
        <View style={layout.wrap}>
          {vehicle && <MatchPlate match={match} query={query} vehicle={vehicle} />}
          <MatchReason match={match} query={query} vehicle={vehicle} otherwise={summary} />
        </View>
      }
      onPress={() => onPick({ customer: match.entry.customer, vehicle })}
    />
  );
}

/** Finds a customer or a car, for use inside a `Sheet`. */
export function CarSearch({ onPick, onAdd }: CarSearchProps): ReactElement {
  useEffect(() => undoFocusScroll(), []);
  const [typed, setTyped] = useState('');
  const directory = useDirectory();
  const loaded = useCustomersLoaded();
  const { query, matches, similar, settled } = useSearch(directory, typed);
  const recent = useMemo(() => recentEntries(directory, RECENT_ROWS).map(listed), [directory]);

  const searching = query.text !== '';
  const found = (searching ? matches.slice(0, MOST_ROWS) : recent).flatMap(optionsOf).slice(0, MOST_ROWS);
  const close = similar.flatMap(optionsOf).slice(0, MOST_ROWS - found.length);
  const section = (title: string, options: Option[]): ReactElement | false =>
    options.length > 0 && (
      <Section title={title}>
        {options.map((option) => (
          <OptionRow
            key={option.vehicle?.id ?? option.match.entry.customer.id}
            {...option}
            query={query}
            onPick={onPick}
          />
        ))}
      </Section>
    );

  return (
    <View style={layout.stack}>
      <SearchBox label="Plate, name or phone" value={typed} onChange={setTyped} autoFocus />
      {section(searching ? 'Matches' : 'Recent', found)}
      {section('Similar', close)}
      {!loaded && (
        <Txt kind="secondary" centred>
          Customers are still loading, so some may be missing.
        </Txt>
      )}
      {loaded && searching && settled && found.length + close.length === 0 && (
        <Txt kind="secondary" centred>
          No match. Try part of the plate, name or phone.
        </Txt>
      )}
      {matches.length > MOST_ROWS && (
        <Txt kind="secondary" centred>
          Keep typing to narrow the list.
        </Txt>
      )}
      {onAdd && (
        <Button
          kind="link"
          label={searching ? `Add “${typed.trim()}” as a new customer` : 'Add a new customer'}
          onPress={() => onAdd(typed.trim())}
        />
      )}
    </View>
  );
}
