import * as z from 'zod';
import type { Locale } from '../../time/index.ts';
import type { EndpointTable } from '../endpoint.ts';
import { emailSchema, timeZoneInputSchema } from '../primitives.ts';
import { profileSchema } from './profiles.ts';

export const APP_SCHEME = 'pora';
export const GOOGLE_RETURN_PATH = 'oauth/google';

/** Maps a BCP 47 language tag to a supported locale. */
export function resolveLocale(languageTag: string): Locale {
  return /^pl($|[-_])/i.test(languageTag.trim()) ? 'pl' : 'en';
}

export const emailCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'must be six digits');

const languageTagSchema = z.string().max(35).transform(resolveLocale);
const deviceDefaultsSchema = z.object({ timeZone: timeZoneInputSchema, locale: languageTagSchema });
const credentialsSchema = z.object({ token: z.string(), profile: profileSchema });
const redirectSchema = z.object({ location: z.string() });

// The prefix selects the callback's redirect target: the phone app or the web build.
const oauthStateSchema = z.string().regex(/^(app|web)\.[\w-]{16,128}$/);

export const googleGrantSchema = z.object({
  code: z.string().min(1).max(2048),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

const googleAuthorizationSchema = z.object({
  purpose: z.enum(['signIn', 'calendar']),
  state: oauthStateSchema,
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
});

export type DeviceDefaults = z.output<typeof deviceDefaultsSchema>;
export type Credentials = z.output<typeof credentialsSchema>;
export type GoogleGrant = z.output<typeof googleGrantSchema>;
export type GoogleAuthorization = z.output<typeof googleAuthorizationSchema>;

export const authEndpoints = {
  getAuthOptions: {
    method: 'GET',
    path: '/auth/options',
    summary: 'Tell whether this server is configured for Google',
    isPublic: true,
    response: z.object({ hasGoogle: z.boolean() }),
  },
  requestEmailCode: {
    method: 'POST',
    path: '/auth/email/request',
    summary: 'Email a one-time sign-in code',
    isPublic: true,
    body: z.object({ email: emailSchema, locale: languageTagSchema.default('en') }),
  },
  verifyEmailCode: {
    method: 'POST',
    path: '/auth/email/verify',
    summary: 'Sign in with an emailed code',
    isPublic: true,
    body: deviceDefaultsSchema.extend({ email: emailSchema, code: emailCodeSchema }),
    response: credentialsSchema,
  },
  startGoogleAuthorization: {
    method: 'GET',
    path: '/auth/google/start',
    summary: "Redirect the browser to Google's consent page",
    isPublic: true,
    status: 302,
    query: googleAuthorizationSchema,
    response: redirectSchema,
  },
  finishGoogleAuthorization: {
    method: 'GET',
    path: '/auth/google/callback',
    summary: 'Redirect the browser from Google back to the app',
    isPublic: true,
    status: 302,
    query: z.object({ state: oauthStateSchema, code: z.string().max(2048).optional() }),
    response: redirectSchema,
  },
  exchangeGoogleGrant: {
    method: 'POST',
    path: '/auth/google/token',
    summary: 'Exchange an authorization code and its PKCE verifier for an ID token',
    isPublic: true,
    body: googleGrantSchema,
    response: z.object({ idToken: z.string() }),
  },
  signInWithGoogle: {
    method: 'POST',
    path: '/auth/google',
    summary: 'Sign in with a Google ID token',
    isPublic: true,
    body: deviceDefaultsSchema.extend({
      idToken: z.string().min(1).max(8192),
      code: emailCodeSchema.optional(),
    }),
    response: credentialsSchema,
  },
  signOut: { method: 'POST', path: '/auth/sign-out', summary: 'Revoke this bearer token' },
} as const satisfies EndpointTable;
