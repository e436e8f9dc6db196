import type { ReminderScheduler } from '@/services/reminders/reminder-scheduler';
import { showToast } from '@/services/toast';
import { DAY_MS } from '@pora/core/time';

/** Shows the next day's reminders as toasts while the page stays open. */
export function createTimerReminders(): ReminderScheduler {
  let timers: ReturnType<typeof setTimeout>[] = [];
  return {
    replaceReminders(reminders) {
      timers.forEach((timer) => clearTimeout(timer));
      timers = reminders
        .filter(({ fireAt }) => fireAt < Date.now() + DAY_MS)
        .map(({ fireAt, message }) =>
          setTimeout(() => showToast(message.title, message), fireAt - Date.now()),
        );
      return Promise.resolve();
    },
  };
}
