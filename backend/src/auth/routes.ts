import { APP_SCHEME, GOOGLE_RETURN_PATH, type authEndpoints } from '@pora/core/api';
import { requireGoogle } from '../google/google-client.ts';
import type { Routes } from '../http/handlers.ts';
import { sendEmailCode } from './email-codes.ts';
import { deleteCurrentSession } from './sessions.ts';
import { signInWithEmailCode, signInWithGoogle } from './sign-in.ts';

export const authRoutes: Routes<typeof authEndpoints> = {
  getAuthOptions: ({ google }) => ({ hasGoogle: google !== null }),
  requestEmailCode: (context, { body }) => sendEmailCode(context, body.email, body.locale),
  verifyEmailCode: (context, { body }) => signInWithEmailCode(context, body),
  signInWithGoogle: (context, { body }) => signInWithGoogle(context, body),
  signOut: deleteCurrentSession,

  startGoogleAuthorization: (context, { query }) => ({
    location: requireGoogle(context).createAuthorizationUrl(query),
  }),

  // Relaying `code` is safe: it is single-use and useless without the app's PKCE verifier.
  finishGoogleAuthorization({ publicUrl }, { query }) {
    const origin = query.state.startsWith('app.') ? `${APP_SCHEME}://` : `${publicUrl}/`;
    return { location: `${origin}${GOOGLE_RETURN_PATH}?${new URLSearchParams(query).toString()}` };
  },

  async exchangeGoogleGrant(context, { body }) {
    await context.rateLimiter.consumePoint('signInByIp', context.clientAddress);
    return { idToken: await requireGoogle(context).exchangeForIdToken(body) };
  },
};
