import { getAccount } from '@/services/api/generated';
import { monitorConnectivity } from '@/services/connectivity';
import { apiMock } from '@/test/api-mock';
import { setIsConnected } from '@/test/fake-net-info';

const onChange = jest.fn();
let stopMonitoring;

async function failRequest() {
  apiMock.onGet('/account').networkError();
  await getAccount().catch(() => {});
}

beforeEach(() => {
  jest.useFakeTimers();
  stopMonitoring = monitorConnectivity(onChange);
});

afterEach(() => {
  stopMonitoring();
  jest.useRealTimers();
});

it('is offline when the device has no network', () => {
  setIsConnected(false);

  expect(onChange).toHaveBeenLastCalledWith(false);
});

it('is offline after a connection failure although the device has a network', async () => {
  await failRequest();

  expect(onChange).toHaveBeenLastCalledWith(false);
});

it('stays online after a server error', async () => {
  apiMock.onGet('/account').reply(500);

  await getAccount().catch(() => {});

  expect(onChange).not.toHaveBeenCalledWith(false);
});

it('probes the server until it responds', async () => {
  apiMock
    .onGet('/health')
    .networkErrorOnce()
    .onGet('/health')
    .timeoutOnce()
    .onGet('/health')
    .reply(200);
  await failRequest();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(onChange).toHaveBeenLastCalledWith(true);
});

it('probes at once when the network returns', async () => {
  apiMock.onGet('/health').reply(200);
  setIsConnected(false);
  await failRequest();

  setIsConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(onChange).toHaveBeenLastCalledWith(true);
});

it('does not probe while the device has no network', async () => {
  setIsConnected(false);
  await failRequest();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(apiMock.history.get.map(({ url }) => url)).toEqual(['/account']);
});
