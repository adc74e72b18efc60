import type { LatLng } from '@bjnav/core/geo';
import type { Names } from '../../import/names';
import type { Kind } from './kinds';

/** A place while the index is being built. */
export interface Place extends LatLng, Names {
  kind: Kind;
  /** Other names that the map gives it. */
  otherNames: string[];
  /** Street and house number, where mapped. */
  street: string;
  /** Points for what the map says of this one place: its size, or an encyclopaedia's page. */
  standing: number;
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
