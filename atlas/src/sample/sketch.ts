import { type MeasuredLine, measureLine, positionAt, type Vertex } from '@bjnav/core/geo';
import type { OsmElement } from '../import/elements';
import type { Tags } from '../pack';

export const readShape = (text: string): Vertex[] =>
  text.split(' ').map((pair) => pair.split(',').map(Number) as Vertex);

/** A road being drawn, on which junctions can still be placed. */
export interface Stroke {
  tags: Tags;
  line: MeasuredLine;
  nodes: { atM: number; at: Vertex }[];
}

/** Collects drawn things as OSM elements. Whatever is drawn at the same position shares a node. */
export class Sketch {
  private readonly drawn: OsmElement[] = [];
  private readonly nodeIds = new Map<string, number>();
  private readonly strokes: Stroke[] = [];

  node([lat, lon]: Vertex, tags?: Tags): number {
    const key = `${lat.toFixed(6)},${lon.toFixed(6)},${tags?.name ?? ''}`;
    const id = this.nodeIds.get(key) ?? this.drawn.push({ type: 'node', id: this.drawn.length + 1, lat, lon, tags });
    this.nodeIds.set(key, id);
    return id;
  }

  way(shape: readonly Vertex[], tags?: Tags): number {
    const refs = shape.map((vertex) => this.node(vertex));
    return this.drawn.push({ type: 'way', id: this.drawn.length + 1, refs, tags });
  }

  boundary(outline: readonly Vertex[], tags: Tags): void {
    const ref = this.way(outline);
    this.drawn.push({ type: 'relation', id: ref, members: [{ type: 'way', ref, role: 'outer' }], tags });
  }

  stroke(shape: readonly Vertex[], tags: Tags): Stroke {
    const line = measureLine(shape);
    const stroke = { tags, line, nodes: shape.map((at, i) => ({ atM: line.alongM[i], at })) };
    this.strokes.push(stroke);
    return stroke;
  }

  finish(): OsmElement[] {
    for (const { nodes, tags } of this.strokes.splice(0))
      this.way(
        nodes.sort((a, b) => a.atM - b.atM).map(({ at }) => at),
        tags,
      );
    return (['node', 'way', 'relation'] as const).flatMap((type) =>
      this.drawn.filter((element) => element.type === type),
    );
  }
}

/** Puts a node on the stroke. A distance past an end wraps round a closed stroke and stops at the end of an open one. */
export function junctionOn({ line, nodes }: Stroke, metres: number): Vertex {
  const closed = String(line.vertices[0]) === String(line.vertices.at(-1));
  const atM = closed ? (metres + line.lengthM) % line.lengthM : Math.min(line.lengthM, Math.max(0, metres));
  const { lat, lng } = positionAt(line, atM);
  nodes.push({ atM, at: [lat, lng] });
  return [lat, lng];
}
