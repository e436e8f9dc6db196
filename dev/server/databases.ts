import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { parseDatabaseUrl } from '@pora/backend/db/database';
import pg from 'pg';

// Debian and Fedora packages admit the OS user without a password on this socket only.
const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

function getServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return `postgres://${hasSocket ? encodeURIComponent(LINUX_SOCKET_DIRECTORY) : '127.0.0.1'}/postgres`;
}

async function runStatement(statement: string, values: string[] = []): Promise<number | null> {
  const client = new pg.Client(parseDatabaseUrl(getServerUrl()));
  try {
    await client.connect();
    return (await client.query(statement, values)).rowCount;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL (${message || String(code)}): start it, or set DATABASE_URL to a server and role that may create databases.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Creates database `name` on the server at DATABASE_URL unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const matchCount = await runStatement('select from pg_database where datname = $1', [name]);
  if (matchCount === 0) {
    await runStatement(
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function createTemporaryDatabase() {
  const name = `pora_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name),
    drop: () => runStatement(`drop database ${name} with (force)`),
    setConnectionsAllowed: (isAllowed: boolean) =>
      runStatement(`alter database ${name} allow_connections ${String(isAllowed)}`),
    terminateConnections: () =>
      runStatement('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
        name,
      ]),
  };
}
