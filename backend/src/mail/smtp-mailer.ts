import { SECOND_MS } from '@pora/core/time';
import { createTransport } from 'nodemailer';
import * as z from 'zod';
import { RecipientRejectedError, type Mailer } from './mailer.ts';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface SmtpConfig {
  host: string;
  port: number;
  security: 'tls' | 'starttls' | 'none';
  auth?: { user: string; pass: string };
}

const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.int().min(500),
});

export function createSmtpMailer({ security, ...server }: SmtpConfig, from: string): Mailer {
  const transport = createTransport({
    ...server,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    tls: { minVersion: 'TLSv1.2', rejectUnauthorized: true },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      try {
        await transport.sendMail({ ...email, from });
      } catch (error) {
        if (!recipientRejectionSchema.safeParse(error).success) throw error;
        throw new RecipientRejectedError('RCPT TO failed with a 5xx reply', { cause: error });
      }
    },
  };
}
