import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmElement, OsmNode, OsmRelation, OsmWay } from '../import/elements';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const ELEMENTS_PER_BLOCK = 8000;
const ELEMENT_TYPES = ['node', 'way', 'relation'];

type StringId = (text: string) => number;

function message(write: (fields: PbfWriter) => void): Uint8Array {
  const fields = new PbfWriter();
  write(fields);
  return fields.finish();
}

const deltas = (values: number[]): number[] => values.map((value, i) => value - (values[i - 1] ?? 0));

const tagIds = ({ tags = {} }: OsmElement, idOf: StringId): number[][] =>
  Object.entries(tags).map(([key, value = '']) => [idOf(key), idOf(value)]);

const denseNodes = (nodes: OsmNode[], idOf: StringId): Uint8Array =>
  message((fields) => {
    fields.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    fields.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    fields.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    fields.writePackedVarint(
      10,
      nodes.flatMap((node) => [...tagIds(node, idOf).flat(), 0]),
    );
  });

const wayOrRelation = (element: OsmWay | OsmRelation, idOf: StringId): Uint8Array =>
  message((fields) => {
    const tags = tagIds(element, idOf);
    fields.writeVarintField(1, element.id);
    fields.writePackedVarint(
      2,
      tags.map(([key]) => key),
    );
    fields.writePackedVarint(
      3,
      tags.map(([, value]) => value),
    );
    if (element.type === 'way') return fields.writePackedSVarint(8, deltas(element.refs));
    fields.writePackedVarint(
      8,
      element.members.map(({ role }) => idOf(role)),
    );
    fields.writePackedSVarint(9, deltas(element.members.map(({ ref }) => ref)));
    fields.writePackedVarint(
      10,
      element.members.map(({ type }) => ELEMENT_TYPES.indexOf(type)),
    );
  });

function dataBlock(elements: OsmElement[]): Uint8Array {
  const strings = new Map([['', 0]]);
  const idOf: StringId = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = message((fields) => {
    const nodes = elements.filter((element) => element.type === 'node');
    if (nodes.length > 0) fields.writeBytesField(2, denseNodes(nodes, idOf));
    for (const element of elements) {
      if (element.type !== 'node') fields.writeBytesField(element.type === 'way' ? 3 : 4, wayOrRelation(element, idOf));
    }
  });
  return message((fields) => {
    fields.writeBytesField(
      1,
      message((table) => strings.forEach((_, text) => table.writeStringField(1, text))),
    );
    fields.writeBytesField(2, group);
  });
}

function framed(type: 'OSMHeader' | 'OSMData', block: Uint8Array): Buffer {
  const blob = message((fields) => {
    fields.writeVarintField(2, block.length);
    fields.writeBytesField(3, deflateSync(block));
  });
  const header = message((fields) => {
    fields.writeStringField(1, type);
    fields.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

/** Writes elements as an .osm.pbf file whose data is of the given date. */
export function encodePbf(elements: readonly OsmElement[], date = '2027-01-01'): Buffer {
  const header = message((fields) => {
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) fields.writeStringField(4, feature);
    fields.writeVarintField(32, Date.parse(date) / 1000);
  });
  const blocks = [framed('OSMHeader', header)];
  for (const ofOneType of ELEMENT_TYPES.map((type) => elements.filter((element) => element.type === type))) {
    for (let first = 0; first < ofOneType.length; first += ELEMENTS_PER_BLOCK) {
      blocks.push(framed('OSMData', dataBlock(ofOneType.slice(first, first + ELEMENTS_PER_BLOCK))));
    }
  }
  return Buffer.concat(blocks);
}
