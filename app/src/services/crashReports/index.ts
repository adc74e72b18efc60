import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { scrubEvent } from './scrub';

/** Starts Sentry if the build has a DSN. Of the user, a report holds only the uid. */
export function startCrashReports(currentUid: () => string | undefined): void {
  const dsn: string | undefined = Constants.expoConfig?.extra?.sentryDsn;
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // The native SDKs record each request's address where no JavaScript hook sees it, so none are kept at all.
    maxBreadcrumbs: 0,
    beforeSend: (event) => scrubEvent(event, currentUid()),
  });
}

export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
