import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type pg from 'pg';
import { createApp, type SiteConfig } from './app.ts';
import type { Adapters, AppContext } from './context.ts';
import { openDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createDrainer } from './http/drain.ts';
import { compileProxyList } from './http/security.ts';
import { createTlsServer, type TlsFiles } from './http/tls-server.ts';
import { createChangeBatcher } from './live/change-batcher.ts';
import { attachSocketServer } from './live/socket-server.ts';
import { createRateLimiter } from './rate-limits/limiter.ts';
import type { RateLimits } from './rate-limits/limits.ts';

// Resolves to the same directory from src/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

export interface ServerConfig extends SiteConfig {
  database: pg.ClientConfig;
  host: string;
  port: number;
  publicUrl: string;
  appSecret: string;
  rateLimits: RateLimits;
  tls?: TlsFiles;
  trustProxy?: string;
}

export interface RunningServer {
  context: AppContext;
  port: number;
  /** Answers the requests in flight, then closes the sockets and the database pool. */
  stop: () => Promise<void>;
}

function rethrowWithPrefix(prefix: string) {
  return (error: NodeJS.ErrnoException): never => {
    // Drizzle wraps the driver's error, and a refused dual-stack connection has only a code.
    const reason = error.cause instanceof Error ? error.cause.message : error.message || error.code;
    throw new Error(`${prefix}: ${String(reason)}`, { cause: error });
  };
}

function createContext(config: ServerConfig, adapters: Adapters): AppContext {
  const { publicUrl, appSecret } = config;
  const database = openDatabase(config.database, adapters.logger);
  return {
    ...adapters,
    ...database,
    publicUrl,
    appSecret,
    rateLimiter: createRateLimiter(database.pool, config.rateLimits, appSecret),
    availabilityChanges: createChangeBatcher(database, 'availability', adapters.logger),
  };
}

/** Migrates the database, then serves the API, the socket and the web build. */
export async function startServer(
  config: ServerConfig,
  adapters: Adapters,
): Promise<RunningServer> {
  const server = config.tls ? createTlsServer(config.tls, adapters.logger) : createServer();
  const context = createContext(config, adapters);
  await migrateDatabase(context.pool, MIGRATIONS_DIRECTORY).catch(
    rethrowWithPrefix('Cannot open or migrate the database at DATABASE_URL'),
  );

  const isProxy = compileProxyList(config.trustProxy);
  server.on('request', createApp(context, config, isProxy));
  const closeSockets = await attachSocketServer(server, context, isProxy);
  const drainServer = createDrainer(server);
  await once(server.listen(config.port, config.host), 'listening').catch(
    rethrowWithPrefix('Cannot listen on HOST and PORT'),
  );

  return {
    context,
    port: (server.address() as AddressInfo).port,
    async stop() {
      closeSockets();
      await drainServer();
      await context.availabilityChanges.flushUsers();
      await context.pool.end();
    },
  };
}
