// Kills and loads servers that it starts itself, on loopback and in a scratch folder. See docs/operating.md.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { sampleElements } from '@bjnav/atlas/sample';
import { encodePbf } from '@bjnav/atlas/testing';
import { serveBjnav } from '../../server/src/testing/bjnavProcess';
import { createTestDatabase } from '../../server/src/testing/testDatabase';
import { buildServer } from '../build/server';
import { killDuringImport } from './killDuringImport';
import { killDuringWrites } from './killDuringWrites';
import { applyLoad } from './load';

const KILLS = 20;
const CLIENTS = 64;
const LOAD_SECONDS = 60;
/** Memory has levelled off when its peak in the last third is no more than this times its peak before. */
const MAX_MEMORY_GROWTH = 1.1;

function conclude(holds: boolean, finding: string): void {
  console.log(`${holds ? 'ok    ' : 'FAILED'}  ${finding}`);
  if (!holds) process.exitCode = 1;
}

// Leaving by `exit` lets the servers be killed too.
process.on('SIGINT', () => process.exit(1));

const { osm } = parseArgs({ options: { osm: { type: 'string' } } }).values;
await buildServer();
const database = await createTestDatabase();
const site = { dataDir: mkdtempSync(join(tmpdir(), 'bjnav-soak-')), env: database.env };
try {
  const extract = osm ?? join(site.dataDir, 'sample.osm.pbf');
  if (!osm) writeFileSync(extract, encodePbf(sampleElements()));

  const { oldMap, newMap, broken } = await killDuringImport(site, extract, KILLS);
  conclude(
    broken === 0,
    `${KILLS} kills during imports: ${oldMap} left the old map, ${newMap} the new, ${broken} none`,
  );

  const { acknowledged, lost } = await killDuringWrites(site, KILLS);
  conclude(lost === 0, `${KILLS} kills during writes: ${lost} of ${acknowledged} acknowledged writes lost`);

  const server = await serveBjnav(['--data', site.dataDir, '--osm', extract], site.env);
  const { statuses, memoryMb } = await applyLoad(server, CLIENTS, LOAD_SECONDS).finally(server.stop);
  const replies = Object.entries(statuses).map(([status, count]) => `${count} of status ${status}`);
  conclude(
    Object.keys(statuses).every((status) => Number(status) < 500),
    `${CLIENTS} clients for ${LOAD_SECONDS} s: ${replies.join(', ')}`,
  );
  const earlier = memoryMb.slice(0, Math.ceil((memoryMb.length * 2) / 3));
  conclude(Math.max(...memoryMb) <= Math.max(...earlier) * MAX_MEMORY_GROWTH, `memory in MB: ${memoryMb.join(' ')}`);
} finally {
  await database.drop();
  rmSync(site.dataDir, { recursive: true, force: true });
}
