import { SOCKET_HEARTBEAT_MS, SOCKET_UNAUTHORIZED_CODE } from '@pora/core/api';
import { openLiveSocket } from './live-socket';

let sockets, handlers, closeSocket;
beforeEach(() => {
  sockets = [];
  handlers = { onMessage: jest.fn(), onUnauthorized: jest.fn() };
  globalThis.WebSocket = jest.fn(
    (url) => sockets[sockets.push({ url, send: jest.fn(), close: jest.fn() }) - 1],
  );
  closeSocket = openLiveSocket('https://pora.test', 'secret', handlers);
});

test('connects over wss and sends the token in a message, not in the URL', () => {
  sockets[0].onopen();
  expect(sockets[0].url).toBe('wss://pora.test/api/v1/socket');
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"authenticate","token":"secret"}');
});

test('reconnects after the connection drops', () => {
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);
  expect(sockets).toHaveLength(2);
});

test('reconnects when heartbeats stop', () => {
  jest.advanceTimersByTime(2 * SOCKET_HEARTBEAT_MS);
  expect(sockets).toHaveLength(2);
});

test('reports a revoked token', () => {
  sockets[0].onclose({ code: SOCKET_UNAUTHORIZED_CODE });
  expect(handlers.onUnauthorized).toHaveBeenCalled();
});

test('stays closed once unsubscribed', () => {
  closeSocket();
  jest.advanceTimersByTime(10 * SOCKET_HEARTBEAT_MS);
  expect(sockets).toHaveLength(1);
});
