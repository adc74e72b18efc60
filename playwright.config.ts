import { defineConfig } from '@playwright/test';
import { chromiumLaunch } from './e2e/support/chromium';
import { EXTRACT_URL, SAMPLE_URL } from './e2e/support/servers';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${new URL(SAMPLE_URL).port}`,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: SAMPLE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    launchOptions: chromiumLaunch,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  webServer: [SAMPLE_URL, EXTRACT_URL].map((url) => ({
    command: `node --import tsx e2e/support/serve.ts ${url}`,
    url: `${url}/health`,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  })),
});
