import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { localDataCleared } from '@/app/actions';
import { Providers } from '@/app/Providers';
import { store, storeReady } from '@/app/store';
import { navigationRef } from '@/navigation/navigationRef';
import { appState } from './appState';
import { speechEngine } from './speechEngine';

beforeEach(async () => {
  await storeReady;
  store.dispatch(localDataCleared());
  appState.currentState = 'active';
  speechEngine.reset();
});

const Stack = createNativeStackNavigator();

async function renderSettled(tree: ReactElement): Promise<void> {
  render(<Providers>{tree}</Providers>);
  await act(async () => {});
}

/** Renders one view as the only screen of the app. */
export function renderInApp(view: ReactElement): Promise<void> {
  return renderSettled(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs">{() => view}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

/** Renders the whole app. Its screens are loaded only here, since most tests need few of them. */
export function renderApp(): Promise<void> {
  const { RootNavigator } =
    jest.requireActual<typeof import('@/navigation/RootNavigator')>('@/navigation/RootNavigator');
  return renderSettled(<RootNavigator />);
}
