import { useEffect, useSyncExternalStore } from 'react';
import { useAppDispatch, useAppSelector } from '@/app/hooks';
import { selectSettings, settingsChanged } from '@/features/settings/settingsSlice';
import { type ChineseVoice, voiceInUse } from '@/features/voice/chineseVoices';
import { strings } from '@/features/voice/strings';
import { voiceTrouble } from '@/features/voice/voiceTrouble';
import { useStrings } from '@/i18n';
import { speech, voiceList } from '@/services/speech';

export interface VoiceStatus {
  /** Null until the system has answered. */
  voices: ChineseVoice[] | null;
  inUse: ChineseVoice | null;
  /** No prompt will be heard: voice is off, or there is none to speak with. */
  muted: boolean;
  toggleMuted: () => void;
  note: string | null;
  recheck: () => void;
}

export function useVoiceStatus(): VoiceStatus {
  const t = useStrings(strings);
  const dispatch = useAppDispatch();
  const { voiceId, voiceOff } = useAppSelector(selectSettings);
  const voices = useSyncExternalStore(voiceList.subscribe, voiceList.get);
  const failed = useSyncExternalStore(speech.status.subscribe, () => speech.status.get().failed);
  useEffect(() => void voiceList.refresh(), []);

  const inUse = voices && voiceInUse(voices, voiceId);
  const trouble = voices && voiceTrouble(voices, voiceId, failed);
  const muted = voiceOff || (voices !== null && inUse === null);
  return {
    voices,
    inUse,
    muted,
    toggleMuted: () => dispatch(settingsChanged({ voiceOff: !muted })),
    note: trouble && t.trouble[trouble],
    recheck: voiceList.refresh,
  };
}
