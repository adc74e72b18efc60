import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { readConfig } from '../../config';
import { startTestServer } from '../../testing/testServer';

it('gives every kind of refusal as a code and a message', async () => {
  const server = await startTestServer();
  server.app.get('/broken', () => Promise.reject(new Error('secret detail')));
  const post = (body, type = 'application/json') =>
    server.call('POST', '/auth/login', { body, headers: { 'content-type': type } });
  const answers = [
    await server.get('/nowhere'),
    await server.get('/%E0%A4%A'),
    await post('{"email":'),
    await post('<a/>', 'text/xml'),
    await post(JSON.stringify({ email: 'a'.repeat(200_000) })),
    await server.get('/broken'),
    await fetch(`${await server.listen()}/places?q=${'a'.repeat(20_000)}`).then(async (reply) => ({
      status: reply.status,
      body: await reply.json(),
    })),
  ];
  expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
    '404 not_found',
    '400 invalid_request',
    '400 invalid_request',
    '415 unsupported_media_type',
    '413 payload_too_large',
    '500 internal_error',
    '431 request_header_fields_too_large',
  ]);
  for (const { body } of answers)
    expect(body).toEqual({ code: body.code, message: expect.not.stringContaining('secret') });
});

it('logs the route and the status, and no token, position, query or stored value', async () => {
  const server = await startTestServer();
  server.app.get('/broken/:x', () => Promise.reject(Object.assign(new Error('failed'), { detail: '京A12345' })));
  await server.get('/route?from=39.9512,116.3534&to=39.95,116.352', { token: 'my-token' });
  await server.get('/nowhere/39.9512?q=home');
  await server.get('/broken/39.9512?q=home');
  expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ req: { method: 'GET', url: '/broken/:x' }, status: 500 }),
  );
  expect(server.logs.join()).not.toMatch(/39\.95|116\.35|my-token|q=|京A/);
});

describe('rate limits', () => {
  async function statuses(env, ...requests) {
    const server = await startTestServer({ env: { BJNAV_REQUESTS_PER_MINUTE: '2', ...env } });
    const answers = [];
    for (const [from, forwardedFor] of requests) {
      answers.push(await server.get('/map', { from, headers: forwardedFor && { 'x-forwarded-for': forwardedFor } }));
    }
    return answers.map(({ status, body }) => body.code ?? status);
  }

  it('counts each driver behind a configured proxy, whatever they put in the header', async () => {
    const viaProxy = ['192.0.2.1', '192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'].map((chain) => [
      '127.0.0.1',
      chain,
    ]);
    expect(await statuses({ BJNAV_TRUST_PROXY: '127.0.0.1' }, ...viaProxy)).toEqual([200, 200, 200, 'rate_limited']);
  });

  it('believes the header from nobody else', async () => {
    const claims = ['127.0.0.1', '192.0.2.2', '192.0.2.3'].map((claimed) => ['192.0.2.1', claimed]);
    expect(await statuses({ BJNAV_TRUST_PROXY: '127.0.0.1' }, ...claims)).toEqual([200, 200, 'rate_limited']);
  });

  it("spares this machine's own tools, and not what an unconfigured proxy on it passes on", async () => {
    const [own, passedOn] = [['127.0.0.1'], ['127.0.0.1', '192.0.2.1']];
    expect(await statuses({}, own, own, own, passedOn, passedOn, passedOn)).toEqual([
      200,
      200,
      200,
      200,
      200,
      'rate_limited',
    ]);
  });

  it('refuses a setting that would trust everyone', () => {
    expect(() => readConfig({ data: '.' }, { BJNAV_TRUST_PROXY: 'true' })).toThrow(
      'BJNAV_TRUST_PROXY: List the addresses',
    );
  });
});

it('lets the page send crash reports to the configured address, and to no other', async () => {
  const server = await startTestServer({ env: { BJNAV_SENTRY_DSN: 'https://key@sentry.example.com/1' } });
  const { headers } = await server.get('/health');
  expect(headers['content-security-policy']).toContain("connect-src 'self' data: blob: https://sentry.example.com");
});

it('serves the web app with security headers, caching only what is named by its content', async () => {
  const server = await startTestServer();
  const bundle = `index-${'0a'.repeat(16)}.js`;
  for (const name of ['index.html', bundle, '.hidden']) writeFileSync(join(server.context.config.webDir, name), name);

  const page = await server.get('/');
  expect(page).toMatchObject({
    body: 'index.html',
    headers: { 'cache-control': 'no-cache', 'x-content-type-options': 'nosniff' },
  });
  expect(page.headers['content-security-policy']).toContain("script-src 'self';");
  expect(page.headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect((await server.get(`/${bundle}`)).headers['cache-control']).toContain('immutable');
  expect((await server.get('/rotation')).headers['cache-control']).toBe('no-store');
  expect(await server.get('/some/screen', { headers: { accept: 'text/html' } })).toMatchObject({
    status: 200,
    body: 'index.html',
  });
  for (const url of ['/.hidden', '/missing.js']) expect((await server.get(url)).status).toBe(404);
});

it('sends a compressed script only to a browser that takes it', async () => {
  const server = await startTestServer();
  const bundle = `index-${'0a'.repeat(16)}.js`;
  for (const name of [bundle, `${bundle}.br`]) writeFileSync(join(server.context.config.webDir, name), name);

  expect(await server.get(`/${bundle}`, { headers: { 'accept-encoding': 'gzip, br' } })).toMatchObject({
    body: `${bundle}.br`,
    headers: { 'content-encoding': 'br', 'cache-control': expect.stringContaining('immutable') },
  });
  expect((await server.get(`/${bundle}`)).body).toBe(bundle);
});
