import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { startCrashReports } from '..';

function start(sentryDsn: string, uid?: string) {
  jest.mocked(Sentry.init).mockClear();
  Constants.expoConfig!.extra!.sentryDsn = sentryDsn;
  startCrashReports(() => uid);
  return jest.mocked(Sentry.init).mock.calls[0]?.[0];
}

it('starts only with a DSN', () => {
  expect(start('')).toBeUndefined();
  expect(start('https://key@sentry.invalid/1')).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
});

it('sends the uid, and no position, plate, address or query', () => {
  const sent = start('https://key@sentry.invalid/1', 'u1').beforeSend!(
    {
      type: undefined,
      user: { email: 'driver@example.org', ip_address: '192.0.2.1' },
      request: { url: '/?q=home' },
      extra: { plate: '京A12345' },
      breadcrumbs: [{ message: '/route?from=39.9,116.4' }],
      message: 'driver@example.org at 39.90871,116.39749',
      exception: {
        values: [
          { type: 'Error', value: '冀A·12346 failed /places?q=望京&near=39.9,116.4 and /tiles/m/15/26978/12416' },
        ],
      },
    },
    {},
  );
  expect(sent).toEqual({
    user: { id: 'u1' },
    message: '[email] at [coordinate],[coordinate]',
    exception: { values: [{ type: 'Error', value: '[plate] failed /places?[query] and /tiles/m/[tile]' }] },
  });
});
