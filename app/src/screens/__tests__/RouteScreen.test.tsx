import type { RouteReply } from '@bjnav/core/api';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { store } from '@/app/store';
import { END, localCar, replyOf, START, tenKilometres, through, wednesday } from '@/features/route/__tests__/trips';
import { departureChosen, endChosen } from '@/features/route/routeSlice';
import { settingsChanged } from '@/features/settings/settingsSlice';
import { vehicleSaved } from '@/features/vehicles/vehiclesSlice';
import { Failure } from '@/lib/failure';
import { callApi } from '@/services/api/transport';
import { renderInApp } from '@/testing/render';
import { RouteScreen } from '../RouteScreen';

const mockStartTrip = jest.fn();
const mockLocation = { access: 'granted', ready: true, fix: null, enable: jest.fn() };
jest.mock('@/features/mapView/SceneView', () => ({ SceneView: () => null }));
jest.mock('@/hooks/useStartTrip', () => ({ useStartTrip: () => mockStartTrip }));
jest.mock('@/hooks/useLocation', () => ({ useLocation: () => mockLocation }));
jest.mock('@/services/api/transport');

/** The route requests so far. Each waits until the test answers it. */
let asked: { answer: (parts?: Partial<RouteReply>) => Promise<void>; fail: (failure: Failure) => Promise<void> }[];

const settle = (action: () => unknown, ms = 50) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(ms);
  });
const press = async (testID: string) => {
  fireEvent.press(screen.getByTestId(testID));
  await settle(() => {});
};
const leaveAt = (clock: string) => settle(() => store.dispatch(departureChosen(wednesday(clock))));
const verdict = () => screen.queryByTestId('route-verdict');

/** Opens a drive into the 5th Ring, in a Beijing car on its tail day. */
async function openAt(clock: string) {
  jest.useFakeTimers({ now: wednesday(clock) });
  asked = [];
  jest.mocked(callApi).mockImplementation(
    ({ url }) =>
      new Promise((resolve, reject) => {
        const departAt = /departAt=([^&]+)/.exec(url);
        if (!departAt) return;
        const stretches = [through('inside-ring5', 5000, 10_000)];
        const route = tenKilometres(localCar, Date.parse(decodeURIComponent(departAt[1])), { stretches });
        asked.push({
          answer: (parts) => settle(() => resolve(replyOf([route], parts))),
          fail: (failure) => settle(() => reject(failure)),
        });
      }),
  );
  const car = { plate: '京A12346', plateType: 'smallBlue', energy: 'fuel', nonlocal: false, truck: false } as const;
  store.dispatch(vehicleSaved({ ...car, id: 'car', ownerId: null, createdAt: '2027-01-01T00:00:00Z' }));
  store.dispatch(settingsChanged({ statementSeen: true }));
  store.dispatch(endChosen({ field: 'start', end: { ...START, label: '西二旗' } }));
  store.dispatch(endChosen({ field: 'end', end: { ...END, label: '西单' } }));
  await renderInApp(<RouteScreen />);
  await settle(() => {});
}

beforeEach(() => {
  mockStartTrip.mockClear();
  mockLocation.access = 'granted';
});

