import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach } from 'vitest';
import { createTestDatabase, type TestDatabase } from './testDatabase';

const pending: (() => unknown)[] = [];

async function cleanUpTo(count: number): Promise<void> {
  for (const step of pending.splice(count).reverse()) await step();
}

beforeEach(() => {
  const fromBeforeAll = pending.length;
  return () => cleanUpTo(fromBeforeAll);
});
afterAll(() => cleanUpTo(0));

/** Runs `step` after the current test or, when called from `beforeAll`, after the file. The last added runs first. */
export function cleanUpLater(step: () => unknown): void {
  pending.push(step);
}

export function scratchDir(): string {
  const path = mkdtempSync(join(tmpdir(), 'bjnav-'));
  cleanUpLater(() => rmSync(path, { recursive: true, force: true, maxRetries: 5 }));
  return path;
}

/** The settings that select a database of the test's own. */
export async function emptyDatabase(): Promise<TestDatabase['env']> {
  const { env, drop } = await createTestDatabase();
  cleanUpLater(drop);
  return env;
}
