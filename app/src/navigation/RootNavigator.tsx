import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useDocumentLanguage } from '@/app/useDocumentLanguage';
import { AccountEffects } from '@/features/account/AccountEffects';
import { LocationSheet } from '@/features/location/LocationSheet';
import { ReferenceSync } from '@/features/reference/ReferenceSync';
import { TripRecovery } from '@/features/trip/TripRecovery';
import { useStrings } from '@/i18n';
import { AccountScreen } from '@/screens/AccountScreen';
import { FeedbackScreen } from '@/screens/FeedbackScreen';
import { NavigationScreen } from '@/screens/NavigationScreen';
import { NewPermitScreen } from '@/screens/NewPermitScreen';
import { OfficialLinkScreen } from '@/screens/OfficialLinkScreen';
import { PermitDetailScreen } from '@/screens/PermitDetailScreen';
import { PermitsScreen } from '@/screens/PermitsScreen';
import { RecordPermitScreen } from '@/screens/RecordPermitScreen';
import { RouteScreen } from '@/screens/RouteScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { VehicleFormScreen } from '@/screens/VehicleFormScreen';
import { useColors } from '@/theme';
import { navigationRef } from './navigationRef';
import type { RootRoutes } from './routes';
import { strings } from './strings';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  const t = useStrings(strings);
  const colors = useColors();
  const [ready, setReady] = useState(false);
  useDocumentLanguage();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={colors.dark ? DarkTheme : DefaultTheme}
      documentTitle={{ formatter: () => t.appName }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Route" component={RouteScreen} />
        <Stack.Screen name="Navigation" component={NavigationScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
        <Stack.Screen name="RecordPermit" component={RecordPermitScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="OfficialLink" component={OfficialLinkScreen} />
        <Stack.Screen name="Permits" component={PermitsScreen} />
        <Stack.Screen name="NewPermit" component={NewPermitScreen} />
        <Stack.Screen name="PermitDetail" component={PermitDetailScreen} />
      </Stack.Navigator>
      {ready && (
        <>
          <ReferenceSync />
          <AccountEffects />
          <TripRecovery />
          <LocationSheet />
        </>
      )}
    </NavigationContainer>
  );
}
