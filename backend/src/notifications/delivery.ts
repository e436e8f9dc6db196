import { hasEmailFallback, renderNotice, shouldDeliverNotice } from '@pora/core/notices';
import { DAY_MS, SECOND_MS } from '@pora/core/time';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import { getTimestamp, type AppContext } from '../context.ts';
import { enqueueJobs } from '../jobs/queue.ts';
import { publishBroadcast } from '../live/broadcast.ts';
import { sendUnlessRejected } from '../mail/mailer.ts';
import { emailTemplates } from '../mail/templates.ts';
import { isActiveProfile, profiles } from '../profiles/tables.ts';
import { selectNotices } from './inbox.ts';
import { pushToDevices } from './push-delivery.ts';
import { notices } from './tables.ts';

// With graphile-worker's backoff, the last attempt starts about 90 seconds after the first.
const MAX_PUSH_ATTEMPTS = 5;
// This timeout plus the one-minute sweep interval bounds the delay after a crash.
const STALL_TIMEOUT_MS = 40 * SECOND_MS;
const DELIVERY_DEADLINE_MS = 3 * DAY_MS;

function matchUndelivered(noticeId: string) {
  return and(eq(notices.id, noticeId), isNull(notices.deliveredAt));
}

/** Resolves to null if the notice is delivered, obsolete or turned off, or its recipient is deleted. */
async function loadDueNotice({ db }: AppContext, noticeId: string) {
  const [row] = await selectNotices(db).where(matchUndelivered(noticeId));
  if (!row) return null;
  const { notice, recipientId, meetingStatus } = row;
  const [recipient] = await db
    .select()
    .from(profiles)
    .where(and(eq(profiles.id, recipientId), isActiveProfile));
  if (!recipient || !shouldDeliverNotice(notice.kind, meetingStatus, recipient)) return null;
  return { notice, recipient, message: renderNotice(notice, recipient) };
}

/** Called only after the last channel has finished, which makes delivery at least once. */
async function markDelivered(context: AppContext, noticeId: string): Promise<void> {
  await context.db
    .update(notices)
    .set({ deliveredAt: getTimestamp(context) })
    .where(matchUndelivered(noticeId));
}

export async function deliverNotice(context: AppContext, noticeId: string): Promise<void> {
  const [attempt] = await context.db
    .update(notices)
    .set({ attemptCount: sql`${notices.attemptCount} + 1`, lastAttemptAt: getTimestamp(context) })
    .where(matchUndelivered(noticeId))
    .returning();
  if (!attempt) return;
  const due = await loadDueNotice(context, noticeId);
  if (!due) return markDelivered(context, noticeId);

  const { notice, recipient, message } = due;
  const canRetryPush = attempt.attemptCount < MAX_PUSH_ATTEMPTS;
  if (canRetryPush && notice.readAt === null) {
    await publishBroadcast(context, {
      userIds: [recipient.id],
      message: { type: 'notice', message },
    });
  }

  const { hasReachedDevice, errors } = await pushToDevices(
    context,
    recipient,
    message,
    attempt.pushedSessionIds,
  );
  if (errors.length > 0 && canRetryPush) {
    throw new Error(`Push failed for ${errors.length} devices`, { cause: errors[0] });
  }
  if (hasReachedDevice || !hasEmailFallback(notice.kind)) return markDelivered(context, noticeId);
  await enqueueJobs(context, 'emailNotice', [{ id: noticeId }]);
}

export async function emailNotice(context: AppContext, noticeId: string): Promise<void> {
  const due = await loadDueNotice(context, noticeId);
  if (due) {
    const { recipient, message } = due;
    const content = emailTemplates[recipient.locale].renderNotice(
      message,
      context.publicUrl + message.path,
      recipient.timeZone,
    );
    await sendUnlessRejected(context.mailer, { to: recipient.email, ...content });
  }
  await markDelivered(context, noticeId);
}

export async function requeueStalledNotices(context: AppContext): Promise<void> {
  const stalled = await context.db
    .select({ id: notices.id })
    .from(notices)
    .where(
      and(
        isNull(notices.deliveredAt),
        lt(notices.lastAttemptAt, getTimestamp(context, -STALL_TIMEOUT_MS)),
        gt(notices.createdAt, getTimestamp(context, -DELIVERY_DEADLINE_MS)),
      ),
    );
  await enqueueJobs(context, 'deliverNotice', stalled);
}
