import { ringName } from '@bjnav/core/phrases';
import { type Bilingual, factBits, RINGS } from '@bjnav/core/rules';
import { readString, type RoadGraph, segmentOf } from '../pack';
import { memoized, perGraph } from './caches';
import { everydayRoadName } from './everydayRoadName';
import { isSideRoad, isUnnamed, ringBit } from './roadKinds';

const RING_NAMES = new Map(RINGS.map((ring) => [factBits([`ring${ring}.on`]), ringName(ring)]));
export const NAMES_A_RING = /[二三四五六]环/;
// Mappers' notes that stand where a name should: 入口, 南二环匝道, 12.
const NOT_A_NAME = /^(?:[出入]口|[主辅]路|\d*)$|匝道$|掉头/;

const decoder = perGraph((roads) => memoized((id: number) => readString(roads.strings, id)));
export const textOf = (roads: RoadGraph, id: number): string => decoder(roads)(id);

const nameDecoder = perGraph((roads) =>
  memoized((id: number) => (NOT_A_NAME.test(textOf(roads, id)) ? '' : everydayRoadName(textOf(roads, id)))),
);

/** The same words in both languages, as a sign shows them. */
export const asSigned = (text: string): Bilingual => ({ zh: text, en: text });

function mappedName(roads: RoadGraph, segment: number): Bilingual | null {
  const zh = nameDecoder(roads)(roads.name[segment]);
  return zh ? { zh, en: textOf(roads, roads.nameEn[segment]) || zh } : null;
}

export function bridgeName(roads: RoadGraph, edge: number): Bilingual | null {
  const id = roads.bridgeName[segmentOf(edge)];
  if (id === 0) return null;
  return id === roads.name[segmentOf(edge)] ? mappedName(roads, segmentOf(edge)) : asSigned(textOf(roads, id));
}

export const ringNameOf = (roads: RoadGraph, edge: number): Bilingual | undefined =>
  RING_NAMES.get(ringBit(roads, edge));

/** So do many of a ring's ramps and 辅路. */
export const bearsRingName = (roads: RoadGraph, edge: number): boolean =>
  NAMES_A_RING.test(textOf(roads, roads.name[segmentOf(edge)]));

/** What a driver calls the road. A piece that carries only a bridge's name has none of its own. */
export function roadName(roads: RoadGraph, edge: number): Bilingual | null {
  const segment = segmentOf(edge);
  const name = isUnnamed(roads, edge) ? null : mappedName(roads, segment);
  const ring = ringNameOf(roads, edge);
  if (ring) return name?.zh.includes(ring.zh) && name.zh !== ring.zh ? name : ring;
  if (!name)
    return roads.ref[segment] && !roads.bridgeName[segment] ? asSigned(textOf(roads, roads.ref[segment])) : null;
  // A ring's 辅路 is often mapped under the ring's own name.
  const lacksSuffix = isSideRoad(roads, edge) && /[二三四五六]环(?!.*辅)/.test(name.zh);
  return lacksSuffix ? { zh: `${name.zh}辅路`, en: `${name.en} service road` } : name;
}

/** The first places on a sign that is mapped as `安定路;安立路` or `北四环/亚运村`. */
export function signedPlaces(text: string): Bilingual | null {
  const places = text
    .split(/\s*[;；/、]\s*/)
    .map((place) => place.replace(/方向$/, ''))
    .filter(Boolean)
    .slice(0, 2);
  return places.length > 0 ? { zh: places.join('、'), en: places.join(' / ') } : null;
}
