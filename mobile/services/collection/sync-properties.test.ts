import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { calculateTotal } from '@/lib/collection-value';
import { DAY_MS } from '@/lib/dates';
import { formatAmount, formatDecimal, formatMoney } from '@/lib/money';
import { buildItem } from '@/test/builders/item';
import { FakeItemServer } from '@/test/fake-item-server';
import { TestDevice } from '@/test/test-device';

const SEED = 1840;
const ITEM_IDS = [randomUUID(), randomUUID(), randomUUID()];

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-06-01') }));
afterEach(() => jest.useRealTimers());

function assertProperty(property, numRuns) {
  return fc.assert(property.beforeEach(AsyncStorage.clear), { seed: SEED, numRuns });
}

function sortById(items) {
  return items.toSorted((first, second) => first.id.localeCompare(second.id));
}

const changesArbitrary = fc.oneof(
  fc.record({ notes: fc.string() }),
  fc.record({ quantity: fc.integer({ min: 1, max: 999 }) }),
  fc.record({ condition: fc.constantFrom('mint', 'used'), notes: fc.string() }),
  fc.constant({ deleted: true }),
);

const STEP_RUNNERS = {
  edit: ({ device, itemId, changes }) => device.store.editItem(itemId, changes),
  sync: ({ device }) => device.sync(),
  loseRequest: ({ device }) => device.sync('lose_request'),
  loseResponse: ({ device }) => device.sync('lose_response'),
  restart: ({ device }) => device.restart(),
  reapplyFailedEdits: ({ device }) =>
    device.getState().failedEdits.forEach((edit) => device.store.reapplyEdit(edit)),
  reprice: ({ server, itemId, median }) => server.repriceItem(itemId, median),
  addItem: ({ server, device, median }) => {
    const item = buildItem({ median, currency: server.currency });
    server.putItem(item);
    device.store.addItem(server.getItem(item.id));
  },
  advanceClock: () => jest.setSystemTime(Date.now() + 1_000),
  changeCurrency: ({ server }) =>
    server.currency === 'USD' && server.changeCurrency('JPY', (median) => `${median * 150}`),
};

const stepArbitrary = fc.record({
  type: fc.oneof(fc.constant('edit'), fc.constantFrom(...Object.keys(STEP_RUNNERS))),
  deviceIndex: fc.constantFrom(0, 1),
  itemId: fc.constantFrom(...ITEM_IDS),
  changes: changesArbitrary,
  median: fc.integer({ min: 1, max: 500 }).map(String),
});

it('converges two devices on the state of the server', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    fc.constantFrom(-400 * DAY_MS, 0, 400 * DAY_MS),
    async (steps, clockOffsetMs) => {
      const server = new FakeItemServer(ITEM_IDS.map((id) => buildItem({ id })));
      server.pageSize = 2;
      const devices = [await TestDevice.startSynced(server), await TestDevice.startSynced(server)];
      devices[1].getNow = () => Date.now() + clockOffsetMs;

      for (const step of steps) {
        await STEP_RUNNERS[step.type]({ ...step, server, device: devices[step.deviceIndex] });
      }
      for (const device of [...devices, devices[0]]) {
        await device.sync();
      }

      for (const device of devices) {
        await device.restart();
        expect(device.getState().pendingEdits).toEqual([]);
        expect(sortById(device.getState().items)).toEqual(sortById(server.getItems()));
      }
    },
  );

  await assertProperty(property, 200);
});

/** Reads the digits of a formatted amount, independently of the app's money parser. */
function parseDisplayedAmount(text) {
  return BigInt(text.replace(/\D/g, ''));
}

const itemInputsArbitrary = fc.array(
  fc.record({
    medianMinorUnits: fc.option(fc.integer({ min: 1, max: 100_000_000 })),
    quantity: fc.integer({ min: 1, max: 999 }),
    changes: fc.oneof(fc.constant({}), changesArbitrary),
  }),
  { maxLength: 25, size: 'max' },
);

function buildServer(itemInputs, currency) {
  const items = itemInputs.map(({ medianMinorUnits, quantity }) =>
    buildItem({
      median: medianMinorUnits && formatDecimal(medianMinorUnits, currency),
      quantity,
      currency,
    }),
  );
  return new FakeItemServer(items, currency);
}

it.each(['USD', 'JPY'])('totals the displayed item values exactly in %s', async (currency) => {
  const property = fc.asyncProperty(itemInputsArbitrary, async (itemInputs) => {
    const device = await TestDevice.startSynced(buildServer(itemInputs, currency));
    device
      .getState()
      .items.forEach(({ id }, index) => device.store.editItem(id, itemInputs[index].changes));

    const { items } = device.getState();
    const expectedTotal = items
      .filter((item) => item.current_value !== null)
      .map((item) => parseDisplayedAmount(formatAmount(item.current_value, currency)))
      .reduce((sum, value) => sum + value, 0n);
    const displayedTotal = formatMoney(calculateTotal(items).value ?? 0, currency);
    expect(String(parseDisplayedAmount(displayedTotal))).toBe(String(expectedTotal));
  });

  await assertProperty(property, 100);
});
