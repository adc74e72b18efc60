import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { MINUTE_MS } from '@bjnav/core/time';
import { SMTPServer } from 'smtp-server';
import { expect, it, vi } from 'vitest';
import { cleanUpLater } from '../../testing/cleanUp';
import type { TestServer } from '../../testing/testServer';
import { dumpDatabase, logIn, PASSWORD, refusal, startWithUser } from './support';

const CODE = /\b\w{4}-\w{4}-\w{4}\b/;
const PATIENTLY = { timeout: 20_000 };

async function startWithSmtp({ refusing = false } = {}) {
  const inbox: { to: string; from: string; body: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(refusing ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const [head, ...rest] = (await text(stream)).split('\r\n\r\n');
      const body = head.includes('Encoding: base64') ? Buffer.from(rest[0], 'base64').toString() : rest.join('\n');
      inbox.push({ to: envelope.rcptTo[0].address, from: envelope.mailFrom.address, body });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  cleanUpLater(() => new Promise((resolve) => smtp.close(resolve)));
  const env = {
    BJNAV_SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    BJNAV_MAIL_FROM: 'bjnav@example.com',
  };
  const { server, me } = await startWithUser({ demo: false, env });

  async function mailedCode() {
    await askReset(server);
    await vi.waitUntil(() => inbox.length > 0, PATIENTLY);
    return CODE.exec(inbox.pop()!.body)![0];
  }
  return { server, me, inbox, mailedCode };
}

const askReset = (server: TestServer, body: object = { email: 'owner@example.com' }) =>
  server.call('POST', '/auth/reset', { body });

const confirm = (server: TestServer, code: string) =>
  server.call('POST', '/auth/reset/confirm', { body: { code, password: 'a new password' }, from: '203.0.113.1' });

it('sets a new password with the mailed code, ending all sessions, other codes and a lock-out', async () => {
  const { server, me, mailedCode } = await startWithSmtp();
  for (let n = 0; n < 10; n++) await logIn(server, 'forgotten');
  const [code, spare] = [await mailedCode(), await mailedCode()];
  expect(await dumpDatabase(server)).not.toContain(code.replaceAll('-', ''));

  const { body } = await confirm(server, ` ${code.toLowerCase().replaceAll('-', ' ')} `);
  expect((await server.get('/account', { token: body.token })).status).toBe(200);
  expect((await me.call('GET', '/account')).status).toBe(401);
  expect((await logIn(server, PASSWORD)).status).toBe(401);
  expect((await logIn(server, 'a new password')).status).toBe(200);
  for (const used of [code, spare]) expect(await confirm(server, used)).toMatchObject(refusal(400, 'bad_reset_code'));
});

it('refuses a code after 30 minutes, or once the account is deleted', async () => {
  const { server, me, mailedCode } = await startWithSmtp();
  const old = await mailedCode();
  server.clock.advance(30 * MINUTE_MS);
  expect((await confirm(server, old)).status).toBe(400);

  const fresh = await mailedCode();
  await me.ok('POST', '/account/deletion', {});
  expect((await confirm(server, fresh)).status).toBe(400);
});

it('mails only a known address, five times an hour, and finishes sending before it stops', async () => {
  const { server, inbox } = await startWithSmtp();
  await askReset(server, { email: 'unknown@example.com' });
  for (let n = 0; n < 7; n++)
    expect((await askReset(server, { email: 'owner@example.com', lang: 'en' })).body).toEqual({ delivery: 'mail' });
  await server.app.close();
  const mail = { to: 'owner@example.com', from: 'bjnav@example.com', body: expect.stringContaining('Enter this code') };
  expect(inbox).toEqual(Array(5).fill(mail));
});

it('tells only the log that the mail server refused, and not whose mail it was', async () => {
  const { server } = await startWithSmtp({ refusing: true });
  expect((await askReset(server)).status).toBe(200);
  await server.app.close();
  expect(server.logs.join()).toContain('A reset mail could not be sent');
  expect(server.logs.join()).not.toContain('owner@');
});

it('writes the mail to an outbox under --demo', async () => {
  const { server } = await startWithUser();
  expect((await askReset(server)).body).toEqual({ delivery: 'outbox' });
  const restarted = await server.restart();
  const outbox = join(server.context.config.dataDir, 'outbox');
  const mail = readFileSync(join(outbox, readdirSync(outbox)[0]), 'utf8');
  expect((await confirm(restarted, CODE.exec(mail)![0])).status).toBe(200);
});

it('says that reset is unavailable with neither', async () => {
  const { server } = await startWithUser({ demo: false });
  expect(await askReset(server)).toMatchObject(refusal(409, 'reset_unavailable'));
});
