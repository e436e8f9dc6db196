const createListenerMock = () => jest.fn(() => ({ remove: jest.fn() }));

/** The members of expo-notifications that the adapters use, with the library's enum values. */
export function createNotificationsMock() {
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationReceivedListener: createListenerMock(),
    addNotificationResponseReceivedListener: createListenerMock(),
    addPushTokenListener: createListenerMock(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setBadgeCountAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}
