import type { Tags } from '../pack';

const isStation = (tags: Tags): boolean => tags.railway === 'station' || tags.public_transport === 'station';

/** A station that is not open often has the tags of one that is, and a note in its name. */
export const isUnbuilt = (tags: Tags): boolean =>
  isStation(tags) && /在建|预留|规划|废弃|未开通|暂缓/.test(tags.name ?? '');

export const isSubwayStation = (tags: Tags): boolean =>
  ['subway', 'light_rail', 'monorail'].includes(tags.station ?? '') ||
  (isStation(tags) && tags.subway === 'yes' && tags.train !== 'yes');

/** Tags do not tell a terminus from a goods yard. Its name does: 北京, 北京南, 北京丰台. */
export const isTerminus = (tags: Tags): boolean =>
  isStation(tags) &&
  !isSubwayStation(tags) &&
  tags.amenity !== 'bus_station' &&
  tags.bus !== 'yes' &&
  /^(?:北京[^站]{0,2}|清河)站?$/.test(tags.name ?? '');

/** Railway stations are mapped without the 站 that everyone says. */
export const railwayStationName = (name: string): string => name.replace(/(?<=\p{Script=Han})(?<![站楼])$/u, '站');
