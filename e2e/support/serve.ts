// Starts one of the browser tests' servers on a data folder of its own.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sampleElements } from '@bjnav/atlas/sample';
import { encodePbf } from '@bjnav/atlas/testing';
import { EXTRACT_URL } from './servers';

const url = process.argv[2];
const dataDir = mkdtempSync(join(tmpdir(), 'bjnav-e2e-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));

const args = ['serve', '--demo', '--port', new URL(url).port, '--data', dataDir];
if (url === EXTRACT_URL) {
  const file = join(dataDir, 'schematic.osm.pbf');
  writeFileSync(file, encodePbf(sampleElements()));
  args.push('--osm', file);
}
process.argv.splice(2, 1, ...args);
await import('../../scripts/bjnav');
