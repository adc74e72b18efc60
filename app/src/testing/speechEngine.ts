import type { SpeechOptions } from 'expo-speech';
import type { SystemVoice } from '@/features/voice/chineseVoices';

const appleVoice = (kind: string, language: string, name: string): SystemVoice => ({
  identifier: `com.apple.voice.${kind}.${language}.${name}`,
  name,
  language,
  quality: kind === 'enhanced' ? 'Enhanced' : 'Default',
});

export const VOICES = {
  english: appleVoice('compact', 'en-US', 'Samantha'),
  cantonese: appleVoice('compact', 'zh-HK', 'Sinji'),
  taiwan: appleVoice('compact', 'zh-TW', 'Meijia'),
  mandarin: appleVoice('enhanced', 'zh-CN', 'Tingting'),
};

type Spoken = SpeechOptions & { text: string };

/** Stands in for the system's speech engine. Like the real ones, it queues, and reports a stop only later. */
export const speechEngine = {
  voices: Object.values(VOICES),
  /** All that it was ever asked to say. */
  spoken: [] as Spoken[],
  /** What it is saying, then what waits behind that. */
  queue: [] as Spoken[],
  audioMode: {},
  holdsAudio: false,
  finish: (): unknown => speechEngine.queue.shift()?.onDone?.(),
  fail: (): unknown => speechEngine.queue.shift()?.onError?.(new Error('synthesis-failed')),
  reset(): void {
    Object.assign(speechEngine, {
      voices: Object.values(VOICES),
      spoken: [],
      queue: [],
      audioMode: {},
      holdsAudio: false,
    });
  },
};

export const expoSpeech = {
  getAvailableVoicesAsync: jest.fn(async () => speechEngine.voices),
  speak: jest.fn((text: string, options: SpeechOptions) => {
    speechEngine.spoken.push({ ...options, text });
    speechEngine.queue.push({ ...options, text });
  }),
  stop: jest.fn(async () => {
    const stopped = speechEngine.queue.splice(0);
    await Promise.resolve();
    stopped.forEach(({ onStopped }) => onStopped?.());
  }),
};

export const expoAudio = {
  setAudioModeAsync: jest.fn(async (mode: object) => {
    speechEngine.audioMode = mode;
  }),
  setIsAudioActiveAsync: jest.fn(async (active: boolean) => {
    speechEngine.holdsAudio = active;
  }),
};
