import { headingAt, measureLine, positionAt, project, turnAngle, type Vertex } from '@bjnav/core/geo';
import type { Tags } from '../pack';
import { LineIndex } from '../zones/lineIndex';
import { shiftRight } from '../zones/shiftLine';
import { SAMPLE_EXPRESSWAYS, SAMPLE_RINGS, SAMPLE_STREETS } from './roadTable';
import { junctionOn, readShape, type Sketch, type Stroke } from './sketch';

const HALF_MEDIAN_M = 12;
const CORNER_M = 150;
const RAMP_M = 260;
const RAMP_FOOT_M = 80;

interface Crossing {
  at: Vertex;
  firstM: number;
  secondM: number;
  /** Whether the second stroke runs to the right of the first. */
  toRight: boolean;
}

function towards(from: Vertex, to: Vertex, metres: number): Vertex {
  const { lat, lng } = positionAt(measureLine([from, to]), metres);
  return [lat, lng];
}

const curve = (from: Vertex, corner: Vertex, to: Vertex): Vertex[] =>
  [0, 0.25, 0.5, 0.75, 1].map(
    (t) =>
      [0, 1].map((axis) => (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * corner[axis] + t ** 2 * to[axis]) as Vertex,
  );

/** One carriageway of a divided road: to the right of its middle, with rounded corners. */
function carriageway(middle: Vertex[], closed: boolean): Vertex[] {
  const rounded = middle.flatMap((corner, i) => {
    if (!closed && (i === 0 || i === middle.length - 1)) return [corner];
    const neighbours = [i - 1, i + 1].map((j) => middle[(j + middle.length) % middle.length]);
    const [from, to] = neighbours.map((other) => towards(corner, other, CORNER_M));
    return curve(from, corner, to);
  });
  return shiftRight(closed ? [...rounded, rounded[0]] : rounded, HALF_MEDIAN_M);
}

function crossingsOf({ line: first }: Stroke, { line: second }: Stroke): Crossing[] {
  const other = new LineIndex([second.vertices]);
  return first.vertices.slice(1).flatMap((to, i) =>
    other.crossings(first.vertices[i], to).map((share) => {
      const firstM = first.alongM[i] + share * (first.alongM[i + 1] - first.alongM[i]);
      const { lat, lng } = positionAt(first, firstM);
      const secondM = project(second, { lat, lng }).alongM;
      return {
        at: [lat, lng],
        firstM,
        secondM,
        toRight: turnAngle(headingAt(first, firstM), headingAt(second, secondM)) > 0,
      };
    }),
  );
}

function eachCrossing(
  firsts: Stroke[],
  seconds: Stroke[],
  draw: (first: Stroke, second: Stroke, crossing: Crossing) => void,
): void {
  for (const first of firsts) {
    for (const second of seconds.filter(({ tags }) => tags.name !== first.tags.name)) {
      for (const crossing of crossingsOf(first, second)) draw(first, second, crossing);
    }
  }
}

/** Draws the table's roads, with signals where streets meet and an interchange wherever a highway is crossed. */
export function drawRoads(sketch: Sketch): void {
  const divided = (shape: string, closed: boolean, tags: Tags): Stroke[] =>
    [readShape(shape), readShape(shape).reverse()].map((middle) =>
      sketch.stroke(carriageway(middle, closed), { ...tags, oneway: 'yes' }),
    );
  const highways = [
    ...SAMPLE_RINGS.flatMap(([name, highway, shape]) => divided(shape, true, { name, highway })),
    ...SAMPLE_EXPRESSWAYS.flatMap(([name, ref, shape]) => divided(shape, false, { name, ref, highway: 'motorway' })),
  ];
  const streets = SAMPLE_STREETS.map(([name, highway, shape]) => sketch.stroke(readShape(shape), { name, highway }));
  const ramp = (shape: Vertex[], highway: Stroke, onto: Stroke): number =>
    sketch.way(shape, { highway: `${highway.tags.highway}_link`, oneway: 'yes', destination: onto.tags.name });

  eachCrossing(streets, streets, (first, second, { at, firstM, secondM }) => {
    if (streets.indexOf(first) > streets.indexOf(second)) return;
    sketch.node(at, { highway: 'traffic_signals' });
    first.nodes.push({ atM: firstM, at });
    second.nodes.push({ atM: secondM, at });
  });
  eachCrossing(highways, streets, (highway, street, { firstM, secondM, toRight }) => {
    const foot = junctionOn(street, secondM + (toRight ? RAMP_FOOT_M : -RAMP_FOOT_M));
    ramp([junctionOn(highway, firstM - RAMP_M), foot], highway, street);
    ramp([foot, junctionOn(highway, firstM + RAMP_M)], highway, highway);
  });
  eachCrossing(highways, highways, (from, onto, { at, firstM, secondM, toRight }) => {
    const reachM = toRight ? 1.5 * RAMP_M : RAMP_M;
    ramp(curve(junctionOn(from, firstM - reachM), at, junctionOn(onto, secondM + reachM)), from, onto);
  });
}
