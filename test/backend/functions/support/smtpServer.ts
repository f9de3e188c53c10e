import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const REJECTED_DOMAIN = 'rejected.test';

/** Runs an SMTP server on an ephemeral loopback port for the tests of the calling file. */
export function setUpSmtpServer() {
  const emails = [];
  const smtp = { from: 'no-reply@stepbell.test', host: '127.0.0.1', port: 0 };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith(REJECTED_DOMAIN) ? new Error('Unknown mailbox') : null);
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      emails.push({ ...(await simpleParser(stream)), recipients });
      callback();
    },
  });

  beforeAll(async () => {
    const listener = server.listen(0, smtp.host);
    await once(listener, 'listening');
    smtp.port = listener.address().port;
  });
  beforeEach(() => {
    emails.length = 0;
  });
  afterAll(() => new Promise((resolve) => server.close(resolve)));

  return { smtp, emails };
}
