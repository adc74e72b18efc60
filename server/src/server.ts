import type { FastifyInstance } from 'fastify';
import { join } from 'node:path';
import { memberJobs, memberRoutes } from './accounts/memberRoutes';
import type { Clock } from './clock';
import type { ServerConfig } from './config';
import type { ServerContext } from './context';
import { openDatabase } from './db/database';
import { healthRoutes } from './health/routes';
import type { LogStream } from './http/logging';
import { createShell } from './http/shell';
import { webAppRoutes } from './http/webApp';
import type { Job } from './jobs/runner';
import type { LoadedMap } from './map/loadedMap';
import { mapRoutes } from './map/routes';
import { placeRoutes } from './places/routes';
import { pointRoutes } from './points/routes';
import { referenceJobs } from './reference/jobs';
import { openReference } from './reference/liveReference';
import { routeRoutes } from './route/routes';
import { ruleRoutes } from './rules/routes';
import { tileRoutes } from './tiles/routes';

export interface ServerParts {
  config: ServerConfig;
  map: LoadedMap;
  clock: Clock;
  /** Standard output, when left out. */
  logStream?: LogStream;
}

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
  jobs: Job[];
}

const FEATURES = [
  healthRoutes,
  mapRoutes,
  placeRoutes,
  routeRoutes,
  pointRoutes,
  ruleRoutes,
  memberRoutes,
  webAppRoutes,
];

/** The whole server, not yet listening and with its jobs not yet started. Closing `app` closes the database. */
export async function createServer({ config, map, clock, logStream }: ServerParts): Promise<Server> {
  const app = await createShell(config, logStream);
  const db = await openDatabase(config.database);
  app.addHook('onClose', () => db.destroy());
  const reference = await openReference({ db, clock, pack: map.pack, demo: config.demo });
  const context: ServerContext = { config, db, clock, log: app.log, map, reference };

  for (const routes of FEATURES) await app.register(routes, { context });
  await app.register(tileRoutes, {
    memory: map.memory,
    mapId: map.pack.info.id,
    cacheDir: join(config.dataDir, 'tiles'),
  });
  return { app, context, jobs: [...referenceJobs(context), ...memberJobs(context)] };
}
