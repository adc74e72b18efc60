import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { store } from '@/app/store';
import { settingsChanged } from '@/features/settings/settingsSlice';
import { navigationRef } from '@/navigation/navigationRef';
import { speech, voiceList } from '@/services/speech';
import { appState } from '@/testing/appState';
import { renderInApp } from '@/testing/render';
import { speechEngine, VOICES } from '@/testing/speechEngine';
import { VoiceSettings } from '../VoiceSettings';

jest.useFakeTimers({ advanceTimers: true });

const after = (event: () => unknown, ms = 0) =>
  act(async () => {
    event();
    await jest.advanceTimersByTimeAsync(ms);
  });
const press = (element) => after(() => fireEvent.press(element));
const previews = () => screen.getAllByTestId('voice-preview', { includeHiddenElements: true });
const busy = () => previews().map((button) => button.props.accessibilityState.busy);

it('lists the Chinese voices and no others, Mandarin first', async () => {
  await renderInApp(<VoiceSettings />);
  const rows = screen.getAllByTestId('voice-row');
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent('TingtingMandarin · Enhanced · Default');
  expect(rows[1]).toHaveTextContent('MeijiaTaiwan Mandarin · Standard');
  expect(rows[2]).toHaveTextContent('SinjiCantonese · Standard');
  expect(screen.getByText(/depend on the voices installed on this device/)).toBeVisible();
});

it('acceptance 6: a preview plays in its voice without choosing it, and the button returns to idle', async () => {
  store.dispatch(settingsChanged({ voiceOff: true }));
  await renderInApp(<VoiceSettings />);
  await press(screen.getByLabelText('Preview Meijia'));
  expect(speechEngine.queue).toMatchObject([
    { voice: VOICES.taiwan.identifier, text: expect.stringContaining('右转') },
  ]);
  expect(busy()).toEqual([false, true, false]);
  await after(speechEngine.finish);
  expect(busy()).toEqual([false, false, false]);
  expect(store.getState().settings.voiceId).toBeNull();
});

it.each([
  ['it fails', () => after(speechEngine.fail)],
  ['it is tapped again', () => press(screen.getByLabelText('Stop the preview of Tingting'))],
  ['the screen is left', () => after(() => navigationRef.dispatch(StackActions.push('Tabs')))],
  ['the app goes to the background', () => after(() => appState.moveTo('background'))],
  ['the engine never starts', () => after(() => {}, 5_000)],
  ['the engine never finishes', () => after(() => speechEngine.queue[0].onStart!(), 20_000)],
])('a preview returns to idle and falls silent when %s', async (_case, happen) => {
  await renderInApp(<VoiceSettings />);
  await press(previews()[0]);
  expect(busy()).toContain(true);
  await happen();
  expect(busy()).not.toContain(true);
  expect(speechEngine.queue).toEqual([]);
});

it('a preview returns to idle when another starts', async () => {
  await renderInApp(<VoiceSettings />);
  await press(previews()[0]);
  await press(previews()[2]);
  expect(busy()).toEqual([false, false, true]);
  expect(speechEngine.queue).toMatchObject([{ voice: VOICES.cantonese.identifier }]);
});

it('says that a voice failed, until one is heard', async () => {
  await renderInApp(<VoiceSettings />);
  await press(previews()[1]);
  await after(speechEngine.fail);
  expect(screen.getAllByTestId('voice-row')[1]).toHaveTextContent(/Couldn't play/);
  await press(previews()[1]);
  await after(speechEngine.finish);
  expect(screen.queryByText(/ouldn't play/)).toBeNull();
});

it('voice off cuts the prompt, silences the next, and keeps the chosen voice for later', async () => {
  await renderInApp(<VoiceSettings />);
  await press(screen.getByRole('radio', { name: /Meijia/ }));
  await after(() => speech.say('一'));
  await press(screen.getByTestId('voice-off'));
  await after(() => speech.say('二', { urgent: true }));
  expect(speechEngine.queue).toEqual([]);
  expect(screen.getByRole('radio', { name: /Meijia/ })).toBeChecked();

  await press(screen.getByTestId('voice-off'));
  await after(() => speech.say('三'));
  await after(speechEngine.finish);
  const voice = VOICES.taiwan.identifier;
  expect(speechEngine.spoken).toMatchObject([
    { text: '一', voice },
    { text: '三', voice },
  ]);
});

it('falls back with a note while the chosen voice is gone, and returns to it when it is back', async () => {
  store.dispatch(settingsChanged({ voiceId: VOICES.taiwan.identifier }));
  speechEngine.voices = [VOICES.cantonese, VOICES.mandarin];
  await renderInApp(<VoiceSettings />);
  expect(screen.getByTestId('voice-note')).toHaveTextContent(/no longer installed/);
  expect(screen.getByRole('radio', { name: /Tingting/ })).toBeChecked();

  speechEngine.voices.push(VOICES.taiwan);
  await after(voiceList.refresh);
  expect(screen.queryByTestId('voice-note')).toBeNull();
  expect(screen.getByRole('radio', { name: /Meijia/ })).toBeChecked();
});

it('says how to install a voice on this platform when there is none', async () => {
  speechEngine.voices = [VOICES.english];
  await renderInApp(<VoiceSettings />);
  expect(screen.getByTestId('voice-note')).toHaveTextContent(/No Chinese voice.*Accessibility/);

  speechEngine.voices.push(VOICES.mandarin);
  await press(screen.getByText('Check again'));
  expect(screen.getAllByTestId('voice-row')).toHaveLength(1);
});
