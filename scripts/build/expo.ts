import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT } from './cached';

export const APP_DIR = join(ROOT, 'app');

/** Runs Expo's command line on the app, offline, with its progress on standard error. */
export async function runExpo(args: string[], env: NodeJS.ProcessEnv = {}): Promise<void> {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [cli, ...args], {
    cwd: APP_DIR,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new Error(`expo ${args[0]} failed.`);
}
