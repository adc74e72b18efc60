import { expect, test } from 'vitest';
import { edgeShape, NodeFlag, readString, RoadFlag, type Tags } from '../../pack';
import { asciiMap, type AsciiMapOptions } from '../../testing';
import { cleanNames } from '../names';
import { readRoad } from '../roadTags';

function driving(tags: Tags) {
  const road = readRoad({ highway: 'residential', ...tags });
  if (!road) return 'closed';
  if (road.flags & RoadFlag.endsOnly) return 'ends only';
  if (road.flags & RoadFlag.oneWay) return road.reversed ? 'backwards' : 'forwards';
  return 'both ways';
}

test.each<[Tags, string]>([
  [{}, 'both ways'],
  [{ oneway: 'yes' }, 'forwards'],
  [{ oneway: '-1' }, 'backwards'],
  [{ oneway: 'reversible' }, 'closed'],
  [{ highway: 'motorway' }, 'forwards'],
  [{ highway: 'motorway_link', oneway: 'no' }, 'both ways'],
  [{ junction: 'roundabout' }, 'forwards'],
  [{ highway: 'footway' }, 'closed'],
  [{ highway: 'construction' }, 'closed'],
  [{ highway: 'constructor' }, 'closed'],
  [{ access: 'private' }, 'closed'],
  [{ access: 'no', motor_vehicle: 'yes' }, 'both ways'],
  [{ access: 'yes', motor_vehicle: 'permit' }, 'closed'],
  [{ motor_vehicle: 'no', motorcar: 'destination' }, 'ends only'],
  [{ highway: 'service', service: 'parking_aisle' }, 'ends only'],
  [{ highway: 'service', name: '北五环辅路' }, 'both ways'],
  [{ 'oneway:conditional': 'yes @ (07:00-20:00)' }, 'forwards'],
  [{ oneway: 'no', 'oneway:conditional': '-1 @ (Mo-Fr 07:00-09:00; Sa 08:00-10:00)' }, 'backwards'],
  [{ oneway: 'yes', 'oneway:conditional': 'no @ (22:00-06:00)' }, 'forwards'],
  [{ oneway: 'yes', 'oneway:conditional': '-1 @ (17:00-20:00)' }, 'closed'],
  [{ 'motor_vehicle:conditional': 'no @ (07:00-08:00)' }, 'ends only'],
  [{ 'access:conditional': 'no @ (weight>8)' }, 'both ways'],
  [{ highway: 'trunk', 'motor_vehicle:conditional': 'no @ (07:00-09:00)' }, 'both ways'],
])('%j is %s', (tags, expected) => {
  expect(driving(tags)).toBe(expected);
});

test.each<[Tags, boolean]>([
  [{ barrier: 'bollard' }, false],
  [{ barrier: 'gate', access: 'private' }, false],
  [{ barrier: 'gate', locked: 'yes' }, false],
  [{ barrier: 'bollard', motorcar: 'yes' }, true],
  [{ barrier: 'lift_gate' }, true],
  [{ barrier: 'toll_booth' }, true],
])('a car passes %j: %s', (b, passes) => {
  const { edgeStart } = asciiMap('a-b-c', { ways: { ab: {}, bc: {} }, nodes: { b } }).pack.roads;
  expect(edgeStart[1] === edgeStart[2]).toBe(passes);
});

test('a street behind a gate is no through road', () => {
  const { roads } = asciiMap('a-b-c', {
    ways: { ab: {}, bc: { highway: 'residential' } },
    nodes: { b: { barrier: 'gate' } },
  }).pack;
  expect([...roads.flags]).toEqual([0, RoadFlag.endsOnly]);
  expect(roads.nodeFlags).toContain(NodeFlag.gate);
});

