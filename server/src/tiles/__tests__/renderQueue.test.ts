import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import type { TileOrder } from '../pool';
import { createRenderQueue } from '../renderQueue';

const TILE = { z: 10, x: 1, y: 1 };
const IMAGE = Uint8Array.of(1);
const [STAYS, LEAVES] = [new Promise(() => {}), Promise.resolve()];

async function worker({ waiting }: TileOrder) {
  await setImmediate();
  const wanted = waiting![0] > 0;
  await setImmediate();
  return wanted ? IMAGE : null;
}

test('clients share one drawing, which goes on while any of them waits', async () => {
  const draw = vi.fn(worker);
  const render = createRenderQueue(draw, 1);
  expect(await Promise.all([render(TILE, LEAVES), render(TILE, STAYS)])).toEqual([IMAGE, IMAGE]);
  expect(draw).toHaveBeenCalledOnce();
});

test('a tile that everyone has left is skipped', async () => {
  expect(await createRenderQueue(worker, 1)(TILE, LEAVES)).toBeNull();
});

test('a client that comes just after the skip still gets the tile', async () => {
  const render = createRenderQueue(worker, 1);
  void render(TILE, LEAVES);
  await setImmediate();
  expect(await render(TILE, STAYS)).toBe(IMAGE);
});
