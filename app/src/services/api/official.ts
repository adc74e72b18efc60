import {
  type HandoffProof,
  handoffReplySchema,
  type HandoffRequest,
  type OfficialLink,
  officialLinkSchema,
  type StandInDecision,
} from '@bjnav/core/api';
import { callAsMember } from './memberCall';
import { apiAddress } from './transport';

const url = '/official/link';
const schema = officialLinkSchema;

export const officialApi = {
  read: (): Promise<OfficialLink> => callAsMember({ url, schema }),
  /** Gives the full address of the consent page. */
  async startHandoff(data: HandoffRequest): Promise<string> {
    const { authorizeUrl } = await callAsMember({ method: 'POST', url, data, schema: handoffReplySchema });
    return authorizeUrl.startsWith('/') ? apiAddress(authorizeUrl) : authorizeUrl;
  },
  finishHandoff: (data: HandoffProof): Promise<OfficialLink> =>
    callAsMember({ method: 'POST', url: `${url}/confirm`, data, schema }),
  unlink: (): Promise<OfficialLink> => callAsMember({ method: 'DELETE', url, schema }),
};

/** Only a demo server has these. */
export const standInApi = {
  decide: (applicationId: string, data: StandInDecision): Promise<unknown> =>
    callAsMember({ method: 'POST', url: `/demo/authority/permits/${applicationId}`, data }),
  expireLink: (): Promise<unknown> => callAsMember({ method: 'POST', url: '/demo/authority/expire-link', data: {} }),
};
