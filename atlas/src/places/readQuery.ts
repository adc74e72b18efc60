import { foldUnit, soundOf, unitsOf } from './fold';
import type { CharacterTables } from './placeIndex';

/** Typed text, folded as keys are. */
export interface Query {
  text: string;
  /** The words as the spaces and commas part them, without a leading city or district. */
  words: string[];
  /** With English words for kinds of place put into pinyin, for places that have no English name on the map. */
  translated: string;
  /** With every character put into pinyin, which forgives a wrong character of the right sound. */
  sound: string;
}

export const ANY_DISTRICT = '(?:[东西]城|朝阳|海淀|丰台|石景山|门头沟|房山|通州|顺义|昌平|大兴|怀柔|平谷|密云|延庆)区';
const CITY_AND_DISTRICT = new RegExp(`^(?:the )?(?:(?:北京市?|beijing) ?)?(?:${ANY_DISTRICT} ?)?(?=..)`);

const IN_PINYIN = new Map(
  Object.entries({
    airport: 'jichang',
    avenue: 'dajie',
    bridge: 'qiao',
    east: 'dong',
    hospital: 'yiyuan',
    hotel: 'jiudian',
    museum: 'bowuguan',
    north: 'bei',
    park: 'gongyuan',
    plaza: 'guangchang',
    railway: 'huoche',
    road: 'lu',
    south: 'nan',
    square: 'guangchang',
    station: 'zhan',
    street: 'jie',
    subway: 'ditie',
    temple: 'si',
    tower: 'dasha',
    train: 'huoche',
    university: 'daxue',
    village: 'cun',
    west: 'xi',
  }),
);

export function readQuery(characters: CharacterTables, typed: string): Query {
  const units = typed
    .split(/[\s,，、]+/)
    .map(unitsOf)
    .filter((word) => word.length > 0);
  const words = units.map((word) => word.map((unit) => foldUnit(characters, unit)).join(''));
  return {
    text: words.join(''),
    words: words.join(' ').replace(CITY_AND_DISTRICT, '').trim().split(' '),
    translated: words.map((word) => IN_PINYIN.get(word) ?? word).join(''),
    sound: units
      .flat()
      .map((unit) => soundOf(characters, unit))
      .join(''),
  };
}
