import type { Push, PushSender } from '@pora/backend/notifications/push-sender';
import type { Api, Device } from '@pora/core/api';
import type { Permission, PermissionService } from '@pora/frontend/services/permission';
import type { IncomingPush, PushService } from '@pora/frontend/services/push/push-service';
import { createEmitter, createStore } from '@pora/frontend/services/store';

/** Starts as `initial` and becomes `answer` when the app asks. */
export function createMemoryPermission(
  answer: Permission,
  initial: Permission = 'undetermined',
): PermissionService {
  let permission = initial;
  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => Promise.resolve((permission = answer)),
  };
}

export type MemoryPushSender = ReturnType<typeof createMemoryPushSender>;

/** The server half of the pair: records each push and hands it to the connected devices. */
export function createMemoryPushSender() {
  const pushes: Push[] = [];
  const { emit, subscribe } = createEmitter<Push>();
  const sender: PushSender = {
    sendPush(push) {
      pushes.push(push);
      emit(push);
      return Promise.resolve('sent');
    },
  };
  return { ...sender, pushes, subscribe };
}

/** The app half of the pair: fires `onNotification` for each push to `device`. */
export function createMemoryPushDevice(
  sender: MemoryPushSender,
  device: Device,
  permission: PermissionService,
) {
  const incoming = createEmitter<IncomingPush>();
  const currentDevice = createStore(device);
  const badgeCount = createStore(0);
  sender.subscribe(({ device: { token }, message }) => {
    if (token === currentDevice.getValue().token) incoming.emit({ message, wasTapped: false });
  });

  function createPushService(api: Api): PushService {
    return {
      ...permission,
      setChannelName: () => Promise.resolve(),
      getDevice: () => Promise.resolve(currentDevice.getValue()),
      onDeviceChange: currentDevice.subscribe,
      registerDevice: (token, platform) => api.registerDevice({ body: { token, platform } }),
      onNotification: incoming.subscribe,
      setBadgeCount: (count) => Promise.resolve(badgeCount.setValue(count)),
      clearNotifications: () => Promise.resolve(badgeCount.setValue(0)),
    };
  }

  return { createPushService, incoming, currentDevice, badgeCount };
}
