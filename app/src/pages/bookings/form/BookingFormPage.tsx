import { suggestedStart } from '@studio/core/bookings/draft';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useBooking } from '../../../hooks/bookings';
import { useMe, useStudio, useTable } from '../../../hooks/copy';
import { useNav, type PageProps } from '../../../hooks/navigation';
import { useAppSelector } from '../../../hooks/store';
import { useNow } from '../../../hooks/useNow';
import { selectServices, selectStations } from '../../../redux/copy/selectors';
import { BookingForm } from './BookingForm';
import { valuesOf } from './values';

function SetUpFirst({ missing }: { missing: 'Stations' | 'Services' }): ReactElement {
  const nav = useNav();
  const admin = useMe().role === 'admin';
  return (
    <Screen title="New booking">
      <EmptyState
        icon={Setting2}
        title={`No ${missing.toLowerCase()} yet`}
        text={
          admin ? 'A booking needs a station and a service.' : 'Ask your studio administrator to add them.'
        }
        action={
          admin ? { label: `Add ${missing.toLowerCase()}`, onPress: () => nav.navigate(missing) } : undefined
        }
      />
    </Screen>
  );
}

function NewBooking({ route: { params } }: PageProps<'BookingForm'>): ReactElement {
  const studio = useStudio();
  const now = useNow();
  const vehicles = useTable('vehicles');
  const stations = useAppSelector(selectStations).filter(({ active }) => active);
  const offered = useAppSelector(selectServices).filter(({ active }) => active);
  const station = stations.find(({ id }) => id === params.stationId) ?? stations[0];
  if (!station) return <SetUpFirst missing="Stations" />;
  if (offered.length === 0) return <SetUpFirst missing="Services" />;

  const owned = [...vehicles.values()].filter(
    ({ customerId, archived }) => customerId === params.customerId && !archived,
  );
  const vehicle = vehicles.get(params.vehicleId ?? '') ?? (owned.length === 1 ? owned[0] : undefined);
  return (
    <BookingForm
      customerId={params.customerId}
      initial={{
        car: vehicle ? { customerId: vehicle.customerId, vehicleId: vehicle.id } : null,
        stationId: station.id,
        serviceIds: (params.serviceIds ?? []).filter((id) => offered.some((service) => service.id === id)),
        start: params.start ?? suggestedStart(params.day, now, studio),
        extensionMin: '0',
        prices: {},
        notes: '',
      }}
    />
  );
}

export function BookingFormPage({ route }: PageProps<'BookingForm'>): ReactElement {
  const remote = useBooking(route.params.bookingId);
  if (!route.params.bookingId) return <NewBooking route={route} />;
  if (remote.data) return <BookingForm booking={remote.data} initial={valuesOf(remote.data)} />;
  return (
    <Screen title="Edit booking">
      <Loaded remote={remote}>{() => null}</Loaded>
    </Screen>
  );
}
