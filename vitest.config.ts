import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

const project = (name: string, include: string, databaseUrl: string): TestProjectConfiguration => ({
  test: {
    name,
    include: [include],
    env: { TEST_DATABASE_URL: databaseUrl },
    setupFiles: ['scripts/test/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

const postgresUrl = process.env.TEST_DATABASE_URL;

export default defineConfig({
  test: {
    globalSetup: ['scripts/test/buildFirst.ts'],
    projects: [
      project('sqlite', '{core,atlas,server,scripts}/**/*.test.ts', ''),
      ...(postgresUrl ? [project('postgresql', 'server/**/*.test.ts', postgresUrl)] : []),
    ],
  },
});
