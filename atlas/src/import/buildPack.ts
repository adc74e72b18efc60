import type { MapStamp } from '@bjnav/core/api';
import { type Bounds, boundsOf, isWithin, toLatLng } from '@bjnav/core/geo';
import type { MapPack } from '../pack';
import { buildPlaceIndex, isPlaceFeature } from '../places/buildPlaceIndex';
import { buildRoutingIndex } from '../routing/buildRoutingIndex';
import { buildBasemap, isBasemapFeature } from '../tiles/buildBasemap';
import { deriveZones } from '../zones/deriveZones';
import { isBoundaryFeature } from '../zones/districts';
import { readCameras } from './cameras';
import type { Extract } from './extract';
import { readFeatures } from './features';
import { ImportError } from './importError';
import { readSegments } from './segments';
import { isStationFeature, readStations } from './stations';
import { forbiddenRuns } from './turnRestrictions';

export interface ImportResult {
  pack: MapPack;
  warnings: string[];
}

export interface BuildOptions {
  onProgress?: (step: string) => void;
  /** Where the roads' facts come from. A drawn test map has no rings to trace, so it states its own. */
  zoning?: typeof deriveZones;
}

// The 6th Ring's box. The municipality's own box takes in parts of Hebei and Tianjin.
const URBAN_BEIJING: Bounds = { south: 39.68, west: 116.08, north: 40.19, east: 116.72 };

export function buildPack(
  extract: Extract,
  stamp: MapStamp,
  { onProgress, zoning = deriveZones }: BuildOptions = {},
): ImportResult {
  onProgress?.('Joining roads');
  const uncut = readSegments(extract);
  if (uncut.length === 0) throw new ImportError('The extract has no roads that a car may drive.');
  if (!uncut.some(({ shape }) => isWithin(URBAN_BEIJING, toLatLng(shape[0])))) {
    throw new ImportError('The extract is not of Beijing: none of its roads lie in the city.');
  }

  onProgress?.('Tracing rings and districts');
  const zoned = zoning(uncut, readFeatures(extract, isBoundaryFeature));
  const { missingFacts, shapes, warnings } = zoned;
  const roads = { ...zoned.roads, ...forbiddenRuns(extract.relations, zoned.segments, zoned.roads) };
  const info = { ...stamp, bounds: boundsOf(uncut.flatMap(({ shape }) => shape)), missingFacts, shapes };

  onProgress?.('Preparing routes');
  const routing = buildRoutingIndex(roads);
  onProgress?.('Indexing places');
  const places = buildPlaceIndex(readFeatures(extract, isPlaceFeature), roads);
  const stations = readStations(readFeatures(extract, isStationFeature));
  onProgress?.('Preparing the base map');
  const basemap = buildBasemap(readFeatures(extract, isBasemapFeature), roads);

  return { pack: { info, roads, cameras: readCameras(extract), stations, routing, places, basemap }, warnings };
}
