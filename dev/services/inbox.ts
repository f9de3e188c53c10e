import { DEV_PORTS, LOOPBACK_HOST } from '../settings';

export const INBOX_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.inbox}`;

export interface InboxMessage {
  /** The envelope's recipients, which include Bcc. */
  recipients: string[];
  headers: string[];
  subject: string;
  text: string;
  html: string | null;
}

/** Returns the messages that the local SMTP server received for `recipient`, oldest first. */
export async function readInbox(recipient: string): Promise<InboxMessage[]> {
  const response = await fetch(INBOX_URL);
  const messages = (await response.json()) as InboxMessage[];
  return messages.filter(({ recipients }) => recipients.includes(recipient));
}
