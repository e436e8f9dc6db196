import express from 'express';
import { listenOnLoopback } from '../loopback.ts';
import { createCalendarRouter } from './calendar-router.ts';
import { createIdTokenIssuer } from './id-tokens.ts';
import { createOAuthRouter } from './oauth-router.ts';
import { GOOGLE_CLIENT, type GoogleState } from './state.ts';

/** Serves Google's OAuth and Calendar endpoints on loopback, for the real SDK client to call. */
export async function startLoopbackGoogle() {
  const state: GoogleState = {
    listCalendars: () => [],
    grantsByToken: new Map(),
    calendarFailure: null,
  };
  const issuer = await createIdTokenIssuer();
  const app = express()
    .use('/calendar/v3', createCalendarRouter(state))
    .use(createOAuthRouter(state, issuer));
  const { origin, stop } = await listenOnLoopback(app);
  const sdkConfig = {
    ...GOOGLE_CLIENT,
    calendarRootUrl: origin,
    authEndpoints: {
      oauth2AuthBaseUrl: `${origin}/authorize`,
      oauth2TokenUrl: `${origin}/token`,
      oauth2RevokeUrl: `${origin}/revoke`,
      oauth2FederatedSignonPemCertsUrl: `${origin}/certs`,
    },
  };
  return { state, sdkConfig, signIdToken: issuer.signIdToken, stop };
}
