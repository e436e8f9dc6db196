import { addDays, getLocalDate, toInstant, toIsoInstant, type Instant } from '@pora/core/time';
import type { GoogleCalendar } from './state.ts';

const TIME_ZONE = 'Europe/Warsaw';

export function listSampleCalendars(now: Instant): GoogleCalendar[] {
  const getDate = (dayOffset: number) => addDays(getLocalDate(now, TIME_ZONE), dayOffset);
  const getTime = (dayOffset: number, hour: number) => ({
    dateTime: toIsoInstant(toInstant(getDate(dayOffset), hour * 60, TIME_ZONE)),
  });
  const events = [
    { id: 'lunch', summary: 'Team lunch', start: getTime(0, 13), end: getTime(0, 14) },
    { id: 'dentist', summary: 'Dentist', start: getTime(3, 9), end: getTime(3, 10) },
    {
      id: 'conference',
      summary: 'Conference',
      start: { date: getDate(6) },
      end: { date: getDate(7) },
    },
  ];
  return [{ id: 'primary', timeZone: TIME_ZONE, accessRole: 'owner', events }];
}
