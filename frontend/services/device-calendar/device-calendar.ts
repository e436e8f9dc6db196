import type { ImportedEvent } from '@pora/core/calendar';
import type { Interval } from '@pora/core/time';
import type { PermissionService } from '../permission';

export interface DeviceCalendar extends PermissionService {
  /** Reads every calendar that the user owns. All-day events cover local days in `timeZone`. */
  listEvents: (window: Interval, timeZone: string) => Promise<ImportedEvent[]>;
}
