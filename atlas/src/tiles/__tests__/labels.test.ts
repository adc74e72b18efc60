import { CENTRAL_BEIJING } from '@bjnav/core/geo';
import { worldX, worldY } from '@bjnav/core/tiles';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { MapPack } from '../../pack';
import { importSample } from '../../sample';
import { asciiMap } from '../../testing';
import { tilesOf } from '../bundlePlans';
import { overlap, tileBox } from '../figures';
import type { Label } from '../labels/candidates';
import { createLabeller } from '../labels/createLabeller';

const unique = (labels: Label[]) => [...new Map(labels.map((label) => [label.rank, label])).values()];

const labelsOf = ({ basemap }: MapPack, z: number) =>
  unique([...tilesOf({ bounds: basemap.bounds, minZoom: z, maxZoom: z })].flatMap(createLabeller(basemap.names)));

const textsOf = (pack: MapPack, z: number) => labelsOf(pack, z).map(({ text }) => text);

test('neighbouring tiles, labelled apart, agree on what they share, and nothing collides', () => {
  const { names } = importSample().pack.basemap;
  const nearby = fc.integer({ min: -60, max: 60 }).map((steps) => steps / 1000);
  let straddling = 0;
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 16 }), nearby, nearby, (z, north, east) => {
      const [x, y] = [worldX(CENTRAL_BEIJING.lng + east), worldY(CENTRAL_BEIJING.lat + north)].map((share) =>
        Math.floor(share * 2 ** z),
      );
      const tiles = [0, 1, 2, 3].map((i) => ({ z, x: x + (i & 1), y: y + (i >> 1) }));
      const drawn = tiles.map((tile) => createLabeller(names)(tile));
      const all = unique(drawn.flat());
      straddling += drawn.flat().length - all.length;

      tiles.forEach((tile, i) => {
        const touching = all.filter(({ boxes }) => boxes.some((box) => overlap(box, tileBox(tile.x, tile.y))));
        expect(new Set(drawn[i])).toEqual(new Set(touching));
      });
      const colliding = all.filter((a) =>
        all.some((b) => a !== b && a.boxes.some((mine) => b.boxes.some((theirs) => overlap(mine, theirs)))),
      );
      expect(colliding).toEqual([]);
    }),
    { numRuns: 60 },
  );
  expect(straddling).toBeGreaterThan(20);
});

describe('a road name', () => {
  const spelling = ({ runs }: Label, axis: 0 | 1) =>
    runs
      .toSorted((a, b) => a.at[axis] - b.at[axis])
      .map(({ text }) => text)
      .join('');

  test.each(['ab', 'ba'])('reads from the left or from the top when the way runs %s', (way) => {
    const draw = (drawing: string) =>
      labelsOf(asciiMap(drawing, { ways: { [way]: { name: '长安街' } }, cellM: 300 }).pack, 16);
    expect(draw('ab').map((label) => spelling(label, 0))).toEqual(['长安街']);
    expect(draw('a\nb').map((label) => spelling(label, 1))).toEqual(['长安街']);
  });

  test('spans pieces that are each too short for it, and is left off a road that is', () => {
    const named = { name: '建国门外大街' };
    const { pack } = asciiMap('abcde', { ways: { ab: named, cb: named, cd: named, de: named } });
    expect(textsOf(pack, 16)).toEqual(['建国门外大街']);
    expect(textsOf(pack, 15)).toEqual([]);
  });

  test('is the one that the voice uses', () => {
    const { pack } = asciiMap('ab', { ways: { ab: { name: '北京-拉萨高速公路' } }, cellM: 300 });
    expect(textsOf(pack, 16)).toEqual(['京藏高速']);
  });

  test('stands once for both carriageways', () => {
    const carriageway = { name: '朝阳路', oneway: 'yes' };
    const { pack } = asciiMap('a---------b\nd---------c', { ways: { ba: carriageway, dc: carriageway }, cellM: 40 });
    expect(textsOf(pack, 16)).toEqual(['朝阳路']);
  });
});

test('an interchange is named once, however many decks it has', () => {
  const deck = { highway: 'trunk', bridge: 'yes', name: '国贸桥' };
  const { pack } = asciiMap(' c\na b\n d', { ways: { ab: deck, cd: deck }, cellM: 400 });
  expect(textsOf(pack, 18)).toEqual(['国贸桥']);
});

test('a long name is not broken after a number', () => {
  const { pack } = asciiMap('a-p-b', {
    ways: { ab: {} },
    nodes: { p: { aeroway: 'terminal', name: '首都机场3号航站楼' } },
  });
  expect(labelsOf(pack, 15)[0].runs.map(({ text }) => text)).toEqual(['首都机场', '3号航站楼']);
});

test('a station outranks a hotel, which appears once there is room', () => {
  const { pack } = asciiMap('a----sh----b', {
    ways: { ab: {} },
    nodes: { h: { tourism: 'hotel', name: '大饭店' }, s: { railway: 'station', station: 'subway', name: '国贸' } },
    cellM: 25,
  });
  expect(textsOf(pack, 17)).toEqual(['国贸']);
  expect(textsOf(pack, 18).sort()).toEqual(['国贸', '大饭店']);
});

test.each(['住宅用地', '红庙（预留）', 'Arc de Triomphe', '很'.repeat(200), '🏠小区'])(
  'a name of no use to a driver is left off (%#)',
  (name) => {
    const draw = (text: string) =>
      textsOf(asciiMap('a-p-b', { ways: { ab: {} }, nodes: { p: { landuse: 'residential', name: text } } }).pack, 17);
    expect(draw('夏和园小区')).toEqual(['夏和园小区']);
    expect(draw(name)).not.toContain(name);
  },
);
