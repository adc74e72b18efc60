import { AppState } from 'react-native';
import { type ChineseVoice, chineseVoices } from '@/features/voice/chineseVoices';
import { createSignal, type Signal } from '@/lib/signal';
import { listSystemVoices, onSystemVoicesChanged } from './systemVoices';

/** Engines answer with no voices while they start, so an empty answer counts only after this long. */
const STARTING_MS = 2_000;
const LAST_TRY_MS = 8_000;

/** The installed Chinese voices. Null until they are known. */
export interface VoiceList extends Omit<Signal<ChineseVoice[] | null>, 'set'> {
  refresh: () => Promise<ChineseVoice[]>;
  /** Keeps the list current from now on. */
  watch: () => void;
}

const idsOf = (voices: ChineseVoice[] | null): string | undefined => voices?.map(({ id }) => id).join('\n');

export function createVoiceList(): VoiceList {
  const { get, set, subscribe } = createSignal<ChineseVoice[] | null>(null);

  async function refresh(): Promise<ChineseVoice[]> {
    // Android's engine throws now and then while it is busy. The voices are still there.
    const voices = await listSystemVoices().then(chineseVoices, () => get() ?? []);
    const starting = get() === null && voices.length === 0;
    if (!starting && idsOf(voices) !== idsOf(get())) set(voices);
    return voices;
  }

  function watch(): void {
    void refresh();
    onSystemVoicesChanged(refresh);
    AppState.addEventListener('change', (state) => state === 'active' && void refresh());
    for (const delay of [STARTING_MS, LAST_TRY_MS]) {
      setTimeout(() => {
        if (get()?.length) return;
        set([]);
        void refresh();
      }, delay);
    }
  }

  return { get, subscribe, refresh, watch };
}
