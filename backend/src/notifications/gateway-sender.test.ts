import { json } from 'node:stream/consumers';
import { listenOnLoopback } from '@pora/dev/stand-ins/loopback';
import { expect, onTestFinished, test } from 'vitest';
import { createGatewaySender } from './gateway-sender.ts';

const message = {
  noticeId: 'notice-1',
  title: 'Meeting confirmed',
  body: 'Planning',
  path: '/meetings/1',
};
const createFailureReply = (error) => ({ counts: 1, logs: [{ type: 'failed-push', error }] });

/** A null `status` never responds. */
async function startGateway(status, reply = { counts: 1, logs: [] }) {
  const requests = [];
  const { origin, stop } = await listenOnLoopback(async (request, response) => {
    requests.push({ path: request.url, ...(await json(request)) });
    if (status) response.writeHead(status).end(JSON.stringify(reply));
  });
  onTestFinished(stop);
  const sender = createGatewaySender({
    gatewayUrl: origin,
    bundleId: 'app.pora.mobile',
    timeoutMs: status ? undefined : 100,
  });
  return {
    requests,
    sendPush: (platform) =>
      sender.sendPush({ device: { token: 'token', platform }, message, badgeCount: 3 }),
  };
}

const commonFields = {
  notif_id: 'notice-1',
  tokens: ['token'],
  title: 'Meeting confirmed',
  message: 'Planning',
  priority: 'high',
  data: { body: message },
};

test.each([
  [
    'ios',
    {
      platform: 1,
      topic: 'app.pora.mobile',
      push_type: 'alert',
      sound: 'default',
      badge: 3,
      collapse_id: 'notice-1',
    },
  ],
  [
    'android',
    {
      platform: 2,
      android: { priority: 'high', notification: { channel_id: 'notices', tag: 'notice-1' } },
    },
  ],
])('posts the %s payload', async (platform, platformFields) => {
  const { requests, sendPush } = await startGateway(200);
  await sendPush(platform);
  expect(requests).toEqual([
    { path: '/api/push', notifications: [{ ...commonFields, ...platformFields }] },
  ]);
});

test.each([
  ['ios', 'Unregistered'],
  ['ios', 'ExpiredToken'],
  ['android', 'Requested entity was not found.'],
])('reports an unregistered %s token for "%s"', async (platform, error) => {
  const { sendPush } = await startGateway(200, createFailureReply(error));
  expect(await sendPush(platform)).toBe('invalidToken');
});

test.each([
  ['a 5xx response', 503, {}, '503'],
  ['a timeout', null, {}, 'canceled'],
  ['BadDeviceToken', 200, createFailureReply('BadDeviceToken'), 'BadDeviceToken'],
  ['a platform that is not enabled', 200, { counts: 0, logs: [] }, 'not enabled'],
])('rejects, so that the job retries, on %s', async (_name, status, reply, expectedMessage) => {
  const { sendPush } = await startGateway(status, reply);
  await expect(sendPush('ios')).rejects.toThrow(expectedMessage);
});
