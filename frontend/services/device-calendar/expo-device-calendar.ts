import {
  createAllDayTiming,
  createTimedTiming,
  type EventTiming,
  type ImportedEvent,
} from '@pora/core/calendar';
import { addDays, MINUTE_MS, toUtcDate, type Instant, type IsoDate } from '@pora/core/time';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { toPermission } from '../permission';
import type { DeviceCalendar } from './device-calendar';

/** iOS exposes no owner; its subscribed, birthday and view-only calendars are not modifiable. */
function isOwned({ accessLevel, allowsModifications }: Calendar.ExpoCalendar): boolean {
  if (Platform.OS === 'ios') return allowsModifications;
  return (
    accessLevel === Calendar.CalendarAccessLevel.OWNER ||
    accessLevel === Calendar.CalendarAccessLevel.ROOT
  );
}

/** Android anchors all-day events in UTC, and iOS in the device's current zone. */
function getAllDayDate(instant: Instant): IsoDate {
  const offsetMin = Platform.OS === 'ios' ? new Date(instant).getTimezoneOffset() : 0;
  return toUtcDate(instant - offsetMin * MINUTE_MS);
}

function getTiming(event: Calendar.ExpoCalendarEvent, timeZone: string): EventTiming {
  const start = new Date(event.startDate).getTime();
  const end = new Date(event.endDate).getTime();
  if (!event.allDay) return createTimedTiming({ start, end });
  // The event ends at midnight on Android and at 23:59:59 on iOS; `end - 1` is on its last day.
  const lastDate = getAllDayDate(Math.max(start, end - 1));
  return createAllDayTiming(getAllDayDate(start), addDays(lastDate, 1), timeZone);
}

/** `isCurrentUser` exists on iOS only; on Android the user is the calendar's owner account. */
async function isDeclined(
  event: Calendar.ExpoCalendarEvent,
  ownerAccount: string | undefined,
): Promise<boolean> {
  // One event's unreadable attendees must not fail the whole read; that event then blocks.
  const attendees = await event.getAttendees().catch(() => []);
  return attendees
    .filter(({ status }) => status === Calendar.AttendeeStatus.DECLINED)
    .some(
      ({ isCurrentUser, email }) =>
        isCurrentUser ?? (email && email.toLowerCase() === ownerAccount?.toLowerCase()),
    );
}

function toImportedEvent(event: Calendar.ExpoCalendarEvent, timeZone: string): ImportedEvent {
  const timing = getTiming(event, timeZone);
  return {
    ...timing,
    // The instances of a recurring event share `event.id`.
    id: `${event.id}/${timing.startAt}`,
    // Android returns null for an untitled event.
    title: event.title || '',
    busy: event.availability !== Calendar.Availability.FREE,
  };
}

export const expoDeviceCalendar: DeviceCalendar = {
  getPermission: () => Calendar.getCalendarPermissions().then(toPermission),
  requestPermission: () => Calendar.requestCalendarPermissions().then(toPermission),

  async listEvents(window, timeZone) {
    // Without the entity type, iOS also demands the Reminders permission.
    const calendars = (await Calendar.getCalendars(Calendar.EntityTypes.EVENT)).filter(isOwned);
    // An empty list would select every calendar.
    if (calendars.length === 0) return [];

    const ownerAccounts = new Map(calendars.map(({ id, ownerAccount }) => [id, ownerAccount]));
    const events = await Calendar.listEvents(
      calendars,
      new Date(window.start),
      new Date(window.end),
    );
    const declinedFlags = await Promise.all(
      events.map((event) => isDeclined(event, ownerAccounts.get(event.calendarId))),
    );
    return events
      .filter(
        (event, index) => event.status !== Calendar.EventStatus.CANCELED && !declinedFlags[index],
      )
      .map((event) => toImportedEvent(event, timeZone));
  },
};
