import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from './src/components/ToastHost';
import { restoreSession } from './src/redux/session/actions';
import { store } from './src/redux/store';
import { RootNavigator } from './src/routes/RootNavigator';
import { colors } from './src/theme/colors';

void store.dispatch(restoreSession());

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <Provider store={store}>
        <SafeAreaProvider>
          <RootNavigator />
          <ToastHost />
          <StatusBar style="dark" />
        </SafeAreaProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
