import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoPushService } from './expo-push-service';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/expo-notifications').createNotificationsMock(),
);

const message = {
  noticeId: '7b7c2a1e-0000-4000-8000-000000000001',
  title: 'Title',
  body: 'Body',
  path: '/meetings/1',
};
const createNotification = (triggerType, data = message) => ({
  request: { trigger: { type: triggerType }, content: { data } },
});

let service, handler;
beforeEach(() => {
  service = createExpoPushService({});
  handler = jest.fn();
});

test('creates the channel that the gateway targets, on Android only', async () => {
  await service.setChannelName('Notifications');
  const expectedCalls =
    Platform.OS === 'android' ? [['notices', { name: 'Notifications', importance: 6 }]] : [];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to "%s"', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await service.getPermission()).toBe(expected);
});

test('reads the native device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: Platform.OS,
    data: 'native-token',
  });
  expect(await service.getDevice()).toEqual({ platform: Platform.OS, token: 'native-token' });
});

test('reports a changed token', () => {
  service.onDeviceChange(handler);
  Notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'rotated' });
  expect(handler).toHaveBeenCalledWith({ platform: Platform.OS, token: 'rotated' });
});

test('reports a push that arrives in the foreground', () => {
  service.onNotification(handler);
  Notifications.addNotificationReceivedListener.mock.lastCall[0](createNotification('push'));
  expect(handler).toHaveBeenCalledWith({ message, wasTapped: false });
});

test('ignores a push with an unknown payload', () => {
  service.onNotification(handler);
  Notifications.addNotificationReceivedListener.mock.lastCall[0](
    createNotification('push', { url: 'https://other.test' }),
  );
  expect(handler).not.toHaveBeenCalled();
});

test('clearing the badge does not dismiss a delivered reminder on Android', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([createNotification('date')]);
  await service.setBadgeCount(0);
  expect(Notifications.setBadgeCountAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});

test('reports a tap', () => {
  service.onNotification(handler);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: createNotification('push'),
  });
  expect(handler).toHaveBeenCalledWith({ message, wasTapped: true });
});

test('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: createNotification('push'),
  });
  service.onNotification(handler);
  expect(handler).toHaveBeenCalledWith({ message, wasTapped: true });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ['push', false],
  ['date', true],
])(
  'in the foreground, trigger type "%s" has shouldShowBanner=%s',
  async (triggerType, shouldShowBanner) => {
    const { handleNotification } = Notifications.setNotificationHandler.mock.lastCall[0];
    expect(await handleNotification(createNotification(triggerType))).toMatchObject({
      shouldShowBanner,
    });
  },
);
