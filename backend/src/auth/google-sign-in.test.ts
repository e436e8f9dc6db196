import { completeConsent } from '@pora/dev/scenarios/google-consent';
import { createAddress, readLatestCode, signIn } from '@pora/dev/scenarios/users';
import { createIdTokenIssuer } from '@pora/dev/stand-ins/google/id-tokens';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../test/test-server.ts';

const server = setUpTestServer();

function submitIdToken(idToken, code) {
  return server.publicApi.signInWithGoogle({
    body: { idToken, code, timeZone: 'UTC', locale: 'en' },
  });
}

test('the browser flow ends in a session', async () => {
  const email = createAddress();
  const { idToken } = await server.publicApi.exchangeGoogleGrant({
    body: await completeConsent(server, 'signIn', { email }),
  });
  await expect(submitIdToken(idToken)).resolves.toMatchObject({ profile: { email } });
});

test.each([
  ['app', 'pora://oauth/google?'],
  ['web', 'https://pora.test/oauth/google?'],
])('the callback returns a client of type "%s" to %s', async (client, expectedPrefix) => {
  const { returnUrl } = await completeConsent(
    server,
    'signIn',
    { email: createAddress() },
    `${client}.${'s'.repeat(16)}`,
  );
  expect(returnUrl.slice(0, expectedPrefix.length)).toBe(expectedPrefix);
});

test('an intercepted code is useless without its PKCE verifier', async () => {
  const { code } = await completeConsent(server, 'signIn', { email: createAddress() });
  const body = { code, codeVerifier: 'x'.repeat(43) };
  await expect(server.publicApi.exchangeGoogleGrant({ body })).rejects.toMatchObject({
    code: 'google_refused',
  });
});

test.each([
  ['another audience', { aud: 'another-client' }],
  ['another issuer', { iss: 'https://issuer.example' }],
  ['a past expiry', { iat: 1000, exp: 2000 }],
  ['an unverified address', { email_verified: false }],
])('refuses an ID token with %s', async (_name, claims) => {
  const idToken = await server.google.signIdToken(createAddress(), claims);
  await expect(submitIdToken(idToken)).rejects.toMatchObject({ code: 'invalid_id_token' });
});

test('refuses an ID token signed with another key', async () => {
  const idToken = await (await createIdTokenIssuer()).signIdToken(createAddress());
  await expect(submitIdToken(idToken)).rejects.toMatchObject({ code: 'invalid_id_token' });
});

test('an address that Google hosts joins the existing account', async () => {
  const { id, email } = await signIn(server);
  await expect(submitIdToken(await server.google.signIdToken(email))).resolves.toMatchObject({
    profile: { id },
  });
});

test('an address that Google does not host needs the emailed code', async () => {
  const { id, email } = await signIn(server);
  const idToken = await server.google.signIdToken(email, { hd: undefined });
  await expect(submitIdToken(idToken)).rejects.toMatchObject({
    code: 'email_code_required',
    details: { email },
  });

  await server.publicApi.requestEmailCode({ body: { email } });
  await expect(submitIdToken(idToken, readLatestCode(server, email))).resolves.toMatchObject({
    profile: { id },
  });
});

test('the account follows the Google subject when its address changes', async () => {
  const { profile } = await submitIdToken(
    await server.google.signIdToken(createAddress(), { sub: 'stable' }),
  );
  const renamedToken = await server.google.signIdToken(createAddress(), { sub: 'stable' });
  await expect(submitIdToken(renamedToken)).resolves.toMatchObject({ profile: { id: profile.id } });
});
