import { APP_SCHEME, GOOGLE_RETURN_PATH } from '@pora/core/api';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Share } from 'react-native';
import { expoDeviceCalendar } from '../device-calendar/expo-device-calendar';
import { createGoogleAuthorizer } from '../google-authorizer';
import { createExpoPushService } from '../push/expo-push-service';
import { createExpoReminderScheduler } from '../reminders/expo-reminder-scheduler';
import type { Services } from '../services';
import { createCommonServices } from './common-services';
import { trackPendingLink } from './phone-links';

export function createPhoneServices(origin: string): Services {
  const returnUrl = `${APP_SCHEME}://${GOOGLE_RETURN_PATH}`;
  return {
    ...createCommonServices(origin),
    tokenStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    pendingLink: trackPendingLink(),
    authorizeWithGoogle: createGoogleAuthorizer({ origin, client: 'app', returnUrl }),
    // expo-sharing accepts only local files on Android.
    shareText: (message) => Share.share({ message }),
    createPushService: createExpoPushService,
    deviceCalendar: expoDeviceCalendar,
    reminders: createExpoReminderScheduler(),
  };
}
