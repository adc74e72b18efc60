import type { Energy } from '../rules';

export const PROVINCES = '京津沪渝冀豫云辽黑湘皖鲁新苏浙赣鄂桂甘晋蒙陕吉闽贵粤青藏川宁琼';
const SUFFIX = /[挂学警港澳]$/;
/** With the invisible marks that come with a paste, and the apostrophe that a pinyin keyboard puts between letters. */
const SEPARATORS = /[\s\p{Cf}\p{Pd}·•・∙‧⋅●.。_'’]/gu;
const SMALL_NEW_ENERGY = /^([A-HJK])[A-Z\d]\d{4}$/;
const LARGE_NEW_ENERGY = /^\d{5}([A-HJK])$/;
const BATTERY_ONLY_LETTERS = 'DABCE';

export interface Plate {
  /** Upper case, with no separators: 京A12345. */
  text: string;
  nonlocal: boolean;
  tail: number;
  trailer: boolean;
  /** What a new-energy plate says of the car. Other plates say nothing. */
  energy: Exclude<Energy, 'fuel'> | null;
}

export type PlateFault = 'empty' | 'province' | 'authority' | 'length' | 'letterIO' | 'characters' | 'newEnergy';

export type PlateReading = { plate: Plate; fault?: undefined } | { plate?: undefined; fault: PlateFault };

/** Reads a plate as people type it: any case, full-width characters, spaces, dots and dashes. */
export function readPlate(typed: string): PlateReading {
  const text = typed.normalize('NFKC').toUpperCase().replace(SEPARATORS, '');
  if (!text) return { fault: 'empty' };
  if (!PROVINCES.includes(text[0])) return { fault: 'province' };
  if (!/^.[A-Z]/.test(text)) return { fault: 'authority' };

  const serial = text.slice(2);
  const counted = serial.replace(SUFFIX, '');
  if (/[^A-Z\d]/.test(counted)) return { fault: 'characters' };
  if (/[IO]/.test(counted)) return { fault: 'letterIO' };
  if (serial.length !== 5 && serial.length !== 6) return { fault: 'length' };

  const plate = { text, nonlocal: text[0] !== '京', tail: Number(counted.at(-1)) || 0, trailer: serial.endsWith('挂') };
  if (serial.length === 5) return { plate: { ...plate, energy: null } };
  const letter = (SMALL_NEW_ENERGY.exec(serial.replace(SUFFIX, '0')) ?? LARGE_NEW_ENERGY.exec(serial))?.[1];
  if (!letter || plate.trailer) return { fault: 'newEnergy' };
  return { plate: { ...plate, energy: BATTERY_ONLY_LETTERS.includes(letter) ? 'electric' : 'hybrid' } };
}
