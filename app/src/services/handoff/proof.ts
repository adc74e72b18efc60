import { type HandoffProof, handoffProofSchema, type HandoffRequest } from '@bjnav/core/api';

/** Shows the authority's consent page. Gives null when the user declines or closes it. */
export type RunHandoff = (start: (client: HandoffRequest['client']) => Promise<string>) => Promise<HandoffProof | null>;

export function proofIn(returnedTo: string): HandoffProof | null {
  const { searchParams } = new URL(returnedTo);
  return (
    handoffProofSchema.safeParse({ state: searchParams.get('state'), code: searchParams.get('code') }).data ?? null
  );
}
