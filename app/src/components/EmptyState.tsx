import type { Icon } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { Chip } from './Chip';
import { IconWell } from './IconWell';
import { Txt } from './Txt';

export type EmptyStateProps = {
  icon: Icon;
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <IconWell icon={icon} side={64} />
      <Txt kind="heading" centred>
        {title}
      </Txt>
      {text ? (
        <Txt kind="secondary" centred>
          {text}
        </Txt>
      ) : null}
      {action && <Chip selected {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({ empty: { alignItems: 'center', gap: space.gap, padding: 28 } });
