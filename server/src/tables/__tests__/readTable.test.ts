import { expect, it } from 'vitest';
import { readTable } from '../readTable';

const columns = { name: { required: true }, lat: { aliases: ['纬度'], required: true }, note: {} };
const cellsIn = (text) => readTable(text, columns).map(({ cells }) => cells);

it.each(
  Object.entries({
    commas: 'name,lat\n"a, b",39.9\n',
    'semicolons and Windows line ends': 'name;lat\r\na, b;39.9\r\n',
    'tabs with an empty cell': 'name\tnote\tlat\na, b\t\t39.9',
    'a title, empty rows and trailing separators': 'Points, 5" list\n\n,,\nname,lat,,\n,,,\n"a, b",39.9,,\n\n',
    "Excel's separator hint": 'sep=;\nname;lat\na, b;39.9',
    'other spellings of the headings': '"纬度", " ＮＡＭＥ "\n 39.9 , "a, b"',
    'a header repeated by joining files': 'name,lat\nname,lat\n"a, b",39.9',
  }),
)('reads %s', (_form, text) => {
  expect(cellsIn(text)).toEqual([{ name: 'a, b', lat: '39.9', note: '' }]);
});

it('numbers rows by their line in the file, and reports the columns that it does not know', () => {
  const unknown = [];
  const rows = readTable('Title\n\nname,lat,colour\na,1,red\n\nb,2,blue', columns, (heading) => unknown.push(heading));
  expect(rows.map(({ line }) => line)).toEqual([4, 6]);
  expect(unknown).toEqual(['colour']);
});

it.each([
  ['The file is empty', ' \n'],
  ['Not found: lat', 'name,lng\na,1'],
  ['"lat" and "纬度" both stand for lat', 'name,lat,纬度\na,1,2'],
  ['Line 3 has more cells than the header', 'name,lat\na,1\nb,39,9'],
  ['A quotation mark after line 2', 'name,lat\na,1\n"b,2\nc,3'],
  ['A quotation mark after line 1', 'name,lat\n"a,1\n"b",2'],
  ['Line 2 is longer than the limit', `name,lat\n${','.repeat(30_000)}`],
])('refuses a table with: %s', (message, text) => {
  expect(() => cellsIn(text)).toThrow(message);
});
