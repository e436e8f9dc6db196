import { hash, randomUUID } from 'node:crypto';
import { createApi, type GoogleAuthorization } from '@pora/core/api';
import type { Backend, User } from './users.ts';

/** Follows the browser's redirects through the loopback Google and returns the app's grant. */
export async function completeConsent(
  backend: Backend,
  purpose: GoogleAuthorization['purpose'],
  consentForm: Record<string, string>,
  state = `app.${randomUUID()}`,
) {
  const api = createApi(backend.createTransport(null));
  const readCode = (url: string | null) => new URL(String(url)).searchParams.get('code') ?? '';
  const codeVerifier = randomUUID() + randomUUID();
  const codeChallenge = hash('sha256', codeVerifier, 'base64url');

  const start = await api.startGoogleAuthorization({ query: { purpose, state, codeChallenge } });
  const consent = await fetch(start.location, {
    method: 'POST',
    body: new URLSearchParams(consentForm),
    redirect: 'manual',
  });
  const { location: returnUrl } = await api.finishGoogleAuthorization({
    query: { state, code: readCode(consent.headers.get('location')) },
  });
  return { code: readCode(returnUrl), codeVerifier, returnUrl };
}

export async function connectGoogleCalendar(backend: Backend, { api, email }: User) {
  return api.linkGoogleCalendar({ body: await completeConsent(backend, 'calendar', { email }) });
}
