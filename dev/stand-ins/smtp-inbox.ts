import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Email } from '@pora/backend/mail/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** A loopback SMTP server that keeps every message in memory. */
export async function startSmtpInbox(options: SMTPServerOptions = {}) {
  const emails: Email[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      void buffer(stream).then(async (raw) => {
        const { subject = '', text = '' } = await PostalMime.parse(raw);
        emails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      });
    },
    ...options,
  });
  // A client that rejects the certificate aborts the handshake, which is reported as an error.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    emails,
    port: (server.server.address() as AddressInfo).port,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
