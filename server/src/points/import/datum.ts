import { type Bounds, isWithin, type LatLng } from '@bjnav/core/geo';
import gcoord from 'gcoord';
import { InputError } from '../../inputError';
import { wordReader } from '../../tables/readWord';
import { rounded } from '../draft';

/** The municipality, with room for the checkpoints on the roads into it. */
const AROUND_BEIJING: Bounds = { south: 39.2, west: 115.2, north: 41.3, east: 117.7 };

export const readDatum = wordReader({
  WGS84: ['gps'],
  GCJ02: ['amap', '高德', '腾讯'],
  BD09: ['bd09ll', 'baidu', '百度'],
});
export type Datum = ReturnType<typeof readDatum>;

export function toWgs84(at: LatLng, datum: Datum): LatLng {
  if (!isWithin(AROUND_BEIJING, at)) {
    const hint = isWithin(AROUND_BEIJING, { lat: at.lng, lng: at.lat }) ? ' They seem to be swapped.' : '';
    throw new InputError(`Latitude ${at.lat} and longitude ${at.lng} are not in Beijing.${hint}`);
  }
  const [lng, lat] = gcoord.transform([at.lng, at.lat], gcoord[datum], gcoord.WGS84);
  return rounded({ lat, lng });
}
