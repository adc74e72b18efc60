import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ResetReply } from '@bjnav/core/api';
import { createTransport } from 'nodemailer';
import type { ServerConfig } from '../config';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  delivery: ResetReply['delivery'];
  send(mail: Mail): Promise<unknown>;
}

function smtpMailer(url: string, from: string | undefined): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return { delivery: 'mail', send: (mail) => transport.sendMail({ ...mail, from }) };
}

const outboxMailer = (folder: string): Mailer => ({
  delivery: 'outbox',
  async send({ to, subject, text }) {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(join(folder, `${Date.now()}-${randomUUID()}.txt`), `To: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
});

/** The operator's SMTP server, else a folder under `--demo`, else nothing. */
export function createMailer({ smtpUrl, mailFrom, demo, dataDir }: ServerConfig): Mailer | null {
  if (smtpUrl) return smtpMailer(smtpUrl, mailFrom);
  return demo ? outboxMailer(join(dataDir, 'outbox')) : null;
}
