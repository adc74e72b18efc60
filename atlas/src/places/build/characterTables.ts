import { Converter } from 'opencc-js/t2cn';
import { type CharacterTables, FIRST_HAN, HAN_COUNT } from '../placeIndex';
import { spellUnits } from './spelling';

function tabulate(): CharacterTables {
  const characters = Array.from({ length: HAN_COUNT }, (_, i) => String.fromCharCode(FIRST_HAN + i));
  // The spaces keep neighbours in the code chart from being read as words.
  const simplified = Converter({ from: 'tw', to: 'cn' })(characters.join(' ')).split(' ');
  const sounds = spellUnits(simplified.flatMap((character) => [character, ' '])).local.filter((sound) => sound !== ' ');
  const numbers = new Map([...new Set(sounds)].map((sound, i) => [sound, i]));
  return {
    simplified: Uint16Array.from(simplified, (text, i) =>
      text.length === 1 && text !== characters[i] ? text.charCodeAt(0) : 0,
    ),
    syllable: Uint16Array.from(sounds, (sound) => numbers.get(sound) ?? 0),
    syllables: [...numbers.keys()],
  };
}

let tables: CharacterTables | undefined;

export const characterTables = (): CharacterTables => (tables ??= tabulate());
