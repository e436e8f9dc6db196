import { pushMessageSchema, type Api, type Device } from '@pora/core/api';
import { ANDROID_CHANNEL_ID } from '@pora/core/notices';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { toPermission } from '../permission';
import type { Unsubscribe } from '../store';
import type { IncomingPush, PushService } from './push-service';

function getTriggerType({ request: { trigger } }: Notifications.Notification): string | null {
  return trigger !== null && 'type' in trigger ? trigger.type : null;
}

function isRemote(notification: Notifications.Notification): boolean {
  return getTriggerType(notification) === 'push';
}

function toDevice({ type, data }: Notifications.DevicePushToken): Device {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

function subscribeToNotifications(handler: (push: IncomingPush) => void): Unsubscribe {
  function reportNotification({ request }: Notifications.Notification, wasTapped: boolean): void {
    const message = pushMessageSchema.safeParse(request.content.data).data;
    if (message) handler({ message, wasTapped });
  }

  function reportTap(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    reportNotification(response.notification, true);
  }

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(reportTap),
    Notifications.addNotificationReceivedListener((notification) => {
      if (isRemote(notification)) reportNotification(notification, false);
    }),
  ];
  reportTap(Notifications.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createExpoPushService(api: Api): PushService {
  Notifications.setNotificationHandler({
    // In the foreground a push becomes a toast, while a local reminder keeps the system banner.
    handleNotification(notification) {
      const isLocal = !isRemote(notification);
      return Promise.resolve({
        shouldShowBanner: isLocal,
        shouldShowList: isLocal,
        shouldPlaySound: isLocal,
        shouldSetBadge: false,
      });
    },
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(toPermission),
    requestPermission: () => Notifications.requestPermissionsAsync().then(toPermission),
    getDevice: () => Notifications.getDevicePushTokenAsync().then(toDevice),
    registerDevice: (token, platform) => api.registerDevice({ body: { token, platform } }),
    onNotification: subscribeToNotifications,

    async setBadgeCount(count) {
      // On Android a count of 0 also dismisses every notification, delivered reminders included.
      const presented =
        Platform.OS === 'android' && count === 0
          ? await Notifications.getPresentedNotificationsAsync()
          : [];
      const hasReminder = presented.some((notification) => getTriggerType(notification) === 'date');
      if (!hasReminder) await Notifications.setBadgeCountAsync(count);
    },

    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, { name, importance });
    },

    onDeviceChange(handler) {
      const subscription = Notifications.addPushTokenListener((token) => handler(toDevice(token)));
      return () => subscription.remove();
    },

    async clearNotifications() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.setBadgeCountAsync(0);
    },
  };
}
