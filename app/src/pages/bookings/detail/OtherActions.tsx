import { freedEnd } from '@studio/core/bookings/freeing';
import type { Booking } from '@studio/core/bookings/model';
import { canMoveByHand, isOpen } from '@studio/core/bookings/status';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { confirm } from '../../../components/confirm';
import { Group } from '../../../components/Group';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { Txt } from '../../../components/Txt';
import { useNav } from '../../../hooks/navigation';
import { useAppDispatch } from '../../../hooks/store';
import { useAction } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { queueFreeing, queueStatus } from './statusEdits';

export function OtherActions({ booking }: { booking: Booking }): ReactElement | null {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const [askingNoShow, setAskingNoShow] = useState(false);
  const [freeing, setFreeing] = useState(true);
  const end = freedEnd(booking, useNow());
  const { id: bookingId, status, plate } = booking;
  if (!isOpen(status)) return null;

  async function cancel(): Promise<void> {
    const sure = await confirm({
      title: `Cancel the booking of ${plate}?`,
      text: 'Its time becomes free for others. This cannot be undone.',
      confirmLabel: 'Cancel booking',
      cancelLabel: 'Keep booking',
      danger: true,
    });
    if (sure) await dispatch(queueStatus(booking, 'cancelled'));
  }

  async function recordNoShow(): Promise<void> {
    setAskingNoShow(false);
    await dispatch(queueStatus(booking, 'no_show'));
    if (end && freeing) await dispatch(queueFreeing(booking, end));
  }

  return (
    <Section title="Change">
      <Group>
        {status !== 'ready' && (
          <ListRow
            icon={Clock}
            title="Running late"
            onPress={() => nav.navigate('RunningLate', { bookingId })}
          />
        )}
        <ListRow icon={Repeat} title="Repeat" onPress={() => nav.navigate('Repeat', { bookingId })} />
        {canMoveByHand(status, 'no_show') && (
          <ListRow icon={UserRemove} tone="danger" title="No-show" onPress={() => setAskingNoShow(true)} />
        )}
        {canMoveByHand(status, 'cancelled') && (
          <ListRow icon={CloseCircle} tone="danger" title="Cancel booking" onPress={() => run(cancel)} />
        )}
      </Group>
      <Sheet open={askingNoShow} title={`${plate} did not come?`} onClose={() => setAskingNoShow(false)}>
        <Txt>The no-show goes on the customer’s record. This cannot be undone.</Txt>
        {end ? (
          <SwitchRow
            label="Free the station"
            detail="The booking ends now"
            value={freeing}
            onChange={setFreeing}
          />
        ) : null}
        <Button kind="danger" label="Record no-show" onPress={() => run(recordNoShow)} />
        <Button kind="secondary" label="Not now" onPress={() => setAskingNoShow(false)} />
      </Sheet>
    </Section>
  );
}
