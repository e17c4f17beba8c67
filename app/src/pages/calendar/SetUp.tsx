import Building from 'iconsax-react-nativejs/dist/esm/Building';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { useMe } from '../../hooks/copy';
import { useNav } from '../../hooks/navigation';
import { space } from '../../theme/metrics';

export function NoStations(): ReactElement {
  const nav = useNav();
  const admin = useMe().role === 'admin';
  return (
    <EmptyState
      icon={Building}
      title="No stations yet"
      text={
        admin
          ? 'Each bay or work place gets its own column here.'
          : 'Ask your studio administrator to add one.'
      }
      action={
        admin ? { label: 'Add your first station', onPress: () => nav.navigate('Stations') } : undefined
      }
    />
  );
}

export function NoServices(): ReactElement {
  const nav = useNav();
  const admin = useMe().role === 'admin';
  return (
    <View style={styles.notice}>
      <Notice
        title="No services yet"
        text={
          admin
            ? 'A booking takes its length and price from its services.'
            : 'Ask your studio administrator to add one.'
        }
      >
        {admin && <Chip selected label="Add your first service" onPress={() => nav.navigate('Services')} />}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.gutter, paddingBottom: space.tight } });
