import { STATION_BUSY } from '@studio/core/bookings/api';
import type { Booking } from '@studio/core/bookings/model';
import { formatSpan } from '@studio/core/calendar/layout';
import { extendAndPush } from '@studio/core/planning/api';
import { planPush, roomToExtend, type Move } from '@studio/core/planning/push';
import { fitsOpeningHours } from '@studio/core/studios/hours';
import { dayOf, formatDuration, formatTime, spanOf, toIso } from '@studio/core/time';
import { countOf, joinParts } from '@studio/core/wording';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { toast } from '../../components/toast';
import { useRow, useStudio } from '../../hooks/copy';
import { useNav, type PageProps } from '../../hooks/navigation';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { submit } from '../../redux/writes';
import { useOccupants } from './useOccupants';
import { WithBooking } from './WithBooking';

const TITLE = 'Running late';
const DELAYS = [15, 30, 45, 60, 90, 120, 180, 240];

export function RunningLatePage({ route }: PageProps<'RunningLate'>): ReactElement {
  return (
    <WithBooking bookingId={route.params.bookingId} title={TITLE}>
      {(booking) => <Delay booking={booking} />}
    </WithBooking>
  );
}

function Delay({ booking }: { booking: Booking }): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const studio = useStudio();
  const zone = studio.timezone;
  const saving = useAction();
  const room = roomToExtend(booking);
  const [wanted, setWanted] = useState(15);
  const minutes = Math.min(wanted, room);
  const { end, moves, obstacle } = planPush(booking, minutes, useOccupants());
  const extended = { ...spanOf(booking), end };
  const subtitle = joinParts(booking.plate, booking.customerName);
  const delays = [...new Set(DELAYS.map((delay) => Math.min(delay, room)))];

  async function save(): Promise<void> {
    const body = {
      extensionMin: booking.extensionMin + minutes,
      moves: moves.map(({ occupant, start }) => ({ id: occupant.id, start: toIso(start) })),
    };
    await dispatch(submit(extendAndPush, { params: { id: booking.id }, body }));
    toast(
      joinParts(
        `Extended by ${formatDuration(minutes)}`,
        moves.length && `${countOf(moves.length, 'booking')} pushed`,
      ),
    );
    nav.goBack();
  }

  if (room <= 0) {
    return (
      <Screen title={TITLE} subtitle={subtitle} width="form">
        <EmptyState
          icon={Clock}
          title="Extended as far as it goes"
          text="Add a service to it, or make a second booking."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      subtitle={subtitle}
      width="form"
      footer={
        <Button
          label={moves.length > 0 ? `Extend and push ${countOf(moves.length, 'booking')}` : 'Extend'}
          summary={`+${formatDuration(minutes)}`}
          disabled={obstacle !== undefined}
          busy={saving.busy}
          onPress={() => saving.run(save)}
        />
      }
    >
      <Choice
        label="Extra time"
        options={delays.map((value) => ({ value, label: formatDuration(value) }))}
        value={minutes}
        onChange={setWanted}
      />
      <ListRow
        icon={Clock}
        title={formatSpan(extended, zone)}
        detail={`Was ${formatSpan(spanOf(booking), zone)}`}
        trailing={!fitsOpeningHours(extended, studio) && <Badge label="Outside hours" tone="warning" />}
      />
      {obstacle ? (
        <Notice
          tone="danger"
          title={STATION_BUSY}
          text={`${obstacle.name}, ${formatSpan(obstacle, zone)}, cannot be pushed. Choose less time, or change it first.`}
        />
      ) : moves.length === 0 ? (
        <Notice tone="success" text="The station is free. No other booking has to move." />
      ) : (
        <Section title="Pushed later. Let these customers know">
          <Group>
            {moves.map((move) => (
              <PushedRow key={move.occupant.id} move={move} />
            ))}
          </Group>
        </Section>
      )}
    </Screen>
  );
}

function PushedRow({ move }: { move: Move }): ReactElement {
  const studio = useStudio();
  const zone = studio.timezone;
  const { occupant } = move;
  const pattern = dayOf(occupant.start, zone) === dayOf(move.start, zone) ? 'HH:mm' : undefined;
  return (
    <ListRow
      title={`${formatTime(occupant.start, zone, pattern)} → ${formatTime(move.start, zone, pattern)}`}
      detail={joinParts(occupant.name, useRow('bookings', occupant.id)?.customerName)}
      trailing={!fitsOpeningHours(move, studio) && <Badge label="Outside hours" tone="warning" />}
    />
  );
}
