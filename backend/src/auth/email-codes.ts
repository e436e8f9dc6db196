import { randomInt } from 'node:crypto';
import { ApiError } from '@pora/core/api';
import { MINUTE_MS, type Locale } from '@pora/core/time';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { getTimestamp, type AppContext, type PublicContext } from '../context.ts';
import { RecipientRejectedError } from '../mail/mailer.ts';
import { emailTemplates } from '../mail/templates.ts';
import { computeKeyedHash } from '../secrets.ts';
import { emailCodes } from './tables.ts';

const CODE_DIGITS = 6;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPTS = 5;

function hashCredentials({ appSecret }: AppContext, email: string, code: string) {
  return {
    emailHash: computeKeyedHash(appSecret, `email:${email}`),
    codeHash: computeKeyedHash(appSecret, `code:${email}:${code}`),
  };
}

/** Sends within the request, because a queued job would have to store the code. */
export async function sendEmailCode(
  context: PublicContext,
  email: string,
  locale: Locale,
): Promise<void> {
  await context.rateLimiter.consumePoint('codeByIp', context.clientAddress);
  await context.rateLimiter.consumePoint('codeByEmail', email);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  try {
    await context.mailer.sendEmail({ to: email, ...emailTemplates[locale].renderSignInCode(code) });
  } catch (error) {
    context.logger.error({ error }, 'Sign-in code was not sent');
    if (error instanceof RecipientRejectedError) {
      throw new ApiError(
        'undeliverable_address',
        'The mail server rejected the recipient in `email`',
      );
    }
    throw new ApiError('mail_unavailable', 'The mail server did not accept the message');
  }

  // Stored after the send, so that a failed resend leaves the previous code valid.
  const expiresAt = getTimestamp(context, CODE_LIFETIME_MS);
  const row = { ...hashCredentials(context, email, code), attemptCount: 0, expiresAt };
  await context.db
    .insert(emailCodes)
    .values(row)
    .onConflictDoUpdate({ target: emailCodes.emailHash, set: row });
}

/** One atomic update counts the attempt and, on a match, sets `attemptCount` to `MAX_ATTEMPTS`. */
export async function consumeEmailCode(
  context: AppContext,
  email: string,
  code: string,
): Promise<void> {
  const { emailHash, codeHash } = hashCredentials(context, email, code);
  const isMatch = sql<boolean>`${emailCodes.codeHash} = ${codeHash}`;
  const [attempt] = await context.db
    .update(emailCodes)
    .set({
      attemptCount: sql`case when ${isMatch} then ${MAX_ATTEMPTS} else ${emailCodes.attemptCount} + 1 end`,
    })
    .where(
      and(
        eq(emailCodes.emailHash, emailHash),
        lt(emailCodes.attemptCount, MAX_ATTEMPTS),
        gt(emailCodes.expiresAt, getTimestamp(context)),
      ),
    )
    .returning({ isMatch });
  if (!attempt?.isMatch) {
    throw new ApiError('invalid_code', '`code` is wrong, expired, used or out of attempts');
  }
}

export async function deleteExpiredCodes(context: AppContext): Promise<void> {
  await context.db.delete(emailCodes).where(lte(emailCodes.expiresAt, getTimestamp(context)));
}
