import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';
import type { Adapters } from '@pora/backend/context';
import { parseDatabaseUrl } from '@pora/backend/db/database';
import { createGoogleSdkClient } from '@pora/backend/google/sdk-client';
import { createLogger } from '@pora/backend/logger';
import { createSmtpMailer } from '@pora/backend/mail/smtp-mailer';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '@pora/backend/rate-limits/limits';
import { startServer, type ServerConfig } from '@pora/backend/server';
import { createHttpTransport } from '@pora/frontend/services/api/http-api';
import { startLoopbackGoogle } from '../stand-ins/google/server.ts';
import { LOOPBACK_HOST, PROXY_HEADERS } from '../stand-ins/loopback.ts';
import { createMemoryPushSender } from '../stand-ins/memory-push.ts';
import { startSmtpInbox } from '../stand-ins/smtp-inbox.ts';

export const RAISED_RATE_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map((scope) => [scope, { points: 1e9, duration: 60 }]),
) as RateLimits;

export interface StackOptions {
  databaseUrl: string;
  config?: Partial<ServerConfig>;
  adapters?: Partial<Adapters>;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Builds the app's HTTP transport for a loopback server: as its proxy, or trusting `certFile`. */
export function createLoopbackTransports(origin: string, certFile?: string) {
  const defaults = certFile
    ? { httpsAgent: new Agent({ ca: readFileSync(certFile), keepAlive: true }) }
    : { headers: PROXY_HEADERS };
  return (token: string | null) =>
    createHttpTransport(origin, token, { ...defaults, proxy: false, maxRedirects: 0 });
}

/** Starts the real backend on loopback with the stand-ins injected. It starts no job worker. */
export async function startStack(options: StackOptions) {
  const config: ServerConfig = {
    database: parseDatabaseUrl(options.databaseUrl),
    host: LOOPBACK_HOST,
    port: 0,
    publicUrl: 'https://pora.test',
    appSecret: 'development-secret-development-secret',
    rateLimits: DEFAULT_RATE_LIMITS,
    trustProxy: 'loopback',
    ...options.config,
  };
  const inbox = await startSmtpInbox();
  const google = await startLoopbackGoogle();
  const pushSender = createMemoryPushSender();
  const server = await startServer(config, {
    clock: { now: Date.now },
    logger: createLogger('warn'),
    mailer: createSmtpMailer(
      { host: LOOPBACK_HOST, port: inbox.port, security: 'none' },
      'Pora <hello@pora.test>',
    ),
    pushSender,
    google: createGoogleSdkClient({ ...google.sdkConfig, publicUrl: config.publicUrl }),
    ...options.adapters,
  });

  const origin = `${config.tls ? 'https' : 'http'}://${LOOPBACK_HOST}:${server.port}`;
  return {
    origin,
    context: server.context,
    emails: inbox.emails,
    google,
    pushSender,
    createTransport: createLoopbackTransports(origin, config.tls?.certFile),
    async stop(this: void) {
      await server.stop();
      await Promise.all([inbox.stop(), google.stop()]);
    },
  };
}
