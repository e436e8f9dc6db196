import { createCertificate } from '@pora/dev/stand-ins/certificate';
import { startSmtpInbox } from '@pora/dev/stand-ins/smtp-inbox';
import { expect, onTestFinished, test } from 'vitest';
import { RecipientRejectedError } from './mailer.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

const email = { to: 'pat@example.test', subject: 'Zażółć <b>gęślą</b>', text: 'Jaźń & <script>\n' };

async function startMailer(security, serverOptions) {
  const inbox = await startSmtpInbox(serverOptions);
  onTestFinished(inbox.stop);
  return {
    inbox,
    mailer: createSmtpMailer({ host: '127.0.0.1', port: inbox.port, security }, 'hello@pora.test'),
  };
}

test('delivers user text unchanged', async () => {
  const { inbox, mailer } = await startMailer('none');
  await mailer.sendEmail(email);
  expect(inbox.emails).toEqual([email]);
});

test('refuses a mail server without TLS', async () => {
  const { mailer } = await startMailer('starttls');
  await expect(mailer.sendEmail(email)).rejects.toMatchObject({ code: 'ETLS' });
});

test('refuses a mail server with an untrusted certificate', async () => {
  const { cert, key, deleteFiles } = await createCertificate();
  onTestFinished(deleteFiles);
  const { mailer } = await startMailer('starttls', { cert, key, disabledCommands: [] });
  await expect(mailer.sendEmail(email)).rejects.toThrow(/self.signed/);
});

test('reports a permanently rejected recipient', async () => {
  const onRcptTo = (_address, _session, callback) =>
    callback(Object.assign(new Error('Unknown user'), { responseCode: 550 }));
  const { mailer } = await startMailer('none', { onRcptTo });
  await expect(mailer.sendEmail(email)).rejects.toBeInstanceOf(RecipientRejectedError);
});
