import type { LocationAccess } from './types';

const ASK = { maximumAge: Infinity, timeout: 3000 };

export const CAN_OPEN_SETTINGS: boolean = false;

// Safari and Firefox go on saying "prompt" after an answer that holds for this visit only.
let answer: LocationAccess = 'undetermined';

export async function readAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? answer : state;
}

export async function requestAccess(): Promise<void> {
  answer = await new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      ASK,
    ),
  );
}
