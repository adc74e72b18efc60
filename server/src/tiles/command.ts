import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { decodePack } from '@bjnav/atlas/pack';
import { planBundle, tilesOf } from '@bjnav/atlas/tiles';
import { type TileAddress, tileFile } from '@bjnav/core/tiles';
import { InputError } from '../inputError';
import { createTilePool } from './pool';

const MANIFEST = 'tile-bundle.json';
const PROGRESS_EVERY = 1000;

const isEmptyFolder = (path: string): boolean => statSync(path).isDirectory() && readdirSync(path).length === 0;

/** Returns the bytes written. */
async function drawInto(dir: string, memory: SharedArrayBuffer, tiles: TileAddress[]): Promise<number> {
  const threads = availableParallelism();
  const pool = createTilePool(memory, threads);
  const remaining = tiles.values();
  let [drawn, bytes] = [0, 0];
  async function drawRemaining(): Promise<void> {
    for (const tile of remaining) {
      const image = (await pool.run(tile)) as Uint8Array;
      const file = join(dir, tileFile(tile));
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, image);
      bytes += image.length;
      if (++drawn % PROGRESS_EVERY === 0) console.error(`Drawn ${drawn} of ${tiles.length} tiles.`);
    }
  }
  await Promise.all(Array.from({ length: 2 * threads }, drawRemaining)).finally(() => pool.destroy());
  return bytes;
}

/** The new bundle takes the old one's place only once it is whole. */
export async function runTiles({ memory, outDir }: { memory: SharedArrayBuffer; outDir: string }): Promise<void> {
  if (existsSync(outDir) && !existsSync(join(outDir, MANIFEST)) && !isEmptyFolder(outDir)) {
    throw new InputError(`${outDir} holds something other than a tile bundle. Name a new or empty folder.`);
  }
  const bundle = planBundle(decodePack(memory));
  const tiles = bundle.layers.flatMap((layer) => [...tilesOf(layer)]);
  console.error(`Drawing ${tiles.length} tiles of ${bundle.map.sample ? 'the sample map' : `map ${bundle.map.id}`}.`);

  const draft = `${resolve(outDir)}.partial`;
  await rm(draft, { recursive: true, force: true });
  const bytes = await drawInto(draft, memory, tiles);
  await writeFile(join(draft, MANIFEST), JSON.stringify(bundle, null, 2));
  await rm(outDir, { recursive: true, force: true });
  await rename(draft, outDir);
  console.log(`Wrote ${tiles.length} tiles, ${(bytes / 1e6).toFixed(1)} MB, to ${outDir}`);
}
