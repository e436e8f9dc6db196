import type { PushMessage } from '@pora/core/api';
import type { Instant } from '@pora/core/time';

export interface Reminder {
  fireAt: Instant;
  message: PushMessage;
}

export interface ReminderScheduler {
  /** Makes `reminders` the complete set of pending local notifications. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
}
