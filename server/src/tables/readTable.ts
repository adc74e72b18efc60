import { CsvError, type Options, parse } from 'csv-parse/sync';
import { InputError, locating } from '../inputError';
import { checkDistinct, columnFinder, columnNames, type Columns } from './columns';

export interface TableRow<Name extends string> {
  /** The line of the file, counted from 1. */
  line: number;
  /** Trimmed, and empty where the file has no such cell. */
  cells: Record<Name, string>;
}

interface RawRow {
  line: number;
  values: string[];
}

const SEPARATORS = [',', ';', '\t', '|', '，'];
/** How far down the header may be, below a title and notes. */
const MAX_TITLE_ROWS = 30;
const MAX_LINES = 300_000;
const MAX_LINE_LENGTH = 20_000;
const MAX_CELLS = 3_000_000;
/** What the parser makes of a quote that opens on one row and meets the opening quote of a later one. */
const SWALLOWED_ROWS = /^".*[\r\n]/;

/** The parser's own limit counts what is in the cells, and so would pass a line of a million separators. */
function checkSize(text: string): void {
  const lines = text.split(/\r\n?|\n/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) throw new InputError(`The file has more than the limit of ${MAX_LINES} lines.`);
  const long = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (long >= 0) throw new InputError(`Line ${long + 1} is longer than the limit of ${MAX_LINE_LENGTH} characters.`);
}

function splitRows(text: string, options: Options): RawRow[] {
  const rows: RawRow[] = [];
  let cellCount = 0;
  const strayQuote = (): InputError =>
    new InputError(`A quotation mark after line ${rows.at(-1)?.line ?? 0} is out of place or never closed.`);
  try {
    parse(text, {
      ...options,
      bom: true,
      ltrim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record(record, { lines }) {
        cellCount += record.length;
        if (cellCount > MAX_CELLS) throw new InputError(`The file has more than the limit of ${MAX_CELLS} cells.`);
        if (record.some((value) => SWALLOWED_ROWS.test(value))) throw strayQuote();
        const values = record.map((value) => value.trim());
        if (values.some(Boolean)) rows.push({ line: lines, values });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? strayQuote() : error;
  }
  return rows;
}

/**
 * Reads CSV as spreadsheets and people write it. The header is the first row that names every required column,
 * and the separator is the one that makes it so.
 */
export function readTable<Name extends string>(
  text: string,
  columns: Columns<Name>,
  onUnknownColumn?: (heading: string) => void,
): TableRow<Name>[] {
  checkSize(text);
  const columnOf = columnFinder(columns);
  const required = columnNames(columns).filter((name) => columns[name].required);
  const missingFrom = ({ values }: RawRow): Name[] => required.filter((name) => !values.map(columnOf).includes(name));
  const [best] = SEPARATORS.flatMap((delimiter) =>
    splitRows(text, { delimiter, quote: false, to_line: MAX_TITLE_ROWS }).map((row) => ({
      delimiter,
      line: row.line,
      missing: missingFrom(row),
    })),
  ).sort((a, b) => a.missing.length - b.missing.length);
  if (!best) throw new InputError('The file is empty.');
  if (best.missing.length > 0) {
    throw new InputError(`The header needs the columns ${required.join(', ')}. Not found: ${best.missing.join(', ')}.`);
  }

  const [header, ...rows] = splitRows(text, { delimiter: best.delimiter, from_line: best.line });
  const names = header.values.map(columnOf);
  locating(`Line ${header.line}`, () => checkDistinct(header.values, names));
  header.values.forEach((heading, index) => heading && !names[index] && onUnknownColumn?.(heading));
  const width = header.values.findLastIndex(Boolean) + 1;
  const positions = columnNames(columns).map((name) => [name, names.indexOf(name)] as const);
  const repeatsHeader = ({ values }: RawRow): boolean => header.values.every((value, index) => value === values[index]);

  return rows
    .filter((row) => !repeatsHeader(row))
    .map(({ line, values }) => {
      if (values.slice(width).some(Boolean)) {
        throw new InputError(
          `Line ${line} has more cells than the header. Put quotes round text that holds the separator.`,
        );
      }
      const cells = Object.fromEntries(positions.map(([name, index]) => [name, values[index] ?? '']));
      return { line, cells: cells as Record<Name, string> };
    });
}
