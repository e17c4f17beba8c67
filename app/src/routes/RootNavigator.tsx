import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConfirmHost } from '../components/ConfirmHost';
import { useAppSelector } from '../hooks/store';
import { SignInPage } from '../pages/signIn/SignInPage';
import { FirstSyncPage } from '../pages/sync/FirstSyncPage';
import { selectStudio } from '../redux/copy/selectors';
import { colors } from '../theme/colors';
import { bookingScreens } from './screens/bookings';
import { customerScreens } from './screens/customers';
import { planningScreens } from './screens/planning';
import { searchScreens } from './screens/search';
import { importScreens } from './screens/imports';
import { settingsScreens } from './screens/settings';
import { syncScreens } from './screens/sync';
import { Stack } from './stack';
import { Tabs } from './Tabs';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const TITLE = { formatter: () => 'Detailing Studio' };

export function RootNavigator(): ReactElement | null {
  const restored = useAppSelector((state) => state.session.restored);
  const signedIn = useAppSelector((state) => state.session.user !== null);
  const hasStudio = useAppSelector((state) => selectStudio(state) !== undefined);
  if (!restored) return null;
  if (!signedIn) return <SignInPage />;
  if (!hasStudio) return <FirstSyncPage />;
  return (
    <NavigationContainer theme={THEME} documentTitle={TITLE}>
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {bookingScreens}
          {customerScreens}
          {planningScreens}
          {searchScreens}
          {importScreens}
          {syncScreens}
          {settingsScreens}
        </Stack.Navigator>
        <ConfirmHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
