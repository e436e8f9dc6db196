import * as z from 'zod';
import { DAY_MS } from '../../time/index.ts';
import type { EndpointTable } from '../endpoint.ts';
import { LIMITS } from '../limits.ts';
import { createPageSchema } from '../pagination.ts';
import { idSchema, instantInputSchema, instantSchema } from '../primitives.ts';
import { googleGrantSchema } from './auth.ts';
import { personalEventSchema } from './events.ts';
import { meetingSchema } from './meetings.ts';

export const CALENDAR_SOURCES = ['google', 'device'] as const;
export const CALENDAR_LINK_STATUSES = ['active', 'error', 'revoked'] as const;

const calendarLinkSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  source: z.enum(CALENDAR_SOURCES),
  status: z.enum(CALENDAR_LINK_STATUSES),
  lastSyncAt: instantSchema.nullable(),
  errorMessage: z.string().nullable(),
});

const externalEventSchema = z.object({
  id: z.string(),
  linkId: idSchema,
  title: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  allDay: z.boolean(),
  startDate: z.iso.date().nullable().describe('First date of an all-day event'),
  endDate: z.iso.date().nullable().describe('Exclusive end date of an all-day event'),
  busy: z.boolean(),
});

const busyIntervalSchema = z
  .object({ startAt: instantInputSchema, endAt: instantInputSchema })
  .refine(({ startAt, endAt }) => startAt <= endAt, {
    path: ['endAt'],
    error: 'must not be before startAt',
  });

const agendaQuerySchema = z
  .object({ from: instantInputSchema, to: instantInputSchema })
  .refine(
    ({ from, to }) => from < to && Date.parse(to) - Date.parse(from) <= LIMITS.agendaDays * DAY_MS,
    { path: ['to'], error: `must be after from, by at most ${LIMITS.agendaDays} days` },
  );

const agendaSchema = z.object({
  meetings: z.array(
    meetingSchema
      .pick({ id: true, title: true, durationMin: true, status: true })
      .extend({ startAt: instantSchema }),
  ),
  events: z.array(personalEventSchema),
});

export type CalendarLink = z.output<typeof calendarLinkSchema>;
export type ExternalEvent = z.output<typeof externalEventSchema>;
export type Agenda = z.output<typeof agendaSchema>;

export const calendarEndpoints = {
  getAgenda: {
    method: 'GET',
    path: '/calendar/agenda',
    summary: 'Read my pending and confirmed meetings and personal events in an interval',
    query: agendaQuerySchema,
    response: agendaSchema,
  },
  listCalendarLinks: {
    method: 'GET',
    path: '/calendar/links',
    summary: "List my Google link and this sign-in's device link",
    response: createPageSchema(calendarLinkSchema),
  },
  linkDeviceCalendar: {
    method: 'PUT',
    path: '/calendar/device/link',
    summary: 'Enable the device calendar for this sign-in',
    response: calendarLinkSchema,
  },
  unlinkDeviceCalendar: {
    method: 'DELETE',
    path: '/calendar/device/link',
    summary: 'Disable the device calendar and delete its busy intervals',
  },
  replaceDeviceBusy: {
    method: 'PUT',
    path: '/calendar/device/busy',
    summary: "Replace this sign-in's busy intervals",
    body: z.object({ intervals: z.array(busyIntervalSchema).max(LIMITS.busyIntervalCount) }),
  },
  linkGoogleCalendar: {
    method: 'PUT',
    path: '/calendar/google/link',
    summary: 'Connect Google Calendar with an authorization code',
    body: googleGrantSchema,
    response: calendarLinkSchema,
  },
  unlinkGoogleCalendar: {
    method: 'DELETE',
    path: '/calendar/google/link',
    summary: 'Revoke Google access and delete the imported events',
  },
  syncGoogleCalendar: {
    method: 'POST',
    path: '/calendar/google/sync',
    summary: 'Pull events from Google now',
    response: calendarLinkSchema,
  },
  listGoogleEvents: {
    method: 'GET',
    path: '/calendar/google/events',
    summary: 'List the events of the last successful Google sync',
    response: createPageSchema(externalEventSchema),
  },
} as const satisfies EndpointTable;
