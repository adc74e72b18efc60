import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { ServerConfig } from './config';
import type { Db } from './db/database';
import type { LoadedMap } from './map/loadedMap';
import type { LiveReference } from './reference/liveReference';

/** What the routes and jobs of one server share. */
export interface ServerContext {
  config: ServerConfig;
  db: Db;
  clock: Clock;
  log: FastifyBaseLogger;
  map: LoadedMap;
  reference: LiveReference;
}
