import { clamp, METRES_PER_LAT, metresPerLng, type Vertex } from '@bjnav/core/geo';
import Flatbush from 'flatbush';

export type Lines = readonly (readonly Vertex[])[];
type Step = [from: Vertex, to: Vertex];

/** Lines that can be asked quickly what crosses them, what lies near them and, when closed, what they enclose. */
export class LineIndex {
  private readonly steps: Step[];
  private readonly boxes: Flatbush;

  constructor(lines: Lines) {
    this.steps = lines.flatMap((line) => line.slice(1).map((to, i): Step => [line[i], to]));
    this.boxes = new Flatbush(this.steps.length);
    for (const [from, to] of this.steps) this.boxes.add(...boxOf(from, to));
    this.boxes.finish();
  }

  encloses([lat, lng]: Vertex): boolean {
    let inside = false;
    for (const step of this.boxes.search(lng, lat, this.boxes.maxX, lat)) {
      const [a, b] = this.steps[step];
      if (a[0] > lat !== b[0] > lat && lng < a[1] + ((lat - a[0]) * (b[1] - a[1])) / (b[0] - a[0])) inside = !inside;
    }
    return inside;
  }

  /** Where the step from `a` to `b` meets the lines, as shares of the step. */
  crossings(a: Vertex, b: Vertex): number[] {
    const shares: number[] = [];
    for (const step of this.boxes.search(...boxOf(a, b))) {
      const [c, d] = this.steps[step];
      const [sideOfA, sideOfB] = [side(c, d, a), side(c, d, b)];
      if (sideOfA !== sideOfB && sideOfA * sideOfB <= 0 && side(a, b, c) * side(a, b, d) <= 0) {
        shares.push(sideOfA / (sideOfA - sideOfB));
      }
    }
    return shares;
  }

  /** The steps that pass within `reachM` of the point. */
  stepsNear([lat, lng]: Vertex, reachM: number): Step[] {
    const eastScale = metresPerLng(lat);
    const [dLng, dLat] = [reachM / eastScale, reachM / METRES_PER_LAT];
    return this.boxes
      .search(lng - dLng, lat - dLat, lng + dLng, lat + dLat)
      .map((step) => this.steps[step])
      .filter(([from, to]) => {
        const [x, y] = [(lng - from[1]) * eastScale, (lat - from[0]) * METRES_PER_LAT];
        const [dx, dy] = [(to[1] - from[1]) * eastScale, (to[0] - from[0]) * METRES_PER_LAT];
        const share = clamp((x * dx + y * dy) / (dx * dx + dy * dy || 1), 0, 1);
        return Math.hypot(x - share * dx, y - share * dy) <= reachM;
      });
  }
}

const side = (from: Vertex, to: Vertex, point: Vertex): number =>
  (to[1] - from[1]) * (point[0] - from[0]) - (to[0] - from[0]) * (point[1] - from[1]);

const boxOf = (a: Vertex, b: Vertex): [number, number, number, number] => [
  Math.min(a[1], b[1]),
  Math.min(a[0], b[0]),
  Math.max(a[1], b[1]),
  Math.max(a[0], b[0]),
];
