import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

/** Lets speech sound in the background and with the silent switch on, over quietened music. */
export async function takeAudio(): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' });
  await setIsAudioActiveAsync(true);
}

/** Music stays quiet until the session is given back. */
export function releaseAudio(): Promise<void> {
  return setIsAudioActiveAsync(false);
}
