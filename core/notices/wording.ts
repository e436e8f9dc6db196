import type { Notice, NoticeKind, Profile, PushMessage } from '../api/index.ts';
import { formatDate, formatMinuteOfDay, toWallTime, type Locale } from '../time/index.ts';

interface NoticeValues {
  name: string;
  /** The meeting's quoted title and start time. */
  meeting: string;
}

interface Wording {
  deletedUser: string;
  formatTitle: (title: string | null) => string;
  createTexts: (values: NoticeValues) => Record<NoticeKind, [title: string, body: string]>;
}

const WORDING: Record<Locale, Wording> = {
  en: {
    deletedUser: 'Deleted user',
    formatTitle: (title) => (title === null ? 'Meeting' : `“${title}”`),
    createTexts: ({ name, meeting }) => ({
      proposed: ['New meeting proposal', `${name} proposes ${meeting}.`],
      moved: ['Meeting moved', `${name} proposes a new time: ${meeting}.`],
      confirmed: ['Meeting confirmed', `${meeting}. Everyone has confirmed.`],
      declined: ['Meeting declined', `${meeting}. ${name} declined.`],
      cancelled: ['Meeting cancelled', `${meeting}. It will not take place.`],
      participantLeft: ['A participant left', `${meeting}. One person is no longer taking part.`],
      clash: ['Possible clash', `${meeting}. ${name} may no longer be free.`],
      responseReminder: ['Your response is needed', `${meeting}. ${name} is waiting for you.`],
      availabilityRequest: [
        'Update your availability',
        `${name} is looking for a time to meet you.`,
      ],
      invitationReceived: ['New invitation', `${name} wants to connect with you.`],
      invitationAccepted: ['Invitation accepted', `${name} is now one of your contacts.`],
    }),
  },
  // Present-tense verbs, because the Polish past tense requires the subject's gender.
  pl: {
    deletedUser: 'Usunięty użytkownik',
    formatTitle: (title) => (title === null ? 'Spotkanie' : `„${title}”`),
    createTexts: ({ name, meeting }) => ({
      proposed: ['Nowa propozycja spotkania', `${name} proponuje: ${meeting}.`],
      moved: ['Spotkanie przełożone', `${name} proponuje nowy termin: ${meeting}.`],
      confirmed: ['Spotkanie potwierdzone', `${meeting}. Wszyscy potwierdzili udział.`],
      declined: ['Spotkanie odrzucone', `${meeting}. ${name} nie może wziąć udziału.`],
      cancelled: ['Spotkanie odwołane', `${meeting}. Ten termin jest już nieaktualny.`],
      participantLeft: ['Zmiana uczestników', `${meeting}. Jedna osoba nie bierze już udziału.`],
      clash: ['Możliwa kolizja terminów', `${meeting}. ${name} może już nie mieć wtedy czasu.`],
      responseReminder: ['Potrzebna Twoja odpowiedź', `${meeting}. ${name} czeka na odpowiedź.`],
      availabilityRequest: ['Uzupełnij dostępność', `${name} szuka terminu na spotkanie z Tobą.`],
      invitationReceived: ['Nowe zaproszenie', `${name} zaprasza Cię do kontaktów.`],
      invitationAccepted: ['Zaproszenie przyjęte', `${name} jest teraz w Twoich kontaktach.`],
    }),
  },
};

type Recipient = Pick<Profile, 'locale' | 'timeZone'>;

function describeMeeting(notice: Notice, { locale, timeZone }: Recipient): string {
  if (notice.meetingStartAt === null) return '';
  const { date, minuteOfDay } = toWallTime(Date.parse(notice.meetingStartAt), timeZone);
  const title = WORDING[locale].formatTitle(notice.meetingTitle);
  return `${title}, ${formatDate(date, 'long', locale)}, ${formatMinuteOfDay(minuteOfDay)}`;
}

function getNoticePath(notice: Notice): string {
  if (notice.meetingId !== null) return `/meetings/${notice.meetingId}`;
  if (notice.kind === 'invitationAccepted') return `/contacts/${notice.subjectId}`;
  return notice.kind === 'invitationReceived' ? '/contacts' : '/availability';
}

/** Renders a notice in the recipient's language and zone, for the bell, pushes and email alike. */
export function renderNotice(notice: Notice, recipient: Recipient): PushMessage {
  const { createTexts, deletedUser } = WORDING[recipient.locale];
  const name = notice.subjectName ?? deletedUser;
  const [title, body] = createTexts({ name, meeting: describeMeeting(notice, recipient) })[
    notice.kind
  ];
  return { noticeId: notice.id, title, body, path: getNoticePath(notice) };
}
