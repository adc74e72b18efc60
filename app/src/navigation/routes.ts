import type { PermitType } from '@bjnav/core/rules';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Map: undefined; Vehicles: undefined; Settings: undefined };

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: { field: 'start' | 'end' };
  Route: undefined;
  Navigation: undefined;
  VehicleForm: { vehicleId?: string } | undefined;
  RecordPermit: { vehicleId: string; permitType?: PermitType };
  SignIn: undefined;
  Account: undefined;
  Feedback: { pointId?: string } | undefined;
  OfficialLink: undefined;
  Permits: { vehicleId?: string } | undefined;
  NewPermit: { vehicleId?: string } | undefined;
  PermitDetail: { applicationId: string };
};

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export function useStackNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library reads the routes from this name
    interface RootParamList extends RootRoutes {}
  }
}
