import type { Customer } from '@studio/core/customers/model';
import { formatPhone } from '@studio/core/customers/phones';
import type { Presence } from '@studio/core/search/browse';
import { activeVehicles } from '@studio/core/search/directory';
import type { Match } from '@studio/core/search/match';
import type { Query } from '@studio/core/search/query';
import { DAY, formatTime } from '@studio/core/time';
import User from 'iconsax-react-nativejs/dist/esm/User';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { MatchName, MatchPlate, MatchReason } from '../../components/search/MatchParts';
import { StatusBadge } from '../../components/StatusBadge';
import { Tap } from '../../components/Tap';
import { useStudio } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { layout, size, space } from '../../theme/metrics';

export type CustomerRowProps = { match: Match; query: Query; presence?: Presence; now: number };

const ICON_WELL = 38;

function visitLine(customer: Customer, presence: Presence | undefined, now: number, zone: string): string {
  if (presence?.next) {
    const start = Date.parse(presence.next.start);
    return `Next: ${formatTime(start, zone, start - now < 6 * DAY ? 'ddd HH:mm' : 'D MMM')}`;
  }
  if (!customer.lastVisitAt) return customer.phone ? formatPhone(customer.phone) : 'No visits yet';
  const last = Date.parse(customer.lastVisitAt);
  return `Last visit ${formatTime(last, zone, now - last < 300 * DAY ? 'D MMM' : 'MMM YYYY')}`;
}

/** The row opens the customer and each plate its vehicle. Buttons cannot nest, so the plates lie over the row. */
export function CustomerRow({ match, query, presence, now }: CustomerRowProps): ReactElement {
  const nav = useNav();
  const { timezone } = useStudio();
  const { customer } = match.entry;
  const vehicles = [...new Set([...match.vehicles, ...activeVehicles(match.entry)])];
  const needsReason = match.field !== undefined && !['name', 'plate', 'nameAndPlate'].includes(match.field);
  const shown = vehicles.slice(0, needsReason ? 1 : 2);
  const more = vehicles.length - shown.length;
  const usualLine = shown.length < 2 ? visitLine(customer, presence, now, timezone) : '';

  return (
    <View style={styles.row}>
      <ListRow
        icon={User}
        title={
          <View style={layout.row}>
            <View style={layout.fill}>
              <MatchName match={match} query={query} />
            </View>
            {presence?.current && <StatusBadge status={presence.current.status} />}
          </View>
        }
        detail={<View style={styles.plateRoom} />}
        onPress={() => nav.navigate('Customer', { customerId: customer.id })}
      />
      <View style={styles.secondLine}>
        {shown.map((vehicle) => (
          <Tap
            key={vehicle.id}
            aria-label={`Vehicle ${vehicle.plate}`}
            onPress={() => nav.navigate('Vehicle', { vehicleId: vehicle.id })}
            style={styles.plate}
          >
            <MatchPlate match={match} query={query} vehicle={vehicle} />
          </Tap>
        ))}
        <View style={[layout.fill, styles.note]}>
          <MatchReason match={match} query={query} otherwise={more > 0 ? `+${more}` : usualLine} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.tight },
  // Keeps the name above the plates' touch targets.
  plateRoom: { height: size.target - space.gap - 3 },
  secondLine: {
    position: 'absolute',
    left: space.card + ICON_WELL + space.gap,
    right: 2 * space.card,
    bottom: 0,
    height: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  plate: { height: size.target, minWidth: size.target, flexShrink: 1, justifyContent: 'center' },
  note: { pointerEvents: 'none' },
});
