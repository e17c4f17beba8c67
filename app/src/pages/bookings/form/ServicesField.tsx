import type { BookingService } from '@studio/core/bookings/model';
import type { Service } from '@studio/core/services/model';
import { formatDuration } from '@studio/core/time';
import { joinParts } from '@studio/core/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Labelled } from '../../../components/Labelled';
import type { Form } from '../../../hooks/useForm';
import { layout } from '../../../theme/metrics';
import type { BookingValues } from './values';

type Props = {
  form: Form<BookingValues>;
  catalogue: readonly Service[];
  /** Lines of the booking being edited, which stay on offer on their own terms. */
  booked: readonly BookingService[];
  lastTime: readonly string[];
};

export function ServicesField({ form, catalogue, booked, lastTime }: Props): ReactElement {
  const { serviceIds, prices } = form.values;
  const lineOf = (id: string): BookingService | undefined => booked.find((line) => line.serviceId === id);
  const offered = catalogue.filter(
    ({ id, active }) => active || lineOf(id) !== undefined || serviceIds.includes(id),
  );
  const repeatable = lastTime.filter((id) => offered.some((service) => service.id === id));

  const choose = (chosen: string[]): void =>
    form.set({
      serviceIds: chosen,
      prices: Object.fromEntries(Object.entries(prices).filter(([id]) => chosen.includes(id))),
    });

  return (
    <Labelled label="Services" error={form.errorAt('serviceIds')}>
      <View style={layout.wrap}>
        {repeatable.length > 0 && <Chip label="Same as last time" onPress={() => choose(repeatable)} />}
        {offered.map(({ id, name, durationMin }) => (
          <Chip
            key={id}
            role="checkbox"
            label={joinParts(
              lineOf(id)?.name ?? name,
              formatDuration(lineOf(id)?.durationAtBooking ?? durationMin),
            )}
            selected={serviceIds.includes(id)}
            onPress={() =>
              choose(
                serviceIds.includes(id) ? serviceIds.filter((other) => other !== id) : [...serviceIds, id],
              )
            }
          />
        ))}
      </View>
    </Labelled>
  );
}
