import { randomUUID } from 'node:crypto';

import { ApiError } from '@/services/api/api-error';
import { CollectionStore } from '@/services/collection/collection-store';
import { SyncEngine } from '@/services/collection/sync-engine';
import { UserStorage } from '@/services/user-storage';
import type { FakeItemServer } from '@/test/fake-item-server';

type NetworkFault = 'lose_request' | 'lose_response' | null;

const runningDevices = new Set<TestDevice>();

/** A store and a sync engine with their own storage, clock and connection to a fake server. */
export class TestDevice {
  store: CollectionStore;
  engine: SyncEngine;
  networkFault: NetworkFault = null;
  getNow = () => Date.now();
  readonly listener = { onItemsChanged: jest.fn(), onValueOutdated: jest.fn() };
  readonly api = {
    listItems: jest.fn((params) => this.sendRequest(() => this.server.listItems(params))),
    updateItem: jest.fn((id, edit) => this.sendRequest(() => this.server.updateItem(id, edit))),
  };

  constructor(
    private readonly server: FakeItemServer,
    readonly storage = new UserStorage(randomUUID()),
  ) {}

  static async startSynced(server: FakeItemServer) {
    const device = new TestDevice(server);
    await device.restart();
    await device.sync();
    return device;
  }

  /** Discards everything in memory and loads from storage, without a request. */
  async restart() {
    this.engine?.stop();
    await this.store?.flush();
    const getNow = () => this.getNow();
    this.store = new CollectionStore({ storage: this.storage, currency: 'USD', getNow });
    this.engine = new SyncEngine(this.store, this.api);
    this.engine.start(this.listener);
    runningDevices.add(this);
    await this.store.load();
  }

  async sync(networkFault: NetworkFault = null) {
    this.networkFault = networkFault;
    await this.engine.sync();
    await this.store.flush();
  }

  getState() {
    return this.store.getState();
  }

  getItem(itemId: string) {
    return this.getState().items.find((item) => item.id === itemId);
  }

  private async sendRequest(handleRequest) {
    if (this.networkFault === 'lose_request') {
      throw new ApiError('offline');
    }
    const response = handleRequest();
    if (this.networkFault === 'lose_response') {
      throw new ApiError('timeout');
    }
    return response;
  }
}

afterEach(() => {
  runningDevices.forEach((device) => device.engine.stop());
  runningDevices.clear();
});
