import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/bin are both two folders below the package's root.
const ROOT = new URL('../..', import.meta.url);

export const WEB_DIR = fileURLToPath(new URL('dist/web', ROOT));

/** The built script for a file in `entries`, for a child process or a worker to run. */
export const entryScript = (name: string): string => fileURLToPath(new URL(`dist/bin/${name}.js`, ROOT));
