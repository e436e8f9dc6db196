import { ApiError } from '@pora/core/api';
import { SECOND_MS } from '@pora/core/time';
import { getTableName } from 'drizzle-orm';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { computeKeyedHash } from '../secrets.ts';
import type { RateLimits } from './limits.ts';
import { rateLimitCounters } from './tables.ts';

type Scope = keyof RateLimits;

export interface RateLimiter {
  /** Counts one request, or throws `rate_limited`. */
  consumePoint: (scope: Scope, key: string) => Promise<void>;
}

function createScopeLimiter(pool: pg.Pool, scope: Scope, limit: RateLimits[Scope]) {
  // The overall request limit is per process so that it adds no query to every request.
  if (scope === 'request') return new RateLimiterMemory(limit);
  return new RateLimiterPostgres({
    ...limit,
    keyPrefix: scope,
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
  });
}

export function createRateLimiter(
  pool: pg.Pool,
  limits: RateLimits,
  appSecret: string,
): RateLimiter {
  const limiters: Partial<Record<Scope, ReturnType<typeof createScopeLimiter>>> = {};
  return {
    async consumePoint(scope, key) {
      const limiter = (limiters[scope] ??= createScopeLimiter(pool, scope, limits[scope]));
      try {
        // Hashing keeps email and IP addresses out of the table.
        await limiter.consume(computeKeyedHash(appSecret, key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.max(Math.ceil(rejection.msBeforeNext / SECOND_MS), 1);
        throw new ApiError('rate_limited', `Rate limit "${scope}" exceeded`, { retryAfterSeconds });
      }
    },
  };
}
