import { bearing, type LatLng, METRES_PER_LAT, metresBetween, metresPerLng, toLatLng, type Vertex } from './point';
import { clamp, stepAt } from './series';

/** A polyline of two or more vertices, with the distance of each from the start. */
export interface MeasuredLine {
  vertices: readonly Vertex[];
  alongM: Float64Array;
  lengthM: number;
}

export interface Projection {
  alongM: number;
  /** Distance from the point to the line. */
  gapM: number;
}

export function measureLine(vertices: readonly Vertex[]): MeasuredLine {
  const alongM = new Float64Array(vertices.length);
  for (let i = 1; i < vertices.length; i++) {
    alongM[i] = alongM[i - 1] + metresBetween(vertices[i - 1][0], vertices[i - 1][1], vertices[i][0], vertices[i][1]);
  }
  return { vertices, alongM, lengthM: alongM[vertices.length - 1] };
}

export function positionAt({ vertices, alongM }: MeasuredLine, metres: number): LatLng {
  const i = stepAt(alongM, metres);
  const share = clamp((metres - alongM[i]) / (alongM[i + 1] - alongM[i] || 1), 0, 1);
  const from = vertices[i];
  const to = vertices[i + 1];
  return { lat: from[0] + share * (to[0] - from[0]), lng: from[1] + share * (to[1] - from[1]) };
}

export function headingAt({ vertices, alongM }: MeasuredLine, metres: number): number {
  const i = stepAt(alongM, metres);
  return bearing(toLatLng(vertices[i]), toLatLng(vertices[i + 1]));
}

export function sliceLine(line: MeasuredLine, fromM: number, toM: number): Vertex[] {
  const first = positionAt(line, fromM);
  const last = positionAt(line, toM);
  const between = line.vertices.slice(stepAt(line.alongM, fromM) + 1, stepAt(line.alongM, toM) + 1);
  return [[first.lat, first.lng], ...between, [last.lat, last.lng]];
}

/** The nearest place on the line, looking only at the steps that touch `fromM..toM`. */
export function project({ vertices, alongM }: MeasuredLine, point: LatLng, fromM = 0, toM = Infinity): Projection {
  const eastScale = metresPerLng(point.lat);
  let bestSquare = Infinity;
  let bestAlongM = 0;
  for (let i = stepAt(alongM, fromM), last = stepAt(alongM, toM); i <= last; i++) {
    const x = (point.lng - vertices[i][1]) * eastScale;
    const y = (point.lat - vertices[i][0]) * METRES_PER_LAT;
    const dx = (vertices[i + 1][1] - vertices[i][1]) * eastScale;
    const dy = (vertices[i + 1][0] - vertices[i][0]) * METRES_PER_LAT;
    const share = clamp((x * dx + y * dy) / (dx * dx + dy * dy || 1), 0, 1);
    const square = (x - share * dx) ** 2 + (y - share * dy) ** 2;
    if (square < bestSquare) {
      bestSquare = square;
      bestAlongM = alongM[i] + share * (alongM[i + 1] - alongM[i]);
    }
  }
  return { alongM: bestAlongM, gapM: Math.sqrt(bestSquare) };
}
