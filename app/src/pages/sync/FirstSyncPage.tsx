import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Backdrop } from '../../components/Backdrop';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Txt } from '../../components/Txt';
import { useOnline } from '../../hooks/copy';
import { useAppDispatch } from '../../hooks/store';
import { reconnect } from '../../redux/copy/follow';
import { signOut } from '../../redux/session/actions';
import { layout, size, space } from '../../theme/metrics';

/** Shown until the phone holds the studio, from its own storage or from the server. */
export function FirstSyncPage(): ReactElement {
  const dispatch = useAppDispatch();
  const online = useOnline();
  return (
    <View style={layout.fill}>
      <Backdrop />
      <ScrollView contentContainerStyle={styles.column}>
        {online ? (
          <>
            <Loading />
            <Txt kind="secondary" centred>
              Opening your studio…
            </Txt>
          </>
        ) : (
          <>
            <EmptyState
              icon={CloudCross}
              title="Cannot reach the server"
              text="This phone needs a connection once to load your studio. After that it also works offline."
              action={{ label: 'Try again', onPress: () => dispatch(reconnect()) }}
            />
            <Button kind="link" label="Sign out" onPress={() => void dispatch(signOut())} />
          </>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.form,
    padding: space.gutter,
  },
});
