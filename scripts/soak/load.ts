import { execFileSync } from 'node:child_process';
import { type MapReply, type PointsReply, routeQueryString } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';
import { TILE_TEMPLATE, tileFile, worldX, worldY } from '@bjnav/core/tiles';
import { beijingInstant, HOUR_MS } from '@bjnav/core/time';
import fc from 'fast-check';
import type { ServingProcess } from '../../server/src/testing/bjnavProcess';
import { ask, PASSWORD, register, send } from './client';

export interface LoadResult {
  /** How many replies had each status. */
  statuses: Record<number, number>;
  /** The server's resident memory, workers included, at even steps through the load. */
  memoryMb: number[];
}

const MEMORY_READINGS = 12;
const SEARCHES = ['北京', '站', 'wangjing', '国贸', '机场', 'zgc', '医院', 'Summer Palace'];

const position = fc.record({
  lat: fc.integer({ min: 39_780, max: 40_030 }).map((value) => value / 1000),
  lng: fc.integer({ min: 116_210, max: 116_550 }).map((value) => value / 1000),
});

const visit = fc.record({
  from: position,
  to: position,
  departMs: fc.nat(7 * 24).map((hours) => beijingInstant('2027-01-04') + hours * HOUR_MS),
  nonlocal: fc.boolean(),
  tail: fc.nat(9),
  search: fc.constantFrom(...SEARCHES),
  zoom: fc.integer({ min: 10, max: 15 }),
  signsIn: fc.nat(3).map((draw) => draw === 0),
});

function tileAt(tilePath: string, { lat, lng }: LatLng, z: number): string {
  const [x, y] = [worldX(lng), worldY(lat)].map((share) => Math.floor(share * 2 ** z));
  return tilePath.replace(TILE_TEMPLATE, tileFile({ z, x, y }));
}

const residentMb = (pid: number): number =>
  Math.round(Number(execFileSync('ps', ['-o', 'rss=', '-p', String(pid)], { encoding: 'utf8' })) / 1024);

/** Each client searches, plans, fetches a tile and now and then signs in, with no pause, until the time is up. */
export async function applyLoad({ url, pid }: ServingProcess, clients: number, seconds: number): Promise<LoadResult> {
  const { tilePath } = await ask<MapReply>(`${url}/map`);
  const { cursor } = await ask<PointsReply>(`${url}/points`);
  const emails = Array.from({ length: clients }, (_, client) => `load-${client}@example.com`);
  for (const email of emails) await register(url, email);

  const result: LoadResult = { statuses: {}, memoryMb: [] };
  async function call(path: string, body?: object): Promise<void> {
    const response = await send(url + path, body);
    await response.arrayBuffer();
    result.statuses[response.status] = (result.statuses[response.status] ?? 0) + 1;
  }

  const endMs = Date.now() + seconds * 1000;
  async function runClient(email: string, client: number): Promise<void> {
    let seed = client * 1e6;
    do {
      const [{ search, zoom, signsIn, nonlocal, tail, ...trip }] = fc.sample(fc.noBias(visit), {
        seed: seed++,
        numRuns: 1,
      });
      const vehicle = { nonlocal, tail, energy: 'fuel', truck: false, permits: [] } as const;
      await call(`/places?q=${encodeURIComponent(search)}`);
      await call(`/route?${routeQueryString({ ...trip, vehicle, lang: 'zh' })}`);
      await call(tileAt(tilePath, trip.from, zoom));
      await call(`/points?since=${cursor}`);
      if (signsIn) await call('/auth/login', { email, password: PASSWORD });
    } while (Date.now() < endMs);
  }

  const reading = setInterval(() => result.memoryMb.push(residentMb(pid)), (seconds * 1000) / MEMORY_READINGS);
  await Promise.all(emails.map(runClient)).finally(() => clearInterval(reading));
  return result;
}
