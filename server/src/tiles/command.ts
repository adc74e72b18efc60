import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { decodePack } from '@bjnav/atlas/pack';
import { bundlePlans } from '@bjnav/atlas/tiles';
import { type TileAddress, type TileBundle, tileFile } from '@bjnav/core/tiles';
import { InputError } from '../inputError';
import { chooseBundle, tilesIn } from './chooseBundle';
import { createTilePool } from './pool';

const MANIFEST = 'tile-bundle.json';
const MOST_BYTES = 160e6;
const PROGRESS_EVERY = 1000;
const THREADS = availableParallelism();

const isEmptyFolder = (path: string): boolean => statSync(path).isDirectory() && readdirSync(path).length === 0;

/** Returns the bytes written. */
async function writeBundle(
  dir: string,
  bundle: TileBundle,
  draw: (tile: TileAddress) => Promise<Uint8Array>,
): Promise<number> {
  const tiles = tilesIn(bundle);
  console.error(`Drawing ${tiles.length} tiles of ${bundle.map.sample ? 'the sample map' : `map ${bundle.map.id}`}.`);
  const remaining = tiles.values();
  let [drawn, bytes] = [0, 0];
  async function drawRemaining(): Promise<void> {
    for (const tile of remaining) {
      const image = await draw(tile);
      const file = join(dir, tileFile(tile));
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, image);
      bytes += image.length;
      if (++drawn % PROGRESS_EVERY === 0) console.error(`Drawn ${drawn} of ${tiles.length}.`);
    }
  }
  await Promise.all(Array.from({ length: 2 * THREADS }, drawRemaining));
  await writeFile(join(dir, MANIFEST), JSON.stringify(bundle, null, 2));
  return bytes;
}

/** The new bundle takes the old one's place only once it is whole. */
export async function runTiles({ memory, outDir }: { memory: SharedArrayBuffer; outDir: string }): Promise<void> {
  const target = resolve(outDir);
  if (existsSync(target) && !existsSync(join(target, MANIFEST)) && !isEmptyFolder(target)) {
    throw new InputError(`${target} holds something other than a tile bundle. Name a new or empty folder.`);
  }
  const draft = `${target}.partial`;
  const pool = createTilePool(memory, THREADS);
  const draw = (tile: TileAddress): Promise<Uint8Array> => pool.run(tile) as Promise<Uint8Array>;
  try {
    await rm(draft, { recursive: true, force: true });
    const bytes = await writeBundle(draft, await chooseBundle(bundlePlans(decodePack(memory)), MOST_BYTES, draw), draw);
    await rm(target, { recursive: true, force: true });
    await rename(draft, target);
    console.log(`Wrote ${(bytes / 1e6).toFixed(1)} MB to ${target}`);
  } finally {
    await pool.destroy();
  }
}
