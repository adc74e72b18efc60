import {
  loginSchema,
  newPasswordSchema,
  registrationSchema,
  resetReplySchema,
  resetRequestSchema,
  type SessionReply,
  sessionReplySchema,
} from '@bjnav/core/api';
import { normalizeIP } from '@fastify/rate-limit';
import { HttpError } from '../http/errors';
import { createMailer } from '../mail/mailer';
import { mailResetCode, resetPassword } from './passwordReset';
import type { Routes } from '../http/routes';
import { openSession } from './sessions';
import { checkCredentials } from './signIn';
import { createUser, readUser } from './users';

const response = { 200: sessionReplySchema };

export const authRoutes: Routes = async (app, { context }) => {
  const signIn = async (uid: string): Promise<SessionReply> => ({
    token: await openSession(context, uid),
    user: await readUser(context, uid),
  });

  app.post(
    '/auth/register',
    { schema: { summary: 'Create an account and sign in', body: registrationSchema, response } },
    async ({ body, ip }) => signIn(await createUser(context, body, normalizeIP(ip))),
  );

  app.post('/auth/login', { schema: { summary: 'Sign in', body: loginSchema, response } }, async ({ body, ip }) =>
    signIn(await checkCredentials(context, body, normalizeIP(ip))),
  );

  const mailer = createMailer(context.config);
  const sending = new Set<Promise<unknown>>();
  app.addHook('preClose', async () => void (await Promise.all(sending)));

  app.post(
    '/auth/reset',
    { schema: { summary: 'Mail a reset code', body: resetRequestSchema, response: { 200: resetReplySchema } } },
    async ({ body }) => {
      if (!mailer) {
        throw new HttpError(409, 'reset_unavailable', 'This server cannot send mail, so reset is unavailable.');
      }
      // The reply does not wait: its timing, or a mail error, would tell that the address is known.
      const sent = mailResetCode(context, mailer, body)
        // A mail server's message may quote the address, so only the code is logged.
        .catch(({ code }: { code?: string }) => context.log.error({ code }, 'A reset mail could not be sent'))
        .finally(() => sending.delete(sent));
      sending.add(sent);
      return { delivery: mailer.delivery };
    },
  );

  app.post(
    '/auth/reset/confirm',
    { schema: { summary: 'Set a new password with a reset code, and sign in', body: newPasswordSchema, response } },
    async ({ body, ip }) => signIn(await resetPassword(context, body, normalizeIP(ip))),
  );
};
