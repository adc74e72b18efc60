import { boundsOf, distanceM, type LatLng, toLatLng } from '@bjnav/core/geo';
import type { MapFeature, SubwayStation, Tags } from '../pack';
import { wayAccess } from './access';
import { cleanNames } from './names';
import { isSubwayStation, isUnbuilt } from './stationTags';

const SHORT_WALK_M = 400;
const SAME_STATION_M = 600;

const isStation = (tags: Tags): boolean => tags.railway === 'station' && isSubwayStation(tags) && !isUnbuilt(tags);
const isPublicParking = (tags: Tags): boolean => tags.amenity === 'parking' && wayAccess(tags) === 'open';
export const isStationFeature = (tags: Tags): boolean => isStation(tags) || isPublicParking(tags);

function middleOf({ geometry }: MapFeature): LatLng {
  if (geometry.kind === 'point') return toLatLng(geometry.at);
  const { south, west, north, east } = boundsOf(geometry.kind === 'line' ? geometry.line : geometry.outer.flat());
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Subway stations, with an interchange that is mapped once for each line kept once. */
export function readStations(features: readonly MapFeature[]): SubwayStation[] {
  const carParks = features.filter(({ tags }) => isPublicParking(tags)).map(middleOf);
  const byName = new Map<string, SubwayStation[]>();
  for (const feature of features.filter(({ tags }) => isStation(tags))) {
    const at = middleOf(feature);
    const names = cleanNames(feature.tags);
    const namesakes = byName.get(names.name) ?? [];
    if (!names.name || namesakes.some((other) => distanceM(other, at) < SAME_STATION_M)) continue;
    const parkingMapped = carParks.some((carPark) => distanceM(carPark, at) <= SHORT_WALK_M);
    byName.set(names.name, [...namesakes, { id: feature.id, ...names, ...at, parkingMapped }]);
  }
  return [...byName.values()].flat();
}
