import type { Vertex } from '@bjnav/core/geo';
import { TILE_POINTS, worldX, worldY } from '@bjnav/core/tiles';
import Flatbush from 'flatbush';

/** A point, line or area to draw or to name, between two zooms. */
export interface Figure {
  parts: Vertex[][];
  minZoom: number;
  maxZoom: number;
}

/** Projected figures with a spatial index. A figure's id is its place in the list that was packed. */
export interface PackedFigures {
  index: Uint8Array;
  minZoom: Uint8Array;
  maxZoom: Uint8Array;
  /** By figure, into `partStart`. */
  firstPart: Uint32Array;
  /** By part, into `coordinates`. */
  partStart: Uint32Array;
  coordinates: Uint32Array;
}

/** In points from the world's top left corner, at some zoom. */
export type Box = [left: number, top: number, right: number, bottom: number];

/** 3 cm in Beijing, and small enough to stay an integer in the engine. */
const WORLD_UNITS = 2 ** 30;

const pointsPerUnit = (zoom: number): number => (TILE_POINTS * 2 ** zoom) / WORLD_UNITS;

export const widen = ([left, top, right, bottom]: Box, by: number): Box => [
  left - by,
  top - by,
  right + by,
  bottom + by,
];

export const tileBox = (x: number, y: number): Box => [
  x * TILE_POINTS,
  y * TILE_POINTS,
  (x + 1) * TILE_POINTS,
  (y + 1) * TILE_POINTS,
];

export const overlap = (a: Box, b: Box): boolean => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

export function packFigures(figures: readonly Figure[]): PackedFigures {
  const parts = figures.flatMap((figure) => figure.parts);
  const firstPart = new Uint32Array(figures.length + 1);
  const partStart = new Uint32Array(parts.length + 1);
  figures.forEach((figure, id) => (firstPart[id + 1] = firstPart[id] + figure.parts.length));
  parts.forEach((part, id) => (partStart[id + 1] = partStart[id] + 2 * part.length));

  const coordinates = new Uint32Array(partStart[parts.length]);
  const index = new Flatbush(figures.length + 1, 16, Uint32Array);
  let next = 0;
  for (const figure of figures) {
    let [left, top, right, bottom] = [WORLD_UNITS, WORLD_UNITS, 0, 0];
    for (const part of figure.parts) {
      for (const [lat, lng] of part) {
        const x = (coordinates[next++] = Math.round(worldX(lng) * WORLD_UNITS));
        const y = (coordinates[next++] = Math.round(worldY(lat) * WORLD_UNITS));
        left = Math.min(left, x);
        top = Math.min(top, y);
        right = Math.max(right, x);
        bottom = Math.max(bottom, y);
      }
    }
    index.add(left, top, right, bottom);
  }
  // Flatbush cannot be empty. This extra entry has no zooms, so no search returns it.
  index.add(0, 0, 0, 0);
  index.finish();

  return {
    index: new Uint8Array(index.data),
    minZoom: Uint8Array.from(figures, (figure) => figure.minZoom),
    maxZoom: Uint8Array.from(figures, (figure) => figure.maxZoom),
    firstPart,
    partStart,
    coordinates,
  };
}

export function figuresIn({ index, minZoom, maxZoom }: PackedFigures, zoom: number, box: Box): number[] {
  const [left, top, right, bottom] = box.map((points) => points / pointsPerUnit(zoom));
  const shown = (id: number): boolean => minZoom[id] <= zoom && zoom <= maxZoom[id];
  return Flatbush.from(index.buffer, index.byteOffset).search(left, top, right, bottom, shown);
}

/** Each part as x, y, x, y… in points from the world's top left corner. */
export function partsOf({ firstPart, partStart, coordinates }: PackedFigures, id: number, zoom: number): number[][] {
  const scale = pointsPerUnit(zoom);
  const parts: number[][] = [];
  for (let part = firstPart[id]; part < firstPart[id + 1]; part++) {
    const points: number[] = [];
    for (let i = partStart[part]; i < partStart[part + 1]; i++) points.push(coordinates[i] * scale);
    parts.push(points);
  }
  return parts;
}
