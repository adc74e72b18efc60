import Constants from 'expo-constants';
import { scrubEvent } from './scrub';
import { withSentry } from './withSentry';

const dsn = (): string | undefined => Constants.expoConfig?.extra?.sentryDsn;

/** Starts Sentry if the build has a DSN. Of the user, a report holds only the uid. */
export function startCrashReports(currentUid: () => string | undefined): void {
  if (!dsn()) return;
  withSentry((sentry) =>
    sentry.init({
      dsn: dsn(),
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // The native SDKs record each request's address where no JavaScript hook sees it, so none are kept at all.
      maxBreadcrumbs: 0,
      beforeSend: (event) => scrubEvent(event, currentUid()),
    }),
  );
}

export function reportCrash(error: unknown): void {
  if (dsn()) withSentry((sentry) => sentry.captureException(error));
}
