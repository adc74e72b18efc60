import { interpolate } from '@bjnav/core/geo';

// The map stays pale and keeps off strong blue, red and amber, which belong to the route drawn over it.
export const LAND = '#EEF1F4';
export const ONE_WAY_ARROW = '#A9B2C2';
const WATER = '#B9D9F3';

export interface ShapeStyle {
  colour: string;
  /** For a line: its width in points at each of `WIDTH_ZOOMS`. An area has none. */
  widths?: number[];
  /** The colour of a road's edges, and of the whole road while it is too thin to have any. */
  edge?: string;
  dashes?: number[];
}

const WIDTH_ZOOMS = [7, 10, 12, 13, 14, 15, 16, 17, 18];

const EXPRESSWAY = { colour: '#FADDAB', edge: '#DFB87B' };
const TRUNK = { colour: '#FDEEC8', edge: '#E0C795' };
const AVENUE = { colour: '#FFFFFF', edge: '#BBC4D5' };
const STREET = { colour: '#FFFFFF', edge: '#CAD2E0' };
const LANE = { colour: '#FFFFFF', edge: '#D5DBE6' };

/** In the order painted. Ramps lie under the streets that they join. */
export const SHAPE_STYLES = {
  grounds: { colour: '#E3E8F3' },
  wood: { colour: '#DDEBDE' },
  park: { colour: '#D0E8D1' },
  water: { colour: WATER },
  stream: { colour: WATER, widths: [0, 0, 0.5, 0.7, 1, 1.5, 2.2, 3.5, 6] },
  river: { colour: WATER, widths: [0.5, 0.8, 1.3, 1.9, 3, 5, 8, 14, 24] },
  runway: { colour: '#D5DBE7', widths: [0, 1, 2, 4, 7, 14, 26, 48, 60] },
  district: { colour: '#C4BDD6', widths: [0.5, 0.7, 1, 1, 1, 1.2, 1.2, 1.2, 1.2], dashes: [4, 3] },
  municipality: { colour: '#B3A9CC', widths: [1, 1.3, 1.6, 1.6, 1.8, 2, 2, 2, 2] },
  rail: { colour: '#D5D9E2', widths: [0, 0.5, 0.7, 0.8, 1, 1.2, 1.4, 1.7, 2.2] },
  sleepers: { colour: '#D5D9E2', widths: [0, 0, 0, 0, 3.2, 3.6, 4.2, 5, 6], dashes: [1, 11] },
  service: { ...LANE, widths: [0, 0, 0, 0, 0.5, 1.3, 2.2, 3.6, 6] },
  lane: { ...LANE, widths: [0, 0, 0.4, 0.6, 1.3, 2.2, 3.6, 6, 10] },
  streetRamp: { ...STREET, widths: [0, 0, 0.4, 0.6, 1.3, 2.2, 3.4, 5.5, 9] },
  trunkRamp: { ...TRUNK, widths: [0, 0, 0.5, 0.8, 1.5, 2.4, 3.8, 6, 10] },
  expresswayRamp: { ...EXPRESSWAY, widths: [0, 0, 0.5, 0.8, 1.5, 2.4, 3.8, 6, 10] },
  tertiary: { ...STREET, widths: [0, 0.3, 0.6, 1.4, 2.2, 3.4, 5, 7.5, 13] },
  secondary: { ...STREET, widths: [0, 0.4, 1.4, 2, 3, 4.2, 6, 9, 16] },
  primary: { ...AVENUE, widths: [0.3, 0.6, 1.9, 2.7, 3.8, 5.2, 7.2, 11, 19] },
  trunk: { ...TRUNK, widths: [0.4, 1, 2.4, 3.2, 4.2, 5.6, 7.8, 12, 21] },
  expressway: { ...EXPRESSWAY, widths: [0.6, 1.4, 2.7, 3.5, 4.5, 6, 8.2, 12.5, 22] },
} satisfies Record<string, ShapeStyle>;

export type ShapeKind = keyof typeof SHAPE_STYLES;
export const SHAPE_KINDS = Object.keys(SHAPE_STYLES) as ShapeKind[];

/** How far the widest line reaches from its centre. */
export const SHAPE_REACH = 32;

export const widthAt = (widths: number[], zoom: number): number => interpolate(WIDTH_ZOOMS, widths, zoom);
