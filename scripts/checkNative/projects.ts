import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { APP_DIR, runExpo } from '../build/expo';
import { filesIn, readText } from './files';

const FILES = ['package.json', 'app.config.ts', 'react-native.config.js'];
const FOLDERS = ['assets', 'locales', 'modules', 'plugins', 'targets'];
const TILE = 'tile-bundle/7/105/48.webp';
const IOS_APP = 'ios/BeijingNav';

const matches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, found]) => found).sort();

function checkIos(project: string): void {
  const plist = readText(project, IOS_APP, 'Info.plist');
  // expo-dev-client asks for the local network, and takes that out of release builds itself.
  assert.deepEqual(matches(plist, /<key>NS(\w+)UsageDescription</g), ['LocalNetwork', 'LocationWhenInUse']);
  const [modes] = matches(plist, /UIBackgroundModes<\/key>(.*?)<\/array>/gs);
  assert.deepEqual(matches(modes, /<string>(.+?)</g), ['audio', 'fetch', 'location', 'processing']);
  assert.match(plist, /NSSupportsLiveActivities<\/key>\s*<true/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.doesNotMatch(readText(project, IOS_APP, 'BeijingNav.entitlements'), /<key>/);
  assert.match(readText(project, IOS_APP, 'Supporting/zh-Hans.lproj/InfoPlist.strings'), /LocationWhenInUse.*位置/);

  const xcode = readText(project, `${IOS_APP}.xcodeproj/project.pbxproj`);
  assert.match(xcode, /TripWidget\.appex in Embed/);
  assert.match(xcode, /tile-bundle in Resources/);
  assert.match(xcode, /tile-bundle[^}]*lastKnownFileType = folder;/);
  assert.ok(existsSync(join(project, IOS_APP, TILE)));
}

function checkAndroid(project: string): void {
  const main = join(project, 'android/app/src/main');
  const manifest = readText(main, 'AndroidManifest.xml');
  assert.deepEqual(matches(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /android:scheme="bjnav"/);
  assert.match(readText(main, 'res/values-b+zh+Hans/strings.xml'), /北京/);
  assert.ok(existsSync(join(main, 'assets', TILE)));
}

/** Generates both native projects in a copy of the app, which leaves a developer's own ios and android alone. */
export async function checkProjects(copy: string): Promise<void> {
  for (const name of [...FILES, ...FOLDERS]) cpSync(join(APP_DIR, name), join(copy, name), { recursive: true });
  mkdirSync(dirname(join(copy, TILE)), { recursive: true });
  writeFileSync(join(copy, TILE), '');
  writeFileSync(join(copy, 'tile-bundle/tile-bundle.json'), '{"layers":[]}');

  await runExpo(['prebuild', copy, '--no-install'], { BJNAV_TILE_BUNDLE: 'tile-bundle', EXPO_NO_GIT_STATUS: '1' });
  checkIos(copy);
  checkAndroid(copy);
  for (const file of [...FILES, ...FOLDERS.flatMap((folder) => filesIn(copy, folder))]) {
    assert.ok(readText(copy, file) === readText(APP_DIR, file), `expo prebuild changes app/${file}.`);
  }
}
