import { fileURLToPath } from 'node:url';
import { startWorker } from '@pora/backend/jobs/worker';
import { RAISED_RATE_LIMITS, startStack } from '../server/stack.ts';
import { createCertificate } from '../stand-ins/certificate.ts';
import { createRunningClock } from '../stand-ins/clocks.ts';
import { findFreePort, LOOPBACK_HOST } from '../stand-ins/loopback.ts';

/** Serves the production web build over TLS from the real backend, on the test clock. */
export async function startSite(databaseUrl: string) {
  const clock = createRunningClock();
  const tls = await createCertificate();
  const port = await findFreePort();
  const stack = await startStack({
    databaseUrl,
    adapters: { clock },
    config: {
      port,
      tls,
      trustProxy: undefined,
      publicUrl: `https://${LOOPBACK_HOST}:${port}`,
      rateLimits: RAISED_RATE_LIMITS,
      webDirectory: fileURLToPath(new URL('../../frontend/dist', import.meta.url)),
    },
  });
  const worker = await startWorker(stack.context);
  return {
    ...stack,
    clock,
    async stop(this: void) {
      await worker.stop();
      await stack.stop();
      await tls.deleteFiles();
    },
  };
}
