import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme/colors';
import { layout, radius, size } from '../theme/metrics';
import { Tap } from './Tap';

export type RoundButtonProps = {
  icon: Icon;
  label: string;
  onPress: () => void;
  primary?: boolean;
  disabled?: boolean;
};

export function RoundButton({
  icon: Glyph,
  label,
  onPress,
  primary,
  disabled,
}: RoundButtonProps): ReactElement {
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[layout.centre, styles.button, primary && styles.primary]}
    >
      <Glyph size={22} color={primary ? colors.onCoffee : colors.text} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  primary: { backgroundColor: colors.coffee },
});
