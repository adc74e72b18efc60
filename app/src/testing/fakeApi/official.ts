import { HANDOFF_RETURNS, handoffProofSchema, handoffRequestSchema, type OfficialLink } from '@bjnav/core/api';
import { type Endpoints, type FakeAccount, type MemberCall, nextId, type PublicCall, refuse } from './endpoint';

const CODE = 'granted';

function setLink(account: FakeAccount, state: OfficialLink['state']): OfficialLink {
  account.link = state;
  return { state, simulated: true };
}

export function requireLink({ link }: FakeAccount): void {
  if (link !== 'linked') refuse(403, link === 'expired' ? 'link_expired' : 'not_linked');
}

/** Where a consent page, the fake's or the stand-in's, sends a user who agrees. */
export const allowLinkIn = (page: string): string =>
  /id="allow" href="([^"]+)"/.exec(page)?.[1].replaceAll('&amp;', '&') ?? refuse(404, 'not_found');

export const consentEndpoints: Endpoints<PublicCall> = {
  'GET /demo/authority/authorize': ({ query }) =>
    `<a id="allow" href="${query.get('redirect_uri')}?state=${query.get('state')}&amp;code=${CODE}">Allow</a>`,
};

export const linkEndpoints: Endpoints<MemberCall> = {
  'GET /official/link': ({ account }) => setLink(account, account.link),
  'POST /official/link'({ account, body }) {
    const { client } = handoffRequestSchema.parse(body ?? {});
    account.handoffState = nextId();
    const query = new URLSearchParams({ state: account.handoffState, redirect_uri: HANDOFF_RETURNS[client] });
    return { authorizeUrl: `/demo/authority/authorize?${query}` };
  },
  'POST /official/link/confirm'({ account, body }) {
    const { state, code } = handoffProofSchema.parse(body);
    if (state !== account.handoffState || code !== CODE) refuse(400, 'bad_handoff');
    account.handoffState = undefined;
    return setLink(account, 'linked');
  },
  'DELETE /official/link': ({ account }) => setLink(account, 'unlinked'),
  'POST /demo/authority/expire-link': ({ account }) => void setLink(account, 'expired'),
};
