import type { TileAddress } from '@bjnav/core/tiles';
import { MINUTE_MS } from '@bjnav/core/time';
import { Piscina } from 'piscina';
import { entryScript } from '../paths';

export interface TileOrder extends TileAddress {
  /** In shared memory: how many clients still wait. A worker answers null, without drawing, once none does. */
  waiting?: Int32Array;
}

export type TilePool = Piscina<TileOrder, Uint8Array | null>;

/** Threads start with the first order, give way to the main thread, and stop when idle. */
export const createTilePool = (memory: SharedArrayBuffer, maxThreads: number): TilePool =>
  new Piscina({
    filename: entryScript('tileWorker'),
    workerData: memory,
    minThreads: 0,
    maxThreads,
    idleTimeout: 5 * MINUTE_MS,
    niceIncrement: 10,
    // The canvas frees its native memory only when the worker's event loop turns.
    atomics: 'disabled',
  });
