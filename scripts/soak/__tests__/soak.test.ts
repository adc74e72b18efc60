import { beforeAll, expect, it } from 'vitest';
import { serveBjnav } from '../../../server/src/testing/bjnavProcess';
import { emptyDatabase, scratchDir } from '../../../server/src/testing/cleanUp';
import { scratchFile } from '../../../server/src/testing/files';
import { smallExtract } from '../../../server/src/testing/smallExtract';
import { killDuringImport } from '../killDuringImport';
import { killDuringWrites } from '../killDuringWrites';
import { applyLoad } from '../load';

let site;
beforeAll(async () => {
  site = { dataDir: scratchDir(), env: await emptyDatabase() };
});

it('keeps a working map when an import is killed', async () => {
  const { oldMap, broken } = await killDuringImport(site, scratchFile('new.osm.pbf', smallExtract('新')), 2);
  expect(oldMap).toBeGreaterThan(0);
  expect(broken).toBe(0);
});

it('loses no acknowledged write when it is killed', async () => {
  const { acknowledged, lost } = await killDuringWrites(site, 1);
  expect(acknowledged).toBeGreaterThanOrEqual(20);
  expect(lost).toBe(0);
});

it('answers several clients at once without a server error', async () => {
  const server = await serveBjnav(['--data', site.dataDir], site.env);
  const { statuses } = await applyLoad(server, 6, 0.3).finally(server.stop);
  // Most of the trips leave the small map.
  expect(Object.keys(statuses).filter((status) => status !== '422')).toEqual(['200']);
});
