import type { LatLng, Vertex } from '@bjnav/core/geo';
import { TILE_PIXELS, worldX, worldY } from '@bjnav/core/tiles';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, test } from 'vitest';
import type { MapFeature, Tags } from '../../pack';
import { asciiMap } from '../../testing';
import { type Basemap, buildBasemap } from '../buildBasemap';
import { joinRoads } from '../joinRoads';
import { createTileRenderer } from '../render';
import { LAND, SHAPE_STYLES } from '../shapeStyles';

const { water, park, primary, expressway } = SHAPE_STYLES;
const PAINTS = Object.entries({ land: { colour: LAND }, water, park, street: primary, expressway });

/** Decodes the tile, and names the paint nearest to the pixel's colour. */
async function paintAt(basemap: Basemap, { lat, lng }: LatLng, z = 17) {
  const [x, y] = [worldX(lng) * 2 ** z, worldY(lat) * 2 ** z];
  const image = await loadImage(createTileRenderer(basemap)({ z, x: Math.floor(x), y: Math.floor(y) }));
  const pen = createCanvas(1, 1).getContext('2d');
  pen.drawImage(image, -Math.floor((x % 1) * TILE_PIXELS), -Math.floor((y % 1) * TILE_PIXELS));
  const pixel = pen.getImageData(0, 0, 1, 1).data;
  const gap = (colour: string) =>
    Math.hypot(...[...Buffer.from(colour.slice(1), 'hex')].map((value, i) => value - pixel[i]));
  return PAINTS.toSorted(([, a], [, b]) => gap(a.colour) - gap(b.colour))[0][0];
}

const CROSSING = ' c\naxb\n dy';
const crossing = (street: Tags) => asciiMap(CROSSING, { ways: { ab: { highway: 'motorway' }, cd: street }, cellM: 60 });

test('each road is drawn where it is, in the colour of its class', async () => {
  const { pack, at } = crossing({});
  const paints = await Promise.all([...'acy'].map((letter) => paintAt(pack.basemap, at(letter))));
  expect(paints).toEqual(['expressway', 'street', 'land']);
});

test('a street passes under an expressway unless it is on a bridge', async () => {
  const top = ({ pack, at }: ReturnType<typeof crossing>) => paintAt(pack.basemap, at('x'), 16);
  expect(await top(crossing({}))).toBe('expressway');
  expect(await top(crossing({ bridge: 'yes' }))).toBe('street');
});

test('a lake lies over its park and round its island, and overlapping parks leave no hole', async () => {
  const { pack, at } = crossing({});
  const { lat, lng } = at('y');
  const east = (steps: number) => ({ lat, lng: lng + 0.01 + steps * 0.0005 });
  const square = (radius: number): Vertex[] =>
    [
      [-1, -1],
      [-1, 1],
      [1, 1],
      [1, -1],
      [-1, -1],
    ].map(([north, side]) => [lat + north * radius * 0.0005, east(side * radius).lng]);
  const area = (tags: Tags, outer: Vertex[], ...inner: Vertex[][]): MapFeature => ({
    id: 'r1',
    tags,
    geometry: { kind: 'area', outer: [outer], inner },
  });
  const basemap = buildBasemap(
    [
      area({ natural: 'water' }, square(3), square(1)),
      area({ leisure: 'park' }, square(5)),
      area({ leisure: 'park' }, square(6).reverse()),
    ],
    pack.roads,
  );
  expect(await Promise.all([0, 2, 4, 7].map((steps) => paintAt(basemap, east(steps))))).toEqual([
    'park',
    'water',
    'park',
    'land',
  ]);
});

test('joined one-way roads run with the traffic, so their arrows point the right way', () => {
  const oneWay = { oneway: 'yes' };
  const { pack, lettersAlong } = asciiMap('a-b-c-d-e', { ways: { bc: oneWay, ab: oneWay, dc: oneWay, ed: oneWay } });
  expect(
    joinRoads(pack.roads, () => 1)
      .map(({ line }) => lettersAlong(line))
      .sort(),
  ).toEqual(['abc', 'edc']);
});
