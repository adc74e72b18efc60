import { decodePack, type MapPack } from '@bjnav/atlas/pack';
import { createPlaceSearch } from '@bjnav/atlas/places';
import { createPlanner, type Planner } from '@bjnav/atlas/planning';

export interface LoadedMap {
  /** The pack's bytes, which tile workers share. */
  memory: SharedArrayBuffer;
  pack: MapPack;
  planner: Planner;
  places: ReturnType<typeof createPlaceSearch>;
}

export function loadMap(memory: SharedArrayBuffer): LoadedMap {
  const pack = decodePack(memory);
  return { memory, pack, planner: createPlanner(pack), places: createPlaceSearch(pack) };
}
