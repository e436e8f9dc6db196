import type { Device, PushMessage } from '@pora/core/api';

export interface Push {
  device: Device;
  message: PushMessage;
  badgeCount: number;
}

export interface PushSender {
  /** Rejects if the failure may be temporary. */
  sendPush: (push: Push) => Promise<'sent' | 'invalidToken'>;
}
