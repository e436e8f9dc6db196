import type { Topic } from '@pora/core/api';
import type { Logger } from 'pino';
import type { DatabaseContext } from '../db/database.ts';
import { publishChange } from './broadcast.ts';

const BATCH_WINDOW_MS = 50;

export interface ChangeBatcher {
  addUser: (userId: string) => void;
  flushUsers: () => Promise<void>;
}

/**
 * Publishes one topic for many users at once, after their writes have committed. A NOTIFY inside
 * each write would serialize the commits, because PostgreSQL takes a global lock for it.
 */
export function createChangeBatcher(
  database: DatabaseContext,
  topic: Topic,
  logger: Logger,
): ChangeBatcher {
  const userIds: string[] = [];

  function flushUsers(): Promise<void> {
    return publishChange(database, userIds.splice(0), [topic]).catch((error: unknown) => {
      logger.warn({ error, topic }, 'Change was not published');
    });
  }

  return {
    flushUsers,
    addUser(userId) {
      if (userIds.push(userId) === 1) setTimeout(() => void flushUsers(), BATCH_WINDOW_MS);
    },
  };
}
