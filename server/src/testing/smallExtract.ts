import type { OsmElement } from '@bjnav/atlas/import';
import { encodePbf } from '@bjnav/atlas/testing';

const STREETS = [0, 1, 2, 3, 4, 5];

/** Two corners of the grid, as `lat,lng`. */
export const GRID_CORNERS = { from: '39.9,116.4', to: '39.925,116.425' };

/** An `.osm.pbf` of a small street grid in Beijing. Each name gives another map. */
export function smallExtract(name: string): Buffer {
  const nodeId = (row: number, column: number): number => 1 + row * STREETS.length + column;
  const street = (id: number, refs: number[]): OsmElement => ({
    type: 'way',
    id,
    refs,
    tags: { highway: 'primary', name: `${name}${id}路` },
  });
  return encodePbf([
    ...STREETS.flatMap((row) =>
      STREETS.map((column): OsmElement => ({
        type: 'node',
        id: nodeId(row, column),
        lat: 39.9 + row / 200,
        lon: 116.4 + column / 200,
      })),
    ),
    ...STREETS.map((row) =>
      street(
        1 + row,
        STREETS.map((column) => nodeId(row, column)),
      ),
    ),
    ...STREETS.map((column) =>
      street(
        11 + column,
        STREETS.map((row) => nodeId(row, column)),
      ),
    ),
  ]);
}
