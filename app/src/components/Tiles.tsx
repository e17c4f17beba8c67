import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { layout, radius, space } from '../theme/metrics';
import { IconWell } from './IconWell';
import { Tap } from './Tap';
import { Txt } from './Txt';

export type Tile = { label: string; icon: Icon; onPress: () => void; disabled?: boolean };

/** The row of shortcuts on a detail page. */
export function Tiles({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  return (
    <View style={styles.row}>
      {tiles.map(({ label, icon, onPress, disabled }) => (
        <Tap key={label} onPress={onPress} disabled={disabled} style={[layout.fill, styles.tile]}>
          <IconWell icon={icon} />
          <Txt kind="caption" color={colors.text} centred>
            {label}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.tight },
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    paddingHorizontal: 2,
    borderRadius: radius.row,
    backgroundColor: colors.card,
  },
});
