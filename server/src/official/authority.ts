import type { HandoffProof, PermitOffer, PermitStatus } from '@bjnav/core/api';
import type { Language, PermitType } from '@bjnav/core/rules';

export interface Grant {
  accessToken: string;
  expiresAt: number;
}

export interface Filing {
  /** Our id for the application. Filing the same id again must give the first record, not make a second. */
  id: string;
  plate: string;
  permitType: PermitType;
  requestedStart: string;
  days: number;
}

export interface OfficialRecord {
  officialRef: string;
  status: PermitStatus;
  note: string | null;
  validFrom: string | null;
  validTo: string | null;
}

/** What an authority throws when it no longer accepts an access token. Any other error means "try later". */
export class GrantRefused extends Error {}

/** All that the server knows of whoever issues permits. Linking is OAuth's authorization code flow. */
export interface PermitAuthority {
  /** True when what it issues is no real permit. */
  readonly simulated: boolean;
  authorizeUrl(handoff: { state: string; returnUrl: string; lang: Language }): string;
  /** Null for a code that the authority did not issue. */
  exchange(proof: HandoffProof, returnUrl: string): Promise<Grant | null>;
  offer(accessToken: string): Promise<PermitOffer>;
  file(accessToken: string, filing: Filing): Promise<OfficialRecord>;
  lookUp(accessToken: string, officialRef: string): Promise<OfficialRecord>;
}
