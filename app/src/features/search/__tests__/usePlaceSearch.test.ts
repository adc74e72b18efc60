import { act, renderHook } from '@testing-library/react-native';
import { Providers } from '@/app/Providers';
import { storeReady } from '@/app/store';
import { usePlaceSearch } from '@/hooks/usePlaceSearch';
import { callApi } from '@/services/api/transport';

jest.mock('@/services/api/transport');

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

test('searches once, 300 ms after the last key, with only a rough position', async () => {
  await storeReady;
  jest.useFakeTimers();
  jest.mocked(callApi).mockResolvedValue({ places: [{ name: '北京大学' }] });
  const { result, rerender } = renderHook((text: string) => usePlaceSearch(text, { lat: 39.98765, lng: 116.31234 }), {
    wrapper: Providers,
    initialProps: '北',
  });
  await wait(200);
  rerender('北大');
  await wait(299);
  expect(callApi).not.toHaveBeenCalled();

  await wait(1);
  await wait(50);
  expect(jest.mocked(callApi).mock.calls).toMatchObject([[{ params: { q: '北大', near: '39.99,116.31' } }]]);
  expect(result.current).toMatchObject({ settled: true, places: [{ name: '北京大学' }] });
});
