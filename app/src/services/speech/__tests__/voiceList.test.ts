import { appState } from '@/testing/appState';
import { expoSpeech, speechEngine, VOICES } from '@/testing/speechEngine';
import { createVoiceList } from '../voiceList';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function watching(voices) {
  speechEngine.voices = voices;
  const list = createVoiceList();
  list.watch();
  return { list, names: () => list.get()?.map(({ name }) => name) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('waits before it says that there are none, and still takes voices that arrive later', async () => {
  const { names } = watching([]);
  await pass(1_000);
  expect(names()).toBeUndefined();
  await pass(1_000);
  expect(names()).toEqual([]);
  speechEngine.voices = [VOICES.mandarin];
  await pass(6_000);
  expect(names()).toEqual(['Tingting']);
});

it('reads the list again on return from system settings', async () => {
  const { names } = watching([VOICES.mandarin]);
  await pass(10_000);
  appState.moveTo('background');
  speechEngine.voices = [VOICES.taiwan];
  appState.moveTo('active');
  await pass();
  expect(names()).toEqual(['Meijia']);
});

it('keeps the same list when nothing changed, or when the engine throws', async () => {
  const { list } = watching([VOICES.mandarin]);
  await pass();
  const first = list.get();
  await list.refresh();
  expoSpeech.getAvailableVoicesAsync.mockRejectedValueOnce(new Error('busy'));
  await list.refresh();
  expect(list.get()).toBe(first);
});
