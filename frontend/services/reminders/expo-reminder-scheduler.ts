import { ANDROID_CHANNEL_ID } from '@pora/core/notices';
import * as Notifications from 'expo-notifications';
import type { Reminder, ReminderScheduler } from './reminder-scheduler';

// The number of pending local notifications that iOS keeps.
const MAX_PENDING_COUNT = 64;

async function scheduleNearest(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const nearest = [...reminders].sort((a, b) => a.fireAt - b.fireAt).slice(0, MAX_PENDING_COUNT);
  for (const { fireAt, message } of nearest) {
    await Notifications.scheduleNotificationAsync({
      content: { title: message.title, body: message.body, data: message, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

export function createExpoReminderScheduler(): ReminderScheduler {
  let lastReplacement = Promise.resolve();
  return {
    // Calls run in order; interleaved, an older call could schedule a deleted event's reminder.
    replaceReminders(reminders) {
      lastReplacement = Promise.allSettled([lastReplacement]).then(() =>
        scheduleNearest(reminders),
      );
      return lastReplacement;
    },
  };
}
