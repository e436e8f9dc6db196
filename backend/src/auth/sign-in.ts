import { ApiError, type Credentials, type ParsedRequest } from '@pora/core/api';
import { and, eq } from 'drizzle-orm';
import type { PublicContext } from '../context.ts';
import { requireGoogle } from '../google/google-client.ts';
import { findOrCreateProfile } from '../profiles/profiles.ts';
import { isActiveProfile, profiles } from '../profiles/tables.ts';
import { consumeEmailCode } from './email-codes.ts';
import { createSession } from './sessions.ts';
import { googleIdentities } from './tables.ts';

export async function signInWithEmailCode(
  context: PublicContext,
  { code, ...registration }: ParsedRequest<'verifyEmailCode'>['body'],
): Promise<Credentials> {
  await context.rateLimiter.consumePoint('signInByIp', context.clientAddress);
  await consumeEmailCode(context, registration.email, code);
  return createSession(context, await findOrCreateProfile(context, registration));
}

export async function signInWithGoogle(
  context: PublicContext,
  { idToken, code, ...deviceDefaults }: ParsedRequest<'signInWithGoogle'>['body'],
): Promise<Credentials> {
  await context.rateLimiter.consumePoint('signInByIp', context.clientAddress);
  const { subject, email, name, isAuthoritative } =
    await requireGoogle(context).verifyIdToken(idToken);

  const [linked] = await context.db
    .select({ profile: profiles })
    .from(googleIdentities)
    .innerJoin(profiles, and(eq(profiles.id, googleIdentities.userId), isActiveProfile))
    .where(eq(googleIdentities.subject, subject));
  if (linked) return createSession(context, linked.profile);

  // A mailbox that Google does not host may have changed owners since Google verified it.
  if (!isAuthoritative) {
    if (code === undefined) {
      throw new ApiError('email_code_required', 'Repeat the call with an emailed `code`', {
        email,
      });
    }
    await consumeEmailCode(context, email, code);
  }
  const profile = await findOrCreateProfile(context, { ...deviceDefaults, email, name });
  await context.db
    .insert(googleIdentities)
    .values({ subject, userId: profile.id })
    .onConflictDoNothing();
  return createSession(context, profile);
}
