import { calendar } from '@googleapis/calendar';
import { API_BASE_PATH, ApiError, emailSchema, endpoints, type GoogleGrant } from '@pora/core/api';
import { SECOND_MS } from '@pora/core/time';
import { CodeChallengeMethod, OAuth2Client, type OAuth2ClientOptions } from 'google-auth-library';
import * as z from 'zod';
import { readOwnedCalendars } from './calendar-reader.ts';
import { isRefusal, rethrowAsApiError } from './errors.ts';
import type { GoogleClient, GoogleIdentity } from './google-client.ts';

export interface GoogleSdkConfig {
  clientId: string;
  clientSecret: string;
  publicUrl: string;
  /** Both default to Google's own addresses. */
  authEndpoints?: OAuth2ClientOptions['endpoints'];
  calendarRootUrl?: string;
}

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const CALENDAR_SCOPES = [
  'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
  'https://www.googleapis.com/auth/calendar.events.owned.readonly',
];

const CONSENT_OPTIONS = {
  signIn: { scope: ['openid', 'email', 'profile'], prompt: 'select_account' },
  // Google issues a refresh token only when it shows the consent screen.
  calendar: { scope: CALENDAR_SCOPES, prompt: 'consent', access_type: 'offline' },
};

const claimsSchema = z.object({
  sub: z.string(),
  email: emailSchema,
  email_verified: z.literal(true),
  name: z.string().optional(),
  hd: z.string().optional(),
});

function toIdentity(payload: unknown): GoogleIdentity {
  const { sub, email, name, hd } = claimsSchema.parse(payload);
  return {
    subject: sub,
    email,
    name,
    isAuthoritative: email.endsWith('@gmail.com') || Boolean(hd),
  };
}

function createOAuthClient(config: GoogleSdkConfig): OAuth2Client {
  return new OAuth2Client({
    clientId: config.clientId,
    clientSecret: config.clientSecret,
    redirectUri: config.publicUrl + API_BASE_PATH + endpoints.finishGoogleAuthorization.path,
    endpoints: config.authEndpoints,
    forceRefreshOnFailure: true,
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS },
  });
}

function createCalendarClient(config: GoogleSdkConfig, refreshToken: string) {
  const auth = createOAuthClient(config);
  auth.setCredentials({ refresh_token: refreshToken });
  return calendar({
    version: 'v3',
    auth,
    rootUrl: config.calendarRootUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });
}

export function createGoogleSdkClient(config: GoogleSdkConfig): GoogleClient {
  // Shared for its certificate cache. It never holds a user's credentials.
  const oauth = createOAuthClient(config);
  const exchangeGrant = async (grant: GoogleGrant) =>
    (await oauth.getToken(grant).catch(rethrowAsApiError)).tokens;

  return {
    createAuthorizationUrl: ({ purpose, state, codeChallenge }) =>
      oauth.generateAuthUrl({
        ...CONSENT_OPTIONS[purpose],
        state,
        code_challenge: codeChallenge,
        code_challenge_method: CodeChallengeMethod.S256,
      }),

    async exchangeForIdToken(grant) {
      const { id_token: idToken } = await exchangeGrant(grant);
      if (!idToken) throw new ApiError('google_refused', 'The token response has no id_token');
      return idToken;
    },

    async exchangeForRefreshToken(grant) {
      const { refresh_token: refreshToken, scope = '' } = await exchangeGrant(grant);
      if (!CALENDAR_SCOPES.every((required) => scope.split(' ').includes(required))) {
        throw new ApiError('google_scope_missing', 'The user did not grant both calendar scopes');
      }
      if (!refreshToken)
        throw new ApiError('google_refused', 'The token response has no refresh_token');
      return refreshToken;
    },

    async verifyIdToken(idToken) {
      // Fetching the certificates first tells an outage apart from an invalid token.
      await oauth.getFederatedSignonCertsAsync().catch(rethrowAsApiError);
      try {
        const ticket = await oauth.verifyIdToken({ idToken, audience: config.clientId });
        return toIdentity(ticket.getPayload());
      } catch {
        throw new ApiError(
          'invalid_id_token',
          '`idToken` has an invalid signature, audience, issuer, expiry or address',
        );
      }
    },

    listEvents: (refreshToken, window) =>
      readOwnedCalendars(createCalendarClient(config, refreshToken), window).catch(
        rethrowAsApiError,
      ),

    findAccountId: (refreshToken) =>
      createCalendarClient(config, refreshToken)
        .calendarList.get({ calendarId: 'primary' })
        .then(
          ({ data }) => data.id ?? null,
          (error: unknown) => (isRefusal(error) ? null : rethrowAsApiError(error)),
        ),

    async revokeToken(refreshToken) {
      await oauth.revokeToken(refreshToken).catch((error: unknown) => {
        // A refusal means that the token is already revoked.
        if (!isRefusal(error)) rethrowAsApiError(error);
      });
    },
  };
}
