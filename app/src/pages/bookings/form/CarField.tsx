import type { BookedCar } from '@studio/core/bookings/draft';
import { WALK_IN } from '@studio/core/customers/model';
import { formatTime } from '@studio/core/time';
import { makeAndModel } from '@studio/core/vehicles/model';
import { joinParts } from '@studio/core/wording';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useState, type ReactElement } from 'react';
import { Labelled } from '../../../components/Labelled';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useRow, useStudio } from '../../../hooks/copy';
import type { Binding } from '../../../hooks/useForm';
import { CarRow } from '../CarRow';
import { PinnedNotes } from '../PinnedNotes';
import { CarPicker } from './CarPicker';

type Props = Binding<BookedCar | null> & {
  /** The customer that the form was opened for. */
  customerId: string | undefined;
  allowWalkIn: boolean;
};

export function CarField({ value, onChange, error, customerId, allowWalkIn }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  const zone = useStudio().timezone;
  const onFile = value && 'vehicleId' in value ? value : undefined;
  const vehicle = useRow('vehicles', onFile?.vehicleId);
  const customer = useRow('customers', onFile?.customerId ?? (value ? undefined : customerId));
  const plate = value && 'plate' in value ? value.plate : vehicle?.plate;
  const lastVisit =
    vehicle?.lastVisitAt && `last visit ${formatTime(Date.parse(vehicle.lastVisitAt), zone, 'D MMM YYYY')}`;
  const open = (): void => setPicking(true);

  return (
    <Labelled label="Vehicle and customer" error={error}>
      {plate ? (
        <CarRow
          plate={plate}
          name={vehicle && makeAndModel(vehicle)}
          detail={onFile ? joinParts(customer?.name, lastVisit) : WALK_IN}
          onPress={open}
        />
      ) : (
        <ListRow
          icon={SearchNormal1}
          title="Choose a car"
          detail={customer?.name ?? 'Search by plate, name or phone'}
          onPress={open}
        />
      )}
      <PinnedNotes customer={customer} vehicle={vehicle} />
      <Sheet tall open={picking} title="Vehicle and customer" onClose={() => setPicking(false)}>
        <CarPicker
          firstOwner={value ? undefined : customer}
          allowWalkIn={allowWalkIn}
          onPick={(car) => {
            setPicking(false);
            onChange(car);
          }}
        />
      </Sheet>
    </Labelled>
  );
}