test.each(['exit_to', 'destination'])('tunnels, layers, speed limits and signs in %s reach the pack', (sign) => {
  const { pack, lettersAlong } = asciiMap('a-b-c', {
    ways: {
      ba: { highway: 'motorway', oneway: '-1', tunnel: 'yes', layer: '-2', maxspeed: '80' },
      bc: { highway: 'motorway_link', bridge: 'yes' },
    },
    nodes: { b: { highway: 'motorway_junction', ref: '12', name: '五元桥', [sign]: '机场高速' } },
  });
  const { roads } = pack;
  const texts = (ids: Uint32Array) => [...ids].map((id) => readString(roads.strings, id));
  expect(lettersAlong(edgeShape(roads, 0))).toBe('ab');
  expect([roads.flags[0] & RoadFlag.tunnel, ...roads.layer, ...roads.maxSpeedKmh]).toEqual([
    RoadFlag.tunnel,
    -2,
    1,
    80,
    0,
  ]);
  expect([texts(roads.nodeExitRef)[1], texts(roads.nodeExitName)[1], texts(roads.destination)[1]]).toEqual([
    '12',
    '五元桥',
    '机场高速',
  ]);
});

test.each<[NonNullable<AsciiMapOptions['restrictions']>[number], string[]]>([
  [{ restriction: 'no_right_turn', from: 'bc', via: 'c', to: 'ct' }, ['bc ct']],
  [{ restriction: 'only_straight_on', from: 'ab', via: 'b', to: 'bc' }, ['ab ba', 'ab bn', 'ab bs']],
  [{ restriction: 'no_u_turn', from: 'nbs', via: 'b', to: 'nbs' }, ['nb bn', 'sb bs']],
  [{ restriction: 'no_right_turn', from: 'ab', via: 'bc', to: 'ct' }, ['ab bc ct']],
  [
    { restriction: 'only_right_turn', from: 'ab', via: 'bc', to: 'ct' },
    ['ab ba', 'ab bc cb', 'ab bc cd', 'ab bn', 'ab bs'],
  ],
  [{ 'restriction:conditional': 'no_straight_on @ (07:00-20:00)', from: 'ab', via: 'b', to: 'bc' }, ['ab bc']],
  [{ restriction: 'no_straight_on', except: 'bus;motorcar', from: 'ab', via: 'b', to: 'bc' }, []],
  [{ 'restriction:hgv': 'no_straight_on', from: 'ab', via: 'b', to: 'bc' }, []],
  [{ restriction: 'only_straight_on', from: 'ab', via: 'b', to: 'cd' }, []],
])('%j forbids %j', (restriction, expected) => {
  const drawing = `
       n
    a--b--c--d
       s  t`;
  const { pack, lettersAlong } = asciiMap(drawing, {
    ways: { ab: {}, bc: {}, cd: {}, nbs: {}, ct: {} },
    restrictions: [restriction],
  });
  const { forbiddenStart, forbiddenEdges } = pack.roads;
  const runs = [...forbiddenStart.slice(1)].map((end, i) =>
    [...forbiddenEdges.slice(forbiddenStart[i], end)]
      .map((edge) => lettersAlong(edgeShape(pack.roads, edge)))
      .join(' '),
  );
  expect(runs.sort()).toEqual(expected);
});

test.each<[Tags, string, string]>([
  [{ name: '京密路 Jingmi Road' }, '京密路', 'Jingmi Road'],
  [{ name: 'Xinhua Dajie  新华大街' }, '新华大街', 'Xinhua Dajie'],
  [{ name: '云景东路 (yúnjǐng dōng lù)', 'name:en': 'Yunjing East Road' }, '云景东路', 'Yunjing East Road'],
  [{ name: 'Laiguangying Bridge;North 5th Ring road' }, '北五环', 'Laiguangying Bridge'],
  [{ name: 'Xiaoyun Road', 'name:zh': '霄云路' }, '霄云路', 'Xiaoyun Road'],
  [{ name: 'Jingkai Expressway' }, '京开高速', 'Jingkai Expressway'],
  [{ name: '南 小 街' }, '南小街', ''],
  [{ name: '望京 SOHO' }, '望京 SOHO', ''],
  [{ name: '同仁医院(东区)' }, '同仁医院(东区)', ''],
])('%j is named %s', (tags, name, nameEn) => {
  expect(cleanNames(tags)).toEqual({ name, nameEn });
});
