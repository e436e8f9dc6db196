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
  await db.execute(sql`
    select graphile_worker.add_job(
      ${name}::text, payload,
      job_key => ${name}::text || ':' || (payload ->> 'id'),
      max_attempts => ${MAX_ATTEMPTS}::int,
      priority => ${priority}::int
    )
    from json_array_elements(${JSON.stringify(payloads)}::json) as payload`);
}
