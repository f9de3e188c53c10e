import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Readable } from 'node:stream';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

import { DEV_PORTS, LOOPBACK_HOST } from '../settings';
import type { InboxMessage } from './inbox';

async function parseMessage(stream: Readable, session: SMTPServerSession): Promise<InboxMessage> {
  const mail = await simpleParser(stream);
  return {
    recipients: session.envelope.rcptTo.map(({ address }) => address),
    headers: mail.headerLines.map(({ line }) => line),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || null,
  };
}

/** Starts an SMTP server that keeps messages in memory, and an HTTP server that lists them as JSON. */
export async function startMailServer(): Promise<void> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream, session).then((message) => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(DEV_PORTS.smtp, LOOPBACK_HOST), 'listening');

  const inboxServer = createServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json; charset=utf-8');
    response.end(JSON.stringify(messages, null, 2));
  });
  await once(inboxServer.listen(DEV_PORTS.inbox, LOOPBACK_HOST), 'listening');
}
