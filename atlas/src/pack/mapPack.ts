import type { FactShape, MapStamp } from '@bjnav/core/api';
import type { Bounds, LatLng } from '@bjnav/core/geo';
import type { Fact } from '@bjnav/core/rules';
import type { PlaceIndex } from '../places/buildPlaceIndex';
import type { RoutingIndex } from '../routing/buildRoutingIndex';
import type { Basemap } from '../tiles/buildBasemap';
import type { RoadGraph } from './roads';

export interface MappedCamera extends LatLng {
  /** The OSM element's id, which outlives the extract. */
  id: string;
  enforces: 'speed' | 'signals' | 'other';
  maxSpeedKmh: number | null;
  /** The heading of the traffic that it watches. */
  direction: number | null;
}

export interface SubwayStation extends LatLng {
  id: string;
  name: string;
  nameEn: string;
  /** Whether the map shows a public car park within a short walk. */
  parkingMapped: boolean;
}

export interface MapInfo extends MapStamp {
  /** The extent of the roads. */
  bounds: Bounds;
  /** Facts that could not be derived from the extract. */
  missingFacts: Fact[];
  shapes: FactShape[];
}

/** Everything made from one extract. It holds only plain objects, JSON values and typed arrays, at any depth. */
export interface MapPack {
  info: MapInfo;
  roads: RoadGraph;
  cameras: MappedCamera[];
  stations: SubwayStation[];
  routing: RoutingIndex;
  places: PlaceIndex;
  basemap: Basemap;
}
