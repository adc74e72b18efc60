import { encodePack, type MapPack } from '@bjnav/atlas/pack';
import { asciiMap } from '@bjnav/atlas/testing';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import type { Clock } from '../clock';
import { readConfig } from '../config';
import { connect, type Db } from '../db/database';
import { loadMap } from '../map/loadedMap';
import { createServer, type Server, type ServerParts } from '../server';
import { cleanUpLater, emptyDatabase, scratchDir } from './cleanUp';

export interface TestClock extends Clock {
  set(atMs: number): void;
  advance(byMs: number): void;
}

export interface CallOptions {
  body?: InjectOptions['body'];
  token?: string;
  headers?: Record<string, string>;
  /** The address that the request comes from. */
  from?: string;
}

export interface Answer {
  status: number;
  /** Parsed when it is JSON. */
  body: ReturnType<typeof JSON.parse>;
  headers: LightMyRequestResponse['headers'];
}

export interface TestServer extends Server {
  clock: TestClock;
  /** Every line logged so far. */
  logs: string[];
  call(method: InjectOptions['method'], url: string, options?: CallOptions): Promise<Answer>;
  get(url: string, options?: CallOptions): Promise<Answer>;
  /** Opens a port on loopback, and gives the server's address. */
  listen(): Promise<string>;
  /** Jobs run only when a test asks. */
  runJobs(): Promise<void>;
  /** Another server on the same database and clock. */
  sibling(): Promise<TestServer>;
  /** Stops this server and gives the one that takes its place, with a new map if there is one. */
  restart(pack?: MapPack): Promise<TestServer>;
}

export interface TestServerOptions {
  demo?: boolean;
  env?: NodeJS.ProcessEnv;
  /** A single street, when left out. */
  pack?: MapPack;
  /** Runs on the empty database, before the server has migrated it. */
  fillDatabase?(db: Db): Promise<void>;
}

function testClock(): TestClock {
  let nowMs = Date.parse('2027-01-06T10:00:00+08:00');
  return { now: () => nowMs, set: (atMs) => void (nowMs = atMs), advance: (byMs) => void (nowMs += byMs) };
}

const oneStreet = (): MapPack => asciiMap('a----b', { ways: { ab: { highway: 'primary', name: '长安街' } } }).pack;

async function start(parts: ServerParts & { clock: TestClock }): Promise<TestServer> {
  const logs: string[] = [];
  const server = await createServer({ ...parts, logStream: { write: (line) => logs.push(line) } });
  const { app, jobs } = server;
  cleanUpLater(() => app.close());

  const call: TestServer['call'] = async (method, url, { body, token, headers, from } = {}) => {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await app.inject({
      method,
      url,
      body,
      remoteAddress: from,
      headers: { ...authorization, ...headers },
    });
    const isJson = reply.body !== '' && String(reply.headers['content-type']).includes('json');
    return { status: reply.statusCode, body: isJson ? reply.json() : reply.body, headers: reply.headers };
  };

  return {
    ...server,
    clock: parts.clock,
    logs,
    call,
    get: (url, options) => call('GET', url, options),
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async runJobs() {
      for (const job of jobs) await job.run();
    },
    sibling: () => start(parts),
    async restart(pack) {
      await app.close();
      return start(pack ? { ...parts, map: loadMap(encodePack(pack)) } : parts);
    },
  };
}

/** The real server on an empty database: PostgreSQL when `TEST_DATABASE_URL` is set, and otherwise SQLite. */
export async function startTestServer({
  demo,
  env,
  pack = oneStreet(),
  fillDatabase,
}: TestServerOptions = {}): Promise<TestServer> {
  const data = scratchDir();
  const config = readConfig(
    { data, demo },
    { BJNAV_WEB_DIR: scratchDir(), BJNAV_LOG_LEVEL: 'debug', ...(await emptyDatabase()), ...env },
  );
  if (fillDatabase) {
    const db = await connect(config.database);
    await fillDatabase(db).finally(() => db.destroy());
  }
  return start({ config, map: loadMap(encodePack(pack)), clock: testClock() });
}
