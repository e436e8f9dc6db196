import { randomUUID } from 'node:crypto';
import type { AppContext, UserContext } from '../context.ts';
import { requireGoogle } from '../google/google-client.ts';
import { enqueueJobs, type JobPayloads } from '../jobs/queue.ts';
import { decryptSecret } from '../secrets.ts';
import { matchLinks } from './links.ts';
import { calendarLinks } from './tables.ts';

export async function enqueueRevocation(
  tx: UserContext,
  [link]: (typeof calendarLinks.$inferSelect)[],
): Promise<void> {
  if (!link?.encryptedRefreshToken) return;
  const { ownerId, encryptedRefreshToken } = link;
  await enqueueJobs(tx, 'revokeGoogleAccess', [
    { id: randomUUID(), ownerId, encryptedRefreshToken },
  ]);
}

/** Google revokes a whole grant, so a token of the currently linked account must be left alone. */
export async function revokeGoogleAccess(
  context: AppContext,
  { ownerId, encryptedRefreshToken }: JobPayloads['revokeGoogleAccess'],
): Promise<void> {
  const google = requireGoogle(context);
  const oldToken = decryptSecret(context.appSecret, encryptedRefreshToken);
  if (!oldToken) return;

  const [link] = await context.db.select().from(calendarLinks).where(matchLinks(ownerId, 'google'));
  const currentToken =
    link?.encryptedRefreshToken && decryptSecret(context.appSecret, link.encryptedRefreshToken);
  if (currentToken) {
    const oldAccountId = await google.findAccountId(oldToken);
    if (!oldAccountId || oldAccountId === (await google.findAccountId(currentToken))) return;
  }
  await google.revokeToken(oldToken);
}
