import * as Speech from 'expo-speech';
import { takeAudio } from './audioSession';
import { SPOKEN_LANGUAGE } from './spokenLanguage';

const START_LIMIT_MS = 5_000;
/** About twice what the slowest voices take. */
const LIMIT_PER_CHARACTER_MS = 600;

export type Outcome = 'spoken' | 'failed' | 'cancelled';

export interface Utterance {
  cancel: () => void;
  /** Does the watchdog's work now. Android pauses its timer while the app is in the background. */
  failIfOverdue: () => void;
}

/** Speaks one text. Whatever the engine does or fails to do, `onEnd` is called exactly once. */
export function utter(
  text: string,
  findVoice: () => Promise<string | undefined>,
  onEnd: (outcome: Outcome) => void,
): Utterance {
  let ended = false;
  let deadlineMs = 0;
  let watchdog: ReturnType<typeof setTimeout> | undefined;

  function end(outcome: Outcome): void {
    if (ended) return;
    ended = true;
    clearTimeout(watchdog);
    // Engines queue, so what was given up on must not be heard later. One that cannot stop has nothing to stop.
    if (outcome !== 'spoken') Speech.stop().catch(() => {});
    onEnd(outcome);
  }

  function allow(limitMs: number): void {
    if (ended) return;
    clearTimeout(watchdog);
    deadlineMs = Date.now() + limitMs;
    watchdog = setTimeout(() => end('failed'), limitMs);
  }

  async function start(): Promise<void> {
    const voice = await findVoice();
    if (ended || !voice) return end('cancelled');
    await takeAudio();
    if (ended) return;
    Speech.speak(text, {
      voice,
      language: SPOKEN_LANGUAGE,
      onStart: () => allow(START_LIMIT_MS + text.length * LIMIT_PER_CHARACTER_MS),
      onDone: () => end('spoken'),
      onStopped: () => end('cancelled'),
      onError: () => end('failed'),
    });
  }

  allow(START_LIMIT_MS);
  start().catch(() => end('failed'));
  return {
    cancel: () => end('cancelled'),
    failIfOverdue: () => Date.now() >= deadlineMs && end('failed'),
  };
}
