import type { Vertex } from '@bjnav/core/geo';
import type { FeatureGeometry, MapFeature, Tags } from '../pack';
import { memberIds, type OsmRelation, type OsmWay } from './elements';
import type { Extract } from './extract';

const isClosed = (refs: readonly number[]): boolean => refs.length > 3 && refs[0] === refs.at(-1);

/** A roundabout or a moat is a line, though it ends where it starts. */
const isLinear = (tags: Tags): boolean =>
  tags.area !== 'yes' &&
  Boolean(
    tags.highway || (tags.waterway && tags.waterway !== 'riverbank') || (tags.railway && tags.railway !== 'station'),
  );

function wayGeometry(extract: Extract, { refs, tags = {} }: OsmWay): FeatureGeometry | null {
  const line = extract.verticesOf(refs);
  if (isClosed(refs) && line.length === refs.length && !isLinear(tags))
    return { kind: 'area', outer: [line], inner: [] };
  return line.length > 1 ? { kind: 'line', line } : null;
}

/** Joins ways end to end. Null when the extract lacks part of a loop. */
function loopsOf(extract: Extract, wayIds: number[]): Vertex[][] | null {
  const pieces = [...new Set(wayIds)].map((id) => extract.ways.get(id)?.refs ?? []);
  const loops: Vertex[][] = [];
  for (let loop = pieces.pop(); loop; loop = pieces.pop()) {
    while (!isClosed(loop)) {
      const end: number | undefined = loop.at(-1);
      const found = pieces.findIndex((piece) => piece[0] === end || piece.at(-1) === end);
      if (found < 0) return null;
      const [next] = pieces.splice(found, 1);
      loop = loop.concat((next[0] === end ? next : next.toReversed()).slice(1));
    }
    const vertices = extract.verticesOf(loop);
    if (vertices.length < loop.length) return null;
    loops.push(vertices);
  }
  return loops;
}

function relationGeometry(extract: Extract, relation: OsmRelation): FeatureGeometry | null {
  if (relation.tags?.type !== 'multipolygon' && relation.tags?.type !== 'boundary') return null;
  const outer = loopsOf(extract, memberIds(relation, 'way', 'outer', ''));
  return outer?.length
    ? { kind: 'area', outer, inner: loopsOf(extract, memberIds(relation, 'way', 'inner')) ?? [] }
    : null;
}

/** The nodes, ways and relations whose tags are wanted and whose geometry the extract holds. */
export function readFeatures(extract: Extract, isWanted: (tags: Tags) => boolean): MapFeature[] {
  const features: MapFeature[] = [];
  function collect<Element extends { id: number; tags?: Tags }>(
    prefix: string,
    elements: Iterable<Element>,
    geometryOf: (element: Element) => FeatureGeometry | null,
  ): void {
    for (const element of elements) {
      const { id, tags } = element;
      const geometry = tags && isWanted(tags) && geometryOf(element);
      if (geometry) features.push({ id: prefix + id, tags, geometry });
    }
  }
  collect('n', extract.taggedNodes.values(), ({ lat, lon }) => ({ kind: 'point', at: [lat, lon] }));
  collect('w', extract.ways.values(), (way) => wayGeometry(extract, way));
  collect('r', extract.relations, (relation) => relationGeometry(extract, relation));
  return features;
}
