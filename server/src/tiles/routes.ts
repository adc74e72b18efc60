import { availableParallelism } from 'node:os';
import { TILE_STYLE_VERSION } from '@bjnav/atlas/tiles';
import { clamp } from '@bjnav/core/geo';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_TEMPLATE, type TileAddress, tileFile } from '@bjnav/core/tiles';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { openDiskCache } from './diskCache';
import { createTilePool } from './pool';
import { createRenderQueue } from './renderQueue';

interface TileOptions {
  memory: SharedArrayBuffer;
  mapId: string;
  cacheDir: string;
}

const MOST_THREADS = 4;
const MOST_WAITING = 256;
const MOST_CACHED = 20_000;

const editionOf = (mapId: string): string => `${mapId}-${TILE_STYLE_VERSION}`;

export const tilePathFor = (mapId: string): string => `/tiles/${editionOf(mapId)}/${TILE_TEMPLATE}`;

const whole = z
  .string()
  .regex(/^\d{1,6}$/, 'Expected a whole number')
  .transform(Number);
const tileParams = z
  .object({ edition: z.string(), z: whole.pipe(z.number().min(MIN_TILE_ZOOM).max(MAX_TILE_ZOOM)), x: whole, y: whole })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile at this zoom');

export const tileRoutes: FastifyPluginAsyncZod<TileOptions> = async (app, { memory, mapId, cacheDir }) => {
  const edition = editionOf(mapId);
  const cacheName = ({ z, x, y }: TileAddress): string => `${edition}-${z}-${x}-${y}.webp`;
  const cache = await openDiskCache(cacheDir, MOST_CACHED);
  // One core is left to the routes.
  const pool = createTilePool(memory, clamp(availableParallelism() - 1, 1, MOST_THREADS));
  // Without a listener, a worker that fails between two tiles would end the server.
  pool.on('error', (err) => app.log.error({ err }, 'A tile worker failed'));
  app.addHook('onClose', () => pool.destroy());

  const render = createRenderQueue(async (order) => {
    const image = await pool.run(order);
    if (image)
      await cache
        .write(cacheName(order), image)
        .catch(({ code }) => app.log.warn({ code }, 'A tile could not be cached'));
    return image;
  }, MOST_WAITING);

  app.get(
    '/tiles/:edition/:z/:x/:y.webp',
    {
      schema: { summary: 'A map tile. GET /map gives the address.', params: tileParams },
      // The general limit, counted apart, so that panning never uses up a driver's reroutes.
      config: { rateLimit: {} },
    },
    async ({ params: { edition: asked, ...tile } }, reply) => {
      // An app that was open while the map was replaced still holds the old address.
      if (asked !== edition) return reply.redirect(`/tiles/${edition}/${tileFile(tile)}`);
      const left = new Promise((resolve) => reply.raw.once('close', resolve));
      const image = (await cache.read(cacheName(tile))) ?? (await render(tile, left));
      if (!image) {
        void reply.header('retry-after', 2);
        throw new HttpError(429, 'tiles_busy', 'Too many tiles are being drawn. Try again shortly.');
      }
      return reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable').send(image);
    },
  );
};
