import type { FeedbackInput, OfficialLink, PermitApplication, PointComment, User, Vehicle } from '@bjnav/core/api';

export interface FakeAccount {
  user: User;
  password: string;
  tokens: Set<string>;
  resetCode?: string;
  handoffState?: string;
  link: OfficialLink['state'];
  vehicles: Vehicle[];
  applications: (PermitApplication & { requestId?: string })[];
}

export interface FakeData {
  accounts: FakeAccount[];
  comments: Omit<PointComment, 'nickname'>[];
  feedback: FeedbackInput[];
}

export interface PublicCall {
  data: FakeData;
  body: unknown;
  query: URLSearchParams;
  /** What stands for `:id` in the path. */
  id: string;
}

export interface MemberCall extends PublicCall {
  account: FakeAccount;
  token: string;
}

/** By method and path, as in `PUT /vehicles/:id`. */
export type Endpoints<Call> = Record<string, (call: Call) => unknown>;

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

export function refuse(status: number, code: string): never {
  throw new Refusal(status, code);
}

let idsGiven = 0;

export const nextId = (): string => `00000000-0000-4000-8000-${String(++idsGiven).padStart(12, '0')}`;

export const nowIso = (): string => new Date(Date.now()).toISOString();
