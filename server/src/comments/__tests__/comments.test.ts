import { HOUR_MS } from '@bjnav/core/time';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { type Client, refusal, startWithUser } from '../../accounts/__tests__/support';
import { listFeedback } from '../../feedback/command';
import type { TestServer } from '../../testing/testServer';
import { listComments, removeComment } from '../command';

let server: TestServer;
let me: Client;
let pointId: string;

beforeEach(async () => {
  ({ server, me } = await startWithUser());
  pointId = await me.somePointId();
});
afterEach(() => void vi.restoreAllMocks());

function post(text: string) {
  server.clock.advance(1);
  return me.call('POST', '/comments', { pointId, text });
}

async function printedBy(command: () => Promise<void>): Promise<string> {
  const log = vi.spyOn(console, 'log').mockReturnValue();
  await command();
  return log.mock.lastCall![0];
}

it('pages newest first, with no repeats while others are posting', async () => {
  for (let n = 1; n <= 22; n++) await post(`${n}`);
  const first = await me.comments(pointId);
  await post('meanwhile');
  expect(first.comments[0].text).toBe('22');
  expect((await me.comments(pointId, first.next)).comments).toMatchObject([{ text: '2' }, { text: '1' }]);
});

it('takes a retried comment once', async () => {
  const { body } = await post('注意限速');
  expect((await post('注意限速')).body).toEqual(body);
});

it('takes 60 comments an hour from an account', async () => {
  for (let n = 1; n <= 60; n++) expect((await post(`${n}`)).status).toBe(200);
  expect(await post('61')).toMatchObject(refusal(429, 'too_many_attempts'));
  server.clock.advance(HOUR_MS);
  expect((await post('61')).status).toBe(200);
});

it('lets the operator list and remove a comment', async () => {
  const { db } = server.context;
  const { comment } = (await post('广告')).body;
  expect(JSON.parse(await printedBy(() => listComments(db, { point: pointId, json: true })))).toEqual([comment]);
  expect(await printedBy(() => listComments(db, { point: 'another' }))).toBe('No comments.');

  expect(await printedBy(() => removeComment(db, comment.id))).toContain('Removed');
  expect((await me.comments(pointId)).comments).toEqual([]);
  await expect(removeComment(db, comment.id)).rejects.toThrow('There is no comment');
});

it('prints feedback for the operator, with nothing in it that could steer a terminal', async () => {
  await me.ok('POST', '/feedback', { category: 'data', pointId, text: '\u001b[2J摄像头已拆除\u0000\r\n请更新数据' });
  expect(await printedBy(() => listFeedback(server.context.db))).toBe(
    `2027-01-06T10:00:00+08:00  data  owner@example.com  ${pointId}\n    [2J摄像头已拆除\n    请更新数据`,
  );
});

it('stores feedback once when it is sent again after a lost answer', async () => {
  const sent = { category: 'data', text: '这个摄像头已经拆除了。' };
  const first = await me.ok('POST', '/feedback', sent);
  expect(await me.ok('POST', '/feedback', sent)).toEqual(first);
  expect((await me.ok('POST', '/feedback', { ...sent, pointId })).feedback.id).not.toBe(first.feedback.id);
});
