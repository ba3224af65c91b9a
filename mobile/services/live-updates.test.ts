import { connectLiveUpdates } from '@/services/live-updates';
import { FakeWebSocket } from '@/test/fake-web-socket';

const onItemsChanged = jest.fn();
const onAccountChanged = jest.fn();
let disconnect;

beforeEach(() => {
  jest.useFakeTimers();
  disconnect = connectLiveUpdates({
    apiUrl: 'https://api.perfora.test',
    token: 'session-token',
    onItemsChanged,
    onAccountChanged,
  });
});

afterEach(() => jest.useRealTimers());

function closeSocketAndAdvanceTime(durationMs) {
  FakeWebSocket.getLatest().close();
  jest.advanceTimersByTime(durationMs);
}

it('connects over TLS without the token in the URL', () => {
  expect(FakeWebSocket.getLatest().url).toBe('wss://api.perfora.test/events');
});

it('sends the token as its first message', () => {
  FakeWebSocket.getLatest().onopen();

  expect(FakeWebSocket.getLatest().send.mock.calls).toEqual([['session-token']]);
});

it.each([
  ['items_changed', 1, 0],
  ['account_changed', 0, 1],
  ['unknown_event', 0, 0],
])('dispatches %s by its type', (type, itemsCallCount, accountCallCount) => {
  FakeWebSocket.getLatest().receiveEvent(type);

  expect(onItemsChanged).toHaveBeenCalledTimes(itemsCallCount);
  expect(onAccountChanged).toHaveBeenCalledTimes(accountCallCount);
});

it('reports an account change after reconnecting', () => {
  closeSocketAndAdvanceTime(1_000);

  FakeWebSocket.instances[1].onopen();

  expect(onAccountChanged).toHaveBeenCalledTimes(1);
});

it('doubles the delay while connections close without a message', () => {
  closeSocketAndAdvanceTime(1_000);
  FakeWebSocket.getLatest().onopen();

  closeSocketAndAdvanceTime(1_999);
  expect(FakeWebSocket.instances).toHaveLength(2);

  jest.advanceTimersByTime(1);
  expect(FakeWebSocket.instances).toHaveLength(3);
});

it('resets the delay after a message', () => {
  closeSocketAndAdvanceTime(1_000);
  FakeWebSocket.getLatest().receiveEvent('items_changed');

  closeSocketAndAdvanceTime(1_000);

  expect(FakeWebSocket.instances).toHaveLength(3);
});

it('closes the socket without reconnecting on disconnect', () => {
  disconnect();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
  expect(FakeWebSocket.getLatest().close).toHaveBeenCalled();
});

it('cancels a scheduled reconnection on disconnect', () => {
  FakeWebSocket.getLatest().close();

  disconnect();
  jest.runAllTimers();

  expect(FakeWebSocket.instances).toHaveLength(1);
});
