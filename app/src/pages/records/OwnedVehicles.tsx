import { foldCode } from '@studio/core/search/fold';
import { makeAndModel, type Vehicle } from '@studio/core/vehicles/model';
import { countOf, joinParts } from '@studio/core/wording';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Car from 'iconsax-react-nativejs/dist/esm/Car';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Group } from '../../components/Group';
import { Input } from '../../components/Input';
import { ListRow } from '../../components/ListRow';
import { Txt } from '../../components/Txt';

const SHOWN = 5;

type OwnedVehiclesProps = { vehicles: Vehicle[]; onPick: (vehicle: Vehicle) => void; onAdd?: () => void };

/** A customer's vehicles. A fleet gets a search box in place of a long list. */
export function OwnedVehicles({ vehicles, onPick, onAdd }: OwnedVehiclesProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [all, setAll] = useState(false);
  const code = foldCode(typed);
  const found = vehicles.filter((vehicle) => foldCode(vehicle.plate + makeAndModel(vehicle)).includes(code));
  const shown = all ? found : found.slice(0, SHOWN);
  return (
    <>
      {(vehicles.length > SHOWN || typed !== '') && (
        <Input label="Find a vehicle" placeholder="Plate, make or model" value={typed} onChange={setTyped} />
      )}
      {typed !== '' && found.length === 0 && <Txt kind="secondary">No match. Try part of the plate.</Txt>}
      <Group>
        {shown.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            icon={Car}
            title={vehicle.plate}
            detail={joinParts(makeAndModel(vehicle), vehicle.year, vehicle.colour)}
            trailing={vehicle.archived && <Badge label="Archived" />}
            onPress={() => onPick(vehicle)}
          />
        ))}
        {shown.length < found.length && (
          <ListRow title={`Show all ${countOf(found.length, 'vehicle')}`} onPress={() => setAll(true)} />
        )}
        {onAdd && <ListRow icon={Add} tone="neutral" title="Add vehicle" onPress={onAdd} />}
      </Group>
    </>
  );
}
