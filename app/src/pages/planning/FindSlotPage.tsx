import { formatSpan } from '@studio/core/calendar/layout';
import { firstFreeSlots, nextQuarterHour, type FreeSlot } from '@studio/core/planning/freeSlots';
import { LIMITS } from '@studio/core/limits';
import { formatMoney, sumMoney } from '@studio/core/money';
import { openMinutes } from '@studio/core/studios/hours';
import { dayOf, formatDay, formatDuration, timeAt, toIso } from '@studio/core/time';
import { joinParts } from '@studio/core/wording';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Labelled } from '../../components/Labelled';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useStudio } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { useAppSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectServices, selectStations } from '../../redux/copy/selectors';
import { layout } from '../../theme/metrics';
import { MomentField } from './MomentField';
import { useOccupants } from './useOccupants';

const SLOTS_SHOWN = 12;
/** Where the search of another day begins in a studio that has set no hours. */
const MORNING = 8 * 60;

export function FindSlotPage(): ReactElement {
  const nav = useNav();
  const studio = useStudio();
  const zone = studio.timezone;
  const stations = useAppSelector(selectStations).filter((station) => station.active);
  const services = useAppSelector(selectServices).filter((service) => service.active);
  const occupants = useOccupants();
  const soonest = nextQuarterHour(useNow());
  const [asked, setAsked] = useState(soonest);
  const [picked, setPicked] = useState<string[]>([]);

  const chosen = services.filter(({ id }) => picked.includes(id));
  const minutes = chosen.reduce((sum, service) => sum + service.durationMin, 0);
  const search = {
    from: Math.max(asked, soonest),
    minutes,
    stationIds: stations.map(({ id }) => id),
    count: SLOTS_SHOWN,
  };
  const slots = minutes > 0 && minutes <= LIMITS.bookingMin ? firstFreeSlots(search, occupants, studio) : [];
  const days = [...new Set(slots.map(({ start }) => dayOf(start, zone)))];
  const price = formatMoney(sumMoney(chosen.map((service) => service.price)), studio.currency);

  function searchFrom(value: string): void {
    const day = dayOf(Date.parse(value), zone);
    const opening = studio.openingHours ? (openMinutes(day, studio)?.start ?? 0) : MORNING;
    setAsked(day === dayOf(asked, zone) ? Date.parse(value) : timeAt(day, opening, zone));
  }

  const toggle = (id: string): void =>
    setPicked(picked.includes(id) ? picked.filter((other) => other !== id) : [...picked, id]);

  const book = ({ stationId, start }: FreeSlot): void =>
    nav.replace('BookingForm', { stationId, start: toIso(start), serviceIds: chosen.map(({ id }) => id) });

  if (stations.length === 0 || services.length === 0) {
    return (
      <Screen title="Find a slot" width="form">
        <EmptyState
          icon={Clock}
          title="Nothing to book yet"
          text="An administrator adds stations and services in Settings."
        />
      </Screen>
    );
  }

  return (
    <Screen title="Find a slot" subtitle="The first free times on every station" width="form">
      <Labelled label="Services" hint={minutes > 0 ? joinParts(formatDuration(minutes), price) : undefined}>
        <View style={layout.wrap}>
          {services.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              selected={picked.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </View>
      </Labelled>
      <MomentField label="Earliest" value={toIso(asked)} onChange={searchFrom} />
      {minutes === 0 && (
        <EmptyState icon={Clock} title="Choose the services" text="The free times that fit them show here." />
      )}
      {minutes > 0 && slots.length === 0 && (
        <EmptyState
          icon={Clock}
          title="No free time fits"
          text="Choose fewer services, or check the opening hours."
        />
      )}
      {days.map((day) => (
        <Section key={day} title={formatDay(day, 'dddd D MMMM')}>
          <Group>
            {slots
              .filter(({ start }) => dayOf(start, zone) === day)
              .map((slot) => (
                <ListRow
                  key={`${slot.stationId} ${slot.start}`}
                  title={formatSpan(slot, zone)}
                  detail={stations.find(({ id }) => id === slot.stationId)?.name}
                  onPress={() => book(slot)}
                />
              ))}
          </Group>
        </Section>
      ))}
    </Screen>
  );
}
