/** Plain text only, so that user text is never interpreted as markup. */
export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail: (email: Email) => Promise<void>;
}

/** The mail server permanently refused the recipient, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {}

/** For jobs: rejects only if a retry could succeed. */
export async function sendUnlessRejected(mailer: Mailer, email: Email): Promise<void> {
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    if (!(error instanceof RecipientRejectedError)) throw error;
  }
}
