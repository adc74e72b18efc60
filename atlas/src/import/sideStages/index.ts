// An entry of its own, because a server loads the main one and must be spared the dictionaries.
import type { MapFeature, MapPack, RoadGraph } from '../../pack';
import type { Place } from '../../places/build/place';
import { buildPlaceKeys, type PlaceKeys } from '../../places/buildPlaceIndex';
import { buildRoutingIndex } from '../../routing/buildRoutingIndex';
import { buildBasemap } from '../../tiles/buildBasemap';

/** The parts of an import that take and give plain data, and so may run on other threads. */
export interface SideStages {
  routing(roads: RoadGraph): Promise<MapPack['routing']>;
  basemap(features: MapFeature[], roads: RoadGraph): Promise<MapPack['basemap']>;
  placeKeys(places: Place[]): Promise<PlaceKeys>;
}

export const SIDE_STAGES: SideStages = {
  routing: async (roads) => buildRoutingIndex(roads),
  basemap: async (features, roads) => buildBasemap(features, roads),
  placeKeys: async (places) => buildPlaceKeys(places),
};
