import { memoized } from '../../directions/caches';
import { foldUnit, hasHan, unitsOf } from '../fold';
import { KeyForm } from '../placeIndex';
import { characterTables } from './characterTables';
import type { Kind } from './kinds';
import { coreOf } from './nameParts';
import type { Place } from './place';
import { spellUnits } from './spelling';

export interface Key {
  units: readonly string[];
  form: number;
  /** The units from and before which the core lies. */
  core: readonly [start: number, end: number];
}

function keysOfName(name: string, form: number): Key[] {
  const units = unitsOf(name);
  if (!hasHan(name)) {
    const isPrefixed = units.length > 1 && (units[0] === 'beijing' || units[0] === 'the');
    return [{ units, form, core: [Number(isPrefixed), units.length] }];
  }
  const core = coreOf(units.map((unit) => unit[0]).join(''));
  const keys: Key[] = [{ units: units.map((unit) => foldUnit(characterTables(), unit)), form, core }];
  const { dictionary, local } = spellUnits(units);
  for (const syllables of local.every((syllable, i) => syllable === dictionary[i]) ? [local] : [local, dictionary]) {
    const initials = syllables.map((syllable, i) => (syllable === units[i] ? syllable : syllable[0]));
    keys.push({ units: syllables, form, core }, { units: initials, form: KeyForm.initials, core });
  }
  return keys;
}

const keysOfKind = memoized(({ askedForAs }: Kind) => askedForAs.flatMap((text) => keysOfName(text, KeyForm.category)));

/** Every way to type the place. */
export function keysOf({ name, nameEn, otherNames, street, kind }: Place): Key[] {
  const keys: Key[] = [];
  for (const text of new Set([name, nameEn, ...otherNames, street])) {
    if (text) keys.push(...keysOfName(text, text === name || text === nameEn ? KeyForm.name : KeyForm.otherName));
  }
  return keys.concat(keysOfKind(kind));
}
