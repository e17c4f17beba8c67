import { CUSTOMER_FILTERS, LAPSED_AFTER_MONTHS, type CustomerFilter } from '@studio/core/search/browse';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { space } from '../../theme/metrics';

const LABELS: Record<CustomerFilter, string> = {
  all: 'All',
  inStudio: 'In the studio now',
  booked: 'Booked',
  lapsed: `Not seen for ${LAPSED_AFTER_MONTHS} months`,
};

export type FilterChipsProps = { value: CustomerFilter; onChange: (filter: CustomerFilter) => void };

export function FilterChips({ value, onChange }: FilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Show"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {CUSTOMER_FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={LABELS[filter]}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.tight, paddingHorizontal: space.gutter, paddingBottom: space.tight },
});
