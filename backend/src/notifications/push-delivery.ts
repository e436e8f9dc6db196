import type { Profile, PushMessage } from '@pora/core/api';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import type { AppContext } from '../context.ts';
import { countBadges } from './badges.ts';
import { deviceTokens, notices } from './tables.ts';

interface PushOutcome {
  hasReachedDevice: boolean;
  errors: unknown[];
}

/** Pushes to each of the recipient's devices that an earlier attempt has not reached. */
export async function pushToDevices(
  context: AppContext,
  recipient: Profile,
  message: PushMessage,
  pushedSessionIds: string[],
): Promise<PushOutcome> {
  const { db, pushSender } = context;
  const outcome: PushOutcome = { hasReachedDevice: pushedSessionIds.length > 0, errors: [] };
  if (!pushSender) return outcome;

  const devices = await db
    .select()
    .from(deviceTokens)
    .where(
      and(
        eq(deviceTokens.userId, recipient.id),
        notInArray(deviceTokens.sessionId, pushedSessionIds),
      ),
    );
  if (devices.length === 0) return outcome;

  const { unreadNoticeCount: badgeCount } = await countBadges(context, recipient);
  const attempts = devices.map(async ({ token, platform, sessionId }) => {
    const result = await pushSender.sendPush({ device: { token, platform }, message, badgeCount });
    if (result === 'invalidToken') {
      await db.delete(deviceTokens).where(eq(deviceTokens.token, token));
      return;
    }
    outcome.hasReachedDevice = true;
    await db
      .update(notices)
      .set({ pushedSessionIds: sql`array_append(${notices.pushedSessionIds}, ${sessionId})` })
      .where(eq(notices.id, message.noticeId));
  });
  for (const attempt of await Promise.allSettled(attempts)) {
    if (attempt.status === 'rejected') outcome.errors.push(attempt.reason);
  }
  return outcome;
}
