import { z } from 'zod';
import { languageSchema } from '../rules';
import { instantSchema } from './common';
import { type TextLimits, writtenText } from './writtenText';

export const PASSWORD_LIMITS: TextLimits = { min: 8, max: 128 };
export const NICKNAME_LIMITS: TextLimits = { min: 1, max: 20 };
export const RESET_CODE_LENGTH = 12;
export const RESET_CODE_MINUTES = 30;

// Chinese keyboards type full-width letters, and 。 for a dot.
const emailSchema = z
  .string()
  .max(254, { abort: true })
  .overwrite((typed) => typed.normalize('NFKC').replaceAll('。', '.').trim().toLowerCase())
  .check(z.email({ error: 'Use an address like name@example.com' }));

const passwordOf = (min: number): z.ZodString => {
  const error = `Use ${min} to ${PASSWORD_LIMITS.max} characters`;
  return z.string().normalize('NFKC').min(min, error).max(PASSWORD_LIMITS.max, error);
};

export const userSchema = z.object({
  uid: z.string(),
  email: z.string(),
  nickname: z.string(),
  officialLinked: z.boolean(),
  deletionRequestedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const userReplySchema = z.object({ user: userSchema });
export type UserReply = z.infer<typeof userReplySchema>;

export const sessionReplySchema = userReplySchema.extend({ token: z.string() });
export type SessionReply = z.infer<typeof sessionReplySchema>;

/** `POST /auth/login` */
export const loginSchema = z.object({ email: emailSchema, password: passwordOf(1) });
export type Credentials = z.infer<typeof loginSchema>;

/** `POST /auth/register`. `lang` is that of the first nickname. */
export const registrationSchema = z.object({
  email: emailSchema,
  password: passwordOf(PASSWORD_LIMITS.min),
  lang: languageSchema.optional(),
});
export type Registration = z.infer<typeof registrationSchema>;

/** `POST /auth/reset`. `lang` is that of the mail. */
export const resetRequestSchema = z.object({ email: emailSchema, lang: languageSchema.optional() });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

/** `outbox` means that a demo server wrote the mail to a folder. */
export const resetReplySchema = z.object({ delivery: z.enum(['mail', 'outbox']) });
export type ResetReply = z.infer<typeof resetReplySchema>;

/** `POST /auth/reset/confirm` */
export const newPasswordSchema = z.object({
  code: z
    .string()
    .max(100, { abort: true })
    .overwrite((typed) =>
      typed
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[^A-Z\d]/g, ''),
    )
    .length(RESET_CODE_LENGTH, `Use the ${RESET_CODE_LENGTH} characters in the mail`),
  password: passwordOf(PASSWORD_LIMITS.min),
});
export type NewPassword = z.infer<typeof newPasswordSchema>;

/** `PATCH /account` */
export const profileSchema = z.object({
  nickname: writtenText(NICKNAME_LIMITS).overwrite((name) => name.replace(/\s+/g, ' ')),
});
export type Profile = z.infer<typeof profileSchema>;
