import { DAY_MS } from '@/lib/dates';
import { ApiError } from '@/services/api/api-error';
import { buildItem } from '@/test/builders/item';
import { FakeItemServer } from '@/test/fake-item-server';
import { TestDevice } from '@/test/test-device';

const item = buildItem({ median: '4.00' });
const otherItem = buildItem();
let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeItemServer([item, otherItem]);
  device = await TestDevice.startSynced(server);
});

afterEach(() => jest.useRealTimers());

it('sends only the fields that differ from the item', async () => {
  device.store.editItem(item.id, { title: item.title, notes: item.notes, quantity: 3 });

  await device.sync();

  expect(device.api.updateItem.mock.calls[0][1]).toEqual({
    quantity: 3,
    updated_at: new Date().toISOString(),
  });
});

it('sends an edit again after a lost request', async () => {
  device.store.editItem(item.id, { notes: 'Hinged' });
  await device.sync('lose_request');

  await device.sync();

  expect(server.getItem(item.id).notes).toBe('Hinged');
});

it('dequeues an edit without a notice after a lost response', async () => {
  device.store.editItem(item.id, { notes: 'Hinged' });
  await device.sync('lose_response');

  await device.sync();

  expect(device.getItem(item.id).notes).toBe('Hinged');
  expect(device.getState()).toMatchObject({ pendingEdits: [], failedEdits: [] });
});

it('sends edits in their original order after a restart', async () => {
  device.store.editItem(item.id, { notes: 'First' });
  device.store.editItem(item.id, { notes: 'Second' });
  await device.restart();

  await device.sync();

  expect(device.api.updateItem.mock.calls.map(([, edit]) => edit.notes)).toEqual([
    'First',
    'Second',
  ]);
});

it('applies an edit from a device whose clock is years behind', async () => {
  device.getNow = () => Date.parse('2001-01-01');
  device.store.editItem(item.id, { notes: 'Hinged' });

  await device.sync();

  expect(server.getItem(item.id)).toMatchObject({
    notes: 'Hinged',
    updated_at: '2026-01-05T10:00:00.001Z',
  });
});

it('applies an edit to an item last edited with a clock that was ahead', async () => {
  server.updateItem(item.id, { updated_at: new Date(Date.now() + DAY_MS).toISOString() });
  await device.sync();
  device.store.editItem(item.id, { notes: 'Hinged' });

  await device.sync();

  expect(server.getItem(item.id).notes).toBe('Hinged');
});

it('keeps both an offline edit and a re-pricing that happened meanwhile', async () => {
  device.store.editItem(item.id, { quantity: 3 });
  server.repriceItem(item.id, '5.00');

  await device.sync();

  expect(device.getItem(item.id)).toMatchObject({ quantity: 3, current_value: '15.00' });
});

it('keeps an edit queued that is made while another is in flight', async () => {
  device.api.updateItem.mockImplementationOnce(async (itemId, edit) => {
    device.store.editItem(item.id, { notes: 'Second' });
    return server.updateItem(itemId, edit);
  });
  device.store.editItem(item.id, { notes: 'First' });

  await device.sync();

  expect(device.getItem(item.id).notes).toBe('Second');
  expect(device.getState().pendingEdits).toMatchObject([{ changes: { notes: 'Second' } }]);
});

it('restores an item that another device deleted while it was being edited', async () => {
  server.updateItem(item.id, { deleted: true, updated_at: new Date(Date.now() - 1).toISOString() });
  await device.sync();

  device.store.restoreItem(item, { notes: 'Hinged' });
  await device.sync();

  expect(device.getItem(item.id).notes).toBe('Hinged');
});

it.each([401, 408, 429, 500, 503])('keeps an edit pending after a %d', async (status) => {
  device.api.updateItem.mockRejectedValueOnce(new ApiError('any_code', status));
  device.store.editItem(item.id, { notes: 'Hinged' });

  await device.sync();

  expect(device.getState().pendingEdits).toHaveLength(1);
});

it("keeps an edit pending after a proxy's 404 page", async () => {
  device.api.updateItem.mockRejectedValueOnce(new ApiError('unexpected_response', 404));
  device.store.editItem(item.id, { notes: 'Hinged' });

  await device.sync();

  expect(device.getState().pendingEdits).toHaveLength(1);
});

it.each([422, 500])('sends the edits of other items after a %d', async (status) => {
  device.api.updateItem.mockRejectedValueOnce(new ApiError('any_code', status));
  device.store.editItem(item.id, { notes: 'Fails' });
  device.store.editItem(otherItem.id, { notes: 'Succeeds' });

  await device.sync();

  expect(server.getItem(otherItem.id).notes).toBe('Succeeds');
});

it('defers the later edits of an item after a 500, so that they cannot supersede it', async () => {
  device.api.updateItem.mockRejectedValueOnce(new ApiError('internal_error', 500));
  device.store.editItem(item.id, { notes: 'Hinged' });
  device.store.editItem(item.id, { quantity: 3 });
  await device.sync();

  await device.sync();

  expect(server.getItem(item.id)).toMatchObject({ notes: 'Hinged', quantity: 3 });
});

it('retries a failed sync after a delay', async () => {
  device.api.updateItem.mockRejectedValueOnce(new ApiError('internal_error', 500));
  device.store.editItem(item.id, { notes: 'Hinged' });
  await device.sync();

  await jest.advanceTimersByTimeAsync(1_000);

  expect(server.getItem(item.id).notes).toBe('Hinged');
  expect(device.getState().syncError).toBeNull();
});

it('sends nothing after it is stopped', async () => {
  device.store.editItem(item.id, { notes: 'Hinged' });
  device.engine.stop();

  await device.sync();

  expect(device.api.updateItem).not.toHaveBeenCalled();
});

describe('outdated value', () => {
  it('is reported once after several identifying edits are acknowledged', async () => {
    device.store.editItem(item.id, { condition: 'mint' });
    device.store.editItem(item.id, { year: 1894 });

    await device.sync();
    await device.sync();

    expect(device.listener.onValueOutdated.mock.calls).toEqual([[item.id]]);
  });

  it('is not reported before the edit is acknowledged', async () => {
    device.api.updateItem.mockRejectedValueOnce(new ApiError('internal_error', 500));
    device.store.editItem(item.id, { condition: 'mint' });

    await device.sync();

    expect(device.listener.onValueOutdated).not.toHaveBeenCalled();
  });

  it('is not reported for an edit of the notes', async () => {
    device.store.editItem(item.id, { notes: 'Hinged' });

    await device.sync();

    expect(device.listener.onValueOutdated).not.toHaveBeenCalled();
  });
});
