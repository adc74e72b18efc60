import type { Credentials } from '@bjnav/core/api';
import { MINUTE_MS } from '@bjnav/core/time';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { passwordMatches } from './passwords';
import { type Quota, refill, refuseIfSpent, spendOrRefuse } from './quotas';

const windowMs = 15 * MINUTE_MS;

// Only wrong passwords count. A mobile carrier puts thousands of people behind one address, so the tight limit is
// on an account at an address: a guesser shuts out neither their neighbours nor the owner, who is somewhere else.
const guessesAtAccountFrom = (email: string, address: string): Quota => ({
  key: `guess ${email} ${address}`,
  limit: 10,
  windowMs,
});
const guessesAtAccount = (email: string): Quota => ({ key: `guess ${email}`, limit: 50, windowMs });
const guessesFrom = (address: string): Quota => ({ key: `guess ${address}`, limit: 1000, windowMs });

/** Gives the uid that the credentials prove. */
export async function checkCredentials(
  context: ServerContext,
  { email, password }: Credentials,
  address: string,
): Promise<string> {
  const quotas = [guessesAtAccountFrom(email, address), guessesAtAccount(email), guessesFrom(address)];
  await refuseIfSpent(context, quotas);

  const user = await context.db
    .selectFrom('users')
    .select(['uid', 'passwordHash'])
    .where('email', '=', email)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) {
    for (const quota of quotas) await spendOrRefuse(context, quota);
    throw new HttpError(401, 'wrong_credentials', 'The email address or password is wrong.');
  }

  // Guesses sent all at once pass the first check together.
  await refuseIfSpent(context, quotas);
  return user.uid;
}

/** Lets in an owner who has proved themselves by mail, however many wrong guesses came before. */
export async function forgiveGuesses(context: ServerContext, email: string, address: string): Promise<void> {
  await refill(context, guessesAtAccountFrom(email, address));
  await refill(context, guessesAtAccount(email));
}
