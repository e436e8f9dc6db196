import type { Api, ApiTransport } from '@pora/core/api';
import type { Clock, Locale } from '@pora/core/time';
import type { SocketHandlers } from './api/live-socket';
import type { DeviceCalendar } from './device-calendar/device-calendar';
import type { GoogleAuthorizer } from './google-authorizer';
import type { PushService } from './push/push-service';
import type { ReminderScheduler } from './reminders/reminder-scheduler';
import type { DeviceStorage, ItemStorage } from './storage/storage';
import type { Store, Unsubscribe } from './store';

/** The link that the signed-in navigator opens when it next mounts. */
export interface PendingLink {
  getUrl: () => string | null;
  clearUrl: () => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** The external dependencies that an entry point injects. Null means that the platform lacks it. */
export interface Services {
  clock: Clock;
  storage: DeviceStorage;
  tokenStorage: ItemStorage;
  isOnline: Store<boolean>;
  isForeground: Store<boolean>;
  getDeviceLocale: () => Locale;
  /** Returns null if the device reports no usable IANA zone. */
  getDeviceTimeZone: () => string | null;
  createTransport: (token: string | null) => ApiTransport;
  openSocket: (token: string, handlers: SocketHandlers) => Unsubscribe;
  pendingLink: PendingLink;
  authorizeWithGoogle: GoogleAuthorizer;
  shareText: ((text: string) => Promise<unknown>) | null;
  createPushService: ((api: Api) => PushService) | null;
  deviceCalendar: DeviceCalendar | null;
  reminders: ReminderScheduler | null;
}
