import type { Profile } from '@pora/core/api';
import { toIsoInstant, type Clock } from '@pora/core/time';
import type { Logger } from 'pino';
import type { DatabaseContext } from './db/database.ts';
import type { GoogleClient } from './google/google-client.ts';
import type { ChangeBatcher } from './live/change-batcher.ts';
import type { Mailer } from './mail/mailer.ts';
import type { PushSender } from './notifications/push-sender.ts';
import type { RateLimiter } from './rate-limits/limiter.ts';

/** The external dependencies that an entry point injects. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender | null;
  google: GoogleClient | null;
}

export interface AppContext extends Adapters, DatabaseContext {
  rateLimiter: RateLimiter;
  availabilityChanges: ChangeBatcher;
  publicUrl: string;
  appSecret: string;
}

export interface PublicContext extends AppContext {
  clientAddress: string;
}

export interface UserContext extends AppContext {
  user: Profile;
  sessionId: string;
}

/** The injected clock's time plus `offsetMs`, in the format of instant columns. */
export function getTimestamp({ clock }: AppContext, offsetMs = 0): string {
  return toIsoInstant(clock.now() + offsetMs);
}
