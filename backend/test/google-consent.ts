import { hash, randomUUID } from 'node:crypto';

/** Follows the browser's redirects through the loopback Google and returns the app's grant. */
export async function completeConsent(server, purpose, consentForm, state = `app.${randomUUID()}`) {
  const codeVerifier = randomUUID() + randomUUID();
  const query = new URLSearchParams({
    purpose,
    state,
    codeChallenge: hash('sha256', codeVerifier, 'base64url'),
  });
  const start = await server.sendRequest('GET', `/auth/google/start?${query}`);
  const consent = await fetch(start.headers.get('location'), {
    method: 'POST',
    body: new URLSearchParams(consentForm),
    redirect: 'manual',
  });
  const callback = await server.sendRequest(
    'GET',
    `/auth/google/callback${new URL(consent.headers.get('location')).search}`,
  );
  const returnUrl = callback.headers.get('location');
  return { code: new URL(returnUrl).searchParams.get('code'), codeVerifier, returnUrl };
}

export async function connectGoogleCalendar(server, user) {
  return user.api.linkGoogleCalendar({
    body: await completeConsent(server, 'calendar', { email: user.email }),
  });
}
