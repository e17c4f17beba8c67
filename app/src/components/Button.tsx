import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, tones } from '../theme/colors';
import { layout, radius, size } from '../theme/metrics';
import { Tap } from './Tap';
import { Txt } from './Txt';

const KINDS = {
  primary: { ink: colors.onCoffee, wash: colors.coffee },
  secondary: { ink: colors.text, wash: colors.card },
  danger: tones.danger,
  link: { ink: colors.accentText, wash: 'transparent' },
};

export type ButtonProps = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: Icon;
  summary?: string;
  busy?: boolean;
  disabled?: boolean;
};

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Glyph,
  summary,
  busy,
  disabled,
}: ButtonProps): ReactElement {
  const { ink, wash } = KINDS[kind];
  const link = kind === 'link';
  return (
    <Tap
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[layout.row, link ? styles.link : styles.button, { backgroundColor: wash }]}
    >
      <Txt kind="strong" color={ink} style={link ? styles.linkLabel : styles.label}>
        {label}
      </Txt>
      {summary ? (
        <Txt kind="strong" color={ink} style={styles.summary}>
          {summary}
        </Txt>
      ) : null}
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : Glyph && <Glyph size={20} color={ink} />}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: size.button, borderRadius: radius.row, paddingHorizontal: 18, paddingVertical: 8 },
  link: { minHeight: size.target, justifyContent: 'center' },
  label: { flexGrow: 1, flexShrink: 1, fontSize: 16, fontWeight: '700' },
  linkLabel: { flexShrink: 1, fontWeight: '700', textAlign: 'center' },
  summary: { flexShrink: 1, fontSize: 14, textAlign: 'right' },
});
