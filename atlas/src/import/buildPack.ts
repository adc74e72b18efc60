import type { MapStamp } from '@bjnav/core/api';
import { type Bounds, boundsOf, isWithin, toLatLng } from '@bjnav/core/geo';
import type { MapPack } from '../pack';
import { buildPlaceIndex, isPlaceFeature, listPlaces, packPlaces } from '../places/buildPlaceIndex';
import { buildRoutingIndex } from '../routing/buildRoutingIndex';
import { buildBasemap, isBasemapFeature } from '../tiles/buildBasemap';
import { deriveZones } from '../zones/deriveZones';
import { isBoundaryFeature } from '../zones/districts';
import { readCameras } from './cameras';
import type { Extract } from './extract';
import { readFeatures } from './features';
import { ImportError } from './importError';
import { readSegments } from './segments';
import { SIDE_STAGES, type SideStages } from './sideStages';
import { isStationFeature, readStations } from './stations';
import { forbiddenRuns } from './turnRestrictions';

export interface ImportResult {
  pack: MapPack;
  warnings: string[];
}

export interface ImportOptions {
  onProgress?: (step: string) => void;
  stages?: SideStages;
}

interface BuildOptions extends Pick<ImportOptions, 'onProgress'> {
  /** Where the roads' facts come from. A drawn test map has no rings to trace, so it states its own. */
  zoning?: typeof deriveZones;
}

// The 6th Ring's box. The municipality's own box takes in parts of Hebei and Tianjin.
const URBAN_BEIJING: Bounds = { south: 39.68, west: 116.08, north: 40.19, east: 116.72 };

/** The roads with their facts, which every other part of the pack is built from. */
function buildRoads(
  extract: Extract,
  stamp: MapStamp,
  { onProgress, zoning = deriveZones }: BuildOptions,
): Pick<MapPack, 'info' | 'roads'> & { warnings: string[] } {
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
  return { info, roads, warnings };
}

const readPoints = (extract: Extract): Pick<MapPack, 'cameras' | 'stations'> => ({
  cameras: readCameras(extract),
  stations: readStations(readFeatures(extract, isStationFeature)),
});

export function buildPack(extract: Extract, stamp: MapStamp, options: BuildOptions = {}): ImportResult {
  const { info, roads, warnings } = buildRoads(extract, stamp, options);
  const routing = buildRoutingIndex(roads);
  const basemap = buildBasemap(readFeatures(extract, isBasemapFeature), roads);
  const places = buildPlaceIndex(readFeatures(extract, isPlaceFeature), roads);
  return { pack: { info, roads, routing, basemap, places, ...readPoints(extract) }, warnings };
}

/** The same pack as `buildPack` makes, with the side stages at work while this thread goes on. */
export async function buildPackSideBySide(
  extract: Extract,
  stamp: MapStamp,
  { onProgress, stages = SIDE_STAGES }: ImportOptions,
): Promise<ImportResult> {
  const { info, roads, warnings } = buildRoads(extract, stamp, { onProgress });
  onProgress?.('Preparing routes, places and the base map');
  const routingUnderWay = stages.routing(roads);
  const gazetteer = listPlaces(readFeatures(extract, isPlaceFeature), roads);
  const [routing, keys, basemap, places, points] = await Promise.all([
    routingUnderWay,
    stages.placeKeys(gazetteer.places),
    stages.basemap(readFeatures(extract, isBasemapFeature), roads),
    packPlaces(gazetteer),
    readPoints(extract),
  ]);
  return { pack: { info, roads, routing, basemap, places: { ...places, ...keys }, ...points }, warnings };
}
