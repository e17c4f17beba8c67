import type { Booking } from '@studio/core/bookings/model';
import { formatSpan } from '@studio/core/calendar/layout';
import { cancelFollowing } from '@studio/core/planning/api';
import { formatTime, spanOf } from '@studio/core/time';
import { countOf, joinParts } from '@studio/core/wording';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { toast } from '../../components/toast';
import { Txt } from '../../components/Txt';
import { useStudio } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { useAppDispatch } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { submit } from '../../redux/writes';

export type SeriesProps = { booking: Booking; following: Booking[] };

/** What remains of a booking's series, and the way to end it. */
export function Series({ booking, following }: SeriesProps): ReactElement {
  const nav = useNav();
  const dispatch = useAppDispatch();
  const { timezone } = useStudio();
  const cancelling = useAction();
  const includesThis = following.some(({ id }) => id === booking.id);

  async function cancel(): Promise<void> {
    const sure = await confirm({
      title: `Cancel ${countOf(following.length, 'booking')}?`,
      text: 'Earlier bookings of the series stay. This cannot be undone.',
      confirmLabel: 'Cancel bookings',
      cancelLabel: 'Keep them',
      danger: true,
    });
    if (!sure) return;
    const { items } = await dispatch(submit(cancelFollowing, { params: { id: booking.id } }));
    toast(`${countOf(items.length, 'booking')} cancelled`);
    nav.goBack();
  }

  return (
    <Screen
      title="Repeat"
      subtitle={joinParts(booking.plate, booking.customerName)}
      width="form"
      footer={
        <Button
          kind="danger"
          label={includesThis ? 'Cancel this and all following' : 'Cancel all following'}
          disabled={following.length === 0}
          busy={cancelling.busy}
          onPress={() => cancelling.run(cancel)}
        />
      }
    >
      <Section title={`${countOf(following.length, 'booking')} to come`}>
        <Group>
          {following.map((each) => (
            <ListRow
              key={each.id}
              title={formatTime(Date.parse(each.start), timezone, 'ddd D MMM YYYY')}
              detail={formatSpan(spanOf(each), timezone)}
              onPress={() => nav.push('BookingDetail', { bookingId: each.id })}
            />
          ))}
        </Group>
      </Section>
      <Txt kind="secondary">
        Open a date to change or cancel only that one. Repeat the last one to continue the series.
      </Txt>
    </Screen>
  );
}
