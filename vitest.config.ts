import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,atlas,server,scripts}/**/*.test.ts'],
    globalSetup: ['scripts/test/buildFirst.ts'],
    setupFiles: ['scripts/test/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
