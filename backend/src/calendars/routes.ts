import type { calendarEndpoints } from '@pora/core/api';
import type { Routes } from '../http/handlers.ts';
import { getAgenda } from './agenda.ts';
import { linkDeviceCalendar, replaceDeviceBusy, unlinkDeviceCalendar } from './device-link.ts';
import {
  linkGoogleCalendar,
  listGoogleEvents,
  refreshGoogleLink,
  unlinkGoogleCalendar,
} from './google-link.ts';
import { listCalendarLinks } from './links.ts';

export const calendarRoutes: Routes<typeof calendarEndpoints> = {
  getAgenda: (context, { query }) =>
    getAgenda(context, { start: Date.parse(query.from), end: Date.parse(query.to) }),
  listCalendarLinks: async (context) => ({ items: await listCalendarLinks(context) }),
  linkDeviceCalendar,
  unlinkDeviceCalendar,
  replaceDeviceBusy: (context, { body }) => replaceDeviceBusy(context, body.intervals),
  linkGoogleCalendar: (context, { body }) => linkGoogleCalendar(context, body),
  unlinkGoogleCalendar,
  syncGoogleCalendar: refreshGoogleLink,
  listGoogleEvents: async (context) => ({ items: await listGoogleEvents(context) }),
};
