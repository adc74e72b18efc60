import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { HttpError } from './errors';
import type { Routes } from './routes';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?(\.\w+)+$/;

/** The app's web build. A browser that asks for any other page gets the app, which reads the address itself. */
export const webAppRoutes: Routes = async (app, { context }) => {
  await app.register(fastifyStatic, {
    root: context.config.webDir,
    dotfiles: 'ignore',
    cacheControl: false,
    preCompressed: true,
    setHeaders: (reply, path) =>
      reply.header('cache-control', NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });

  app.setNotFoundHandler(({ method, headers, url }, reply) => {
    const isPage = method === 'GET' && headers.accept?.includes('text/html') && !extname(url.split('?')[0]);
    if (isPage && existsSync(join(context.config.webDir, 'index.html'))) return reply.code(200).sendFile('index.html');
    throw new HttpError(404, 'not_found', 'There is nothing at this address.');
  });
};
