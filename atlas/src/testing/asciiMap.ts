import { distanceM, type LatLng, METRES_PER_LAT, metresPerLng, toLatLng, type Vertex } from '@bjnav/core/geo';
import { type Fact, factBits } from '@bjnav/core/rules';
import { buildPack } from '../import/buildPack';
import type { OsmElement, OsmRelation } from '../import/elements';
import { Extract } from '../import/extract';
import { packRoads } from '../import/packRoads';
import type { Segment } from '../import/segments';
import { edgeShape, isDrivable, type MapPack, type RoadPath, segmentOf, type Tags } from '../pack';
import type { Zoning } from '../zones/deriveZones';

export interface AsciiMapOptions {
  /** Each key spells a way by its nodes. `highway` is `primary` unless given. */
  ways: Record<string, Tags>;
  nodes?: Record<string, Tags>;
  /** `via` is a node's letter, or one or more ways. Other fields are the relation's tags. */
  restrictions?: { from: string; via: string | string[]; to: string; [tag: string]: string | string[] }[];
  /** The facts of each way. Nothing is derived, and no fact counts as missing. */
  facts?: Record<string, Fact[]>;
  /** The width and height of one character. */
  cellM?: number;
}

export interface AsciiMap {
  pack: MapPack;
  at(letter: string): LatLng;
  /** The drive through these nodes, from one junction to another. */
  path(letters: string): RoadPath;
  lettersAlong(polyline: readonly Vertex[]): string;
}

const TOP_LEFT: LatLng = { lat: 39.95, lng: 116.35 };

/** A map drawn in text, built by the real importer. Letters and digits are nodes; other characters are decoration. */
export function asciiMap(
  drawing: string,
  { ways, nodes, restrictions = [], facts, cellM = 50 }: AsciiMapOptions,
): AsciiMap {
  const positions = new Map<string, LatLng>();
  drawing.split('\n').forEach((line, row) => {
    for (const { 0: letter, index: column } of line.matchAll(/[\p{L}\d]/gu)) {
      if (positions.has(letter)) throw new Error(`The drawing has ${letter} twice.`);
      positions.set(letter, {
        lat: TOP_LEFT.lat - (row * cellM) / METRES_PER_LAT,
        lng: TOP_LEFT.lng + (column * cellM) / metresPerLng(TOP_LEFT.lat),
      });
    }
  });
  const at = (letter: string): LatLng => {
    const position = positions.get(letter);
    if (!position) throw new Error(`The drawing has no ${letter}.`);
    return position;
  };

  const wayNames = Object.keys(ways);
  const nodeId = (letter: string): number => letter.charCodeAt(0);
  const member = (role: string, name: string): OsmRelation['members'][number] =>
    name.length === 1 ? { type: 'node', ref: nodeId(name), role } : { type: 'way', ref: wayNames.indexOf(name), role };
  const extract = Extract.of([
    ...[...positions].map(([letter, { lat, lng }]): OsmElement => ({
      type: 'node',
      id: nodeId(letter),
      lat,
      lon: lng,
      tags: nodes?.[letter],
    })),
    ...wayNames.map((name, id): OsmElement => ({
      type: 'way',
      id,
      refs: [...name].map(nodeId),
      tags: { highway: 'primary', ...ways[name] },
    })),
    ...restrictions.map(({ from, via, to, ...tags }, id): OsmElement => ({
      type: 'relation',
      id,
      members: [member('from', from), ...[via].flat().map((name) => member('via', name)), member('to', to)],
      tags: { type: 'restriction', ...(tags as Tags) },
    })),
  ]);

  const zoning = (segments: readonly Segment[]): Zoning => {
    const roads = packRoads(segments);
    roads.facts.set(segments.map(({ wayId }) => factBits(facts?.[wayNames[wayId]] ?? [])));
    return { segments, roads, shapes: [], missingFacts: [], warnings: [] };
  };
  const { pack } = buildPack(extract, { id: 'drawn', date: null, sample: false }, { zoning });

  const lettersAlong = (polyline: readonly Vertex[]): string =>
    polyline
      .map((vertex) => [...positions].find(([, position]) => distanceM(position, toLatLng(vertex)) < 1)?.[0])
      .filter((letter, i, all) => letter !== all[i - 1])
      .join('');

  function path(letters: string): RoadPath {
    const { roads } = pack;
    const spelled = [...roads.edgeStart.keys()]
      .filter((edge) => isDrivable(roads, edge))
      .map((edge) => ({ edge, word: lettersAlong(edgeShape(roads, edge)) }));
    const edges: number[] = [];
    for (let rest = letters; rest.length > 1;) {
      const next = spelled.find(({ word }) => rest.startsWith(word));
      if (!next) throw new Error(`No road leads along ${rest}.`);
      edges.push(next.edge);
      rest = rest.slice(next.word.length - 1);
    }
    return { edges, startM: 0, endM: roads.lengthM[segmentOf(edges[edges.length - 1])] };
  }

  return { pack, at, path, lettersAlong };
}
