import { fileURLToPath } from 'node:url';
import type { Adapters } from './context.ts';
import { createGoogleSdkClient } from './google/sdk-client.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/smtp-mailer.ts';
import { createGatewaySender } from './notifications/gateway-sender.ts';
import { DEFAULT_RATE_LIMITS } from './rate-limits/limits.ts';
import { startServer, type ServerConfig } from './server.ts';
import { readSettings, type Settings } from './settings/settings.ts';

function createAdapters(settings: Settings): Adapters {
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = settings;
  const { PUSH_GATEWAY_URL: gatewayUrl, APP_BUNDLE_ID: bundleId, PUBLIC_URL: publicUrl } = settings;
  return {
    clock: { now: Date.now },
    logger: createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pushSender: gatewayUrl ? createGatewaySender({ gatewayUrl, bundleId }) : null,
    google:
      clientId && clientSecret
        ? createGoogleSdkClient({ clientId, clientSecret, publicUrl })
        : null,
  };
}

function createServerConfig(settings: Settings): ServerConfig {
  const { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile } = settings;
  return {
    database: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    appSecret: settings.APP_SECRET,
    rateLimits: DEFAULT_RATE_LIMITS,
    tls: certFile && keyFile ? { certFile, keyFile } : undefined,
    trustProxy: settings.TRUST_PROXY,
    webDirectory: fileURLToPath(new URL('../../frontend/dist', import.meta.url)),
    appLinks: {
      bundleId: settings.APP_BUNDLE_ID,
      appleTeamId: settings.APPLE_TEAM_ID,
      androidCertFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    },
  };
}

async function serveUntilSignal(settings: Settings): Promise<void> {
  const adapters = createAdapters(settings);
  const { logger } = adapters;
  // graphile-worker does not await the query that records a job's result, so a database outage
  // surfaces here. The sweep requeues that job.
  process.on('unhandledRejection', (error) => logger.error({ error }, 'Unhandled rejection'));

  const server = await startServer(createServerConfig(settings), adapters);
  const worker = await startWorker(server.context);
  // The listeners stay attached because a process manager and npm may each send the signal.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ host: settings.HOST, port: server.port }, 'Listening');

  await Promise.race([stopSignal, worker.termination]);
  logger.info('Draining');
  await worker.stop();
  await server.stop();
}

try {
  await serveUntilSignal(readSettings(process.env));
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
