import { isSubwayStation, isTerminus, isUnbuilt } from '../../import/stationTags';
import { tagTable } from '../../import/tagTable';
import type { Tags } from '../../pack';
import { type Kind, KINDS } from './kinds';

/** Null is nowhere to drive to. */
const taggedKind = tagTable<Kind | null>([
  ['aeroway=aerodrome', KINDS.airport],
  ['aeroway=terminal', KINDS.terminal],
  ['railway=station|halt', KINDS.railwayStation],
  ['railway=subway_entrance|train_station_entrance', KINDS.entrance],
  ['place=city|district|county', KINDS.district],
  ['place=town|suburb', KINDS.town],
  ['place=village|hamlet', KINDS.village],
  ['amenity=university', KINDS.university],
  ['amenity=hospital', KINDS.hospital],
  ['healthcare=hospital', KINDS.hospital],
  ['tourism=museum|gallery', KINDS.museum],
  ['tourism=attraction|zoo|theme_park|aquarium', KINDS.sight],
  ['leisure=park|nature_reserve', KINDS.park],
  ['shop=mall|department_store', KINDS.mall],
  ['leisure=stadium|sports_centre', KINDS.venue],
  ['amenity=theatre|library|arts_centre|exhibition_centre|conference_centre', KINDS.venue],
  ['amenity=college|research_institute', KINDS.college],
  ['amenity=school|kindergarten|driving_school', KINDS.school],
  ['amenity=bus_station', KINDS.coachStation],
  ['amenity=townhall|police|courthouse', KINDS.government],
  ['office=government|diplomatic', KINDS.government],
  ['tourism=hotel|motel|hostel|guest_house|apartment|chalet', KINDS.hotel],
  ['amenity=place_of_worship', KINDS.worship],
  ['amenity=fuel', KINDS.fuel],
  ['amenity=charging_station', KINDS.charging],
  ['amenity=parking|parking_entrance', KINDS.parking],
  ['amenity=restaurant|fast_food|cafe|bar|pub|food_court|ice_cream', KINDS.food],
  ['amenity=bank|atm', KINDS.bank],
  ['amenity=clinic|pharmacy|dentist|doctors', KINDS.clinic],
  ['amenity=cinema|nightclub|karaoke_box', KINDS.leisure],
  ['amenity=marketplace', KINDS.shop],
  ['highway=bus_stop', KINDS.busStop],
  ['highway=services|rest_area', KINDS.other],
  ['highway=pedestrian', KINDS.road],
  // Roads for cars are read from the road graph.
  ['highway', null],
  ['railway', null],
  ['aeroway', null],
  ['waterway', null],
  ['public_transport=station', KINDS.coachStation],
  ['public_transport', KINDS.busStop],
  ['place', KINDS.locality],
  ['healthcare', KINDS.clinic],
  ['shop', KINDS.shop],
  ['office', KINDS.office],
  ['historic', KINDS.heritage],
  ['leisure', KINDS.leisure],
  ['natural', KINDS.nature],
  ['man_made=bridge', KINDS.bridge],
  ['landuse=residential', KINDS.housing],
  ['landuse=commercial|retail', KINDS.businessArea],
  ['landuse=industrial', KINDS.industry],
  ['landuse=religious', KINDS.worship],
  ['building', KINDS.building],
  ['entrance', KINDS.entrance],
  ['barrier=gate|toll_booth', KINDS.entrance],
  ...['amenity', 'tourism', 'landuse', 'man_made', 'craft', 'junction'].map((key) => [key, KINDS.other] as const),
]);

export const isDistrict = (tags: Tags): boolean => tags.boundary === 'administrative' && tags.admin_level === '6';

const isInterchange = ({ highway, junction, name }: Tags): boolean =>
  (highway ? highway === 'motorway_junction' : junction !== undefined) && name?.at(-1) === '桥';

export function readKind(tags: Tags): Kind | null {
  if (isDistrict(tags)) return KINDS.district;
  if (isUnbuilt(tags)) return KINDS.other;
  if (isSubwayStation(tags)) return KINDS.subwayStation;
  if (isTerminus(tags)) return KINDS.terminus;
  return isInterchange(tags) ? KINDS.bridge : (taggedKind(tags) ?? null);
}
