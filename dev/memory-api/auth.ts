import { randomInt, randomUUID } from 'node:crypto';
import { emailTemplates } from '@pora/backend/mail/templates';
import { ApiError, GOOGLE_RETURN_PATH, type authEndpoints, type Credentials } from '@pora/core/api';
import { createProfile, type Registration } from '@pora/core/profiles';
import {
  findUserByEmail,
  PUBLIC_URL,
  type Caller,
  type GoogleAccount,
  type Handlers,
  type MemoryUser,
  type State,
} from './state.ts';

export function getGoogleAccount(state: State, code: string): GoogleAccount {
  const account = state.googleAccounts.get(code);
  if (!account) throw new ApiError('google_refused', 'Unknown authorization code');
  return account;
}

function consumeCode(state: State, email: string, code: string): void {
  if (state.codesByEmail.get(email) !== code)
    throw new ApiError('invalid_code', '`code` is wrong or used');
  state.codesByEmail.delete(email);
}

function createSession({ state, now }: Caller, registration: Registration): Credentials {
  const user: MemoryUser = findUserByEmail(state, registration.email) ?? {
    profile: createProfile(randomUUID(), registration, now),
    weeks: new Map(),
    events: new Map(),
    notices: [],
    connections: new Map(),
  };
  const token = randomUUID();
  state.users.set(user.profile.id, user);
  state.sessions.set(token, { token, user, deviceBusy: [] });
  return { token, profile: user.profile };
}

function redirectToApp(_caller: Caller, { query }: { query: Record<string, string> }) {
  return {
    location: `${PUBLIC_URL}/${GOOGLE_RETURN_PATH}?${new URLSearchParams(query).toString()}`,
  };
}

export const authHandlers: Handlers<typeof authEndpoints> = {
  getAuthOptions: ({ state }) => ({ hasGoogle: state.googleAccounts.size > 0 }),
  startGoogleAuthorization: redirectToApp,
  finishGoogleAuthorization: redirectToApp,
  exchangeGoogleGrant: (_caller, { body }) => ({ idToken: body.code }),
  signOut: ({ state, session }) => void state.sessions.delete(session.token),

  requestEmailCode({ state }, { body: { email, locale } }) {
    const code = String(randomInt(100_000, 1_000_000));
    state.codesByEmail.set(email, code);
    state.emails.push({ to: email, ...emailTemplates[locale].renderSignInCode(code) });
  },

  verifyEmailCode(caller, { body }) {
    consumeCode(caller.state, body.email, body.code);
    return createSession(caller, body);
  },

  signInWithGoogle(caller, { body }) {
    const { email, isAuthoritative } = getGoogleAccount(caller.state, body.idToken);
    if (!isAuthoritative) {
      if (!body.code) throw new ApiError('email_code_required', '`code` is required', { email });
      consumeCode(caller.state, email, body.code);
    }
    return createSession(caller, { ...body, email });
  },
};
