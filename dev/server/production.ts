import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { LOOPBACK_HOST } from '../stand-ins/loopback.ts';

/** Runs `npm start` on loopback with `settings`, and resolves once the server is listening. */
export async function runNpmStart(settings: Record<string, string>) {
  const env = {
    ...process.env,
    HOST: LOOPBACK_HOST,
    APP_SECRET: 's'.repeat(32),
    MAIL_FROM: 'hello@pora.test',
    ...settings,
  };
  const npm = spawn('npm', ['start', '--silent'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exitCode = once(npm, 'exit').then(([code]) => code as number | null);
  const listening = new Promise<{ pid: number; port: number }>((resolve, reject) => {
    createInterface(npm.stdout).on('line', (line) => {
      if (line.includes('"Listening"')) resolve(JSON.parse(line) as { pid: number; port: number });
    });
    void exitCode.then((code) => reject(new Error(`npm start exited with code ${String(code)}`)));
  });
  const { pid, port } = await listening;
  return {
    pid,
    port,
    /** Sends SIGTERM and resolves to the exit code. */
    stop(this: void) {
      npm.kill('SIGTERM');
      return exitCode;
    },
  };
}
