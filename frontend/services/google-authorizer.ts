import {
  API_BASE_PATH,
  ApiError,
  endpoints,
  type GoogleAuthorization,
  type GoogleGrant,
} from '@pora/core/api';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

/** Resolves to null if the user cancels. */
export type GoogleAuthorizer = (
  purpose: GoogleAuthorization['purpose'],
) => Promise<GoogleGrant | null>;

interface AuthorizerConfig {
  origin: string;
  client: 'app' | 'web';
  returnUrl: string;
}

async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** One browser flow with PKCE and state, for sign-in and for calendar consent. */
export function createGoogleAuthorizer({
  origin,
  client,
  returnUrl,
}: AuthorizerConfig): GoogleAuthorizer {
  return async (purpose) => {
    const codeVerifier = randomUUID() + randomUUID();
    const state = `${client}.${randomUUID()}`;
    const query = new URLSearchParams({
      purpose,
      state,
      codeChallenge: await computeCodeChallenge(codeVerifier),
    });
    const startUrl = `${origin}${API_BASE_PATH}${endpoints.startGoogleAuthorization.path}`;
    const result = await openAuthSessionAsync(`${startUrl}?${query.toString()}`, returnUrl);
    if (result.type !== 'success') return null;

    const { searchParams } = new URL(result.url);
    if (searchParams.get('state') !== state) {
      throw new ApiError('google_refused', 'The redirect has a different `state` than the request');
    }
    const code = searchParams.get('code');
    return code ? { code, codeVerifier } : null;
  };
}
