import {
  type Credentials,
  type NewPassword,
  type Profile,
  type Registration,
  type ResetReply,
  resetReplySchema,
  type ResetRequest,
  type SessionReply,
  sessionReplySchema,
  type UserReply,
  userReplySchema,
} from '@bjnav/core/api';
import { callAsMember } from './memberCall';
import { callApi } from './transport';

const openSession = (url: string, data: unknown): Promise<SessionReply> =>
  callApi({ method: 'POST', url, data, schema: sessionReplySchema });

export const accountApi = {
  register: (data: Registration): Promise<SessionReply> => openSession('/auth/register', data),
  logIn: (data: Credentials): Promise<SessionReply> => openSession('/auth/login', data),
  requestReset: (data: ResetRequest): Promise<ResetReply> =>
    callApi({ method: 'POST', url: '/auth/reset', data, schema: resetReplySchema }),
  confirmReset: (data: NewPassword): Promise<SessionReply> => openSession('/auth/reset/confirm', data),
  /** Takes the token, because the device forgets it without waiting for the server. */
  logOut: (token: string): Promise<unknown> =>
    callApi({ method: 'POST', url: '/auth/logout', data: {}, headers: { Authorization: `Bearer ${token}` } }),
  read: (): Promise<UserReply> => callAsMember({ url: '/account', schema: userReplySchema }),
  update: (data: Profile): Promise<UserReply> =>
    callAsMember({ method: 'PATCH', url: '/account', data, schema: userReplySchema }),
  requestDeletion: (): Promise<UserReply> =>
    callAsMember({ method: 'POST', url: '/account/deletion', data: {}, schema: userReplySchema }),
};
