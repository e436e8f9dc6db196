import { requireResource, type GoogleAuthorization, type GoogleGrant } from '@pora/core/api';
import type { ImportedEvent } from '@pora/core/calendar';
import type { Interval } from '@pora/core/time';

export interface GoogleIdentity {
  subject: string;
  email: string;
  name?: string;
  /** True if Google hosts the mailbox: Gmail or a Workspace domain. */
  isAuthoritative: boolean;
}

/** Methods reject with `ApiError`; `google_unavailable` means that a retry may succeed. */
export interface GoogleClient {
  createAuthorizationUrl: (authorization: GoogleAuthorization) => string;
  exchangeForIdToken: (grant: GoogleGrant) => Promise<string>;
  exchangeForRefreshToken: (grant: GoogleGrant) => Promise<string>;
  verifyIdToken: (idToken: string) => Promise<GoogleIdentity>;
  /** Reads every calendar that the user owns. Rejects with `google_refused` for a revoked token. */
  listEvents: (refreshToken: string, window: Interval) => Promise<ImportedEvent[]>;
  /** The ID of the account's primary calendar, or null if Google refuses the token. */
  findAccountId: (refreshToken: string) => Promise<string | null>;
  revokeToken: (refreshToken: string) => Promise<void>;
}

export function requireGoogle({ google }: { google: GoogleClient | null }): GoogleClient {
  return requireResource(google, 'Google configuration');
}
