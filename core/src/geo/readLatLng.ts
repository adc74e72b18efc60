import type { LatLng } from './point';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const GAP = '(?: ?[,;、/] ?| )';
const LETTERS_BEFORE = new RegExp(`^([nsew]) ?${ANGLE}${GAP}?([nsew]) ?${ANGLE}$`);
const LETTERS_AFTER = new RegExp(`^${ANGLE} ?([nsew])${GAP}?${ANGLE} ?([nsew])$`);
const BARE = new RegExp(`^${ANGLE}${GAP}${ANGLE}$`);

const RESPELLINGS: [RegExp, string][] = [
  [/^\s*geo:|[()[\]]/g, ''],
  [/(北纬|纬度|lat(itude)?)\s*[:=]?/g, 'n'],
  [/(东经|经度|lng|lon(gitude)?)\s*[:=]?/g, 'e'],
  [/。/g, '.'],
  [/度/g, '°'],
  [/′′|''|[”秒]/g, '"'],
  [/[′’分]/g, "'"],
  [/\s+/g, ' '],
];

function degreesOf([, sign, degrees, minutes = '0', seconds = '0']: string[]): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  return (sign === '-' ? -1 : 1) * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

/**
 * Reads a position as people type or paste it: `39.9,116.4`, `（３９.９，１１６.４）`, `39°54'27"N 116°23'17"E`.
 * Chinese map sites put longitude first; that order is taken when the first number cannot be a latitude.
 */
export function readLatLng(typed: string): LatLng | null {
  const text = RESPELLINGS.reduce(
    (soFar, [pattern, plain]) => soFar.replace(pattern, plain),
    typed.normalize('NFKC').toLowerCase(),
  ).trim();
  // Two whole numbers with only a space between them are more likely a house number.
  if (/^\d+ \d+$/.test(text) || ![BARE, LETTERS_BEFORE, LETTERS_AFTER].some((form) => form.test(text))) return null;

  const letters: string[] = text.match(/[nsew]/g) ?? [];
  const [first, second] = Array.from(text.matchAll(new RegExp(ANGLE, 'g')), (parts, i) =>
    letters[i] === 's' || letters[i] === 'w' ? -degreesOf(parts) : degreesOf(parts),
  );
  const isLongitude = letters.map((letter) => letter === 'e' || letter === 'w');
  if (letters.length > 0 && isLongitude[0] === isLongitude[1]) return null;
  const [lat, lng] = (isLongitude[0] ?? Math.abs(first) > 90) ? [second, first] : [first, second];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
