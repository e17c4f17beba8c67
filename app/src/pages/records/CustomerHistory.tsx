import type { Vehicle } from '@studio/core/vehicles/model';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { layout } from '../../theme/metrics';
import { History } from './History';
import { OwnedVehicles } from './OwnedVehicles';

type CustomerHistoryProps = { customerId: string; vehicles: Vehicle[] };

export function CustomerHistory({ customerId, vehicles }: CustomerHistoryProps): ReactElement {
  const [only, setOnly] = useState<Vehicle>();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      {(vehicles.length > 1 || only) && (
        <View role="radiogroup" aria-label="History of" style={layout.wrap}>
          <Chip role="radio" label="All history" selected={!only} onPress={() => setOnly(undefined)} />
          <Chip
            role="radio"
            label={only ? `Only ${only.plate}` : 'One vehicle'}
            selected={only !== undefined}
            onPress={() => setChoosing(true)}
          />
        </View>
      )}
      <History subject={{ customerId, vehicleId: only?.id }} remark={({ plate }) => plate} />
      <Sheet open={choosing} title="History of" onClose={() => setChoosing(false)}>
        <OwnedVehicles
          vehicles={vehicles}
          onPick={(vehicle) => {
            setOnly(vehicle);
            setChoosing(false);
          }}
        />
      </Sheet>
    </>
  );
}
