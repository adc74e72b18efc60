import * as Sentry from '@sentry/react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Text } from '@/components/ui';
import { renderInApp } from '@/testing/render';
import { CrashBoundary } from '../CrashBoundary';

it('reports a crash, and lets the driver start again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Constants.expoConfig!.extra!.sentryDsn = 'https://key@sentry.invalid/1';
  const crash = new Error('A view broke');
  let broken = true;
  function Fragile() {
    if (broken) throw crash;
    return <Text>Working</Text>;
  }
  await renderInApp(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>,
  );
  expect(Sentry.captureException).toHaveBeenCalledWith(crash);

  broken = false;
  fireEvent.press(screen.getByText('Start again'));
  expect(screen.getByText('Working')).toBeVisible();
});
