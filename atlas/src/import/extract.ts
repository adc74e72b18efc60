import { stepAt, type Vertex } from '@bjnav/core/geo';
import { UNITS_PER_DEGREE } from '../pack';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from './elements';

/** The elements of one extract. Untagged nodes, which are most of it, are kept as bare numbers. */
export class Extract {
  readonly taggedNodes = new Map<number, OsmNode>();
  readonly ways = new Map<number, OsmWay>();
  readonly relations: OsmRelation[] = [];
  private ids: number[] = [];
  private lats: number[] = [];
  private lngs: number[] = [];
  private sorted = true;

  static of(elements: Iterable<OsmElement>): Extract {
    const extract = new Extract();
    for (const element of elements) extract.add(element);
    return extract;
  }

  add(element: OsmElement): void {
    if (element.type === 'way') this.ways.set(element.id, element);
    else if (element.type === 'relation') this.relations.push(element);
    else {
      this.sorted &&= element.id >= (this.ids.at(-1) ?? -Infinity);
      this.ids.push(element.id);
      this.lats.push(Math.round(element.lat * UNITS_PER_DEGREE));
      this.lngs.push(Math.round(element.lon * UNITS_PER_DEGREE));
      if (element.tags) this.taggedNodes.set(element.id, element);
    }
  }

  get nodeCount(): number {
    return this.ids.length;
  }

  /** The node's place among all nodes, or -1 when the extract was cut short of it. */
  indexOf(nodeId: number): number {
    if (!this.sorted) this.sort();
    const index = stepAt(this.ids, nodeId);
    if (this.ids[index] === nodeId) return index;
    return this.ids[index + 1] === nodeId ? index + 1 : -1;
  }

  vertexAt(index: number): Vertex {
    return [this.lats[index] / UNITS_PER_DEGREE, this.lngs[index] / UNITS_PER_DEGREE];
  }

  /** The positions of those of the nodes that the extract holds. */
  verticesOf(nodeIds: readonly number[]): Vertex[] {
    return nodeIds
      .map((id) => this.indexOf(id))
      .filter((index) => index >= 0)
      .map((index) => this.vertexAt(index));
  }

  private sort(): void {
    const order = [...this.ids.keys()].sort((a, b) => this.ids[a] - this.ids[b]);
    [this.ids, this.lats, this.lngs] = [this.ids, this.lats, this.lngs].map((values) => order.map((i) => values[i]));
    this.sorted = true;
  }
}
