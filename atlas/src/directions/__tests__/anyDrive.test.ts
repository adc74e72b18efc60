import { bearing, distanceM, measureLine, positionAt, turnAngle } from '@bjnav/core/geo';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describePath } from '..';
import { edgeShape, edgesLeaving, endNode, nodePosition, segmentOf, startNode } from '../../pack';
import { asciiMap } from '../../testing';

const { roads } = asciiMap(
  `
  a---b-----c---d
  |   |     |   |
  e---f-----g---h
  |   |     |   |
  |   |     |   |
  i---j-----k---l
  `,
  {
    cellM: 70,
    ways: {
      abcd: { name: '北街' },
      efgh: {},
      ijkl: { highway: 'residential' },
      aei: {},
      bfj: { name: '西街' },
      cgk: {},
      dhl: {},
      fk: {},
      gd: {},
    },
  },
).pack;

const headingOf = (edge: number) =>
  bearing(nodePosition(roads, startNode(roads, edge)), nodePosition(roads, endNode(roads, edge)));
const share = fc.integer({ min: 1, max: 9 }).map((tenths) => tenths / 10);

const drives = fc
  .tuple(fc.nat(roads.edgeStart.length - 1), fc.array(fc.nat(59), { minLength: 1, maxLength: 12 }), share, share)
  .map(([first, picks, startShare, endShare]) => {
    const edges = [first];
    for (const pick of picks) {
      const onward = edgesLeaving(roads, endNode(roads, edges.at(-1)!));
      edges.push(onward[pick % onward.length]);
    }
    const path = {
      edges,
      startM: startShare * roads.lengthM[segmentOf(first)],
      endM: endShare * roads.lengthM[segmentOf(edges.at(-1)!)],
    };
    return { path, ...describePath(roads, path, { lang: 'en', destination: nodePosition(roads, 0) }) };
  });

test('each maneuver lies on the line where its distance says', () => {
  fc.assert(
    fc.property(drives, ({ path, maneuvers }) => {
      const line = measureLine(path.edges.flatMap((edge) => edgeShape(roads, edge)));
      for (const [index, maneuver] of maneuvers.entries()) {
        expect(maneuver.index).toBe(index);
        expect(distanceM(maneuver, positionAt(line, path.startM + maneuver.distanceFromStartM))).toBeLessThan(1);
      }
    }),
  );
});

test('every turn at a junction is told with its side, and no straight crossing, bend or merge is', () => {
  fc.assert(
    fc.property(drives, ({ path: { edges }, maneuvers }) => {
      const turns = edges.slice(1).flatMap((edge, i) => {
        const angle = turnAngle(headingOf(edges[i]), headingOf(edge));
        if (Math.abs(angle) > 179) return 'uturn';
        const waysOut = [...edgesLeaving(roads, startNode(roads, edge))];
        const waysOn = waysOut.filter((way) => Math.abs(turnAngle(headingOf(edges[i]), headingOf(way))) < 100);
        const merges = Math.abs(angle) < 45 && waysOn.length === 1;
        if (Math.abs(angle) < 1 || waysOut.length === 2 || merges) return [];
        return angle < 0 ? 'left' : 'right';
      });
      expect(maneuvers.map(({ type }) => type.split('-').at(-1))).toEqual(['depart', ...turns, 'arrive']);
    }),
  );
});
