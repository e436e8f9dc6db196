import { Logger, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { AppContext } from '../context.ts';
import { summarizeError } from '../logger.ts';
import { createTasks, CRONTAB } from './tasks.ts';

const CONCURRENCY = 8;

/** graphile-worker stores and logs a failure's message, which must not contain personal data. */
function sanitizeFailures(task: (payload: never) => Promise<void>): Task {
  return (payload) =>
    task(payload as never).catch((error: unknown) => {
      throw new Error(JSON.stringify(summarizeError(error)));
    });
}

export function createRunnerOptions(context: AppContext): RunnerOptions {
  const tasks = Object.entries(createTasks(context));
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks.map(([name, task]) => [name, sanitizeFailures(task)])),
    logger: new Logger(() => (level, message) => {
      if (['error', 'warning'].includes(level)) context.logger.warn(message);
    }),
  };
}

export function startWorker(context: AppContext): Promise<Runner> {
  return run({ ...createRunnerOptions(context), concurrency: CONCURRENCY, crontab: CRONTAB });
}
