import { Logger, run, type RunnerOptions, type Task } from 'graphile-worker';
import type { AppContext } from '../context.ts';
import { summarizeError } from '../logger.ts';
import { createTasks, CRONTAB } from './tasks.ts';

const CONCURRENCY = 8;

type TypedTask = (payload: never) => Promise<void>;

/** graphile-worker stores and logs a failure's message, which must not contain personal data. */
function sanitizeFailures(task: TypedTask): Task {
  return (payload) =>
    task(payload as never).catch((error: unknown) => {
      throw new Error(JSON.stringify(summarizeError(error)));
    });
}

export function createRunnerOptions(
  context: AppContext,
  tasks: Record<string, TypedTask>,
): RunnerOptions {
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [name, sanitizeFailures(task)]),
    ),
    logger: new Logger(() => (level, message) => {
      if (['error', 'warning'].includes(level)) context.logger.warn(message);
    }),
  };
}

/** Runs mail and Google jobs on their own workers, so that an outage there cannot delay pushes. */
export async function startWorker(context: AppContext) {
  const { sendInvitationEmail, emailNotice, syncGoogleLink, revokeGoogleAccess, ...otherTasks } =
    createTasks(context);
  const externalTasks = { sendInvitationEmail, emailNotice, syncGoogleLink, revokeGoogleAccess };
  const runners = await Promise.all([
    run({
      ...createRunnerOptions(context, otherTasks),
      concurrency: CONCURRENCY,
      crontab: CRONTAB,
    }),
    run({
      ...createRunnerOptions(context, externalTasks),
      concurrency: CONCURRENCY,
      parsedCronItems: [],
    }),
  ]);
  return {
    /** Settles when either runner ends, which before `stop` means that it failed. */
    termination: Promise.race(runners.map(({ promise }) => promise)),
    stop: () => Promise.all(runners.map((runner) => runner.stop())),
  };
}
