import { makeAndModel } from '@studio/core/vehicles/model';
import { joinParts } from '@studio/core/wording';
import Archive from 'iconsax-react-nativejs/dist/esm/Archive';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/esm/ArrowSwapHorizontal';
import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Tiles } from '../../components/Tiles';
import { toast } from '../../components/toast';
import { useRow, useTable } from '../../hooks/copy';
import { useNav, type PageProps } from '../../hooks/navigation';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { phoneTiles } from './contacts';
import { CustomerPicker } from './CustomerPicker';
import { editVehicle } from './edits';
import { History } from './History';
import { useTransfer } from './hooks';
import { MissingRecord } from './MissingRecord';
import { VisitFigures } from './VisitFigures';

export function VehiclePage({ route }: PageProps<'Vehicle'>): ReactElement {
  const { vehicleId } = route.params;
  const nav = useNav();
  const dispatch = useAppDispatch();
  const vehicle = useRow('vehicles', vehicleId);
  const owner = useRow('customers', vehicle?.customerId);
  const services = useTable('services');
  const transfer = useTransfer();
  const action = useAction();
  const [transferring, setTransferring] = useState(false);
  if (!vehicle) return <MissingRecord title="Vehicle" />;

  const { customerId, plate, archived, formerPlates } = vehicle;
  const serviceIds = vehicle.lastServiceIds.filter((id) => services.get(id)?.active);
  const toggleArchived = (): void =>
    action.run(async () => {
      await dispatch(editVehicle(vehicle, { archived: !archived }));
      toast(`${plate} ${archived ? 'restored' : 'archived'}`);
    });
  return (
    <Screen
      title={plate}
      subtitle={joinParts(makeAndModel(vehicle), vehicle.year, vehicle.colour, owner?.name)}
      actions={
        <RoundButton
          icon={Edit2}
          label="Edit vehicle"
          onPress={() => nav.push('VehicleForm', { customerId, vehicleId })}
        />
      }
    >
      {archived && (
        <Notice tone="neutral" text="Archived. Its history is kept.">
          <Chip label="Restore" onPress={toggleArchived} />
        </Notice>
      )}
      {vehicle.notes ? <Notice text={vehicle.notes} /> : null}
      <VisitFigures of={vehicle} />
      <Tiles
        tiles={[
          {
            label: vehicle.visits > 0 ? 'Book again' : 'Book',
            icon: CalendarAdd,
            disabled: archived,
            onPress: () => nav.push('BookingForm', { customerId, vehicleId, serviceIds }),
          },
          ...phoneTiles(owner),
          { label: 'Owner', icon: User, onPress: () => nav.push('Customer', { customerId }) },
        ]}
      />
      <History
        subject={{ vehicleId }}
        remark={(booking) => booking.customerId !== customerId && `Owner then: ${booking.customerName}`}
      />
      <Section title="Vehicle">
        <Group>
          {vehicle.vin ? <ListRow title={vehicle.vin} detail="VIN" /> : null}
          {formerPlates.length > 0 && <ListRow title={formerPlates.join(', ')} detail="Former plates" />}
          <ListRow
            icon={ArrowSwapHorizontal}
            tone="neutral"
            title="Transfer to a new owner"
            onPress={() => setTransferring(true)}
          />
          {!archived && (
            <ListRow
              icon={Archive}
              tone="neutral"
              title="Archive"
              detail="For a sold or scrapped car"
              onPress={toggleArchived}
            />
          )}
        </Group>
      </Section>
      <CustomerPicker
        open={transferring}
        title="New owner"
        currentId={customerId}
        onClose={() => setTransferring(false)}
        onPick={(customer) => action.run(() => transfer(vehicle, customer))}
      />
    </Screen>
  );
}
