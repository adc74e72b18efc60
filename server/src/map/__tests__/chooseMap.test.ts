import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { extractId } from '@bjnav/atlas/import';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { InputError } from '../../inputError';
import { cleanUpLater, scratchDir } from '../../testing/cleanUp';
import { scratchFile } from '../../testing/files';
import { smallExtract } from '../../testing/smallExtract';
import { chooseMap } from '../chooseMap';

const [OLD, NEW] = [smallExtract('旧'), smallExtract('新')];
let extract, builtDir, oldId, dataDir, reported;

async function choose(options = {}, extractUrl = '') {
  reported = '';
  return (await chooseMap(options, { dataDir, extractUrl }, (line) => (reported += `${line}\n`))).info;
}

beforeAll(async () => {
  extract = scratchFile('map.osm.pbf', OLD);
  dataDir = builtDir = scratchDir();
  oldId = (await choose({ osm: extract })).id;
});

beforeEach(() => {
  writeFileSync(extract, OLD);
  cpSync(builtDir, (dataDir = scratchDir()), { recursive: true });
});

it('runs the sample until the fallback extract is there', async () => {
  dataDir = scratchDir();
  expect((await choose({ fallbackOsm: join(dataDir, 'absent.osm.pbf') })).sample).toBe(true);
  await choose();
  expect(reported).toBe('');
  expect((await choose({ fallbackOsm: extract })).id).toBe(oldId);
  expect(reported).toMatch(/^Building the map from .*Warning: /s);
});

it('reuses the built map, ahead of the fallback and after its extract has gone', async () => {
  expect((await choose({ osm: extract })).id).toBe(oldId);
  expect(reported).toBe('');
  rmSync(extract);
  expect((await choose({ fallbackOsm: scratchFile('other.osm.pbf', NEW) })).id).toBe(oldId);
});

it('rebuilds when the extract has changed', async () => {
  writeFileSync(extract, NEW);
  expect((await choose()).id).toBe(await extractId(extract));
});

it('rebuilds a pack of another format', async () => {
  const packFile = join(dataDir, 'map/map.pack');
  writeFileSync(packFile, readFileSync(packFile).fill(0, 4, 8));
  expect((await choose()).id).toBe(oldId);
  expect(reported).toMatch(/has format 0.*Building/s);
});

it('never falls from a real map to the sample', async () => {
  truncateSync(join(dataDir, 'map/map.pack'), 100);
  rmSync(extract);
  await expect(choose()).rejects.toThrow('is gone. Pass --osm or --download');
});

it('keeps the previous map when an import fails', async () => {
  await expect(choose({ osm: join(dataDir, 'absent.osm.pbf') })).rejects.toThrow(/There is no file at .* is unchanged/);
  const truncated = scratchFile('cut.osm.pbf', NEW.subarray(0, -20));
  await expect(choose({ osm: truncated })).rejects.toThrow('The previous map is unchanged');
  expect((await choose()).id).toBe(oldId);
  expect(readdirSync(join(dataDir, 'map')).sort()).toEqual(['map.pack', 'origin.txt']);
});

describe('--download', () => {
  async function mirror(sendExtract) {
    const checksum = `${createHash('md5').update(NEW).digest('hex')}  map.osm.pbf\n`;
    const server = createServer(({ url }, response) =>
      url.endsWith('.md5') ? response.end(checksum) : sendExtract(response),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    cleanUpLater(() => server.close());
    return `http://127.0.0.1:${server.address().port}/map.osm.pbf`;
  }

  it('builds the published extract, and does not fetch it twice', async () => {
    const url = await mirror((response) => response.end(NEW));
    const { id } = await choose({ download: true }, url);
    expect(id).toBe(await extractId(scratchFile('new.osm.pbf', NEW)));
    expect((await choose({ download: true }, url)).id).toBe(id);
    expect(reported).toBe('The downloaded map is up to date.\n');
  });

  it.each([
    [/2 of 3 MB.*does not match its checksum/s, (response) => response.end(Buffer.alloc(3 * 2 ** 20))],
    [/answered with status 503/, (response) => response.writeHead(503).end()],
    [/Cannot download/, (response) => response.write(NEW.subarray(0, 50), () => response.destroy())],
  ])('keeps the previous map, or stops if there is none: %s', async (message, sendExtract) => {
    const url = await mirror(sendExtract);
    expect((await choose({ download: true }, url)).id).toBe(oldId);
    expect(reported).toMatch(message);

    dataDir = scratchDir();
    await expect(choose({ download: true }, url)).rejects.toThrow(InputError);
    expect(readdirSync(join(dataDir, 'map'))).toEqual([]);
  });
});
