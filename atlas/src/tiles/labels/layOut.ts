import type { Box } from '../figures';
import type { Spot, Track } from '../track';
import type { LabelStyle } from './labelStyles';

/** Text centred on a spot. */
export interface Run {
  text: string;
  at: Spot;
  width: number;
}

export interface Layout {
  anchor: Spot;
  runs: Run[];
  /** What the label covers, with the clear space that it needs. */
  boxes: Box[];
}

/** No label reaches further than this from its anchor. */
export const LABEL_REACH = 100;
export const SYMBOL_RADIUS = 6;
export const DOT_RADIUS = 2.6;
export const SHIELD_PADDING = 3.5;

const WORDS = new Intl.Segmenter('zh', { granularity: 'word' });
const LONGEST_ROW = 7;
const ROW_SPACING = 1.2;
const LETTER_SPACING = 1.16;
const CLEARANCE = { place: 8, shield: 6, along: 3 };
/** A road's name is left off where the road bends more than this: the chord over the arc. */
const LEAST_STRAIGHTNESS = 0.985;

/** Chinese characters are square. The painter squeezes any other text that turns out wider. */
const widthOf = (text: string, size: number): number =>
  [...text].reduce((width, letter) => width + size * (letter > '~' ? 1 : 0.62), 0);

const boxAround = ([x, y]: Spot, width: number, height: number, clearance: number): Box => [
  x - width / 2 - clearance,
  y - height / 2 - clearance,
  x + width / 2 + clearance,
  y + height / 2 + clearance,
];

function layoutOf(anchor: Spot, texts: [string, Spot][], { size, form }: LabelStyle): Layout {
  const runs = texts.map(([text, at]) => ({ text, at, width: widthOf(text, size) }));
  return { anchor, runs, boxes: runs.map(({ at, width }) => boxAround(at, width, size, CLEARANCE[form])) };
}

/** Breaks a long name at the word boundary nearest to its middle, but not after a number or an opening bracket. */
function rowsOf(text: string): string[] {
  if (widthOf(text, 1) <= LONGEST_ROW) return [text];
  const offCentre = (index: number): number => Math.abs(index - text.length / 2);
  const cut = [...WORDS.segment(text)]
    .filter(({ index }) => !/[\d(（]$/.test(text.slice(0, index)))
    .reduce((best, { index }) => (offCentre(index) <= offCentre(best) ? index : best), 0);
  return [text.slice(0, cut).trim(), text.slice(cut).trim()].filter(Boolean);
}

export function layOutPlace(text: string, style: LabelStyle, anchor: Spot): Layout {
  const rows = style.form === 'shield' ? [text] : rowsOf(text);
  const step = style.size * ROW_SPACING;
  const radius = style.symbol === 'dot' ? DOT_RADIUS : SYMBOL_RADIUS;
  const firstY = anchor[1] + (style.symbol ? radius + 2 + step / 2 : (-step * (rows.length - 1)) / 2);
  const layout = layoutOf(
    anchor,
    rows.map((row, i) => [row, [anchor[0], firstY + i * step]]),
    style,
  );
  if (style.symbol) layout.boxes.push(boxAround(anchor, 2 * radius, 2 * radius, CLEARANCE.along));
  return layout;
}

/** As on Chinese street maps, characters stay upright, and read left to right or top to bottom. */
export function layOutAlong(text: string, style: LabelStyle, track: Track, middle: number): Layout | null {
  const reach = (text.length * style.size) / 2;
  const [[fromX, fromY], [toX, toY]] = [track.at(middle - reach), track.at(middle + reach)];
  const [dx, dy] = [toX - fromX, toY - fromY];
  const chord = Math.hypot(dx, dy);
  if (chord < 2 * reach * LEAST_STRAIGHTNESS) return null;

  // Upright squares need more room on a diagonal.
  const step = (style.size * LETTER_SPACING * chord) / Math.max(Math.abs(dx), Math.abs(dy));
  const half = (step * text.length) / 2;
  if (half + style.size > LABEL_REACH || middle < half || middle + half > track.length) return null;
  const direction = Math.sign(Math.abs(dx) > Math.abs(dy) ? dx : dy);
  const letters = [...text].map((letter, i): [string, Spot] => [
    letter,
    track.at(middle + direction * step * (i - (text.length - 1) / 2)),
  ]);
  return layoutOf(track.at(middle), letters, style);
}
