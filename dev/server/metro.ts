import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { findFreePort } from '../stand-ins/loopback.ts';

const POLL_INTERVAL_MS = 250;

async function waitForPage(origin: string): Promise<string> {
  for (;;) {
    const response = await fetch(origin, { headers: { accept: 'text/html' } }).catch(() => null);
    if (response?.ok) return response.text();
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Starts Expo's dev server on loopback and resolves to its origin once the web bundle is built. */
export async function startMetro(): Promise<string> {
  const port = await findFreePort();
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [cliPath, 'start', '--localhost', '--port', String(port)], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // Its stdout advertises Metro's own address, which has no API behind it.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  metro.once('exit', (exitCode) => process.exit(exitCode));

  const origin = `http://localhost:${port}`;
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage(origin))?.[1] ?? '';
  await fetch(origin + bundlePath);
  return origin;
}
