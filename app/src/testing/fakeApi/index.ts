import { ZodError } from 'zod';
import { accountEndpoints, authEndpoints } from './accounts';
import { type FakeData, Refusal, refuse } from './endpoint';
import { consentEndpoints, linkEndpoints } from './official';
import { permitEndpoints } from './permits';
import { fixedEndpoints } from './records';
import { readingEndpoints, writingEndpoints } from './writing';

export { allowLinkIn } from './official';
export { decide } from './permits';
export { FIXED_POINT } from './records';

const PUBLIC = { ...fixedEndpoints, ...authEndpoints, ...consentEndpoints, ...readingEndpoints };
const MEMBER = { ...accountEndpoints, ...linkEndpoints, ...permitEndpoints, ...writingEndpoints };
const UUID = /[\da-f-]{36}/;

interface CallOptions {
  body?: unknown;
  token?: string;
}

export interface FakeApi {
  data: FakeData;
  call(
    method: string,
    url: string,
    options?: CallOptions,
  ): Promise<{ status: number; body: ReturnType<typeof JSON.parse> }>;
}

function answer(data: FakeData, method: string, url: string, { body, token = '' }: CallOptions): unknown {
  const [path, search] = url.split('?');
  const name = `${method} ${path.replace(UUID, ':id')}`;
  const call = { data, body, query: new URLSearchParams(search), id: UUID.exec(path)?.[0] ?? '' };
  if (name in PUBLIC) return PUBLIC[name](call);
  if (!(name in MEMBER)) refuse(404, 'not_found');

  const account = data.accounts.find(({ tokens }) => tokens.has(token)) ?? refuse(401, 'sign_in_required');
  if (account.user.deletionRequestedAt) refuse(401, 'account_deleted');
  return MEMBER[name]({ ...call, account, token });
}

/** An in-memory demo server. `app/__integration__/apiContract.ts` holds it and the real one to the same tests. */
export function createFakeApi(): FakeApi {
  const data: FakeData = { accounts: [], comments: [], feedback: [] };
  return {
    data,
    async call(method, url, options = {}) {
      try {
        return { status: 200, body: JSON.parse(JSON.stringify(answer(data, method, url, options) ?? {})) };
      } catch (error) {
        const refusal = error instanceof ZodError ? new Refusal(400, 'invalid_request') : error;
        if (!(refusal instanceof Refusal)) throw error;
        return { status: refusal.status, body: { code: refusal.code, message: refusal.message } };
      }
    },
  };
}
