// The bjnav command in a checkout: builds what is stale, then runs what the package ships.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { BIN_DIR, buildServer } from './build/server';
import { buildWeb } from './build/web';

await buildServer();
if (process.argv[2] === 'serve') await buildWeb();
await import(pathToFileURL(join(BIN_DIR, 'bjnav.js')).href);
