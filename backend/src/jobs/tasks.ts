import { deleteExpiredCodes } from '../auth/email-codes.ts';
import { deleteIdleSessions } from '../auth/sessions.ts';
import { revokeGoogleAccess } from '../calendars/google-revocation.ts';
import { enqueueStaleGoogleSyncs, syncGoogleLink } from '../calendars/google-sync.ts';
import type { AppContext } from '../context.ts';
import { requeueUnsentInvitations, sendInvitationEmail } from '../invitations/email.ts';
import { deleteOldDrafts } from '../meetings/drafts.ts';
import { deliverNotice, emailNotice, requeueStalledNotices } from '../notifications/delivery.ts';
import { eraseProfile, requeueErasures } from '../profiles/deletion.ts';
import type { JobPayloads } from './queue.ts';

type Tasks = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void>;
} & Record<'requeueStalledJobs' | 'deleteExpiredRows' | 'refreshGoogleLinks', () => Promise<void>>;

export const CRONTAB = `
* * * * * requeueStalledJobs ?max=1&jobKey=requeueStalledJobs
*/5 * * * * refreshGoogleLinks ?max=1&jobKey=refreshGoogleLinks
0 * * * * deleteExpiredRows ?max=1&jobKey=deleteExpiredRows
`;

export function createTasks(context: AppContext): Tasks {
  return {
    deliverNotice: ({ id }) => deliverNotice(context, id),
    emailNotice: ({ id }) => emailNotice(context, id),
    sendInvitationEmail: ({ id }) => sendInvitationEmail(context, id),
    syncGoogleLink: ({ id }) => syncGoogleLink(context, id),
    revokeGoogleAccess: (payload) => revokeGoogleAccess(context, payload),
    eraseProfile: ({ id }) => eraseProfile(context, id),
    refreshGoogleLinks: () => enqueueStaleGoogleSyncs(context),

    // graphile-worker keeps a killed worker's jobs locked for four hours.
    async requeueStalledJobs() {
      await requeueStalledNotices(context);
      await requeueUnsentInvitations(context);
      await requeueErasures(context);
    },

    async deleteExpiredRows() {
      await deleteExpiredCodes(context);
      await deleteIdleSessions(context);
      await deleteOldDrafts(context);
    },
  };
}
