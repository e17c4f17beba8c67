import { STATUS_LABEL, type BookingStatus } from '@studio/core/bookings/status';
import { formatDuration, formatTime } from '@studio/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '../../components/Txt';
import { useStudio } from '../../hooks/copy';
import { useAppSelector } from '../../hooks/store';
import { bodyOf, theirFields, type Fields } from '../../redux/outbox/revisions';
import type { Edit } from '../../redux/outbox/slice';
import type { Tables } from '../../redux/copy/slice';
import { colors } from '../../theme/colors';
import { layout, radius, space } from '../../theme/metrics';

const LABELS: Record<string, string> = {
  customerId: 'Customer',
  vehicleId: 'Vehicle',
  stationId: 'Station',
  serviceIds: 'Services',
  extensionMin: 'Extra time',
  preferredChannel: 'Contact by',
  marketingConsent: 'Marketing consent',
  vin: 'VIN',
};

const labelOf = (field: string): string => LABELS[field] ?? field.charAt(0).toUpperCase() + field.slice(1);

function inWords(field: string, value: unknown, tables: Tables, zone: string): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return field === 'extensionMin' ? formatDuration(value) : String(value);
  if (typeof value === 'object' && value !== null)
    return (
      Object.values(value)
        .map((part) => inWords(field, part, tables, zone))
        .join(', ') || 'None'
    );
  if (typeof value !== 'string' || value === '') return 'Empty';
  if (field === 'start' || field === 'end') return formatTime(Date.parse(value), zone);
  if (field === 'status') return STATUS_LABEL[value as BookingStatus];
  if (!/Ids?$/.test(field)) return value;
  const named = tables.stations.get(value) ?? tables.services.get(value) ?? tables.customers.get(value);
  return named?.name ?? tables.vehicles.get(value)?.plate ?? 'Not on the server';
}

/** What the edit wanted, beside what the server has. */
export function EditSides({ edit }: { edit: Edit }): ReactElement | null {
  const { timezone } = useStudio();
  const tables = useAppSelector((state) => state.copy.tables);
  const [target] = edit.effects;
  const clashed = theirFields(edit);
  const row: Fields | undefined = target && tables[target.table].get(target.id);
  const theirs = { ...row, ...clashed };
  const mine = bodyOf(edit);
  const fields = Object.keys(edit.problem?.code === 'edit_conflict' ? clashed : mine).filter(
    (field) => field !== 'id' && field !== 'was' && (row !== undefined || field in clashed || mine[field]),
  );
  if (fields.length === 0) return null;

  const side = (title: string, values: Fields): ReactElement | null => {
    const known = fields.filter((field) => field in values);
    return known.length === 0 ? null : (
      <View style={[layout.fill, styles.side]}>
        <Txt kind="section">{title}</Txt>
        {known.map((field) => (
          <View key={field}>
            <Txt kind="caption">{labelOf(field)}</Txt>
            <Txt selectable>{inWords(field, values[field], tables, timezone)}</Txt>
          </View>
        ))}
      </View>
    );
  };
  return (
    <View style={styles.sides}>
      {side('Yours', mine)}
      {side('Saved now', theirs)}
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.tight },
  side: { backgroundColor: colors.field, borderRadius: radius.well, padding: space.gap, gap: space.tight },
});
