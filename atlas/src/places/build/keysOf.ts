import { foldUnit, hasHan, unitsOf } from '../fold';
import { type CharacterTables, KeyForm } from '../placeIndex';
import { coreOf } from './nameParts';
import type { Place } from './place';
import { spellUnits } from './spelling';

export interface Key {
  units: readonly string[];
  form: number;
  /** The units from and before which the core lies. */
  core: readonly [start: number, end: number];
}

function keysOfName(characters: CharacterTables, name: string, form: number): Key[] {
  const units = unitsOf(name);
  if (!hasHan(name)) {
    const isPrefixed = units.length > 1 && (units[0] === 'beijing' || units[0] === 'the');
    return [{ units, form, core: [Number(isPrefixed), units.length] }];
  }
  const core = coreOf(units.map((unit) => unit[0]).join(''));
  const keys: Key[] = [{ units: units.map((unit) => foldUnit(characters, unit)), form, core }];
  const { dictionary, local } = spellUnits(units);
  for (const syllables of local.every((syllable, i) => syllable === dictionary[i]) ? [local] : [local, dictionary]) {
    const initials = syllables.map((syllable, i) => (syllable === units[i] ? syllable : syllable[0]));
    keys.push({ units: syllables, form, core }, { units: initials, form: KeyForm.initials, core });
  }
  return keys;
}

/** Every way to type the place. */
export function keysOf(characters: CharacterTables, place: Place): Key[] {
  const { name, nameEn, otherNames, street, kind } = place;
  const names = new Set([name, nameEn, ...otherNames, street]);
  names.delete('');
  return [
    ...[...names].flatMap((text) =>
      keysOfName(characters, text, text === name || text === nameEn ? KeyForm.name : KeyForm.otherName),
    ),
    ...kind.askedForAs.flatMap((text) => keysOfName(characters, text, KeyForm.category)),
  ];
}
