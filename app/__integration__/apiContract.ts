import { randomUUID } from 'node:crypto';
import * as api from '@bjnav/core/api';
import { readRulebook } from '@bjnav/core/rules';
import { addDays } from '@bjnav/core/time';
import { type Backend, BEIJING_CAR, Client, HEBEI_CAR, PASSWORD, refusal } from './client';

type Runner = Pick<typeof globalThis, 'beforeEach' | 'it'> & { expect: jest.Expect };

const FAMILY = '👨‍👩‍👧‍👦';

/** What the app relies on. Jest runs it against the in-memory fake, and Vitest against the real server under `--demo`. */
export function testApiContract({ beforeEach, it, expect }: Runner, start: () => Promise<Backend>, trip: string) {
  let guest: Client;
  let me: Client;
  beforeEach(async () => {
    guest = new Client(await start());
    me = await Client.register(guest.backend);
  });
  const logIn = (password = PASSWORD, email = 'owner@example.com') =>
    guest.call('POST', '/auth/login', { email, password });

  it('serves reference data, places and routes whatever the token', async () => {
    const stale = new Client(guest.backend, 'stale');
    const { points, cursor } = api.pointsReplySchema.parse(await stale.ok('GET', '/points'));
    expect(points).not.toEqual([]);
    expect(await stale.ok('GET', `/points?since=${encodeURIComponent(cursor)}`)).toMatchObject({
      points: [],
      deletedIds: [],
    });
    expect(readRulebook(await stale.ok('GET', '/rotation')).unreadableRules).toBe(0);
    expect(api.mapReplySchema.parse(await stale.ok('GET', '/map')).tilePath).toContain('{z}');
    expect(api.placesReplySchema.safeParse(await stale.ok('GET', '/places?q=wang')).error).toBeUndefined();
    expect(api.routeReplySchema.parse(await stale.ok('GET', `/route?${trip}`)).routes[0].distanceM).toBeGreaterThan(0);
  });

  it('registers an address once, however it is typed', async () => {
    const email = ' Ｏwner＠Example。com ';
    expect(await guest.call('POST', '/auth/register', { email, password: PASSWORD })).toMatchObject(
      refusal(409, 'email_taken'),
    );
    const { user } = api.sessionReplySchema.parse((await logIn(PASSWORD, email)).body);
    expect(user).toMatchObject({ email: 'owner@example.com', officialLinked: false, deletionRequestedAt: null });
    expect(user.nickname).not.toContain('owner');
  });

  it('refuses a bad address or a short password, and answers alike for a wrong password and an unknown address', async () => {
    for (const body of [
      { email: 'nobody', password: PASSWORD },
      { email: 'new@example.com', password: '1234567' },
    ]) {
      expect(await guest.call('POST', '/auth/register', body)).toMatchObject(refusal(400, 'invalid_request'));
    }
    const wrong = await logIn('wrong');
    expect(wrong).toMatchObject(refusal(401, 'wrong_credentials'));
    expect((await logIn(PASSWORD, 'unknown@example.com')).body).toEqual(wrong.body);
  });

  it('signs out one session and leaves the others', async () => {
    const otherDevice = new Client(guest.backend, (await logIn()).body.token);
    await me.ok('POST', '/auth/logout', {});
    expect(await me.call('GET', '/account')).toMatchObject(refusal(401, 'sign_in_required'));
    expect((await otherDevice.call('GET', '/account')).status).toBe(200);
  });

  it('answers a reset alike for a known and an unknown address, and refuses a made-up code', async () => {
    const known = api.resetReplySchema.parse(await guest.ok('POST', '/auth/reset', { email: 'owner@example.com' }));
    expect(await guest.ok('POST', '/auth/reset', { email: 'unknown@example.com' })).toEqual(known);
    const guess = { code: 'AAAA-AAAA-AAAA', password: 'a new password' };
    expect(await guest.call('POST', '/auth/reset/confirm', guess)).toMatchObject(refusal(400, 'bad_reset_code'));
  });

  it('holds each plate once, under the id of its first upload', async () => {
    const first = await me.upload();
    expect(await me.upload({ ...HEBEI_CAR, plate: '冀a·12345', truck: true })).toMatchObject({
      id: first.id,
      truck: true,
    });
    const second = await me.upload(BEIJING_CAR);
    expect((await me.ok('PUT', `/vehicles/${second.id}`, HEBEI_CAR)).vehicle).toEqual(first);
    expect(api.vehiclesReplySchema.parse(await me.ok('GET', '/vehicles')).vehicles).toEqual([first]);

    const asLocal = { ...HEBEI_CAR, nonlocal: false };
    expect(await me.call('PUT', `/vehicles/${first.id}`, asLocal)).toMatchObject(refusal(400, 'invalid_request'));
    await me.ok('DELETE', `/vehicles/${first.id}`);
    expect(await me.call('DELETE', `/vehicles/${first.id}`)).toMatchObject(refusal(404, 'no_such_vehicle'));
  });

  it('keeps one vehicle when two devices upload a plate together', async () => {
    const uploads = await Promise.all([1, 2, 3, 4].map(() => me.upload()));
    expect((await me.ok('GET', '/vehicles')).vehicles).toEqual([uploads[0]]);
    expect(uploads).toEqual(Array(4).fill(uploads[0]));
  });

  it('refuses a vehicle past the limit, and still saves edits', async () => {
    const { id } = await me.upload();
    for (let n = 1; n < api.MAX_VEHICLES; n++) await me.upload({ ...HEBEI_CAR, plate: `冀B${10_000 + n}` });
    const another = { ...HEBEI_CAR, plate: '冀C12345' };
    expect(await me.call('PUT', `/vehicles/${randomUUID()}`, another)).toMatchObject(refusal(409, 'too_many_vehicles'));
    expect((await me.ok('PUT', `/vehicles/${id}`, another)).vehicle.plate).toBe('冀C12345');
  });

  it('allows permit actions only while the official account is linked', async () => {
    expect(await me.ok('GET', '/official/link')).toEqual({ state: 'unlinked', simulated: true });
    const input = await me.prepare();
    const { application } = await me.ok('POST', '/permits', input);
    expect((await me.ok('GET', '/account')).user.officialLinked).toBe(true);
    const actions = () =>
      Promise.all([
        me.call('GET', '/permits/offer'),
        me.call('POST', '/permits', input),
        me.call('POST', `/permits/${application.id}/sync`, {}),
      ]);

    await me.ok('POST', '/demo/authority/expire-link', {});
    expect((await me.ok('GET', '/official/link')).state).toBe('expired');
    expect(await actions()).toMatchObject(Array(3).fill(refusal(403, 'link_expired')));
    expect((await me.link()).state).toBe('linked');
    expect(await actions()).toMatchObject(Array(3).fill({ status: 200 }));
    expect((await me.ok('DELETE', '/official/link')).state).toBe('unlinked');
    expect(await actions()).toMatchObject(Array(3).fill(refusal(403, 'not_linked')));
  });

  it('takes a consent once', async () => {
    const proof = await me.consent();
    await me.ok('POST', '/official/link/confirm', proof);
    expect(await me.call('POST', '/official/link/confirm', proof)).toMatchObject(refusal(400, 'bad_handoff'));
  });

  it('accepts only what the authority offers, for a vehicle that needs it', async () => {
    const input = await me.prepare();
    const send = (changes: object) => me.call('POST', '/permits', { ...input, ...changes });
    expect(await send({ days: 30 })).toMatchObject(refusal(409, 'not_on_offer'));
    expect(await send({ requestedStart: addDays(input.requestedStart, -1) })).toMatchObject(
      refusal(409, 'not_on_offer'),
    );
    expect(await send({ vehicleId: (await me.upload(BEIJING_CAR)).id })).toMatchObject(
      refusal(409, 'permit_not_needed'),
    );
    expect(await me.applications()).toEqual([]);
  });

  it('makes one application of a double tap or a retry, and a new one after a rejection', async () => {
    const input = await me.prepare();
    const requestId = randomUUID();
    const send = async (body: object) => (await me.ok('POST', '/permits', body)).application.id;
    const [id, ...repeats] = await Promise.all([1, 2, 3].map(() => send({ ...input, requestId })));
    expect([...repeats, await send(input)]).toEqual([id, id, id]);

    await me.decide(id, 'reject');
    expect(await send({ ...input, requestId })).toBe(id);
    expect(await send(input)).not.toBe(id);
    expect(await me.applications()).toHaveLength(2);
  });

  it('takes an application through approval, announcement, reminder and deletion', async () => {
    const { id, requestedStart, ...sent } = api.permitApplicationSchema.parse(await me.apply());
    expect(sent).toMatchObject({ status: 'reviewing', simulated: true, validTo: null, unannounced: false });

    await me.decide(id, 'approve');
    const [approved] = api.applicationsReplySchema.parse(await me.ok('GET', '/permits')).applications;
    expect(approved).toMatchObject({
      validFrom: requestedStart,
      validTo: addDays(requestedStart, 6),
      unannounced: true,
    });
    expect(approved.history.map(({ status }) => status)).toEqual(['submitted', 'reviewing', 'approved']);

    const announce = async (status: string) =>
      (await me.ok('POST', `/permits/${id}/announced`, { status })).application;
    expect((await announce('rejected')).unannounced).toBe(true);
    expect((await announce('approved')).unannounced).toBe(false);
    expect((await me.ok('POST', `/permits/${id}/sync`, {})).application.unannounced).toBe(false);

    const { application } = await me.ok('PUT', `/permits/${id}/reminder`, { enabled: true, leadDays: 2 });
    expect(application.reminder.scheduledAt).toBe(`${addDays(requestedStart, 4)}T09:00:00+08:00`);
    await me.decide(id, 'approve', addDays(requestedStart, 8));
    expect((await me.applications())[0].reminder.scheduledAt).toBe(`${addDays(requestedStart, 6)}T09:00:00+08:00`);

    await me.ok('DELETE', `/permits/${id}`);
    expect(await me.call('POST', `/permits/${id}/sync`, {})).toMatchObject(refusal(404, 'no_such_application'));
  });

  it('pages comments under the current nickname, with no email address', async () => {
    const pointId = await me.somePointId();
    for (let n = 0; n < 25; n++) await me.ok('POST', '/comments', { pointId, text: `<b>${n}</b>'` });
    expect((await me.ok('PATCH', '/account', { nickname: ' 河北\n车友 ' })).user.nickname).toBe('河北 车友');

    const first = await guest.comments(pointId);
    const second = api.commentPageSchema.parse(await guest.comments(pointId, first.next));
    expect([first.comments.length, second.comments.length, second.next]).toEqual([20, 5, null]);
    expect(new Set([...first.comments, ...second.comments].map(({ text }) => text)).size).toBe(25);
    expect(first.comments[0]).toMatchObject({ nickname: '河北 车友', text: expect.stringMatching(/^<b>\d+<\/b>'$/) });
    expect(JSON.stringify(first)).not.toContain('example.com');
    expect(await me.call('POST', '/comments', { pointId: 'none', text: '在哪' })).toMatchObject(
      refusal(404, 'no_such_point'),
    );
  });

  it('counts comments and feedback in characters as people see them', async () => {
    const pointId = await me.somePointId();
    const statuses = (url: string, counts: number[]) =>
      Promise.all(
        counts.map(
          async (count) =>
            (await me.call('POST', url, { pointId, category: 'data', text: ` ${FAMILY.repeat(count)}\n` })).status,
        ),
      );
    expect(await statuses('/comments', [0, 1, 300, 301])).toEqual([400, 200, 200, 400]);
    expect(await statuses('/feedback', [9, 10, 1000, 1001])).toEqual([400, 200, 200, 400]);

    const sent = { category: 'other', text: '这条反馈没有关联点位。' };
    expect(api.feedbackReplySchema.parse(await me.ok('POST', '/feedback', sent)).feedback).toMatchObject({
      ...sent,
      pointId: null,
    });
  });

  it('closes a deleted account everywhere, hides its comments, and lets its address start afresh', async () => {
    const otherDevice = new Client(guest.backend, (await logIn()).body.token);
    const pointId = await me.somePointId();
    await me.ok('POST', '/comments', { pointId, text: '再见' });
    await me.apply();

    expect((await me.ok('POST', '/account/deletion', {})).user.deletionRequestedAt).toEqual(expect.any(String));
    expect(await otherDevice.call('GET', '/account')).toMatchObject(refusal(401, 'account_deleted'));
    expect(await logIn()).toMatchObject(refusal(401, 'wrong_credentials'));
    expect((await guest.comments(pointId)).comments).toEqual([]);
    expect(await (await Client.register(guest.backend)).applications()).toEqual([]);
  });
}
