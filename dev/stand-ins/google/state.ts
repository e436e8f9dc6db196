import type { calendar_v3 } from '@googleapis/calendar';

export const GOOGLE_CLIENT = { clientId: 'loopback-client', clientSecret: 'loopback-secret' };

export interface GoogleCalendar {
  id: string;
  timeZone: string;
  accessRole: 'owner' | 'reader';
  events: calendar_v3.Schema$Event[];
}

export interface Grant {
  email: string;
  scope: string;
}

export interface GoogleState {
  listCalendars: (email: string) => GoogleCalendar[];
  /** Access and refresh tokens. Deleting an entry revokes the token. */
  grantsByToken: Map<string, Grant>;
  /** While set, every Calendar API call fails this way. */
  calendarFailure: { status: number; reason: string } | null;
}
