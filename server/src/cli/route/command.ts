import { RouteError } from '@bjnav/atlas/planning';
import type { RouteEnd } from '@bjnav/core/api';
import { readLatLng } from '@bjnav/core/geo';
import { type Language, readRulebook } from '@bjnav/core/rules';
import { readConfig, type ServerConfig, type StateOptions } from '../../config';
import { withDatabase } from '../../db/database';
import { InputError, quoted } from '../../inputError';
import { chooseMap, type MapOptions } from '../../map/chooseMap';
import { type LoadedMap, loadMap } from '../../map/loadedMap';
import { derivePoints, indexRoadsidePoints } from '../../points/derived';
import { stamped } from '../../points/draft';
import { loadPoints } from '../../points/store';
import type { ReferenceData } from '../../reference/liveReference';
import { loadRulesJson } from '../../rules/store';
import { answerText } from './answer';
import { readDeparture, readVehicle, type VehicleOptions } from './question';

export interface RouteOptions extends StateOptions, MapOptions, VehicleOptions {
  at?: string;
  lang?: Language;
  json?: boolean;
}

function locate({ places }: LoadedMap, typed: string, lang: Language): RouteEnd {
  const at = readLatLng(typed);
  if (at) return { ...at, label: places.labelAt(at, lang) };
  const [place] = places.search(typed, { lang });
  if (!place) throw new InputError(`The map has no place like ${quoted(typed)}. Try another name, or give lat,lng.`);
  return { lat: place.lat, lng: place.lng, label: place.name };
}

/** What a server on this map would hold. It is not saved, since the servers on the database may run another map. */
function readReference(
  { database, demo }: ServerConfig,
  { pack }: LoadedMap,
): Promise<Pick<ReferenceData, 'rulebook' | 'points'>> {
  return withDatabase(database, async (db) => {
    const rulebook = readRulebook(JSON.parse(await loadRulesJson(db)));
    const imported = (await loadPoints(db)).flatMap(({ point }) => (point?.source === 'operator' ? point : []));
    const derived = derivePoints(pack, rulebook, demo).map((draft) => stamped(draft, Date.parse(rulebook.checkedOn)));
    return { rulebook, points: indexRoadsidePoints([...derived, ...imported]) };
  });
}

export async function planRoute(fromText: string, toText: string, options: RouteOptions): Promise<void> {
  const nowMs = Date.now();
  const departMs = readDeparture(options.at, nowMs);
  const vehicle = readVehicle(options, departMs);
  const isChineseTerminal = Intl.DateTimeFormat().resolvedOptions().locale.startsWith('zh');
  const lang = options.lang ?? (options.json || isChineseTerminal ? 'zh' : 'en');

  const config = readConfig(options);
  const map = loadMap((await chooseMap(options, config, console.error)).memory);
  const { label: startLabel, ...from } = locate(map, fromText, lang);
  const { label: endLabel, ...to } = locate(map, toText, lang);
  const question = { from, to, startLabel, endLabel, vehicle, vehicleId: null, lang, departMs };
  try {
    const reply = map.planner.plan(question, await readReference(config, map));
    console.log(options.json ? JSON.stringify(reply) : answerText(reply, { vehicle, lang, nowMs }));
  } catch (error) {
    throw error instanceof RouteError ? new InputError(`${error.message} (${error.code})`) : error;
  }
}
