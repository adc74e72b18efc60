import { randomInt } from 'node:crypto';
import { type NewPassword, RESET_CODE_LENGTH, RESET_CODE_MINUTES, type ResetRequest } from '@bjnav/core/api';
import { HOUR_MS, MINUTE_MS } from '@bjnav/core/time';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { Mailer } from '../mail/mailer';
import { resetMail } from '../mail/resetMail';
import { hashPassword } from './passwords';
import { spend, spendOrRefuse } from './quotas';
import { digest } from './secrets';
import { forgiveGuesses } from './signIn';

// No 0, 1, I or O, which people mistake for each other. Twelve of these make 60 bits: too many to guess.
const CODE_CHARACTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const newCode = (): string =>
  Array.from({ length: RESET_CODE_LENGTH }, () => CODE_CHARACTERS[randomInt(CODE_CHARACTERS.length)]).join('');

/** Does nothing for an unknown address, or for one that has had its share of mail. */
export async function mailResetCode(
  context: ServerContext,
  mailer: Mailer,
  { email, lang = 'zh' }: ResetRequest,
): Promise<void> {
  const { db, clock } = context;
  const user = await db
    .selectFrom('users')
    .select('uid')
    .where('email', '=', email)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirst();
  if (!user || !(await spend(context, { key: `reset ${user.uid}`, limit: 5, windowMs: HOUR_MS }))) return;

  const code = newCode();
  const expiresAt = clock.now() + RESET_CODE_MINUTES * MINUTE_MS;
  await db
    .insertInto('resetCodes')
    .values({ codeHash: digest(code), uid: user.uid, expiresAt })
    .execute();
  await mailer.send({ to: email, ...resetMail(code, lang) });
}

/** Ends every session and every other code of the account, and gives its uid. */
export async function resetPassword(
  context: ServerContext,
  { code, password }: NewPassword,
  address: string,
): Promise<string> {
  await spendOrRefuse(context, { key: `reset from ${address}`, limit: 1000, windowMs: HOUR_MS });
  const passwordHash = await hashPassword(password);
  const { uid, email } = await context.db.transaction().execute(async (trx) => {
    const used = await trx
      .deleteFrom('resetCodes')
      .where('codeHash', '=', digest(code))
      .where('expiresAt', '>', context.clock.now())
      .returning('uid')
      .executeTakeFirst();
    if (!used) throw new HttpError(400, 'bad_reset_code', 'The code is wrong, used or expired. Ask for a new one.');

    await trx.deleteFrom('resetCodes').where('uid', '=', used.uid).execute();
    await trx.deleteFrom('sessions').where('uid', '=', used.uid).execute();
    return trx
      .updateTable('users')
      .set({ passwordHash })
      .where('uid', '=', used.uid)
      .returning(['uid', 'email'])
      .executeTakeFirstOrThrow();
  });
  await forgiveGuesses(context, email, address);
  return uid;
}
