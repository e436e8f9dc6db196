import * as Notifications from 'expo-notifications';
import { createExpoReminderScheduler } from './expo-reminder-scheduler';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/expo-notifications').createNotificationsMock(),
);

let pendingDates;
beforeEach(() => {
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => (pendingDates = []),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ trigger }) =>
    pendingDates.push(trigger.date),
  );
});

const createReminder = (fireAt) => ({ fireAt, message: { title: 'Dentist', body: '' } });

test('schedules only the nearest 64 reminders', async () => {
  await createExpoReminderScheduler().replaceReminders(
    Array.from({ length: 100 }, (_, index) => createReminder(100 - index)),
  );
  expect(pendingDates).toEqual(Array.from({ length: 64 }, (_, index) => index + 1));
});

test('of two overlapping calls the later one wins', async () => {
  const scheduler = createExpoReminderScheduler();
  await Promise.all([
    scheduler.replaceReminders([1, 2, 3].map(createReminder)),
    scheduler.replaceReminders([]),
  ]);
  expect(pendingDates).toEqual([]);
});
