import type { Email } from '@pora/backend/mail/mailer';
import { createApi, type Api, type ApiTransport, type Credentials } from '@pora/core/api';
import { NEXT_WEEK } from '../stand-ins/clocks.ts';
import { createSlots } from './marks.ts';

/** What the real server and the in-memory API have in common. */
export interface Backend {
  createTransport: (token: string | null) => ApiTransport;
  emails: Email[];
}

export interface User extends Credentials {
  id: string;
  email: string;
  api: Api;
}

interface UserOptions {
  email?: string;
  timeZone?: string;
  locale?: string;
}

let userCount = 0;

export function createAddress(): string {
  return `user${++userCount}@example.test`;
}

export function listEmailsTo(backend: Pick<Backend, 'emails'>, address: string): Email[] {
  return backend.emails.filter(({ to }) => to === address);
}

export function readLatestCode(backend: Pick<Backend, 'emails'>, address: string): string {
  const code = listEmailsTo(backend, address)
    .flatMap(({ subject }) => /^\d{6}/.exec(subject) ?? [])
    .at(-1);
  if (!code) throw new Error(`No sign-in code was sent to ${address}`);
  return code;
}

/** Signs in with an emailed code, as the app does. */
export async function signIn(backend: Backend, options: UserOptions = {}): Promise<User> {
  const { email = createAddress(), timeZone = 'Europe/Warsaw', locale = 'en' } = options;
  const publicApi = createApi(backend.createTransport(null));
  await publicApi.requestEmailCode({ body: { email } });
  const code = readLatestCode(backend, email);
  const { token, profile } = await publicApi.verifyEmailCode({
    body: { email, code, timeZone, locale },
  });
  return { token, profile, id: profile.id, email, api: createApi(backend.createTransport(token)) };
}

export async function createUser(
  backend: Backend,
  displayName: string,
  options?: UserOptions,
): Promise<User> {
  const user = await signIn(backend, options);
  return { ...user, profile: await user.api.updateProfile({ body: { displayName } }) };
}

export function createLink(inviter: User, maxUses: number | null = null) {
  return inviter.api.createInvitation({ body: { channel: 'link', maxUses, expiresInDays: 7 } });
}

export async function connectUsers(inviter: User, ...invitees: User[]): Promise<void> {
  const { token } = await createLink(inviter, invitees.length);
  for (const invitee of invitees) await invitee.api.acceptInvitation({ params: { token } });
}

/** Replaces the whole week. */
export async function paintWeek({ api }: User, ranges: string[], weekStart = NEXT_WEEK) {
  const { version } = await api.getWeek({ params: { weekStart } });
  return api.saveWeek({ params: { weekStart }, body: { slots: createSlots(...ranges), version } });
}

/** An organizer and two contacts in Warsaw, all preferring Tuesday 10:00–12:00 next week. */
export async function createTeam(backend: Backend) {
  const [anna, ben, cara] = await Promise.all([
    createUser(backend, 'Anna Nowak'),
    createUser(backend, 'Ben Carter'),
    createUser(backend, 'Cara Diaz'),
  ]);
  await connectUsers(anna, ben, cara);
  await Promise.all([anna, ben, cara].map((user) => paintWeek(user, ['Tue 10:00-12:00 P'])));
  return { anna, ben, cara };
}
