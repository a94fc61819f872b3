import { getLatestSocket, MockWebSocket } from '@test/mocks/webSocket';

import { connectEventSocket } from './eventSocket';

const onEvent = jest.fn();
const onUnauthorized = jest.fn();
let closeSocket;

beforeEach(() => {
  closeSocket = connectEventSocket({
    apiUrl: 'https://pinpost.example.com',
    token: 'secret',
    onEvent,
    onUnauthorized,
  });
});

test('sends the token as a message and not in the URL', () => {
  getLatestSocket().onopen();

  expect(getLatestSocket().url).toBe('wss://pinpost.example.com/events');
  expect(getLatestSocket().send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('reports the type of each event', () => {
  getLatestSocket().receiveEvent('wallet_changed');

  expect(onEvent).toHaveBeenCalledWith('wallet_changed');
});

test('reconnects within a second of a lost connection', () => {
  getLatestSocket().onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(MockWebSocket.instances).toHaveLength(2);
});

test('reports a revoked session instead of reconnecting', () => {
  getLatestSocket().onclose({ code: 4401 });
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalled();
  expect(MockWebSocket.instances).toHaveLength(1);
});

test('closing cancels a scheduled reconnection', () => {
  getLatestSocket().onclose({ code: 1006 });
  closeSocket();
  jest.runAllTimers();

  expect(MockWebSocket.instances).toHaveLength(1);
});
