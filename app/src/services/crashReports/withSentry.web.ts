import type * as Sentry from '@sentry/react-native';

/** The SDK is large, so a page fetches it only if it has somewhere to report to. */
export function withSentry(act: (sentry: typeof Sentry) => void): void {
  import('@sentry/react-native').then(act, console.error);
}
