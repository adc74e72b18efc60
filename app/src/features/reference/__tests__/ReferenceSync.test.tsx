import type { PointsReply } from '@bjnav/core/api';
import { act, waitFor } from '@testing-library/react-native';
import { store } from '@/app/store';
import { point } from '@/features/route/__tests__/trips';
import { callApi } from '@/services/api/transport';
import { appState } from '@/testing/appState';
import { renderInApp } from '@/testing/render';
import { selectPoints } from '../referenceSlice';
import { ReferenceSync } from '../ReferenceSync';

jest.mock('@/services/api/transport');

const cursor = (day: number) => `2027-01-0${day}T00:00:00Z`;
const everything = (day: number, ...ids: string[]): PointsReply => ({
  points: ids.map((id) => point(id)),
  deletedIds: [],
  cursor: cursor(day),
  complete: true,
});

function serve(replies: Record<string, PointsReply>) {
  jest
    .mocked(callApi)
    .mockImplementation(async ({ url, params }) => (url === '/points' ? replies[params.since ?? 'all'] : null));
}

async function leaveAndReturn() {
  await act(async () => appState.moveTo('background'));
  await act(async () => appState.moveTo('active'));
}

const expectHeld = (ids: string[]) =>
  waitFor(() => expect(selectPoints(store.getState()).map(({ id }) => id)).toEqual(ids));

test('asks for changes on each return to the app, and for everything once the database was restored', async () => {
  jest.useFakeTimers();
  serve({ all: everything(2, 'a', 'b') });
  await renderInApp(<ReferenceSync />);
  await expectHeld(['a', 'b']);

  serve({ [cursor(2)]: { ...everything(3, 'c'), deletedIds: ['a'], complete: false } });
  await leaveAndReturn();
  await expectHeld(['b', 'c']);

  serve({ [cursor(3)]: { ...everything(1), complete: false }, all: everything(1, 'a') });
  await leaveAndReturn();
  await expectHeld(['a']);
});

test('syncs when the day changes in Beijing', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-06T23:59:00+08:00') });
  serve({ all: everything(2, 'a'), [cursor(1)]: everything(2, 'a') });
  await renderInApp(<ReferenceSync />);
  await expectHeld(['a']);

  serve({ [cursor(2)]: everything(3, 'b') });
  await act(() => jest.advanceTimersByTimeAsync(61_000));
  await expectHeld(['b']);
});
