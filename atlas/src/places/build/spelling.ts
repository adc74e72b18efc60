import { pinyin } from 'pinyin-pro';
import { memoized } from '../../directions/caches';
import { unitsOf } from '../fold';

/** How characters with several readings are mostly read in Beijing's place names: 十里堡, 京藏高速, 大栅栏. */
const LOCAL_READINGS = new Map(
  Object.entries({
    堡: 'pu',
    藏: 'zang',
    栅: 'shi',
    柏: 'bai',
    朝: 'chao',
    长: 'chang',
    都: 'du',
    地: 'di',
    什: 'shi',
    厦: 'sha',
    泊: 'bo',
  }),
);

/** Without its tone. A keyboard has v for ü. */
const spell = memoized((toned: string) => ({
  plain: unitsOf(toned).join(''),
  typed: unitsOf(toned.replace(/[üǖǘǚǜ]/, 'v')).join(''),
}));

/** A syllable for each Chinese unit, as the dictionary has it and as it is read here. Other units stay as they are. */
export function spellUnits(units: readonly string[]): { dictionary: string[]; local: string[] } {
  const isWord = (unit: string): boolean => unit <= '~';
  // The library gives one reading for each character, so a word goes in as a single mark. Its own way of dropping tones is slow.
  const toned = pinyin(units.map((unit) => (isWord(unit) ? '_' : unit)).join(''), { type: 'array', toneSandhi: false });
  return {
    dictionary: units.map((unit, i) => (isWord(unit) ? unit : spell(toned[i]).plain)),
    local: units.map((unit, i) => (isWord(unit) ? unit : (LOCAL_READINGS.get(unit) ?? spell(toned[i]).typed))),
  };
}
