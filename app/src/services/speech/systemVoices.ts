import { getAvailableVoicesAsync } from 'expo-speech';
import type { SystemVoice } from '@/features/voice/chineseVoices';

export const listSystemVoices = (): Promise<SystemVoice[]> => getAvailableVoicesAsync();

/** Phones do not announce a change. */
export function onSystemVoicesChanged(_listener: () => void): void {}
