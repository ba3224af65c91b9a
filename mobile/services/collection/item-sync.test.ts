import { ApiError } from '@/services/api/api-error';
import { buildItem } from '@/test/builders/item';
import { FakeItemServer } from '@/test/fake-item-server';
import { TestDevice } from '@/test/test-device';

const items = [buildItem(), buildItem(), buildItem()];
const [item] = items;
let server;
let device;

beforeEach(async () => {
  server = new FakeItemServer(items);
  server.pageSize = 2;
  device = await TestDevice.startSynced(server);
  jest.clearAllMocks();
});

function changeCurrencyToYen() {
  server.changeCurrency('JPY', (median) => String(Number(median) * 150));
}

/** Runs `callback` before the server answers a request for the second page. */
function interceptSecondPage(callback) {
  device.api.listItems.mockImplementation(async (params) => {
    if (params.cursor === '2') {
      callback();
    }
    return server.listItems(params);
  });
}

it('publishes the first download only when it is complete', async () => {
  const newDevice = new TestDevice(server);
  await newDevice.restart();
  const itemCounts = new Set();
  newDevice.store.subscribe(() => itemCounts.add(newDevice.getState().items.length));

  await newDevice.sync();

  expect([...itemCounts]).toEqual([3]);
});

it('continues from the stored cursor after a restart', async () => {
  await device.restart();

  await device.sync();

  expect(device.api.listItems.mock.calls.map(([params]) => params)).toEqual([{ cursor: '3' }]);
});

it('receives changes that span several pages', async () => {
  items.forEach(({ id }) => server.repriceItem(id, '9.00'));

  await device.sync();

  expect(device.getState().items).toEqual(server.getItems());
});

it('removes an item that another device deleted', async () => {
  server.updateItem(item.id, { deleted: true, updated_at: new Date().toISOString() });

  await device.sync();
  await device.restart();

  expect(device.getItem(item.id)).toBeUndefined();
});

it('keeps the identity of the items after a sync without changes', async () => {
  const previousItems = device.getState().items;

  await device.sync();

  expect(device.getState().items).toBe(previousItems);
});

it('notifies its listener only of a sync that has changes', async () => {
  await device.sync();
  server.repriceItem(item.id, '9.00');
  await device.sync();

  expect(device.listener.onItemsChanged).toHaveBeenCalledTimes(1);
});

it('coalesces simultaneous calls into one request', async () => {
  await Promise.all([device.sync(), device.sync(), device.sync()]);

  expect(device.api.listItems).toHaveBeenCalledTimes(1);
});

it('syncs again for a change announced while a request is in flight', async () => {
  let secondSync;
  device.api.listItems.mockImplementationOnce(async (params) => {
    const page = server.listItems(params);
    server.repriceItem(item.id, '9.00');
    secondSync = device.sync();
    return page;
  });

  await device.sync();
  await secondSync;

  expect(device.getItem(item.id).current_value).toBe('9.00');
});

describe('currency change', () => {
  it('replaces every cached value', async () => {
    changeCurrencyToYen();

    await device.sync();
    await device.restart();

    expect(device.getState()).toMatchObject({ currency: 'JPY', items: server.getItems() });
  });

  it('keeps the queue', async () => {
    device.api.updateItem.mockRejectedValue(new ApiError('internal_error', 500));
    device.store.editItem(item.id, { quantity: 2 });
    changeCurrencyToYen();

    await device.sync();

    expect(device.getItem(item.id)).toMatchObject({ currency: 'JPY', current_value: '1200' });
  });

  it('leaves an acknowledged edit in the old currency if the download is interrupted', async () => {
    device.store.editItem(item.id, { quantity: 2 });
    changeCurrencyToYen();
    device.api.listItems.mockRejectedValue(new ApiError('offline'));

    await device.sync();

    expect(device.getItem(item.id)).toMatchObject({ currency: 'USD', current_value: '8.00' });
  });

  it('keeps the whole previous cache if a later page fails', async () => {
    const previousItems = device.getState().items;
    changeCurrencyToYen();
    interceptSecondPage(() => {
      throw new ApiError('offline');
    });

    await device.sync();

    expect(device.getState()).toMatchObject({ currency: 'USD', items: previousItems });
  });

  it('restarts the download if the currency changes between two pages', async () => {
    changeCurrencyToYen();
    interceptSecondPage(() => server.changeCurrency('EUR', () => '3.70'));

    await device.sync();

    expect(device.getState().items.map(({ currency }) => currency)).toEqual(['EUR', 'EUR', 'EUR']);
  });
});
