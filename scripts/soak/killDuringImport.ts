import { watch, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { RouteReply } from '@bjnav/core/api';
import { type BjnavProcess, runBjnav, startBjnav } from '../../server/src/testing/bjnavProcess';
import { GRID_CORNERS, smallExtract } from '../../server/src/testing/smallExtract';
import type { Site } from './client';

export interface ImportKills {
  /** How often the map from before the import still planned a route. */
  oldMap: number;
  /** How often the kill came just after the new map was in place, and that planned a route. */
  newMap: number;
  broken: number;
}

/** The id of the map on which a route gets planned, or null when none does. */
async function workingMap({ dataDir, env }: Site, ...args: string[]): Promise<string | null> {
  const { from, to } = GRID_CORNERS;
  const { status, stdout } = await runBjnav(['route', from, to, '--json', '--data', dataDir, ...args], env);
  return status === 0 ? (JSON.parse(stdout) as RouteReply).routes[0].map.id : null;
}

/** Resolves as the new pack starts to be written. */
function packWriteBegins({ dataDir }: Site): Promise<void> {
  return new Promise((resolve) => {
    const watcher = watch(join(dataDir, 'map'), { persistent: false }, () => resolve(watcher.close()));
  });
}

/** Kills imports of `extract` over a small working map: by turns part-way through reading, and as the pack is written. */
export async function killDuringImport(site: Site, extract: string, kills: number): Promise<ImportKills> {
  const oldExtract = join(site.dataDir, 'old.osm.pbf');
  writeFileSync(oldExtract, smallExtract('旧'));
  const moment = (importing: BjnavProcess, kill: number): Promise<unknown> =>
    kill % 2 ? packWriteBegins(site) : importing.says(/Building/).then(() => setTimeout(kill * 150));

  const counts = { oldMap: 0, newMap: 0, broken: 0 };
  const oldId = await workingMap(site, '--osm', oldExtract);
  for (let kill = 0; kill < kills; kill++) {
    const importing = startBjnav(['serve', '--port', '0', '--data', site.dataDir, '--osm', extract], site.env);
    await Promise.race([moment(importing, kill), importing.says(/ready at/)]);
    await importing.stop('SIGKILL');
    const id = await workingMap(site);
    counts[id === null ? 'broken' : id === oldId ? 'oldMap' : 'newMap']++;
    if (id !== oldId) await workingMap(site, '--osm', oldExtract);
  }
  return counts;
}
