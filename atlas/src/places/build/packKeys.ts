import { startsOf } from '../../import/packRoads';
import { BUCKET_COUNT, bucketOf, type KeyIndex, MAX_KEY_LENGTH, OFFSET_BITS } from '../placeIndex';
import type { Key } from './keysOf';

type KeyText = Omit<KeyIndex, 'bucketStart' | 'postings'>;

function layOut(placeCount: number, keysOfPlace: (place: number) => Key[]): KeyText {
  const [codes, unitStarts, place, form, coreStart, coreEnd]: number[][] = [[], [], [], [], [], []];
  const start = [0];
  for (let owner = 0; owner < placeCount; owner++) {
    for (const key of keysOfPlace(owner)) {
      const from = codes.length;
      const offsets = [0];
      for (const unit of key.units) {
        if (codes.length - from + unit.length > MAX_KEY_LENGTH) break;
        unitStarts.push(codes.length);
        for (let i = 0; i < unit.length; i++) codes.push(unit.charCodeAt(i));
        offsets.push(codes.length - from);
      }
      start.push(codes.length);
      place.push(owner);
      form.push(key.form);
      coreStart.push(offsets[key.core[0]] ?? 0);
      coreEnd.push(offsets[key.core[1]] ?? codes.length - from);
    }
  }
  const startsUnit = new Uint8Array(codes.length + 1).fill(1, -1);
  for (const at of unitStarts) startsUnit[at] = 1;
  return {
    text: new Uint16Array(codes),
    startsUnit,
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
