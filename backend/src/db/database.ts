import { userInfo } from 'node:os';
import { SECOND_MS } from '@pora/core/time';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import type { Logger } from 'pino';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseContext {
  pool: pg.Pool;
  /** The pool, or the open transaction inside `runTransaction`. */
  db: Database;
}

export function parseDatabaseUrl(url: string): pg.ClientConfig {
  const config = parseIntoClientConfig(url);
  return {
    ...config,
    // pg defaults to $USER, which containers often leave unset.
    user: config.user || userInfo().username,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  };
}

export function wrapClient(client: pg.Pool | pg.PoolClient) {
  return drizzle({ client, casing: 'snake_case' });
}

export function openDatabase(config: pg.ClientConfig, logger: Logger): DatabaseContext {
  const pool = new pg.Pool({ ...config, max: POOL_SIZE });
  // Without both listeners, a dropped connection is an unhandled "error" event.
  const logDisconnect = (error: Error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logDisconnect);
  pool.on('connect', (client) => client.on('error', logDisconnect));
  return { pool, db: wrapClient(pool) };
}

/** Calls `operation` with a copy of `context` whose `db` is a transaction. */
export async function runTransaction<Context extends DatabaseContext, Result>(
  context: Context,
  operation: (tx: Context) => Promise<Result>,
): Promise<Result> {
  // Drizzle does not release a pooled client when BEGIN fails, so the checkout happens here.
  const client = await context.pool.connect();
  try {
    return await wrapClient(client).transaction((db) => operation({ ...context, db }));
  } finally {
    client.release();
  }
}

/** Memoizes a prepared statement per database handle, so that hot paths build their SQL once. */
export function defineStatement<Statement>(prepare: (db: Database) => Statement) {
  const statements = new WeakMap<Database, Statement>();
  return (db: Database): Statement => {
    const statement = statements.get(db) ?? prepare(db);
    statements.set(db, statement);
    return statement;
  };
}

/** For statements that always return a row. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row, got 0');
  return row;
}
