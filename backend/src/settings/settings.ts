import { accessSync, constants } from 'node:fs';
import * as z from 'zod';
import { compileProxyList } from '../http/security.ts';
import { createParser, databaseUrlSchema, gatewayUrlSchema, smtpUrlSchema } from './connections.ts';

function checkReadable(path: string): string {
  accessSync(path, constants.R_OK);
  return path;
}

function checkProxyList(value: string): string {
  compileProxyList(value);
  return value;
}

const PROXY_MESSAGE = 'must name the proxy by address, subnet or range, such as "loopback"';
const readableFileSchema = z.string().pipe(createParser(checkReadable, 'must be a readable file'));

const settingsSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    PUBLIC_URL: z
      .url({ protocol: /^https$/, abort: true, error: 'must be an https:// URL' })
      .refine((text) => new URL(text).pathname === '/', 'must not have a path')
      .transform((text) => new URL(text).origin),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(8443),
    APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
    SMTP_URL: smtpUrlSchema,
    MAIL_FROM: z.string().regex(/^[^\r\n]*\S@\S+$/, 'must contain an email address'),
    TLS_CERT_FILE: readableFileSchema.optional(),
    TLS_KEY_FILE: readableFileSchema.optional(),
    // "true" and hop counts would trust X-Forwarded-Proto from any peer.
    TRUST_PROXY: z
      .string()
      .refine((value) => !/^\d+$/.test(value), PROXY_MESSAGE)
      .pipe(createParser(checkProxyList, PROXY_MESSAGE))
      .optional(),
    GOOGLE_CLIENT_ID: z.string().optional(),
    GOOGLE_CLIENT_SECRET: z.string().optional(),
    PUSH_GATEWAY_URL: gatewayUrlSchema.optional(),
    APP_BUNDLE_ID: z.string().default('app.pora.mobile'),
    APPLE_TEAM_ID: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .transform((text) => text.toUpperCase().split(/\s*,\s*/))
      .default([]),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  })
  .refine(
    (env) => Boolean(env.TLS_CERT_FILE) === Boolean(env.TLS_KEY_FILE),
    'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  )
  .refine(
    (env) => env.TLS_CERT_FILE ?? env.TRUST_PROXY,
    'Either TLS_CERT_FILE with TLS_KEY_FILE, or TRUST_PROXY, is required',
  )
  .refine(
    (env) => Boolean(env.GOOGLE_CLIENT_ID) === Boolean(env.GOOGLE_CLIENT_SECRET),
    'GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET must be set together',
  );

export type Settings = z.output<typeof settingsSchema>;

/** Blank variables count as unset. Throws with one line per invalid setting. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const entries = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => [...path, message].join(' '));
  throw new Error(lines.join('\n'));
}
