import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tileFile, worldX, worldY } from '@bjnav/core/tiles';
import { loadImage } from '@napi-rs/canvas';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';

const STREET = tileFile({ z: 16, x: Math.floor(worldX(116.351) * 2 ** 16), y: Math.floor(worldY(39.95) * 2 ** 16) });

async function start() {
  const server = await startTestServer();
  const [folder] = (await server.get('/map')).body.tilePath.split('{z}');
  return { ...server, folder, cacheDir: join(server.context.config.dataDir, 'tiles') };
}

test('a tile is drawn at the address that /map gives, then read from disk, and drawn again if the cache is lost', async () => {
  const { app, folder, cacheDir, context } = await start();
  expect(folder).toContain(context.map.pack.info.id);
  const drawn = await app.inject(folder + STREET);
  expect(drawn.headers).toMatchObject({
    'content-type': 'image/webp',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await loadImage(drawn.rawPayload)).width).toBe(512);

  writeFileSync(join(cacheDir, readdirSync(cacheDir)[0]), 'from disk');
  expect((await app.inject(folder + STREET)).body).toBe('from disk');

  rmSync(cacheDir, { recursive: true });
  expect((await app.inject(folder + STREET)).rawPayload).toEqual(drawn.rawPayload);
});

test("another map's address leads to this map's tile", async () => {
  const { app, folder } = await start();
  expect(await app.inject(`/tiles/older-1/${STREET}`)).toMatchObject({
    statusCode: 302,
    headers: { location: folder + STREET },
  });
});

test('an address that is no tile is refused', async () => {
  const { get, folder } = await start();
  for (const address of ['6/1/1', '19/1/1', '7/128/0', '7/0/-1', '7/1.5/1', '7/1e1/1', 'z/x/y', '7/..%2F../1']) {
    expect(await get(`${folder}${address}.webp`)).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  }
});

test('more tiles than can wait are told to come back, and none fails', async () => {
  const { app, folder } = await start();
  const replies = await Promise.all(Array.from({ length: 280 }, (_, x) => app.inject(`${folder}12/${x}/0.webp`)));
  expect(new Set(replies.map(({ statusCode }) => statusCode))).toEqual(new Set([200, 429]));
  expect(replies.at(-1)!.headers).toMatchObject({ 'retry-after': '2', 'cache-control': 'no-store' });
  expect((await app.inject(`${folder}12/279/0.webp`)).statusCode).toBe(200);
});

test('an address that has used up its tiles is still answered elsewhere', async () => {
  const { app } = await startTestServer({ env: { BJNAV_REQUESTS_PER_MINUTE: '1' } });
  const statuses = [];
  for (const url of [`/tiles/older-1/${STREET}`, `/tiles/older-1/${STREET}`, '/map']) {
    statuses.push((await app.inject({ url, remoteAddress: '192.0.2.1' })).statusCode);
  }
  expect(statuses).toEqual([302, 429, 200]);
});
