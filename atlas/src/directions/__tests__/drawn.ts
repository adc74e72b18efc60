import { describePath } from '..';
import type { AsciiMap } from '../../testing';

export const oneWay = (name?: string, highway = 'primary') => ({ name, highway, oneway: 'yes' });
export const LINK = oneWay(undefined, 'trunk_link');

export function directions(map: AsciiMap, letters: string, lang: 'zh' | 'en' = 'zh', destination = letters.at(-1)!) {
  return describePath(map.pack.roads, map.path(letters), { lang, destination: map.at(destination) });
}

/** What is said between setting off and arriving, as `type | Mandarin | English`. */
export const said = (map: AsciiMap, letters: string) =>
  directions(map, letters, 'en')
    .maneuvers.slice(1, -1)
    .map(({ type, spoken, instruction }) => `${type} | ${spoken} | ${instruction}`);
