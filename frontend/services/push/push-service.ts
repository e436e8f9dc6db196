import type { Device, PushMessage } from '@pora/core/api';
import type { PermissionService } from '../permission';
import type { Unsubscribe } from '../store';

export interface IncomingPush {
  message: PushMessage;
  /** False if it merely arrived while the app was in the foreground. */
  wasTapped: boolean;
}

export interface PushService extends PermissionService {
  /** Android requires the channel before the permission prompt. Other platforms ignore it. */
  setChannelName: (name: string) => Promise<void>;
  getDevice: () => Promise<Device>;
  onDeviceChange: (handler: (device: Device) => void) => Unsubscribe;
  registerDevice: (token: string, platform: Device['platform']) => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onNotification: (handler: (push: IncomingPush) => void) => Unsubscribe;
  setBadgeCount: (count: number) => Promise<unknown>;
  clearNotifications: () => Promise<void>;
}
