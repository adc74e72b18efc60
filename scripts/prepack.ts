// A build keeps old chunks, which a running server may still load. A package must not ship them.
import { rmSync } from 'node:fs';
import { BIN_DIR } from './build/server';

rmSync(BIN_DIR, { recursive: true, force: true });
