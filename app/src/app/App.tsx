import { loadAsync } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { iconFont } from '@/components/ui';
import { RootNavigator } from '@/navigation/RootNavigator';
import { fontFiles } from '@/theme';
import { CrashBoundary } from './CrashBoundary';
import { Providers } from './Providers';
import { storeReady } from './store';

export function App(): ReactElement | null {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    // A font that fails to load leaves the system's, which is no reason to stay on the splash.
    void Promise.allSettled([storeReady, loadAsync({ ...fontFiles, ...iconFont })]).then(() => {
      setReady(true);
      hideSplash();
    });
  }, []);

  if (!ready) return null;
  return (
    <Providers>
      <StatusBar style="auto" />
      <CrashBoundary>
        <RootNavigator />
      </CrashBoundary>
    </Providers>
  );
}
