import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { stepAt } from '@bjnav/core/geo';
import { InputError } from '../inputError';
import { columnFinder, columnNames } from '../tables/columns';
import { FIX_COLUMNS, type FixRow } from './readFix';

type Element = Record<string | symbol, unknown>;

const MAX_DEPTH = 20;
const PLACE = XMLParser.getMetaDataSymbol() as symbol;
const columnOf = columnFinder(FIX_COLUMNS);
const parser = new XMLParser({
  attributeNamePrefix: '',
  captureMetaData: true,
  ignoreAttributes: false,
  maxNestedTags: MAX_DEPTH,
  parseTagValue: false,
  processEntities: false,
  removeNSPrefix: true,
});

const isElement = (value: unknown): value is Element => typeof value === 'object' && value !== null;
const childrenOf = (parents: Element[], name: string): Element[] =>
  parents.flatMap((parent) => parent[name]).filter(isElement);

/** Attributes and leaves at any depth, since each maker nests speed and course in extensions of its own. */
const fieldsOf = (element: Element): [string | undefined, string][] =>
  Object.entries(element).flatMap(([name, value]) =>
    isElement(value) ? fieldsOf(value) : [[columnOf(name), String(value)]],
  );

function parse(text: string): Element {
  const check = XMLValidator.validate(text);
  if (check !== true) throw new InputError(`Line ${check.err.line} is not well-formed XML: ${check.err.msg}`);
  try {
    return parser.parse(text);
  } catch (error) {
    throw new InputError(`The XML cannot be read: ${(error as Error).message}`);
  }
}

/** The points of every track and segment, as rows of the table that a CSV trace is. */
export function gpxRows(typed: string): FixRow[] {
  // The parser counts its offsets in text with plain line ends.
  const text = typed.replace(/\r\n?/g, '\n');
  const lineStarts = [0, ...Array.from(text.matchAll(/\n/g), ({ index }) => index + 1), Infinity];
  return ['gpx', 'trk', 'trkseg', 'trkpt'].reduce(childrenOf, [parse(text)]).map((point) => {
    const fields = new Map(fieldsOf(point));
    const cells = Object.fromEntries(columnNames(FIX_COLUMNS).map((name) => [name, fields.get(name) ?? '']));
    const { startIndex } = point[PLACE] as { startIndex: number };
    return { line: stepAt(lineStarts, startIndex) + 1, cells: cells as FixRow['cells'] };
  });
}
