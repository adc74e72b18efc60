import { errorReplySchema } from '@bjnav/core/api';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startTestServer } from '../testing/testServer';
import { zonedMap } from '../testing/zonedMap';

const { pack, at } = zonedMap();

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b'.repeat(5),
    '-1',
    '1e999',
    'NaN',
    '0,0',
    '90,180',
    '__proto__',
    "' or 1=1 --",
    '<b>',
    '%',
    '../..',
  ),
  fc.constantFrom(
    '0000-00-00',
    '0001-01-01',
    '9999-12-31',
    '9999-12-31T23:59:59Z',
    '1970-01-01T00:00:00+14:00',
    '9'.repeat(30),
    '长'.repeat(3000),
  ),
  fc.string({ unit: 'grapheme' }),
);
const oddValue = fc.oneof(oddText, fc.jsonValue({ maxDepth: 2 }), fc.constantFrom(undefined, 2 ** 53, -0.5, '\ud800'));

const SOUND_TEXT = {
  uuid: '3f0c6a52-8d1e-4b7a-9c35-2e6f1d0b4a77',
  date: '2027-01-07',
  email: 'someone@example.com',
  plate: '冀A12346',
  pointId: 'rules:rotation:2026-12-28',
  from: String(Object.values(at('a'))),
  to: String(Object.values(at('c'))),
  departAt: '2027-01-06T08:00:00+08:00',
  since: '2027-01-06T08:00:00+08:00',
  near: '39.9,116.4',
  permit: 'sixRing:2027-01-04:2027-01-10',
  ...{ nonlocal: 'true', truck: 'false', tail: '6', heading: '90', speed: '10' },
};

/** A value that is likely to pass, so that one odd field among sound ones gets past the first check. */
function soundValue(name, { anyOf, enum: choices, type, format, minimum }) {
  if (anyOf) return soundValue(name, anyOf[0]);
  if (choices) return choices[0];
  if (type === 'boolean') return true;
  if (type === 'integer' || type === 'number') return Math.max(1, minimum ?? 1);
  return SOUND_TEXT[name] ?? SOUND_TEXT[format] ?? 'some ordinary text';
}

function requestsFor(path, { parameters = [], requestBody }) {
  const bodyFields = Object.entries(requestBody?.content['application/json'].schema.properties ?? {});
  const fields = [...parameters, ...bodyFields.map(([name, schema]) => ({ name, schema, in: 'body' }))];
  const oddBody = fc.oneof(fc.json(), oddText, fc.constant(`${'['.repeat(30_000)}${']'.repeat(30_000)}`));
  return fc.tuple(fc.nat(fields.length), oddValue, oddBody).map(([oddOne, value, body]) => {
    const valuesIn = (part) =>
      Object.fromEntries(
        fields.flatMap(({ name, schema, in: where }, i) =>
          where === part ? [[name, i === oddOne ? value : soundValue(name, schema)]] : [],
        ),
      );
    const escaped = (part) => encodeURIComponent(typeof part === 'string' ? part.toWellFormed() : JSON.stringify(part));
    const query = Object.entries(valuesIn('query')).flatMap(([name, given]) =>
      [given ?? []].flat().map((one) => `${name}=${escaped(one)}`),
    );
    return {
      url: `${path.replace(/\{(\w+)\}/g, (_, name) => escaped(valuesIn('path')[name]))}?${query.join('&')}`,
      body: requestBody && (oddOne === fields.length ? body : JSON.stringify(valuesIn('body'))),
    };
  });
}

it('answers or plainly refuses malformed input to every documented endpoint', async () => {
  const server = await startTestServer({ pack, demo: true });
  const { paths } = (await server.get('/openapi.json')).body;
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/route', '/places', '/points', '/auth/login', '/permits']),
  );

  let accounts = 0;
  let token;
  for (const [path, methods] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(methods)) {
      // The endpoint before may have signed out or deleted the account.
      if ((await server.get('/account', { token })).status !== 200) {
        const body = { email: `driver${accounts++}@example.com`, password: 'a long password' };
        token = (await server.call('POST', '/auth/register', { body })).body.token;
      }
      const property = fc.asyncProperty(requestsFor(path, operation), async ({ url, body }) => {
        const headers = body === undefined ? {} : { 'content-type': 'application/json' };
        const answer = await server.call(method, url, { body, token, headers });
        expect(answer.status, server.logs.slice(-2).join('')).toBeLessThan(500);
        if (answer.status >= 400) expect(errorReplySchema.parse(answer.body).message.length).toBeLessThan(1000);
      });
      const inputs = (operation.parameters?.length ?? 0) + (operation.requestBody ? 3 : 0);
      await fc.assert(property, { numRuns: 1 + 12 * inputs });
    }
  }
});
