import { createTransport } from 'nodemailer';

export interface SmtpSettings {
  /** The `From` header, such as `Stepbell <no-reply@example.org>`. */
  from: string;
  host: string;
  port: number;
  auth?: { user: string; pass: string };
}

export interface EmailContent {
  subject: string;
  text: string;
}

/**
 * Sends a separate plain-text message to each address, so that no recipient sees another.
 * Attempts every address, then rejects if any delivery failed.
 */
export async function sendEmails(
  { from, host, port, auth }: SmtpSettings,
  addresses: string[],
  content: EmailContent,
): Promise<void> {
  // `requireTLS` keeps credentials off an unencrypted connection.
  const transport = createTransport({ pool: true, host, port, auth, requireTLS: Boolean(auth) });
  const results = await Promise.allSettled(
    addresses.map((address) => transport.sendMail({ ...content, from, to: { name: '', address } })),
  );
  transport.close();

  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${addresses.length} deliveries failed`);
  }
}
