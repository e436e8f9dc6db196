import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { wrapClient } from './database.ts';

/** The advisory lock serializes processes that start at the same time. */
export async function migrateDatabase(pool: pg.Pool, migrationsDirectory: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('pora:migrations'))`);
    await migrate(wrapClient(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: pool });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
