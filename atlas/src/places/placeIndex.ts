import type { StringTable } from '../pack';

/** What a query needs of the dictionaries, by code point from `FIRST_HAN` on, so that a server loads none of them. */
export interface CharacterTables {
  simplified: Uint16Array;
  /** Indexes `syllables`. */
  syllable: Uint16Array;
  syllables: string[];
}

/**
 * A *key* is one way to type a place: a name, its pinyin or its initials, folded and without spaces.
 * A key is a row of *units*: characters, syllables or words. Keys are in the order of their places.
 */
export interface KeyIndex {
  /** Every key end to end, in UTF-16. */
  text: Uint16Array;
  /** 1 where a unit starts in `text`, and at the very end. */
  startsUnit: Uint8Array;
  /** By key, with one more entry at the end. */
  start: Uint32Array;
  place: Uint32Array;
  form: Uint8Array;
  /** The offsets in the key of the part that people say: 天坛 in 北京天坛公园. */
  coreStart: Uint8Array;
  coreEnd: Uint8Array;
  /** `postings[bucketStart[b] .. bucketStart[b + 1]]` are the units in bucket `b`, as `key << OFFSET_BITS | offset`. */
  bucketStart: Uint32Array;
  postings: Uint32Array;
}

/** Places are numbered from the most prominent down, so a search can stop once the rest cannot win. */
export interface PlaceIndex {
  lat: Int32Array;
  lng: Int32Array;
  prominence: Float32Array;
  /** How far from its position something may lie and still be at this place. */
  spanM: Uint16Array;
  /** How many decimals of its position tell it from its namesakes. */
  idDecimals: Uint8Array;
  /** String ids. */
  name: Uint32Array;
  nameEn: Uint32Array;
  address: Uint32Array;
  addressEn: Uint32Array;
  strings: StringTable;
  /** The bytes of a `PointTree` of the places. */
  tree: Uint8Array;
  keys: KeyIndex;
  characters: CharacterTables;
}

export const FIRST_HAN = 0x4e00;
export const HAN_COUNT = 0x5200;

export const KeyForm = { name: 0, otherName: 1, initials: 2, category: 3 } as const;

export const OFFSET_BITS = 7;
export const MAX_KEY_LENGTH = (1 << OFFSET_BITS) - 1;

const CHARACTER_BUCKETS = 1 << 14;
export const BUCKETS_PER_LETTER = 27;
export const BUCKET_COUNT = CHARACTER_BUCKETS + 26 * BUCKETS_PER_LETTER;

const A = 'a'.charCodeAt(0);
export const isLetter = (code: number): boolean => code >= A && code < A + 26;

/** Text is filed by its first character or, as letters are few, by its first two. Buckets may be shared. */
export const bucketOf = (first: number, second: number): number =>
  isLetter(first)
    ? CHARACTER_BUCKETS + (first - A) * BUCKETS_PER_LETTER + (isLetter(second) ? second - A + 1 : 0)
    : first % CHARACTER_BUCKETS;
