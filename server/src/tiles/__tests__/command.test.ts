import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { encodePack } from '@bjnav/atlas/pack';
import { asciiMap } from '@bjnav/atlas/testing';
import { bundlePlans } from '@bjnav/atlas/tiles';
import { tileFile, worldX, worldY } from '@bjnav/core/tiles';
import { expect, test, vi } from 'vitest';
import { scratchDir } from '../../testing/cleanUp';
import { chooseBundle, tilesIn } from '../chooseBundle';
import { runTiles } from '../command';

const { pack, at } = asciiMap('a----------b', { ways: { ab: { name: '长安街' } } });
const memory = encodePack(pack);

test('the bundle covers the map at every zoom, names the map, and replaces an older bundle whole', async () => {
  for (const stream of ['log', 'error'] as const) vi.spyOn(console, stream).mockReturnValue();
  const outDir = scratchDir();
  for (const name of ['tile-bundle.json', 'old.webp']) writeFileSync(join(outDir, name), '');
  await runTiles({ memory, outDir });

  expect(JSON.parse(readFileSync(join(outDir, 'tile-bundle.json'), 'utf8'))).toMatchObject({
    map: { id: pack.info.id },
    layers: [
      { minZoom: 7, maxZoom: 14 },
      { minZoom: 15, maxZoom: 16 },
    ],
  });
  const files = readdirSync(outDir, { recursive: true });
  for (let z = 7; z <= 16; z++) {
    for (const { lat, lng } of [at('a'), at('b')]) {
      expect(files).toContain(
        join(tileFile({ z, x: Math.floor(worldX(lng) * 2 ** z), y: Math.floor(worldY(lat) * 2 ** z) })),
      );
    }
  }
  expect(files).not.toContain('old.webp');
});

test('a folder of other files is never replaced', async () => {
  const outDir = scratchDir();
  writeFileSync(join(outDir, 'notes.txt'), '');
  await expect(runTiles({ memory, outDir })).rejects.toThrow('something other than a tile bundle');
  expect(existsSync(join(outDir, 'notes.txt'))).toBe(true);
});

test('the denser the map, the leaner the plan, so that the whole municipality fits a phone', async () => {
  const plans = bundlePlans({
    ...pack,
    basemap: { ...pack.basemap, bounds: { south: 30, west: 110, north: 45, east: 125 } },
  });
  for (const [index, tileBytes] of [4000, 6000, 16_000].entries()) {
    const image = new Uint8Array(tileBytes);
    const chosen = await chooseBundle(plans, 160e6, async () => image);
    expect(chosen).toBe(plans[index]);
    expect(tilesIn(chosen).length * tileBytes).toBeLessThan(160e6);
  }
});
