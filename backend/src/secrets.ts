import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export function generateToken(byteCount: number): string {
  return randomBytes(byteCount).toString('base64url');
}

export function computeKeyedHash(appSecret: string, text: string): string {
  return createHmac('sha256', appSecret).update(text).digest('base64url');
}

function deriveEncryptionKey(appSecret: string): Buffer {
  return Buffer.from(hkdfSync('sha256', appSecret, '', 'pora:encryption:v1', 32));
}

/** Output format: base64 of IV, authentication tag and ciphertext, in that order. */
export function encryptSecret(appSecret: string, plaintext: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveEncryptionKey(appSecret), iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
}

/** Returns null if `encrypted` was altered or was encrypted under another `appSecret`. */
export function decryptSecret(appSecret: string, encrypted: string): string | null {
  const bytes = Buffer.from(encrypted, 'base64');
  const key = deriveEncryptionKey(appSecret);
  try {
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
    const ciphertext = bytes.subarray(IV_BYTES + TAG_BYTES);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch {
    return null;
  }
}
