import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { ImportError, importExtract, type OsmElement } from '..';
import { decodePack, encodePack, type Tags, UnreadablePackError } from '../../pack';
import { createPlaceSearch } from '../../places';
import { encodePbf } from '../../testing';

const folder = mkdtempSync(join(tmpdir(), 'bjnav-import-'));
afterAll(() => rmSync(folder, { recursive: true }));

function importBytes(bytes: Uint8Array) {
  writeFileSync(join(folder, 'map.osm.pbf'), bytes);
  return importExtract(join(folder, 'map.osm.pbf'));
}

/** Node `rc` lies in row r and column c of a grid of about 100 m. */
const node = (id: number, tags?: Tags): OsmElement => ({
  type: 'node',
  id,
  lat: 39.9 + Math.floor(id / 10) / 1000,
  lon: 116.4 + (id % 10) / 1000,
  tags,
});
const way = (id: number, refs: number[], tags?: Tags): OsmElement => ({ type: 'way', id, refs, tags });
const town: OsmElement[] = [
  ...[33, 10, 11, 13, 20, 21, 30, 31, 22, 23, 32].map((id) => node(id)),
  node(12, { highway: 'speed_camera', maxspeed: '60' }),
  node(24),
  node(25, { railway: 'station', station: 'subway', name: '东单' }),
  node(26, { railway: 'station', station: 'subway', name: '东单' }),
  node(28, { railway: 'station', station: 'subway', name: '高家园（未开通）' }),
  node(27, { amenity: 'parking', access: 'private' }),
  way(1, [10, 11, 12, 13, 999], { highway: 'primary', oneway: 'yes' }),
  way(2, [20, 21, 31, 30, 20], { amenity: 'hospital', name: '和平医院' }),
  way(3, [22, 23, 33]),
  way(4, [22, 32, 33]),
  {
    type: 'relation',
    id: 1,
    members: [3, 4].map((ref) => ({ type: 'way', ref, role: 'outer' })),
    tags: { type: 'multipolygon', leisure: 'park', name: '青松公园' },
  },
  {
    type: 'relation',
    id: 2,
    members: [
      { type: 'node', ref: 24, role: 'device' },
      { type: 'node', ref: 13, role: 'from' },
      { type: 'node', ref: 10, role: 'to' },
    ],
    tags: { type: 'enforcement', enforcement: 'traffic_signals' },
  },
];
const townFile = encodePbf(town, '2026-11-30');

test('an extract gives its date, cameras, stations, and places of every geometry', async () => {
  const pack = decodePack(encodePack((await importBytes(townFile)).pack));
  expect(pack.info).toMatchObject({ date: '2026-11-30', sample: false });
  expect(pack.roads.lengthM[0]).toBeCloseTo(257, 0);
  expect(pack.cameras).toMatchObject([
    { id: 'n12', enforces: 'speed', maxSpeedKmh: 60, direction: 90 },
    { id: 'n24', enforces: 'signals', direction: 270 },
  ]);
  expect(pack.stations).toMatchObject([{ name: '东单', parkingMapped: false }]);
  const names = ['东单', '和平医院', '青松公园'];
  expect(names.map((name) => createPlaceSearch(pack).search(name, {})[0].name)).toEqual(names);
});

test('zones that the extract lacks are reported', async () => {
  const { pack, warnings } = await importBytes(townFile);
  expect(pack.info.missingFacts).toEqual(
    expect.arrayContaining(['ring5.inside', 'ring5.on', 'tongzhou', 'avenue.fuxing']),
  );
  expect(warnings.join()).toMatch(/Ring 5.*通州区.*复兴门外大街/);
});

test.each([
  ['empty', Buffer.alloc(0), /is empty/],
  ['truncated', townFile.subarray(0, -20), /truncated/],
  ['XML', Buffer.from('<?xml version="1.0"?><osm></osm>'), /not an OpenStreetMap \.osm\.pbf/],
  ['roadless', encodePbf([node(10)]), /no roads/],
  [
    'Shanghai',
    encodePbf(
      town.map((element) =>
        element.type === 'node' ? { ...element, lat: element.lat - 8.7, lon: element.lon + 5 } : element,
      ),
    ),
    /not of Beijing/,
  ],
])('a file that is %s is refused by name', async (_, bytes, message) => {
  await expect(importBytes(bytes)).rejects.toThrow(message);
});

test('a damaged file is refused or read, and never crashes the reader', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(townFile.length - 1), fc.uint8Array({ minLength: 1, maxLength: 8 }), async (at, noise) => {
      const damaged = Buffer.from(townFile);
      Buffer.from(noise).copy(damaged, at);
      const outcome = await importBytes(damaged).then(
        ({ pack }) => pack.roads.lengthM.length,
        (error) => error.constructor,
      );
      expect([1, ImportError]).toContain(outcome);
    }),
    { numRuns: 200 },
  );
});

test('a pack that is cut short or of another format is not opened', async () => {
  const memory = encodePack((await importBytes(townFile)).pack);
  expect(() => decodePack(memory.slice(0, -8))).toThrow(UnreadablePackError);
  new Uint32Array(memory)[1] = 999;
  expect(() => decodePack(memory)).toThrow(/format 999/);
});
