import type { Settings } from '@/features/settings/settingsSlice';
import { voiceInUse } from '@/features/voice/chineseVoices';
import { createSignal, type Signal } from '@/lib/signal';
import { releaseAudio } from './audioSession';
import { type Outcome, utter, type Utterance } from './utterance';
import type { VoiceList } from './voiceList';

/** At 60 km/h, a prompt that has waited this long is 100 m out of date. */
const STALE_MS = 6_000;
/** iOS refuses to give the audio back while the last word is still leaving the speaker, so it is asked twice. */
const RELEASE_TRIES_MS = [400, 1_500];

export interface SpeechStatus {
  /** The voice whose preview is playing or waiting to. */
  previewing: string | null;
  /** The voice that last failed, until something is heard again. */
  failed: string | null;
}

export interface Speaker {
  /** Speaks a prompt in the voice in use, unless voice is off. An urgent one cuts in. */
  say: (text: string, options?: { urgent?: boolean }) => void;
  stop: () => void;
  /** Speaks in a given voice, even while voice is off. It never cuts into a prompt. */
  preview: (text: string, voiceId: string) => void;
  stopPreview: () => void;
  stopPrompts: () => void;
  status: Omit<Signal<SpeechStatus>, 'set'>;
}

interface Line {
  text: string;
  /** Null for a prompt. */
  previewOf: string | null;
  askedMs: number;
}

const isPreview = (line: Line): boolean => line.previewOf !== null;

/** One line is spoken at a time, and at most one waits. */
export function createSpeaker(voices: VoiceList, settings: () => Pick<Settings, 'voiceId' | 'voiceOff'>): Speaker {
  const status = createSignal<SpeechStatus>({ previewing: null, failed: null });
  let current: (Line & Utterance) | null = null;
  let waiting: Line | null = null;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  function publish(failed = status.get().failed): void {
    const previewing = waiting?.previewOf ?? current?.previewOf ?? null;
    if (previewing !== status.get().previewing || failed !== status.get().failed) status.set({ previewing, failed });
  }

  function releaseAfter([delay, ...later]: number[]): void {
    if (delay && !current) releaseTimer = setTimeout(() => releaseAudio().catch(() => releaseAfter(later)), delay);
  }

  function begin(line: Line): void {
    clearTimeout(releaseTimer);
    let voiceId: string | undefined;
    // The list is read afresh: given a voice that has gone, engines fall silent or use another language's.
    const findVoice = async (): Promise<string | undefined> => {
      const installed = await voices.refresh();
      const voice = isPreview(line)
        ? installed.find(({ id }) => id === line.previewOf)
        : voiceInUse(installed, settings().voiceId);
      voiceId = voice?.id;
      return voiceId;
    };
    current = { ...line, ...utter(line.text, findVoice, (outcome) => moveOn(outcome, voiceId)) };
  }

  function moveOn(outcome: Outcome, voiceId: string | undefined): void {
    const next = waiting;
    current = waiting = null;
    if (next && Date.now() - next.askedMs < STALE_MS) begin(next);
    else releaseAfter(RELEASE_TRIES_MS);
    publish({ spoken: null, failed: voiceId, cancelled: undefined }[outcome]);
  }

  function offer(text: string, previewOf: string | null): void {
    const line = { text, previewOf, askedMs: Date.now() };
    current?.failIfOverdue();
    if (!current) begin(line);
    else if (!waiting || !isPreview(line)) waiting = line;
    publish();
  }

  function drop(matches: (line: Line) => boolean): void {
    if (waiting && matches(waiting)) waiting = null;
    if (current && matches(current)) current.cancel();
    publish();
  }

  return {
    say(text, { urgent = false } = {}) {
      if (settings().voiceOff) return;
      drop((line) => urgent || isPreview(line));
      offer(text, null);
    },
    stop: () => drop(() => true),
    preview(text, voiceId) {
      drop(isPreview);
      offer(text, voiceId);
    },
    stopPreview: () => drop(isPreview),
    stopPrompts: () => drop((line) => !isPreview(line)),
    status,
  };
}
