import * as Sentry from '@sentry/react-native';

export const withSentry = (act: (sentry: typeof Sentry) => void): void => act(Sentry);
