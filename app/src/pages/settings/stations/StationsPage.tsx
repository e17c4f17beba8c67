import { orderStations } from '@studio/core/stations/api';
import type { Station } from '@studio/core/stations/model';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowUp2 from 'iconsax-react-nativejs/dist/esm/ArrowUp2';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/Screen';
import { useNav } from '../../../hooks/navigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';
import { selectStations } from '../../../redux/copy/selectors';
import { queueEdit } from '../../../redux/writes';
import { layout } from '../../../theme/metrics';

export function StationsPage(): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const stations = useAppSelector(selectStations);
  const { run } = useAction();

  function move(station: Station, to: number): void {
    const ids = stations.map(({ id }) => id).filter((id) => id !== station.id);
    ids.splice(to, 0, station.id);
    const effects = ids.map((id, sortOrder) => ({ table: 'stations' as const, id, set: { sortOrder } }));
    run(() => dispatch(queueEdit(orderStations, { body: { ids } }, { label: 'Order of stations', effects })));
  }

  return (
    <Screen
      title="Stations"
      subtitle="The calendar’s columns, in order"
      footer={<Button label="Add station" icon={Add} onPress={() => nav.navigate('StationForm', {})} />}
    >
      {stations.length === 0 && (
        <EmptyState
          icon={Category}
          title="Add your first station"
          text="A station is a bay or stand that holds one car at a time."
        />
      )}
      {stations.map((station, index) => (
        <View key={station.id} style={layout.row}>
          <View style={layout.fill}>
            <ListRow
              title={station.name}
              trailing={!station.active && <Badge label="Inactive" />}
              onPress={() => nav.navigate('StationForm', { stationId: station.id })}
            />
          </View>
          <RoundButton
            icon={ArrowUp2}
            label={`Move ${station.name} up`}
            disabled={index === 0}
            onPress={() => move(station, index - 1)}
          />
          <RoundButton
            icon={ArrowDown2}
            label={`Move ${station.name} down`}
            disabled={index === stations.length - 1}
            onPress={() => move(station, index + 1)}
          />
        </View>
      ))}
    </Screen>
  );
}
