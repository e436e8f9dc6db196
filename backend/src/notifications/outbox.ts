import { randomUUID } from 'node:crypto';
import type { NoticeKind } from '@pora/core/api';
import type { NoticeDraft } from '@pora/core/notices';
import { sql } from 'drizzle-orm';
import { getTimestamp, type UserContext } from '../context.ts';
import { toRecordSet } from '../db/record-set.ts';
import { enqueueJobs } from '../jobs/queue.ts';
import { publishChange } from '../live/broadcast.ts';
import { notices } from './tables.ts';

/** The one path for every notice. Call it in the transaction that changes the state. */
export async function writeNotices(tx: UserContext, drafts: NoticeDraft[]): Promise<void> {
  if (drafts.length === 0) return;
  const createdAt = getTimestamp(tx);
  const deliveryState = {
    createdAt,
    lastAttemptAt: createdAt,
    attemptCount: 0,
    pushedSessionIds: [],
  };
  const rows = drafts.map((draft) => ({ ...draft, ...deliveryState, id: randomUUID() }));
  // A unique index allows one clash notice per meeting, person and cause.
  const { rows: written } = await tx.db.execute<{ id: string; recipientId: string }>(sql`
    insert into ${notices} select * from ${toRecordSet(notices, rows)}
    on conflict do nothing
    returning id, recipient_id as "recipientId"`);
  await enqueueJobs(
    tx,
    'deliverNotice',
    written.map(({ id }) => ({ id })),
  );
  await publishChange(
    tx,
    written.map(({ recipientId }) => recipientId),
    ['notices'],
  );
}

/** Writes notices that are about the caller and not about a meeting. */
export function writePersonalNotices(
  tx: UserContext,
  kind: NoticeKind,
  recipientIds: string[],
): Promise<void> {
  const subjectId = tx.user.id;
  return writeNotices(
    tx,
    recipientIds.map((recipientId) => ({ kind, recipientId, subjectId, meetingId: null })),
  );
}
