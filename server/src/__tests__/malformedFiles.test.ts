import { readFileSync, truncateSync } from 'node:fs';
import { restrictionPointSchema } from '@bjnav/core/api';
import { readRulebook } from '@bjnav/core/rules';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { InputError } from '../inputError';
import { stamped } from '../points/draft';
import { readPoints } from '../points/import/readPoints';
import { readRules } from '../rules/readRules';
import { readTextFile } from '../tables/readTextFile';
import { runBjnav } from '../testing/bjnavProcess';
import { scratchDir } from '../testing/cleanUp';
import { editedRules, exampleFile, scratchFile } from '../testing/files';

const debris = fc.oneof(
  fc.constantFrom('', '"', ',', '\n', '\0', '{', '[]', 'null', '-', '9', '1e999', '"__proto__"', '\ud800'),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

const damaged = (text) =>
  fc
    .array(fc.tuple(fc.noBias(fc.nat(text.length)), fc.constantFrom(0, 1, 2, 10, text.length), debris), {
      minLength: 1,
      maxLength: 3,
    })
    .map((edits) =>
      edits.reduce((soFar, [at, cut, added]) => soFar.slice(0, at) + added + soFar.slice(at + cut), text),
    );

const soundPoints = (text) =>
  readPoints(text, 'GCJ02').points.every((point) => restrictionPointSchema.parse(stamped(point, 0)));
const soundRules = (text) => readRulebook(readRules(text)).unreadableRules === 0;

it.each([
  ['CSV', readFileSync(exampleFile('points.csv'), 'utf8'), soundPoints],
  ['GeoJSON', readFileSync(exampleFile('points.geojson'), 'utf8'), soundPoints],
  ['rules', JSON.stringify(editedRules(() => undefined)), soundRules],
])('either reads damaged %s soundly or refuses it in plain words', (_kind, text, isSound) => {
  fc.assert(
    fc.property(damaged(text), (input) => {
      try {
        return isSound(input);
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        return error.message.length < 2000;
      }
    }),
    { numRuns: 150 },
  );
});

it('refuses what is not a text file of a sensible size', () => {
  const huge = scratchFile('huge.csv', '');
  truncateSync(huge, 2 ** 30);
  expect(() => readTextFile(huge)).toThrow('larger than the limit of 20 MB');
  expect(() => readTextFile(scratchDir())).toThrow('is not a file');

  const fromExcel = scratchFile('gbk.csv', Buffer.from('b1b1bea9', 'hex'));
  expect(() => readTextFile(fromExcel)).toThrow('is not UTF-8 text');
  expect(() => readTextFile(fromExcel, 'gkb')).toThrow('"gkb" is not an encoding');
  expect(readTextFile(fromExcel, 'gbk')).toBe('北京');
});

it.each([
  ['rules', 'deep nesting', `{"rules":${'['.repeat(5e6)}`],
  ['points', 'countless empty cells', `kind,title,lat,lng\n${`x${','.repeat(19_000)}\n`.repeat(1000)}`],
])('refuses %s with %s under a small memory cap', async (kind, _shape, text) => {
  const args = ['import', kind, scratchFile('input', text), '--data', scratchDir()];
  const outcome = await runBjnav(args, { NODE_OPTIONS: '--max-old-space-size=100' });
  expect(outcome).toMatchObject({ status: 1, stderr: expect.stringMatching(/^error: .* the limit of .*\n$/) });
});
