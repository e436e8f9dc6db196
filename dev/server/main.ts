import { calendarLinks } from '@pora/backend/calendars/tables';
import { startWorker } from '@pora/backend/jobs/worker';
import { users } from '@pora/backend/profiles/tables';
import { decryptSecret } from '@pora/backend/secrets';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { DEMO_PEOPLE } from '../scenarios/demo-people.ts';
import { listSampleCalendars } from '../stand-ins/google/sample-calendars.ts';
import { listenOnLoopback, PROXY_HEADERS } from '../stand-ins/loopback.ts';
import { ensureDatabase } from './databases.ts';
import { seedDemoData } from './demo-data.ts';
import { createDevRouter } from './dev-router.ts';
import { startMetro } from './metro.ts';
import { RAISED_RATE_LIMITS, startStack, type Stack } from './stack.ts';

const DEFAULT_PORT = 3000;

/** The Google stand-in keeps its grants in memory, so those of earlier runs are registered again. */
async function restoreGoogleGrants({ context, google }: Stack): Promise<void> {
  for (const { ownerId, encryptedRefreshToken } of await context.db.select().from(calendarLinks)) {
    const token = encryptedRefreshToken && decryptSecret(context.appSecret, encryptedRefreshToken);
    if (token) google.state.grantsByToken.set(token, { email: `${ownerId}@pora.test`, scope: '' });
  }
}

async function startBackend(publicUrl: string): Promise<Stack> {
  const stack = await startStack({
    databaseUrl: await ensureDatabase('pora_dev'),
    config: { publicUrl, rateLimits: RAISED_RATE_LIMITS },
  });
  const { db, clock } = stack.context;
  stack.google.state.listCalendars = () => listSampleCalendars(clock.now());
  await restoreGoogleGrants(stack);
  await startWorker(stack.context);
  if ((await db.$count(users)) === 0) await seedDemoData(stack, clock.now());
  return stack;
}

// Browsers treat loopback HTTP as secure, so this gateway takes the place of a TLS proxy.
async function startGateway(port: number): Promise<string> {
  const gateway = express();
  const { server, origin } = await listenOnLoopback(gateway, port).catch(() => {
    throw new Error(
      `Port ${port} is not available: stop the program that uses it, or set PORT to another.`,
    );
  });
  const stack = await startBackend(process.env.EXPO_PUBLIC_API_URL ?? origin);
  console.log('Building the app…');
  const metroOrigin = await startMetro();

  const apiProxy = createProxyMiddleware({
    target: stack.origin,
    pathFilter: '/api',
    headers: PROXY_HEADERS,
  });
  const metroProxy = createProxyMiddleware({
    target: metroOrigin,
    pathFilter: (path) => !path.startsWith('/api'),
  });
  gateway.use('/dev', createDevRouter(stack)).use(apiProxy, metroProxy);
  server.on('upgrade', apiProxy.upgrade).on('upgrade', metroProxy.upgrade);
  return origin;
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());

try {
  const origin = await startGateway(Number(process.env.PORT ?? DEFAULT_PORT));
  console.log(`
Pora is ready at ${origin}

Inbox for sign-in codes, emails and pushes: ${origin}/dev/inbox
Demo logins: ${Object.values(DEMO_PEOPLE)
    .map(({ email }) => email)
    .join(', ')}
Tap a name under the Sign In screen, or enter any address and read its code in the inbox.
Press Ctrl-C to stop.`);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
