import { type KeyIndex, isLetter, KeyForm } from './placeIndex';

/** One way in which typed text may stand for a key. */
export interface Matcher {
  /** How well `typed` fits the key when read from `at` in the keys' text on; 0 when it does not. */
  fit(keys: KeyIndex, key: number, at: number, typed: string): number;
  bestFit: number;
  /** How many of the first characters typed must stand in the key just as they are. */
  literalLength(typed: string): number;
}

const WHOLE_FIT = 100;
const CORE_FIT = 90;
const PART_FIT = 40;
const SCATTERED_FIT = 30;
const FOR_COVERAGE = 32;
const FOR_OPENING = 12;
const FOR_CLOSING = 6;
const FOR_UNFINISHED_UNIT = -8;
const FOR_EACH_GAP = -2;

function sharedLength({ text }: KeyIndex, at: number, end: number, typed: string, from: number): number {
  let length = 0;
  const most = Math.min(end - at, typed.length - from);
  while (length < most && text[at + length] === typed.charCodeAt(from + length)) length++;
  return length;
}

function unitEnd({ startsUnit }: KeyIndex, at: number): number {
  let end = at + 1;
  while (!startsUnit[end]) end++;
  return end;
}

const opens = ({ start, coreStart }: KeyIndex, key: number, at: number): boolean =>
  at === start[key] || at === start[key] + coreStart[key];

/** Points for a match of `length` characters that runs from `at` to `end`. */
function placement(keys: KeyIndex, key: number, at: number, end: number, length: number): number {
  const keyEnd = keys.start[key + 1];
  const from = at < keys.start[key] + keys.coreStart[key] ? keys.start[key] : keys.start[key] + keys.coreStart[key];
  return (
    (FOR_COVERAGE * length) / (keyEnd - from) +
    (opens(keys, key, at) ? FOR_OPENING : 0) +
    (end === keyEnd ? FOR_CLOSING : 0) +
    (keys.startsUnit[end] ? 0 : FOR_UNFINISHED_UNIT)
  );
}

/** The whole name, or all of the part that people say: 天坛 for 天坛公园. */
export const inFull: Matcher = {
  literalLength: (typed) => typed.length,
  bestFit: WHOLE_FIT,
  fit(keys, key, at, typed) {
    const start = keys.start[key];
    const keyEnd = keys.start[key + 1];
    const end = at + typed.length;
    if (at > start + keys.coreStart[key] || end < start + keys.coreEnd[key]) return 0;
    if (sharedLength(keys, at, keyEnd, typed, 0) < typed.length) return 0;
    return end < keyEnd ? CORE_FIT : WHOLE_FIT - (at > start ? 3 : 0);
  },
};

/** An unbroken piece of the name. */
export const inOnePiece: Matcher = {
  literalLength: (typed) => typed.length,
  bestFit: WHOLE_FIT,
  fit(keys, key, at, typed) {
    if (sharedLength(keys, at, keys.start[key + 1], typed, 0) < typed.length) return 0;
    return inFull.fit(keys, key, at, typed) || PART_FIT + placement(keys, key, at, at + typed.length, typed.length);
  },
};

/** The name from its start, in whole syllables. Almost any sounds occur somewhere inside some name. */
export const fromTheStart: Matcher = {
  ...inOnePiece,
  fit: (keys, key, at, typed) =>
    opens(keys, key, at) && keys.startsUnit[at + typed.length] ? inOnePiece.fit(keys, key, at, typed) : 0,
};

/** Some of the name's units in order, which is how most short names are made: 北师大, beishida. */
export const withGaps: Matcher = {
  literalLength: (typed) => (/^[a-z]{2}/.test(typed) ? 2 : 1),
  bestFit: SCATTERED_FIT + FOR_COVERAGE + FOR_OPENING + FOR_CLOSING,
  fit(keys, key, at, typed) {
    if (keys.form[key] > KeyForm.otherName || (isLetter(typed.charCodeAt(0)) && !opens(keys, key, at))) return 0;
    const keyEnd = keys.start[key + 1];
    let matched = 0;
    let gaps = 0;
    let end = at;
    for (let unit = at; keyEnd - unit >= typed.length - matched;) {
      const next = unitEnd(keys, unit);
      const length = sharedLength(keys, unit, next, typed, matched);
      if (unit + length === next || (unit === end && matched + length === typed.length)) {
        if (unit > end) gaps++;
        matched += length;
        end = unit + length;
        if (matched === typed.length)
          return SCATTERED_FIT + FOR_EACH_GAP * gaps + placement(keys, key, at, end, matched);
      } else if (unit === at) return 0;
      unit = next;
    }
    return 0;
  },
};

/** Where the units end whose openings spell `typed` from `from` on, or 0. */
function endOfOpenings(keys: KeyIndex, at: number, keyEnd: number, typed: string, from: number): number {
  if (from === typed.length) return at;
  if (at === keyEnd) return 0;
  const next = unitEnd(keys, at);
  const shared = sharedLength(keys, at, next, typed, from);
  if (shared === 0) return 0;
  return (
    endOfOpenings(keys, next, keyEnd, typed, from + shared) ||
    (shared > 1 ? endOfOpenings(keys, next, keyEnd, typed, from + 1) : 0)
  );
}

/** Initials mixed with whole syllables, as on a pinyin keyboard: zgcun, chygongyuan. */
export const clipped: Matcher = {
  bestFit: withGaps.bestFit,
  literalLength: () => 1,
  fit(keys, key, at, typed) {
    const end = opens(keys, key, at) ? endOfOpenings(keys, at, keys.start[key + 1], typed, 0) : 0;
    return end && SCATTERED_FIT + placement(keys, key, at, end, end - at);
  },
};

function holds(keys: KeyIndex, key: number, word: string): boolean {
  const keyEnd = keys.start[key + 1];
  for (let at = keys.start[key]; at < keyEnd; at = unitEnd(keys, at)) {
    if (sharedLength(keys, at, keyEnd, word, 0) === word.length) return true;
  }
  return false;
}

/** All the words, in any order. Scan for any one of them. */
export function inAnyOrder(words: readonly string[]): Matcher {
  const length = words.join('').length;
  return {
    literalLength: (typed) => typed.length,
    bestFit: PART_FIT + FOR_COVERAGE,
    fit(keys, key, at, typed) {
      const keyEnd = keys.start[key + 1];
      if (sharedLength(keys, at, keyEnd, typed, 0) < typed.length || !words.every((word) => holds(keys, key, word)))
        return 0;
      return PART_FIT + FOR_COVERAGE * Math.min(1, length / (keyEnd - keys.start[key]));
    },
  };
}