describe('the verdict on screen', () => {
  test('goes as soon as the question changes, and a slow earlier reply never replaces a later one', async () => {
    await openAt('05:00');
    await asked[0].answer();
    expect(verdict()).toHaveTextContent(/^Clear/);

    await leaveAt('21:00');
    expect(verdict()).toBeNull();
    await leaveAt('10:00');
    await asked[2].answer();
    await asked[1].answer();
    expect(verdict()).toHaveTextContent(/^Restricted/);
  });

  test('keeps up with the clock while the server is silent, then gives way to a retry', async () => {
    await openAt('06:38');
    await asked[0].answer();
    expect(verdict()).toHaveTextContent(/2 minutes to spare/);

    await settle(() => {}, 3 * 60_000);
    expect(verdict()).toHaveTextContent(/^Restricted/);
    await settle(() => {}, 3 * 60_000);
    await asked.at(-1)!.fail(new Failure('offline'));
    expect(verdict()).toBeNull();

    await press('retry');
    await asked.at(-1)!.answer();
    expect(verdict()).toHaveTextContent(/^Restricted/);
  });

  test('is planned again when the clock is set back into a ban', async () => {
    await openAt('20:30');
    await asked[0].answer();
    expect(verdict()).toHaveTextContent(/^Clear/);

    await settle(() => jest.setSystemTime(wednesday('19:00')), 60_000);
    expect(verdict()).toBeNull();
    await settle(() => {});
    await asked[1].answer();
    expect(verdict()).toHaveTextContent(/^Restricted/);
  });

  test('for a later departure gives way to a retry once the server has long been silent', async () => {
    await openAt('10:00');
    await leaveAt('21:00');
    await asked[1].answer();
    expect(verdict()).toHaveTextContent(/^Clear/);

    await settle(() => jest.setSystemTime(wednesday('10:30')), 60_000);
    await settle(() => {});
    await asked.at(-1)!.fail(new Failure('offline'));
    expect(verdict()).toBeNull();
    expect(screen.getByTestId('retry')).toBeOnTheScreen();
  });

  test.each([
    ['start_off_map', /start point is too far/],
    ['end_off_map', /destination is too far/],
    ['same_start_and_end', /same place/],
    ['no_route', /No road/],
  ])('is replaced by the words for %s', async (code, words) => {
    await openAt('05:00');
    await asked[0].fail(new Failure('rejected', { status: 422, code }));
    expect(screen.getByTestId('route-error')).toHaveTextContent(words);
  });
});

describe('Start', () => {
  test('shows the statement before the first trip, then drives a clear route', async () => {
    await openAt('05:00');
    await asked[0].answer();
    await settle(() => store.dispatch(settingsChanged({ statementSeen: false })));
    await press('route-go');
    expect(screen.getByTestId('first-trip-statement')).toBeOnTheScreen();
    expect(mockStartTrip).not.toHaveBeenCalled();

    await press('sheet-confirm');
    expect(mockStartTrip.mock.calls).toMatchObject([
      [{ route: { verdict: 'clear' }, vehicle: localCar, simulated: false }],
    ]);
  });

  test('judges a plan for later again for now, and drives it only on confirmation', async () => {
    await openAt('10:00');
    await asked[0].answer({ clearFrom: '2027-01-06T20:00:00+08:00' });
    await press('remedy-wait');
    await asked[1].answer();
    expect(verdict()).toHaveTextContent(/^Clear/);

    await press('route-go');
    await asked[2].answer();
    expect(screen.getByTestId('start-question')).toHaveTextContent(/restricted now.*Tail-number restriction/);
    expect(mockStartTrip).not.toHaveBeenCalled();
    await press('sheet-confirm');
    expect(mockStartTrip.mock.calls).toMatchObject([[{ route: { verdict: 'restricted' } }]]);
  });

  test('does not trust a plan for now that has gone stale, nor start when it cannot be checked', async () => {
    await openAt('05:00');
    await asked[0].answer();
    jest.setSystemTime(wednesday('08:00'));
    await press('route-go');
    await asked[1].fail(new Failure('offline'));
    expect(screen.getByTestId('start-question')).toHaveTextContent(/Could not check/);

    await press('sheet-confirm');
    await asked[2].answer();
    expect(screen.getByTestId('start-question')).toHaveTextContent(/restricted now/);
    expect(mockStartTrip).not.toHaveBeenCalled();
  });

  test('drops its check when the trip is changed meanwhile', async () => {
    await openAt('05:00');
    await leaveAt('21:00');
    await asked[1].answer();
    await press('route-go');
    await press('route-swap');
    await asked[2].answer();
    expect(mockStartTrip).not.toHaveBeenCalled();
  });

  test('is disabled with a reason without location, which a simulated drive does not need', async () => {
    mockLocation.access = 'denied';
    await openAt('05:00');
    await asked[0].answer();
    expect(screen.getByTestId('route-go')).toBeDisabled();
    expect(screen.getByText(/location permission is denied/)).toBeOnTheScreen();
    await press('route-simulate');
    expect(mockStartTrip.mock.calls).toMatchObject([[{ simulated: true }]]);
  });
});
