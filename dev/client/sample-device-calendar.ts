import type { DeviceCalendar } from '@/services/device-calendar/device-calendar';
import { createTimedTiming } from '@pora/core/calendar';
import { DAY_MS, getDayIndex, getLocalDate, HOUR_MS, listDates, toInstant } from '@pora/core/time';
import { createMemoryPermission } from '../stand-ins/memory-push';

const THURSDAY_INDEX = 3;

/** Holds one busy event every Thursday at 14:00. */
export const sampleDeviceCalendar: DeviceCalendar = {
  ...createMemoryPermission('granted', 'granted'),
  listEvents(window, timeZone) {
    const events = listDates(
      getLocalDate(window.start, timeZone),
      (window.end - window.start) / DAY_MS,
    )
      .filter((date) => getDayIndex(date) === THURSDAY_INDEX)
      .map((date) => toInstant(date, 14 * 60, timeZone))
      .map((start) => ({
        id: String(start),
        title: 'Physiotherapy',
        busy: true,
        ...createTimedTiming({ start, end: start + HOUR_MS }),
      }));
    return Promise.resolve(events);
  },
};
