import type { Email } from '@pora/backend/mail/mailer';
import type { PushSender } from '@pora/backend/notifications/push-sender';
import type {
  ApiResponse,
  CalendarLink,
  Device,
  EndpointName,
  Invitation,
  Meeting,
  Notice,
  ParsedRequest,
  PersonalEvent,
  Profile,
  PublicEndpointName,
  SocketServerMessage,
  Suggestion,
} from '@pora/core/api';
import type { VersionedWeek } from '@pora/core/availability';
import type { ImportedEvent } from '@pora/core/calendar';
import type { InvitationState } from '@pora/core/invitations';
import type { NoticeDraft } from '@pora/core/notices';
import type { Clock, Interval } from '@pora/core/time';
import { createEmitter } from '@pora/frontend/services/store';

export const PUBLIC_URL = 'https://pora.test';

export interface GoogleAccount {
  email: string;
  events: ImportedEvent[];
  isAuthoritative: boolean;
  isRevoked: boolean;
}

export interface MemoryUser {
  profile: Profile;
  weeks: Map<string, VersionedWeek>;
  events: Map<string, PersonalEvent>;
  notices: (NoticeDraft & Pick<Notice, 'id' | 'createdAt' | 'readAt'>)[];
  /** Keyed by the other user's ID. Both users hold the same object. */
  connections: Map<string, { createdAt: string; removedAt: string | null }>;
  google?: { link: CalendarLink; account: GoogleAccount; events: ImportedEvent[] };
}

export interface MemorySession {
  token: string;
  user: MemoryUser;
  device?: Device;
  deviceLink?: CalendarLink;
  deviceBusy: Interval[];
}

export type MemoryInvitation = Omit<Invitation, 'status'> &
  InvitationState & { isDeclined: boolean };

export function createState(clock: Clock, pushSender: PushSender) {
  return {
    clock,
    pushSender,
    emails: new Array<Email>(),
    broadcasts: createEmitter<{ userIds: string[]; message: SocketServerMessage }>(),
    codesByEmail: new Map<string, string>(),
    /** The key serves as both the authorization code and the ID token. */
    googleAccounts: new Map<string, GoogleAccount>(),
    users: new Map<string, MemoryUser>(),
    sessions: new Map<string, MemorySession>(),
    invitationsByToken: new Map<string, MemoryInvitation>(),
    meetings: new Map<string, Meeting>(),
    suggestionsByDraft: new Map<string, Suggestion[]>(),
  };
}

export type State = ReturnType<typeof createState>;

export interface Caller {
  state: State;
  now: number;
}

export interface SignedInCaller extends Caller {
  session: MemorySession;
  user: MemoryUser;
  userId: string;
}

export type Handlers<Table> = {
  [Name in keyof Table & EndpointName]: (
    caller: Name extends PublicEndpointName ? Caller : SignedInCaller,
    request: ParsedRequest<Name>,
  ) => ApiResponse<Name> | Promise<ApiResponse<Name>>;
};

export function listSessions(state: State, user: MemoryUser): MemorySession[] {
  return [...state.sessions.values()].filter((session) => session.user === user);
}

export function findUserByEmail(state: State, email: string | null): MemoryUser | undefined {
  return [...state.users.values()].find(({ profile }) => profile.email === email);
}
