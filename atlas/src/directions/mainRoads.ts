import type { Bilingual } from '@bjnav/core/rules';
import type { Drive } from './drive';
import { throughRoadName } from './lookAround';
import { ringNameOf } from './roadNames';
import { isSameRoad } from './roadKinds';

const MOST_ROADS = 3;
// Beside the longest road's length.
const LEAST_SHARE = 0.2;

/** The roads on which most of the trip is driven, in driving order. A ring counts as one road under all its names. */
export function mainRoads(drive: Drive): Bilingual[] {
  const { roads, edges, alongM } = drive;
  const driven = new Map<string, { name: Bilingual; metres: number }>();
  for (let from = 0, to = 1; from < edges.length; from = to++) {
    const name = ringNameOf(roads, edges[from]) ?? throughRoadName(drive, from);
    if (!name) continue;
    while (to < edges.length && isSameRoad(roads, edges[from], edges[to])) to++;
    driven.set(name.zh, { name, metres: (driven.get(name.zh)?.metres ?? 0) + alongM[to] - alongM[from] });
  }
  const inOrder = [...driven.values()];
  const longest = inOrder.toSorted((a, b) => b.metres - a.metres).slice(0, MOST_ROADS);
  return inOrder
    .filter((road) => longest.includes(road) && road.metres >= LEAST_SHARE * longest[0].metres)
    .map(({ name }) => name);
}
