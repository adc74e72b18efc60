import { notifier } from '../notifications/notifier';

/** Android 13 and later run the foreground service either way, but hide its notification until this is allowed. */
export async function allowTripNotice(): Promise<void> {
  if ((await notifier.permission()) === 'undetermined') await notifier.requestPermission();
}
