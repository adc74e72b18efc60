import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../../package.json';
import { buildIfStale, ROOT } from './cached';

export const BIN_DIR = join(ROOT, 'dist/bin');
const ENTRY_DIR = join(ROOT, 'server/src/entries');
const INPUTS = ['core/src', 'atlas/src', 'server/src', 'rules', 'package.json'];

/** Bundles the workspaces into `dist/bin`, with one script for each file in `server/src/entries`. */
export function buildServer(): Promise<void> {
  return buildIfStale(BIN_DIR, { paths: INPUTS }, async () => {
    const { build } = await import('esbuild');
    await build({
      entryPoints: readdirSync(ENTRY_DIR).map((name) => join(ENTRY_DIR, name)),
      outdir: BIN_DIR,
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20.19',
      charset: 'utf8',
      external: Object.keys(manifest.dependencies),
    });
  });
}
