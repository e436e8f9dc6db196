import { ANDROID_CHANNEL_ID } from '@pora/core/notices';
import { SECOND_MS } from '@pora/core/time';
import axios from 'axios';
import * as z from 'zod';
import type { Push, PushSender } from './push-sender.ts';

interface GatewayConfig {
  gatewayUrl: string;
  bundleId: string;
  timeoutMs?: number;
}

const GORUSH_PLATFORMS = { ios: 1, android: 2 };
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

// Excludes APNs's BadDeviceToken, which can also mean that the gateway uses the wrong environment.
const INVALID_TOKEN_PATTERN =
  /unregistered|expiredtoken|not[- ]?registered|requested entity was not found/i;

const responseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string().default('') })).nullish(),
});

function createNotification({ device, message, badgeCount }: Push, bundleId: string) {
  const common = {
    notif_id: message.noticeId,
    tokens: [device.token],
    platform: GORUSH_PLATFORMS[device.platform],
    title: message.title,
    message: message.body,
    priority: 'high',
    // expo-notifications exposes only the `body` key as `request.content.data`.
    data: { body: message },
  };
  // On Android, `topic` would broadcast to every subscriber of that name.
  if (device.platform === 'android') {
    const notification = { channel_id: ANDROID_CHANNEL_ID, tag: message.noticeId };
    return { ...common, android: { priority: 'high', notification } };
  }
  return {
    ...common,
    topic: bundleId,
    push_type: 'alert',
    sound: 'default',
    badge: badgeCount,
    collapse_id: message.noticeId,
  };
}

/** Posts to a Gorush-compatible gateway. `gatewayUrl` may include or omit "/api/push". */
export function createGatewaySender({
  gatewayUrl,
  bundleId,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: GatewayConfig): PushSender {
  const pushUrl = `${gatewayUrl.replace(/(\/api\/push)?\/?$/, '')}/api/push`;
  return {
    async sendPush(push) {
      const { data } = await axios.post<unknown>(
        pushUrl,
        { notifications: [createNotification(push, bundleId)] },
        // A redirect or an environment proxy could route the request outside verified TLS.
        { signal: AbortSignal.timeout(timeoutMs), maxRedirects: 0, proxy: false },
      );
      // Gorush answers 200 even when the delivery failed.
      const { counts, logs } = responseSchema.parse(data);
      const failure = logs?.find(({ type }) => type === 'failed-push');
      if (failure && INVALID_TOKEN_PATTERN.test(failure.error)) return 'invalidToken';
      if (failure) throw new Error(`Push gateway reported a failure: ${failure.error}`);
      if (counts === 0)
        throw new Error(`Push gateway has not enabled platform "${push.device.platform}"`);
      return 'sent';
    },
  };
}
