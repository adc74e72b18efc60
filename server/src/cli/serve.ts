import { rotationEnd } from '@bjnav/core/rules';
import { systemClock } from '../clock';
import { readConfig, type StateOptions } from '../config';
import type { ServerContext } from '../context';
import { describeDatabase } from '../db/database';
import { InputError } from '../inputError';
import { startJobs } from '../jobs/runner';
import { chooseMap, type MapOptions } from '../map/chooseMap';
import { loadMap } from '../map/loadedMap';
import { createServer } from '../server';

export interface ServeOptions extends StateOptions, MapOptions {
  host: string;
  port: number;
}

/** How long requests under way get to finish at a stop. */
const STOP_GRACE_MS = 5000;
/** Supervisors commonly kill after 10 s, and a database that has gone silent would hold the stop for longer. */
const STOP_LIMIT_MS = 8000;

function summary({ config, map, reference }: ServerContext, address: string): string {
  const { id, date, sample } = map.pack.info;
  const { checkedOn, calendar } = reference.current.rulebook;
  return [
    `bjnav is ready at ${address}`,
    `  Map       ${sample ? 'the sample, not for driving (use --osm FILE or --download)' : `${id}, ${date ?? 'undated'}`}`,
    `  Rules     checked on ${checkedOn}, tail rotation to ${rotationEnd(calendar) ?? 'no date'}`,
    `  Database  ${describeDatabase(config.database)}`,
    ...(config.demo ? ['  Demo      permits are simulated, and sample points are shown'] : []),
  ].join('\n');
}

export async function serve(options: ServeOptions): Promise<void> {
  const config = readConfig(options);
  const { memory } = await chooseMap(options, config, console.error);
  const { app, context, jobs } = await createServer({ config, map: loadMap(memory), clock: systemClock });
  // `on`, not `once`: Ctrl-C under npm arrives twice, and the second must not cut the stop short.
  const stopAsked = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  const { host, port } = options;
  const address = await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await app.close();
    throw error.code === 'EADDRINUSE' ? new InputError(`Port ${port} is in use. Choose another with --port.`) : error;
  });
  console.error(summary(context, address));
  const stopJobs = startJobs(jobs, app.log);

  await stopAsked;
  setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS).unref();
  setTimeout(() => {
    app.log.warn('Stopped without waiting for unfinished work');
    process.exit(0);
  }, STOP_LIMIT_MS).unref();
  await stopJobs();
  await app.close();
  app.log.info('Stopped');
}
