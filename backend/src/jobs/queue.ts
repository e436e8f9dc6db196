import { sql } from 'drizzle-orm';
import type { DatabaseContext } from '../db/database.ts';

/** `id` is the row that the job is about. Payloads never hold addresses, names or titles. */
export interface JobPayloads {
  deliverNotice: { id: string };
  emailNotice: { id: string };
  sendInvitationEmail: { id: string };
  syncGoogleLink: { id: string };
  revokeGoogleAccess: { id: string; ownerId: string; encryptedRefreshToken: string };
  eraseProfile: { id: string };
}

const MAX_ATTEMPTS = 10;

/** Jobs commit with the caller's transaction. A job replaces a waiting one with the same `id`. */
export async function enqueueJobs<Name extends keyof JobPayloads>(
  { db }: DatabaseContext,
  name: Name,
  payloads: JobPayloads[Name][],
  priority = 0,
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: name,
    payload,
    job_key: `${name}:${payload.id}`,
    max_attempts: MAX_ATTEMPTS,
    priority,
  }));
  await db.execute(sql`
    select from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})
    ))`);
}
