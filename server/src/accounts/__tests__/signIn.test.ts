import { DAY_MS, MINUTE_MS } from '@bjnav/core/time';
import { expect, it } from 'vitest';
import { Client, dumpDatabase, logIn, PASSWORD, refusal, startWithUser } from './support';

const times = <T>(count: number, make: (n: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, n) => make(n)));

it('stores an Argon2id hash, and neither the password nor the token', async () => {
  const { server, me } = await startWithUser();
  const stored = await dumpDatabase(server);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(me.token);
});

it('ends a session after 90 days without use', async () => {
  const { server, me } = await startWithUser();
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    server.clock.advance(days * DAY_MS);
    expect((await me.call('GET', '/account')).status).toBe(status);
  }
});

it('shares sessions between two servers', async () => {
  const { server, me } = await startWithUser();
  await new Client(await server.sibling(), me.token).ok('POST', '/auth/logout');
  expect((await me.call('GET', '/account')).status).toBe(401);
});

it('makes one account of two registrations at once', async () => {
  const { server } = await startWithUser();
  const servers = [server, await server.sibling()];
  const body = { email: 'twice@example.com', password: PASSWORD };
  const answers = await times(2, (n) => servers[n].call('POST', '/auth/register', { body }));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('answers ten guesses, even sent at once to two servers, and shuts out nobody else', async () => {
  const { server } = await startWithUser();
  const servers = [server, await server.sibling()];
  await Client.register(server, 'neighbour@example.com');

  const guesses = await times(16, (n) => logIn(servers[n % 2], `guess ${n}`));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(await logIn(server, PASSWORD)).toMatchObject(refusal(429, 'too_many_attempts'));

  const neighbours = await times(12, () => logIn(server, PASSWORD, { email: 'neighbour@example.com' }));
  expect(neighbours).toMatchObject(Array(12).fill({ status: 200 }));
  expect((await logIn(server, PASSWORD, { from: '198.51.100.7' })).status).toBe(200);
  server.clock.advance(15 * MINUTE_MS);
  expect((await logIn(server, 'one more')).status).toBe(401);
  expect((await logIn(server, PASSWORD)).status).toBe(200);
});

it('stops guesses that are spread over many addresses', async () => {
  const { server } = await startWithUser();
  await times(50, (n) => logIn(server, 'guess', { from: `198.51.100.${n}` }));
  expect((await logIn(server, 'guess', { from: '198.51.100.200' })).status).toBe(429);
});
