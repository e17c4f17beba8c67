import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { layout, radius, size } from '../theme/metrics';
import { OnCard } from './Card';
import { Tap } from './Tap';
import { Txt } from './Txt';

export type ChipProps = {
  label: string;
  onPress: () => void;
  /** Dark. For a `radio` or `checkbox`, that means chosen. */
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
};

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  disabled,
}: ChipProps): ReactElement {
  const resting = useContext(OnCard) ? colors.field : colors.card;
  return (
    <Tap
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      disabled={disabled}
      style={[layout.centre, styles.chip, { backgroundColor: selected ? colors.coffee : resting }]}
    >
      <Txt kind="strong" color={selected ? colors.onCoffee : colors.text} style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: radius.panel,
  },
  label: { fontSize: 14 },
});
