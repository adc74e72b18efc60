// Checks the phone app as far as that can be done without Apple's or Google's SDK.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR } from './build/expo';
import { checkBundles } from './checkNative/bundles';
import { checkProjects } from './checkNative/projects';
import { checkSources } from './checkNative/sources';

const CHECKS = { sources: checkSources, projects: checkProjects, bundles: checkBundles };
const asked = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);

// Under the app, so that a copy of the app there finds the same node_modules.
mkdirSync(join(APP_DIR, '.expo'), { recursive: true });
for (const name of asked) {
  if (!(name in CHECKS)) throw new Error(`The checks are ${Object.keys(CHECKS).join(', ')}.`);
  const scratch = mkdtempSync(join(APP_DIR, '.expo/native-'));
  try {
    await CHECKS[name as keyof typeof CHECKS](scratch);
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
  console.log(`The native ${name} pass.`);
}
