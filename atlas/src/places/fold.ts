import { type CharacterTables, FIRST_HAN } from './placeIndex';

const HAN = /[\u4e00-\u9fff]/;
const ONLY_HAN = /^[\u4e00-\u9fff]+$/;
const NUMERALS = '零一二三四五六七八九';

export const hasHan = (text: string): boolean => HAN.test(text);

/** Latin words, and every other letter or digit by itself. Case, width, tone marks and punctuation are dropped. */
export const unitsOf = (text: string): string[] =>
  ONLY_HAN.test(text)
    ? text.split('')
    : (text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f'’]/g, '')
        .replaceAll('〇', '零')
        .match(/[a-z]+|[\p{L}\d]/gu) ?? []);

/** Simplifies a character, and writes a numeral as a digit so that 三号 and 3号 meet. */
export function foldUnit({ simplified }: CharacterTables, unit: string): string {
  const code = unit.charCodeAt(0);
  if (code < FIRST_HAN) return unit;
  const digit = NUMERALS.indexOf(unit);
  if (digit >= 0) return String(digit);
  return simplified[code - FIRST_HAN] ? String.fromCharCode(simplified[code - FIRST_HAN]) : unit;
}

/** A character's usual reading. Any other unit stays as it is. */
export const soundOf = ({ syllable, syllables }: CharacterTables, unit: string): string =>
  hasHan(unit) ? syllables[syllable[unit.charCodeAt(0) - FIRST_HAN]] : unit;
