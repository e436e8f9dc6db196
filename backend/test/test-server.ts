import { createApi } from '@pora/core/api';
import { createTemporaryDatabase } from '@pora/dev/server/databases';
import { RAISED_RATE_LIMITS, startStack } from '@pora/dev/server/stack';
import { createManualClock, TEST_START } from '@pora/dev/stand-ins/clocks';
import { PROXY_HEADERS } from '@pora/dev/stand-ins/loopback';
import { runOnce } from 'graphile-worker';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { createTasks } from '../src/jobs/tasks.ts';
import { createRunnerOptions } from '../src/jobs/worker.ts';
import { createLogger } from '../src/logger.ts';

/** Runs the real server for one test file, on its own database, with a manual clock. */
export function setUpTestServer(config = {}) {
  const server = {
    clock: createManualClock(),
    logLines: [],

    async runQuery(text, values) {
      return (await server.context.pool.query(text, values)).rows;
    },

    /** Runs every queued job once, without waiting for a retry's backoff. */
    async runJobs() {
      await server.runQuery(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
      );
      const lockedBefore = await countLockedJobs();
      await runOnce(createRunnerOptions(server.context, server.tasks));
      // runOnce resolves before it has recorded the last job's result.
      await vi.waitUntil(async () => (await countLockedJobs()) <= lockedBefore, {
        timeout: 10_000,
        interval: 10,
      });
    },

    /** Every row of every table, the job queue included, as one string. */
    async dumpTables(excludedTables = []) {
      const tables = await server.runQuery(
        `select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker') and tablename <> all($1) order by 1, 2`,
        [excludedTables],
      );
      const selects = tables.map(
        ({ schemaname, tablename }) => `select t::text from ${schemaname}.${tablename} t`,
      );
      return JSON.stringify(await server.runQuery(`${selects.join(' union all ')} order by 1`));
    },

    sendRequest(method, path, { token, body, headers } = {}) {
      return fetch(`${server.origin}/api/v1${path}`, {
        method,
        redirect: 'manual',
        headers: {
          ...PROXY_HEADERS,
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
    },
  };

  async function countLockedJobs() {
    return (await server.runQuery('select from graphile_worker.jobs where locked_at is not null'))
      .length;
  }

  beforeAll(async () => {
    const database = await createTemporaryDatabase();
    const logger = createLogger('info', { write: (line) => server.logLines.push(line) });
    const options = {
      databaseUrl: database.url,
      config: { rateLimits: RAISED_RATE_LIMITS, ...config },
      adapters: { clock: server.clock, logger },
    };
    const stack = await startStack(options);
    Object.assign(server, stack, {
      database,
      publicApi: createApi(stack.createTransport(null)),
      tasks: createTasks(stack.context),
      startSecondInstance: () => startStack(options),
    });
  });

  afterEach(() => {
    server.clock.setTime(TEST_START);
    vi.restoreAllMocks();
  });

  afterAll(async () => {
    await server.stop();
    await server.database.drop();
  });

  return server;
}
