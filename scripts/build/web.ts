import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildIfStale, ROOT } from './cached';
import { APP_DIR, runExpo } from './expo';
import { precompress } from './precompress';

const INPUTS = [
  'core/src',
  'app/src',
  'app/assets',
  'app/locales',
  'app/index.ts',
  'app/app.config.ts',
  'package-lock.json',
  'scripts/build',
];

/** The browser loads the map's worker by address, so the bundler never sees it. */
const MAP_WORKER = 'maplibre-gl-worker.mjs';

export function buildWeb(): Promise<void> {
  const webDir = process.env.BJNAV_WEB_DIR ?? join(ROOT, 'dist/web');
  return buildIfStale(webDir, { paths: INPUTS, settings: process.env.BJNAV_SENTRY_DSN }, async () => {
    console.error('Building the web app. The first time takes a minute or two.');
    mkdirSync(join(APP_DIR, '.expo'), { recursive: true });
    const staging = mkdtempSync(join(APP_DIR, '.expo/web-'));
    try {
      await runExpo(['export', '--platform', 'web', '--output-dir', staging]);
      cpSync(fileURLToPath(import.meta.resolve(`maplibre-gl/dist/${MAP_WORKER}`)), join(staging, MAP_WORKER));
      precompress(staging);
      rmSync(join(webDir, '_expo'), { recursive: true, force: true });
      cpSync(staging, webDir, { recursive: true });
    } finally {
      rmSync(staging, { recursive: true, force: true });
    }
  });
}
