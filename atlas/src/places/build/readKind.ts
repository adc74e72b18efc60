import type { Tags } from '../../pack';
import { type Kind, KINDS } from './kinds';

/** The first line that fits decides. A line with no values takes any, and a null kind is nowhere to drive to. */
const TAGGINGS: [kind: Kind | null, key: string, values?: string][] = [
  [KINDS.airport, 'aeroway', 'aerodrome'],
  [KINDS.terminal, 'aeroway', 'terminal'],
  [KINDS.subwayStation, 'station', 'subway light_rail monorail'],
  [KINDS.railwayStation, 'railway', 'station halt'],
  [KINDS.entrance, 'railway', 'subway_entrance train_station_entrance'],
  [KINDS.district, 'place', 'city district county'],
  [KINDS.town, 'place', 'town suburb'],
  [KINDS.village, 'place', 'village hamlet'],
  [KINDS.university, 'amenity', 'university'],
  [KINDS.hospital, 'amenity', 'hospital'],
  [KINDS.hospital, 'healthcare', 'hospital'],
  [KINDS.museum, 'tourism', 'museum gallery'],
  [KINDS.sight, 'tourism', 'attraction zoo theme_park aquarium'],
  [KINDS.park, 'leisure', 'park nature_reserve'],
  [KINDS.mall, 'shop', 'mall department_store'],
  [KINDS.venue, 'leisure', 'stadium sports_centre'],
  [KINDS.venue, 'amenity', 'theatre library arts_centre exhibition_centre conference_centre'],
  [KINDS.college, 'amenity', 'college research_institute'],
  [KINDS.school, 'amenity', 'school kindergarten driving_school'],
  [KINDS.coachStation, 'amenity', 'bus_station'],
  [KINDS.government, 'amenity', 'townhall police courthouse'],
  [KINDS.government, 'office', 'government diplomatic'],
  [KINDS.hotel, 'tourism', 'hotel motel hostel guest_house apartment chalet'],
  [KINDS.worship, 'amenity', 'place_of_worship'],
  [KINDS.fuel, 'amenity', 'fuel'],
  [KINDS.charging, 'amenity', 'charging_station'],
  [KINDS.parking, 'amenity', 'parking parking_entrance'],
  [KINDS.food, 'amenity', 'restaurant fast_food cafe bar pub food_court ice_cream'],
  [KINDS.bank, 'amenity', 'bank atm'],
  [KINDS.clinic, 'amenity', 'clinic pharmacy dentist doctors'],
  [KINDS.leisure, 'amenity', 'cinema nightclub karaoke_box'],
  [KINDS.shop, 'amenity', 'marketplace'],
  [KINDS.busStop, 'highway', 'bus_stop'],
  [KINDS.other, 'highway', 'services rest_area'],
  [KINDS.road, 'highway', 'pedestrian'],
  // Roads for cars are read from the road graph.
  [null, 'highway'],
  [null, 'railway'],
  [null, 'aeroway'],
  [null, 'waterway'],
  [KINDS.coachStation, 'public_transport', 'station'],
  [KINDS.busStop, 'public_transport'],
  [KINDS.locality, 'place'],
  [KINDS.clinic, 'healthcare'],
  [KINDS.shop, 'shop'],
  [KINDS.office, 'office'],
  [KINDS.heritage, 'historic'],
  [KINDS.leisure, 'leisure'],
  [KINDS.nature, 'natural'],
  [KINDS.bridge, 'man_made', 'bridge'],
  [KINDS.housing, 'landuse', 'residential'],
  [KINDS.businessArea, 'landuse', 'commercial retail'],
  [KINDS.industry, 'landuse', 'industrial'],
  [KINDS.worship, 'landuse', 'religious'],
  [KINDS.building, 'building'],
  [KINDS.entrance, 'entrance'],
  [KINDS.entrance, 'barrier', 'gate toll_booth'],
  ...['amenity', 'tourism', 'landuse', 'man_made', 'craft', 'junction'].map((key): [Kind, string] => [
    KINDS.other,
    key,
  ]),
];
const TESTS = TAGGINGS.map(([kind, key, values]) => ({ kind, key, values: values?.split(' ') }));

export const isDistrict = (tags: Tags): boolean => tags.boundary === 'administrative' && tags.admin_level === '6';

export function readKind(tags: Tags): Kind | null {
  if (isDistrict(tags)) return KINDS.district;
  if (tags.railway === 'station' && /在建|预留|规划|废弃/.test(tags.name ?? '')) return KINDS.other;
  if (tags.railway === 'station' && tags.subway === 'yes' && tags.train !== 'yes') return KINDS.subwayStation;
  const fitting = TESTS.find(({ key, values }) => {
    const value = tags[key];
    return value !== undefined && (values?.includes(value) ?? true);
  });
  return fitting?.kind ?? null;
}
