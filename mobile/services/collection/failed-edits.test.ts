import { HOUR_MS } from '@/lib/dates';
import { ApiError } from '@/services/api/api-error';
import { buildItem } from '@/test/builders/item';
import { FakeItemServer } from '@/test/fake-item-server';
import { TestDevice } from '@/test/test-device';

const item = buildItem();
let server;
let device;

beforeEach(async () => {
  server = new FakeItemServer([item]);
  device = await TestDevice.startSynced(server);
});

async function syncAfterNewerRemoteEdit(changes) {
  const updatedAt = new Date(Date.now() + HOUR_MS).toISOString();
  server.updateItem(item.id, { ...changes, updated_at: updatedAt });
  await device.sync();
}

function getFailedEdits() {
  return device.getState().failedEdits;
}

describe('an offline edit of the notes', () => {
  beforeEach(() => device.store.editItem(item.id, { notes: 'Local' }));

  it('is overridden by a newer edit', async () => {
    await syncAfterNewerRemoteEdit({ notes: 'Remote' });

    expect(device.getItem(item.id).notes).toBe('Remote');
  });

  it('is still reported as superseded after a restart', async () => {
    await syncAfterNewerRemoteEdit({ notes: 'Remote' });

    await device.restart();

    expect(getFailedEdits()).toMatchObject([
      { failure: 'superseded', changes: { notes: 'Local' } },
    ]);
  });

  it('can be applied again without undoing other fields', async () => {
    await syncAfterNewerRemoteEdit({ notes: 'Remote', quantity: 5 });

    device.store.reapplyEdit(getFailedEdits()[0]);
    await device.sync();

    expect(server.getItem(item.id)).toMatchObject({ notes: 'Local', quantity: 5 });
    expect(getFailedEdits()).toEqual([]);
  });

  it('restores an item deleted on another device when applied again', async () => {
    await syncAfterNewerRemoteEdit({ deleted: true });

    device.store.reapplyEdit(getFailedEdits()[0]);
    await device.sync();

    expect(device.getItem(item.id).notes).toBe('Local');
  });

  it('stays discarded after a restart', async () => {
    await syncAfterNewerRemoteEdit({ notes: 'Remote' });

    device.store.discardEdit(getFailedEdits()[0]);
    await device.restart();

    expect(getFailedEdits()).toEqual([]);
  });

  it('is not offered again once a later local edit has replaced it', async () => {
    device.store.editItem(item.id, { notes: 'Local, revised' });

    await syncAfterNewerRemoteEdit({ quantity: 5 });

    expect(getFailedEdits().map((edit) => edit.changes)).toEqual([{ notes: 'Local, revised' }]);
  });

  it('is still offered after a later local edit of another field', async () => {
    await syncAfterNewerRemoteEdit({ notes: 'Remote' });

    device.store.editItem(item.id, { quantity: 2 });
    await device.sync();

    expect(getFailedEdits().map((edit) => edit.changes)).toEqual([{ notes: 'Local' }]);
  });

  it('is rolled back and reported when the server rejects it', async () => {
    device.api.updateItem.mockRejectedValueOnce(new ApiError('validation_failed', 422));

    await device.sync();

    expect(device.getItem(item.id).notes).toBe('');
    expect(getFailedEdits()).toMatchObject([{ failure: 'rejected' }]);
  });

  it('is reported with the title of an item that was purged', async () => {
    server.purgeItem(item.id);

    await device.sync();

    expect(getFailedEdits()).toMatchObject([{ failure: 'purged', itemTitle: item.title }]);
  });
});

describe('an offline delete', () => {
  beforeEach(() => device.store.editItem(item.id, { deleted: true }));

  it('is rolled back and reported after a newer edit', async () => {
    await syncAfterNewerRemoteEdit({ notes: 'Remote' });

    expect(device.getItem(item.id).notes).toBe('Remote');
    expect(getFailedEdits()).toMatchObject([{ changes: { deleted: true } }]);
  });

  it('is not reported if the item was purged', async () => {
    server.purgeItem(item.id);

    await device.sync();

    expect(device.getState()).toMatchObject({ items: [], pendingEdits: [], failedEdits: [] });
  });
});
