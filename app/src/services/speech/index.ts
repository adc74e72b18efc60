import { store } from '@/app/store';
import { selectSettings } from '@/features/settings/settingsSlice';
import { createSpeaker } from './speaker';
import { createVoiceList } from './voiceList';

export const voiceList = createVoiceList();

/** The one speech service, for previews and guidance alike. */
export const speech = createSpeaker(voiceList, () => selectSettings(store.getState()));

// Turning voice off also cuts the prompt that is being spoken.
store.subscribe(() => selectSettings(store.getState()).voiceOff && speech.stopPrompts());
