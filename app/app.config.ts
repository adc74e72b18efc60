import type { ExpoConfig } from 'expo/config';
import english from './locales/en.json';
import { version } from './package.json';

const NAVY = '#172033';
const {
  BJNAV_API_URL: apiUrl = '',
  BJNAV_APP_ID: appId = 'org.example.bjnav',
  BJNAV_APPLE_TEAM_ID: appleTeamId,
  BJNAV_GOOGLE_MAPS_KEY: googleMapsKey,
  BJNAV_SENTRY_DSN: sentryDsn = '',
} = process.env;

const config: ExpoConfig = {
  name: english.ios.CFBundleDisplayName,
  slug: 'bjnav',
  scheme: 'bjnav',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', 'zh-Hans': './locales/zh-Hans.json' },
  ios: { bundleIdentifier: appId, appleTeamId },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { apiUrl, sentryDsn, hasGoogleMapsKey: Boolean(googleMapsKey) },
};

export default config;
