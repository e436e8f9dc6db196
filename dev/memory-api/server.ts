import {
  ApiError,
  endpoints,
  parseRequest,
  type ApiTransport,
  type Endpoint,
  type RawRequest,
} from '@pora/core/api';
import type { Clock } from '@pora/core/time';
import type { SocketHandlers } from '@pora/frontend/services/api/live-socket';
import { createMemoryPushSender } from '../stand-ins/memory-push.ts';
import { authHandlers } from './auth.ts';
import { availabilityHandlers } from './availability.ts';
import { calendarHandlers } from './calendars.ts';
import { contactHandlers } from './contacts.ts';
import { eventHandlers } from './events.ts';
import { invitationHandlers } from './invitations.ts';
import { meetingHandlers } from './meetings.ts';
import { notificationHandlers } from './notifications.ts';
import { profileHandlers } from './profiles.ts';
import { createState, type Caller, type Handlers, type SignedInCaller } from './state.ts';

type UntypedHandler = (caller: Caller, request: RawRequest) => unknown;

const handlers: Handlers<typeof endpoints> = {
  getHealth: () => ({ status: 'ok' }),
  ...authHandlers,
  ...profileHandlers,
  ...availabilityHandlers,
  ...contactHandlers,
  ...invitationHandlers,
  ...meetingHandlers,
  ...eventHandlers,
  ...calendarHandlers,
  ...notificationHandlers,
};

function authenticateCaller(caller: Caller, token: string | null): SignedInCaller {
  const session = caller.state.sessions.get(token ?? '');
  if (!session) throw new ApiError('unauthorized', 'The bearer token is missing or revoked');
  return { ...caller, session, user: session.user, userId: session.user.profile.id };
}

/** An in-memory implementation of every endpoint, with the rules taken from `@pora/core`. */
export function createMemoryServer(clock: Clock) {
  const pushSender = createMemoryPushSender();
  const state = createState(clock, pushSender);

  function createTransport(token: string | null): ApiTransport {
    return async (name, request) => {
      const endpoint: Endpoint = endpoints[name];
      const anonymous = { state, now: clock.now() };
      const caller = endpoint.isPublic ? anonymous : authenticateCaller(anonymous, token);
      const result = await (handlers[name] as UntypedHandler)(
        caller,
        parseRequest(endpoint, request),
      );
      // Parsing copies the result and strips every field that is not in the contract.
      return endpoint.response?.parse(result);
    };
  }

  function openSocket(token: string, { onMessage }: SocketHandlers) {
    const userId = state.sessions.get(token)?.user.profile.id ?? '';
    onMessage({ type: 'ready' });
    return state.broadcasts.subscribe(({ userIds, message }) => {
      // Deferred until the handler has returned, as a real broadcast is until the commit.
      if (userIds.includes(userId)) void Promise.resolve(message).then(onMessage);
    });
  }

  return { state, pushSender, emails: state.emails, createTransport, openSocket };
}
