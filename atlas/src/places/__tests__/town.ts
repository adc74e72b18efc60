import { CENTRAL_BEIJING, moveBy, type Vertex } from '@bjnav/core/geo';
import { createPlaceSearch } from '..';
import { decodePack, encodePack, type MapFeature, type Tags } from '../../pack';
import { asciiMap } from '../../testing';
import { buildPlaceIndex, isPlaceFeature } from '../buildPlaceIndex';

/** Kilometres east of the centre. */
export const km = (east: number) => moveBy(CENTRAL_BEIJING, 90, 1000 * east);

export function spot(name: string, kind: string, east = 0, tags: Tags = {}): MapFeature {
  const [key, value] = kind.split('=');
  const { lat, lng } = km(east);
  return { id: 'n1', tags: { name, [key]: value, ...tags }, geometry: { kind: 'point', at: [lat, lng] } };
}

export function outline(name: string, kind: string, east: number, reachM: number, tags: Tags = {}): MapFeature {
  const loop = [0, 90, 180, 270, 0]
    .map((heading) => moveBy(km(east), heading, reachM))
    .map(({ lat, lng }): Vertex => [lat, lng]);
  return { ...spot(name, kind, east, tags), id: 'w1', geometry: { kind: 'area', outer: [loop], inner: [] } };
}

const ONE_ROAD = asciiMap('a-b', { ways: { ab: {} } });

/** A search over the features, after a trip through the pack's bytes as on a server. */
export function town(features: MapFeature[], { pack } = ONE_ROAD) {
  const places = buildPlaceIndex(
    features.filter(({ tags }) => isPlaceFeature(tags)),
    pack.roads,
  );
  const search = createPlaceSearch(decodePack(encodePack({ ...pack, places })));
  return {
    ...search,
    names: (...query: Parameters<typeof search.search>) => search.search(...query).map(({ name }) => name),
  };
}
