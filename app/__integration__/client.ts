import { randomUUID } from 'node:crypto';
import { allowLinkIn, type FakeApi } from '../src/testing/fakeApi';

/** The in-memory fake, or the real server. */
export type Backend = Pick<FakeApi, 'call'>;

export const PASSWORD = 'correct horse';
export const HEBEI_CAR = {
  plate: '冀A12345',
  plateType: 'smallBlue',
  energy: 'fuel',
  nonlocal: true,
  truck: false,
} as const;
export const BEIJING_CAR = { ...HEBEI_CAR, plate: '京A54321', nonlocal: false } as const;

export const refusal = (status: number, code: string) => ({ status, body: { code } });

/** One user's calls, and the steps that tests share. Point `backend` at another server to carry the session over. */
export class Client {
  constructor(
    public backend: Backend,
    readonly token?: string,
  ) {}

  static async register(backend: Backend, email = 'owner@example.com') {
    const { body } = await backend.call('POST', '/auth/register', { body: { email, password: PASSWORD } });
    return new Client(backend, body.token);
  }

  call(method: string, url: string, body?: unknown) {
    return this.backend.call(method, url, { body, token: this.token });
  }

  /** The body of a call that must succeed. */
  async ok(method: string, url: string, body?: unknown) {
    const answer = await this.call(method, url, body);
    if (answer.status !== 200) throw new Error(`${method} ${url} gave ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** Starts a handoff and agrees on the consent page. */
  async consent() {
    const { authorizeUrl } = await this.ok('POST', '/official/link', {});
    const page = await this.backend.call('GET', authorizeUrl);
    return Object.fromEntries(new URL(allowLinkIn(page.body)).searchParams);
  }

  async link() {
    return this.ok('POST', '/official/link/confirm', await this.consent());
  }

  async upload(fields: object = HEBEI_CAR) {
    return (await this.ok('PUT', `/vehicles/${randomUUID()}`, fields)).vehicle;
  }

  /** Links, uploads a car, and gives an application that is ready to send. */
  async prepare() {
    await this.link();
    const { id: vehicleId } = await this.upload();
    const { startDates, days } = await this.ok('GET', '/permits/offer');
    return { vehicleId, permitType: 'withinSixRing', requestedStart: startDates[0], days: days[0] };
  }

  async apply(changes: object = {}) {
    return (await this.ok('POST', '/permits', { ...(await this.prepare()), ...changes })).application;
  }

  async applications() {
    return (await this.ok('GET', '/permits')).applications;
  }

  decide(id: string, decision: string, validTo?: string) {
    return this.ok('POST', `/demo/authority/permits/${id}`, { decision, validTo });
  }

  async somePointId(): Promise<string> {
    return (await this.ok('GET', '/points')).points[0].id;
  }

  comments(pointId: string, before?: string) {
    return this.ok('GET', `/comments?${new URLSearchParams({ pointId, ...(before && { before }) })}`);
  }
}
