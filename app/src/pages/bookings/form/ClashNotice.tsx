import { STATION_BUSY } from '@studio/core/bookings/api';
import type { StationClash } from '@studio/core/bookings/clashes';
import { formatClock, toIso } from '@studio/core/time';
import type { ReactElement } from 'react';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { useRow, useStudio } from '../../../hooks/copy';
import { clockFrom } from '../timeWording';
import type { BookingValues } from './values';

type Props = { clash: StationClash; start: string; onChange: (values: Partial<BookingValues>) => void };

export function ClashNotice({
  clash: { inTheWay, nextFree, otherStation },
  start,
  onChange,
}: Props): ReactElement {
  const zone = useStudio().timezone;
  const station = useRow('stations', inTheWay.stationId)?.name ?? 'this station';
  const asked = Date.parse(start);
  const [from, until] = [inTheWay.start, inTheWay.end].map((time) =>
    clockFrom(asked, Date.parse(time), zone),
  );
  const holder =
    'plate' in inTheWay ? `${inTheWay.plate} is in ${station}` : `${inTheWay.label} blocks ${station}`;
  return (
    <Notice tone="danger" title={STATION_BUSY} text={`${holder} from ${from} until ${until}.`}>
      {nextFree && (
        <Chip
          selected
          label={`Next free: ${clockFrom(asked, nextFree.start, zone)}`}
          onPress={() => onChange({ start: toIso(nextFree.start) })}
        />
      )}
      {otherStation && (
        <Chip
          label={`${otherStation.name} at ${formatClock(asked, zone)}`}
          onPress={() => onChange({ stationId: otherStation.id })}
        />
      )}
    </Notice>
  );
}
