import { rmSync } from 'node:fs';
import { BIN_DIR, buildServer } from './build/server';
import { buildWeb } from './build/web';

// Other builds keep old chunks, which a running server may still load. A package must not ship them.
rmSync(BIN_DIR, { recursive: true, force: true });
await Promise.all([buildServer(), buildWeb()]);
