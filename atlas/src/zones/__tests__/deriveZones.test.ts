import { measureLine, project, type Vertex } from '@bjnav/core/geo';
import { factBits, FACTS } from '@bjnav/core/rules';
import { expect, test } from 'vitest';
import type { OsmElement } from '../../import';
import { Extract } from '../../import/extract';
import { readFeatures } from '../../import/features';
import { readSegments } from '../../import/segments';
import type { Tags } from '../../pack';
import { sampleElements } from '../../sample';
import { Sketch } from '../../sample/sketch';
import { deriveZones, type Zoning } from '../deriveZones';
import { isBoundaryFeature } from '../districts';

function zonesOf(elements: OsmElement[]) {
  const extract = Extract.of(elements);
  return deriveZones(readSegments(extract), readFeatures(extract, isBoundaryFeature));
}

/** The facts of the named road where it comes nearest to a place. */
function factsOn({ segments, roads }: Zoning, name: string, [lat, lng]: Vertex) {
  const gaps = segments.map(({ road, shape }) =>
    road.name === name ? project(measureLine(shape), { lat, lng }).gapM : Infinity,
  );
  return FACTS.filter((fact) => roads.facts[gaps.indexOf(Math.min(...gaps))] & factBits([fact]));
}

const sample = zonesOf(sampleElements());

test('every zone is found in the sample', () => {
  expect([sample.missingFacts, sample.warnings]).toEqual([[], []]);
});

test.each<[string, Vertex, string, boolean]>([
  ['复兴路', [39.906, 116.3045], 'avenue.fuxing', true],
  ['复兴路', [39.906, 116.3035], 'avenue.fuxing', false],
  ['三里河路', [39.906, 116.3234], 'avenue.fuxing', false],
  ['建国门外大街', [39.907, 116.454], 'avenue.jianguomenwai', true],
  ['建国门外大街', [39.907, 116.4555], 'avenue.jianguomenwai', false],
  ['建国路', [39.908, 116.6199], 'tongzhou', false],
  ['建国路', [39.908, 116.6201], 'tongzhou', true],
  ['新华大街', [39.939, 116.825], 'municipality', false],
  ['京哈高速', [39.815, 116.78], 'expressway', true],
  ['二环', [39.948, 116.4], 'expressway', false],
])('%s at %j has %s: %s', (name, at, fact, expected) => {
  expect(factsOn(sample, name, at).some((found) => found === fact)).toBe(expected);
});

/** Metres east and north of the middle of a square 2nd Ring's north side. */
const at = (east: number, north: number): Vertex => [39.9075 + (4090 + north) / 111_035, 116.3913 + east / 85_500];
const points = (text: string) =>
  text.split(' ').map((pair) => at(...(pair.split(',').map(Number) as [number, number])));

function squareRing(changes: Record<string, Tags | null> = {}) {
  const main = { highway: 'trunk', oneway: 'yes' };
  const link = { highway: 'trunk_link', oneway: 'yes' };
  const street = { highway: 'secondary' };
  const roads: Record<string, [string, Tags]> = {
    outer: ['-2000,0 -4090,0 -4090,-8180 4090,-8180 4090,0 400,0 -1000,0', { ...main, name: '北二环' }],
    bridge: ['-1000,0 -2000,0', link],
    inner: [
      '-4070,-20 -3000,-20 -400,-20 1000,-20 4070,-20 4070,-8160 -4070,-8160 -4070,-20',
      { ...main, name: '2nd Ring Road' },
    ],
    crossing: ['50,900 50,80 50,-100 50,-900', street],
    'outer exit': ['400,0 50,80', link],
    'untagged inner exit': ['-400,-20 50,-100', { highway: 'tertiary', oneway: 'yes' }],
    'exit to the service road': ['1000,-20 1100,-45', link],
    'inner service road': ['700,-400 700,-45 1100,-45 2500,-45', link],
    'second crossing': ['2500,900 2500,30 2500,-45 2500,-900', street],
    'outer service road': ['2500,30 1500,30 1500,900', street],
    'exit to town': ['-3000,-20 -2800,-300', link],
    'town street': ['-2800,-300 -2800,-2000', street],
  };
  const sketch = new Sketch();
  for (const [name, [shape, tags]] of Object.entries(roads)) {
    if (changes[name] !== null) sketch.way(points(shape), { name, ...tags, ...changes[name] });
  }
  return zonesOf(sketch.finish());
}

const square = squareRing();

test.each([
  ['北二环', '0,0', 'on'],
  ['二环', '0,-20', 'on'],
  ['bridge', '-1500,0', 'on'],
  ['crossing', '50,500', ''],
  ['crossing', '50,40', ''],
  ['crossing', '50,-50', 'inside ramp'],
  ['crossing', '50,-200', 'inside'],
  ['outer exit', '200,45', 'ramp'],
  ['untagged inner exit', '-100,-70', 'inside ramp service'],
  ['inner service road', '2000,-45', 'inside service'],
  ['exit to the service road', '1050,-32', 'inside'],
  ['second crossing', '2500,-30', 'inside'],
  ['outer service road', '2000,30', 'service'],
  ['outer service road', '1500,300', ''],
  ['exit to town', '-2900,-160', 'inside'],
])('the %s at %s is: %s', (name, place, parts) => {
  expect(factsOn(square, name, points(place)[0]).join(' ').replaceAll('ring2.', '')).toBe(parts);
});

test.each([
  ['has a gap', { bridge: null }],
  ['closes only along its service road', { bridge: { name: '北二环辅路' } }],
  ['is nowhere named', { outer: { name: '环城路' } }],
])('a ring that %s is missing, not guessed', (_, changes) => {
  const { missingFacts, roads } = squareRing(changes);
  expect(missingFacts).toContain('ring2.inside');
  expect(roads.facts.every((facts) => facts === 0)).toBe(true);
});
