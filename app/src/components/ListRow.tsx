import type { Icon } from 'iconsax-react-nativejs';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type Tone } from '../theme/colors';
import { layout, radius, size, space } from '../theme/metrics';
import { IconWell } from './IconWell';
import { Tap } from './Tap';
import { Txt } from './Txt';

export type ListRowProps = {
  title: ReactNode;
  detail?: ReactNode;
  icon?: Icon;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
};

/** A card by itself, or one row of a `Group`. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconWell icon={icon} tone={tone} /> : leading}
      <View style={[layout.fill, styles.text]}>
        {typeof title === 'string' ? (
          <Txt kind="strong" numberOfLines={2}>
            {title}
          </Txt>
        ) : (
          title
        )}
        {typeof detail === 'string'
          ? detail !== '' && (
              <Txt kind="secondary" numberOfLines={3}>
                {detail}
              </Txt>
            )
          : detail}
      </View>
      {trailing}
      {onPress && <ArrowRight2 size={16} color={colors.secondary} />}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={styles.row}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.field,
    paddingHorizontal: space.card,
    paddingVertical: 12,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
  text: { gap: 3 },
});
