import { z } from 'zod';
import { languageSchema } from '../rules';

/** The only addresses that the authorization handoff returns to. */
export const HANDOFF_RETURNS = { app: 'bjnav://official-link', web: '/official/return' } as const;

/** `GET /official/link`. `unavailable` means that the server has no permit authority. */
export const officialLinkSchema = z.object({
  state: z.enum(['unavailable', 'unlinked', 'linked', 'expired']),
  simulated: z.boolean(),
});
export type OfficialLink = z.infer<typeof officialLinkSchema>;

/** `POST /official/link` */
export const handoffRequestSchema = z.object({
  client: z.enum(['app', 'web']).default('app'),
  lang: languageSchema.default('zh'),
});
export type HandoffRequest = z.infer<typeof handoffRequestSchema>;

/** `authorizeUrl` is absolute, or a path on this server. */
export const handoffReplySchema = z.object({ authorizeUrl: z.string() });

/** `POST /official/link/confirm`: the query that the handoff returned with. */
export const handoffProofSchema = z.object({ state: z.string().min(1).max(200), code: z.string().min(1).max(2000) });
export type HandoffProof = z.infer<typeof handoffProofSchema>;
