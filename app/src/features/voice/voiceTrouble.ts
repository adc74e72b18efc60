import { type ChineseVoice, voiceInUse } from './chineseVoices';

export type VoiceTrouble = 'noVoice' | 'onlyCantonese' | 'fellBack' | 'notHeard';

/** Why the driver may not hear the voice that they expect. */
export function voiceTrouble(
  voices: ChineseVoice[],
  chosenId: string | null,
  failedId: string | null,
): VoiceTrouble | null {
  const inUse = voiceInUse(voices, chosenId);
  if (!inUse) return voices.length > 0 ? 'onlyCantonese' : 'noVoice';
  if (inUse.id === failedId) return 'notHeard';
  return chosenId !== null && inUse.id !== chosenId ? 'fellBack' : null;
}
