import type { PushSender } from '@/services/pushChannel';

import type { SmtpSettings } from './mailer';

export interface BackendOptions {
  /** Without it, no push is sent. */
  pushSender?: PushSender;
  /** Without it, no e-mail is sent and the app hides its e-mail options. */
  smtp?: SmtpSettings;
}

const DEFAULT_SMTP_PORT = 587;

/** Returns undefined, which disables e-mail, when `SMTP_HOST` is unset. */
export function readSmtpSettings(
  environment: Record<string, string | undefined>,
): SmtpSettings | undefined {
  const { SMTP_HOST: host, SMTP_FROM: from, SMTP_USER: user, SMTP_PASSWORD: pass } = environment;
  if (!host) return undefined;
  if (!from) throw new Error('SMTP_FROM is required when SMTP_HOST is set');
  if (Boolean(user) !== Boolean(pass)) {
    throw new Error('SMTP_USER and SMTP_PASSWORD must be set together');
  }

  const port = Number(environment.SMTP_PORT || DEFAULT_SMTP_PORT);
  if (!Number.isInteger(port) || port <= 0) {
    throw new Error(`SMTP_PORT must be a positive integer, but is "${environment.SMTP_PORT}"`);
  }
  return { from, host, port, auth: user && pass ? { user, pass } : undefined };
}
