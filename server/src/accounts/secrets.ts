import { createHash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** What the database keeps of a token. Tokens are random, so a fast hash is enough. */
export const digest = (secret: string): string => createHash('sha256').update(secret).digest('hex');
