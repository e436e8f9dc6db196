import { exportSPKI, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { GOOGLE_CLIENT } from './state.ts';

const KEY_ID = 'loopback-key';
const LIFETIME_SECONDS = 3600;

export type IdTokenIssuer = Awaited<ReturnType<typeof createIdTokenIssuer>>;

export async function createIdTokenIssuer() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');

  /** The defaults describe a Workspace account. The SDK checks expiry against the system clock. */
  function signIdToken(email: string, overrides: JWTPayload = {}): Promise<string> {
    const nowSeconds = Math.floor(Date.now() / 1000);
    const claims = {
      iss: 'https://accounts.google.com',
      aud: GOOGLE_CLIENT.clientId,
      sub: Buffer.from(email).toString('hex'),
      email,
      email_verified: true,
      hd: email.split('@')[1],
      iat: nowSeconds,
      exp: nowSeconds + LIFETIME_SECONDS,
      ...overrides,
    };
    return new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: KEY_ID }).sign(privateKey);
  }

  return { signIdToken, certificates: { [KEY_ID]: await exportSPKI(publicKey) } };
}
