import { startsOf } from '../../import/packRoads';
import { BUCKET_COUNT, bucketOf, type KeyIndex, MAX_KEY_LENGTH, OFFSET_BITS } from '../placeIndex';
import type { Key } from './keysOf';

type KeyText = Omit<KeyIndex, 'bucketStart' | 'postings'>;

const SPACE = ' '.charCodeAt(0);

/** Takes each key with spaces between its units, which needs far less memory than a list of them. */
function packText(spacedKeys: readonly string[], length: number): Pick<KeyText, 'text' | 'startsUnit'> {
  const text = new Uint16Array(length);
  const startsUnit = new Uint8Array(length + 1).fill(1, -1);
  let at = 0;
  for (const spaced of spacedKeys) {
    startsUnit[at] = 1;
    for (let i = 0; i < spaced.length; i++) {
      if (spaced.charCodeAt(i) === SPACE) startsUnit[at] = 1;
      else text[at++] = spaced.charCodeAt(i);
    }
  }
  return { text, startsUnit };
}

function offsetOf({ units }: Key, unit: number): number {
  let offset = 0;
  for (let i = 0; i < unit && i < units.length; i++) offset += units[i].length;
  return offset;
}

function layOut(placeCount: number, keysOfPlace: (place: number) => Key[]): KeyText {
  const [place, form, coreStart, coreEnd]: number[][] = [[], [], [], []];
  const start = [0];
  const spacedKeys: string[] = [];
  for (let owner = 0; owner < placeCount; owner++) {
    for (const key of keysOfPlace(owner)) {
      const length = offsetOf(key, key.units.length);
      if (length > MAX_KEY_LENGTH) continue;
      spacedKeys.push(key.units.join(' '));
      start.push(start[place.length] + length);
      place.push(owner);
      form.push(key.form);
      coreStart.push(offsetOf(key, key.core[0]));
      coreEnd.push(offsetOf(key, key.core[1]));
    }
  }
  return {
    ...packText(spacedKeys, start[place.length]),
    start: new Uint32Array(start),
    place: new Uint32Array(place),
    form: new Uint8Array(form),
    coreStart: new Uint8Array(coreStart),
    coreEnd: new Uint8Array(coreEnd),
  };
}

function forEachUnit({ text, start, startsUnit }: KeyText, visit: (bucket: number, posting: number) => void): void {
  for (let key = 0; key < start.length - 1; key++) {
    for (let at = start[key]; at < start[key + 1]; at++) {
      if (startsUnit[at])
        visit(bucketOf(text[at], at + 1 < start[key + 1] ? text[at + 1] : 0), (key << OFFSET_BITS) | (at - start[key]));
    }
  }
}

/** Files the units by a counting sort, which keeps each bucket in the order of the places. */
export function packKeys(placeCount: number, keysOfPlace: (place: number) => Key[]): KeyIndex {
  const keys = layOut(placeCount, keysOfPlace);
  const sizes = new Uint32Array(BUCKET_COUNT);
  forEachUnit(keys, (bucket) => sizes[bucket]++);
  const bucketStart = startsOf(sizes);
  const postings = new Uint32Array(bucketStart[BUCKET_COUNT]);
  const next = bucketStart.slice();
  forEachUnit(keys, (bucket, posting) => (postings[next[bucket]++] = posting));
  return { ...keys, bucketStart, postings };
}
