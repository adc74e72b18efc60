import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { PREVIEW_SENTENCE } from '@/features/voice/strings';
import { speech } from '@/services/speech';
import type { SpeechStatus } from '@/services/speech/speaker';
import { useAppActive } from './useAppActive';

function toggle(voiceId: string): void {
  if (speech.status.get().previewing === voiceId) speech.stopPreview();
  else speech.preview(PREVIEW_SENTENCE, voiceId);
}

/** A preview lasts only while its button can be seen. */
export function useVoicePreview(): SpeechStatus & { toggle: (voiceId: string) => void } {
  const focused = useIsFocused();
  const active = useAppActive();
  useEffect(() => (focused && active ? speech.stopPreview : undefined), [focused, active]);
  return { ...useSyncExternalStore(speech.status.subscribe, speech.status.get), toggle };
}
