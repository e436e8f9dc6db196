import { createBrowserServices } from '@/services/platform/browser-services';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { registerDevApp } from './dev-app';
import { sampleDeviceCalendar } from './sample-device-calendar';
import { createTimerReminders } from './timer-reminders';

if (maybeCompleteAuthSession().type !== 'success') {
  registerDevApp(location.origin, {
    ...createBrowserServices(location.origin),
    deviceCalendar: sampleDeviceCalendar,
    reminders: createTimerReminders(),
  });
}
