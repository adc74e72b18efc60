import { isChinese, type SystemVoice } from '@/features/voice/chineseVoices';

/** Some in-app browsers have no speech at all. */
const synthesis: SpeechSynthesis | undefined = window.speechSynthesis;

/** expo-speech's own list never resolves in a browser with no voices, and makes up a quality for each. */
export const listSystemVoices = async (): Promise<SystemVoice[]> =>
  (synthesis?.getVoices() ?? [])
    .filter(({ lang }) => isChinese(lang))
    .map(({ voiceURI, name, lang, localService }) => ({
      identifier: voiceURI,
      name,
      language: lang,
      localService,
    }));

export function onSystemVoicesChanged(listener: () => void): void {
  if (synthesis) synthesis.onvoiceschanged = listener;
}
