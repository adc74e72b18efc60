/// <reference types="node" />
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import english from './locales/en.json';
import { version } from './package.json';

const NAVY = '#172033';
const BLUE = '#3F6FF3';
const NOTIFICATION_ICON = './assets/notification-icon.png';

// docs/phone-builds.md explains these.
const apiUrl = process.env.BJNAV_API_URL ?? '';
const appId = process.env.BJNAV_APP_ID || 'org.example.bjnav';
const appleTeamId = process.env.BJNAV_APPLE_TEAM_ID;
const googleMapsKey = process.env.BJNAV_GOOGLE_MAPS_KEY;
const sentryDsn = process.env.BJNAV_SENTRY_DSN ?? '';
const tilePath = process.env.BJNAV_TILE_BUNDLE || 'tile-bundle';

/** Xcode and Gradle make a release build's JavaScript with this command. */
const isPhoneRelease = process.env.NODE_ENV === 'production' && process.argv.includes('export:embed');

export default ({ projectRoot }: ConfigContext): ExpoConfig => {
  const tileFolder = resolve(projectRoot, tilePath);
  const tileManifest = join(tileFolder, 'tile-bundle.json');
  const tileBundle: unknown = existsSync(tileManifest) ? JSON.parse(readFileSync(tileManifest, 'utf8')) : undefined;
  if (isPhoneRelease && !/^https:\/\/./i.test(apiUrl)) {
    throw new Error(`A release build needs an https:// address in BJNAV_API_URL, not "${apiUrl}".`);
  }
  if (isPhoneRelease && !tileBundle)
    throw new Error(`A release build needs the map: run "bjnav tiles" to make ${tileFolder}.`);

  return {
    name: english.ios.CFBundleDisplayName,
    slug: 'bjnav',
    scheme: 'bjnav',
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: { en: './locales/en.json', 'zh-Hans': './locales/zh-Hans.json' },
    ios: {
      bundleIdentifier: appId,
      appleTeamId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSSupportsLiveActivities: true, UIBackgroundModes: ['audio'] },
    },
    android: {
      package: appId,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: NAVY,
      },
      // Without exact alarms, Android 12 and later may put off the 09:00 reminder.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.WAKE_LOCK'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    extra: { apiUrl, sentryDsn, hasGoogleMapsKey: Boolean(googleMapsKey), tileBundle },
    plugins: [
      './plugins/withoutRemotePush.ts',
      ['./plugins/withTileBundle.ts', { folder: tileBundle && tileFolder }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: NOTIFICATION_ICON,
        },
      ],
      // Its background playback would also add a media service to Android. iOS has the audio mode from above.
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      ['expo-notifications', { icon: NOTIFICATION_ICON, color: BLUE }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'zh-Hans'] }],
      ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: NAVY }],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
      'expo-background-task',
      '@bacons/apple-targets',
    ],
  };
};
