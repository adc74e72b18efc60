import type { SessionReply } from '@bjnav/core/api';

/** The state that the servers of one trial share. */
export interface Site {
  dataDir: string;
  env: NodeJS.ProcessEnv;
}

export const PASSWORD = 'a password for the soak';

export const send = (url: string, body?: object, token?: string): Promise<Response> =>
  fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: JSON.stringify(body),
  });

/** The reply to a call that must succeed. */
export async function ask<Reply>(url: string, body?: object, token?: string): Promise<Reply> {
  const response = await send(url, body, token);
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return (await response.json()) as Reply;
}

export const register = (serverUrl: string, email: string): Promise<SessionReply> =>
  ask(`${serverUrl}/auth/register`, { email, password: PASSWORD });
