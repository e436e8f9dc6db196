import { isIPv4 } from 'node:net';
import type pg from 'pg';
import * as z from 'zod';
import { parseDatabaseUrl } from '../db/database.ts';
import type { SmtpConfig } from '../mail/smtp-mailer.ts';

const SMTP_SUBMISSION_PORT = 587;
const SMTPS_PORT = 465;

function stripIpv6Brackets(host: string): string {
  return host.replace(/^\[|\]$/g, '');
}

/** True for loopback addresses, Unix socket paths and pg's default host. */
function isLocalHost(host = ''): boolean {
  if (isIPv4(host)) return host.startsWith('127.');
  return (
    ['', 'localhost', '::1'].includes(stripIpv6Brackets(host).toLowerCase()) || host.startsWith('/')
  );
}

function enforceVerifiedTls(config: pg.ClientConfig): pg.ClientConfig {
  if (isLocalHost(config.host)) return config;
  const { ca, cert, key } = typeof config.ssl === 'object' ? config.ssl : {};
  return { ...config, ssl: { ca, cert, key, rejectUnauthorized: true } };
}

function optsOutOfTls({ host, ssl }: pg.ClientConfig): boolean {
  const skipsVerification = typeof ssl === 'object' && ssl.rejectUnauthorized === false;
  return !isLocalHost(host) && (ssl === false || skipsVerification);
}

/** Query parameters are ignored so that none of them can weaken TLS. */
function parseSmtpUrl(text: string): SmtpConfig {
  const url = new URL(text);
  const isImplicitTls = url.protocol === 'smtps:';
  const plainSecurity = isLocalHost(url.hostname) ? 'none' : 'starttls';
  return {
    host: stripIpv6Brackets(url.hostname),
    port: Number(url.port) || (isImplicitTls ? SMTPS_PORT : SMTP_SUBMISSION_PORT),
    security: isImplicitTls ? 'tls' : plainSecurity,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
  };
}

/** Reports a parser's exception as `message`; the exception itself may contain a password. */
export function createParser<Output>(parse: (text: string) => Output, message: string) {
  return z.transform((text: string, context) => {
    try {
      return parse(text);
    } catch {
      context.issues.push({ code: 'custom', message, input: undefined });
      return z.NEVER;
    }
  });
}

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
  .pipe(createParser(parseDatabaseUrl, 'must be a valid URL whose certificate files are readable'))
  .refine((config) => !optsOutOfTls(config), 'must not disable verified TLS for a remote host')
  .transform(enforceVerifiedTls);

export const smtpUrlSchema = z
  .url({ protocol: /^smtps?$/, hostname: /./, error: 'must be an smtp:// or smtps:// URL' })
  .pipe(createParser(parseSmtpUrl, 'must have a percent-encoded user name and password'));

export const gatewayUrlSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be an https:// URL' })
  .refine((text) => {
    const { protocol, hostname } = new URL(text);
    return protocol === 'https:' || isLocalHost(hostname);
  }, 'must use https:// unless the host is loopback');
