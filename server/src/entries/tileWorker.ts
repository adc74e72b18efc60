import { decodePack } from '@bjnav/atlas/pack';
import { createTileRenderer } from '@bjnav/atlas/tiles/render';
import { workerData } from 'piscina';
import type { TileOrder } from '../tiles/pool';

const render = createTileRenderer(decodePack(workerData as SharedArrayBuffer).basemap);

export default ({ waiting, ...tile }: TileOrder): Uint8Array | null =>
  waiting && Atomics.load(waiting, 0) === 0 ? null : render(tile);
