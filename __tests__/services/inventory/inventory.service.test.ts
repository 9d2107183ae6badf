import fc from 'fast-check';
import { listInventoryItems } from '@/database/inventory/inventory.repository';
import { entries } from '@/database/schema/entries';
import { stockDeductions } from '@/database/schema/inventory';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { saveSampleItem } from '@/dev/samples/sampleInventory';
import type { InventoryFormInput } from '@/domain/inventory/inventoryForm';
import {
  adjustStock,
  removeInventoryItem,
  restockItem,
} from '@/services/inventory/inventory.service';
import { notifyLowStock } from '@/services/inventory/lowStock.service';
import { logDueWatering } from '@/services/plan/watering.service';
import { buildRecipe } from '../../support/builders';
import {
  createSubscribedDevice,
  failStatements,
  setEntitlement,
} from '../../support/testDevice';

const LINKED_ITEM = {
  product: { brand: '', name: 'Grow' },
  quantity: '100',
  lowThreshold: '10',
};

/** A grow whose due feed takes 8.8 ml from the only item. */
async function setUpInventory(fields: Partial<InventoryFormInput> = {}) {
  const device = await createSubscribedDevice();
  const { scope } = device;
  const growId = createSampleGrow(scope, {
    name: 'Tent',
    dayNumber: 27,
    recipe: buildRecipe(),
    potCount: 2,
  });
  saveSampleItem(scope, { ...LINKED_ITEM, ...fields });
  const getItem = () => listInventoryItems(scope.database)[0]!;
  return {
    device,
    scope,
    notifier: device.adapters.notifier,
    itemId: getItem().id,
    getItem,
    countEntries: () => scope.database.select().from(entries).all().length,
    logFeed: () => logDueWatering(scope, growId)!,
    sendNotifications: () =>
      notifyLowStock(scope, item => ({ title: item.name, body: '' })),
  };
}

describe('stock deduction', () => {
  it('deducts the dose of every pot from an item kept in litres', async () => {
    const { logFeed, getItem } = await setUpInventory({
      unit: 'litres',
      quantity: '1',
    });
    logFeed();
    expect(getItem().quantity).toBe(991.2);
  });

  it('stops at 0', async () => {
    const { logFeed, getItem } = await setUpInventory({ quantity: '5' });
    logFeed();
    expect(getItem().quantity).toBe(0);
  });

  it('restores the exact quantity on undo, also when the stock ran out', async () => {
    const { scope, itemId, logFeed, getItem } = await setUpInventory();
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 0, max: 100 }), async hundredths => {
        saveSampleItem(
          scope,
          {
            ...LINKED_ITEM,
            unit: 'fluidOunces',
            quantity: String(hundredths / 100),
          },
          itemId
        );
        const { quantity } = getItem();
        await logFeed()();
        expect(getItem().quantity).toBe(quantity);
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  it('keeps a restock made between the feed and its undo', async () => {
    const { scope, itemId, logFeed, getItem } = await setUpInventory({
      quantity: '5',
    });
    const undoFeed = logFeed();
    restockItem(scope, itemId, 500);
    await undoFeed();
    expect(getItem().quantity).toBe(505);
  });

  it('restores to an item that was unlinked after the feed', async () => {
    const { scope, itemId, logFeed, getItem } = await setUpInventory();
    const undoFeed = logFeed();
    saveSampleItem(
      scope,
      { product: null, quantity: getItem().quantity },
      itemId
    );
    await undoFeed();
    expect(getItem().quantity).toBe(100);
  });

  it('restores no millilitres to an item that is now counted in pieces', async () => {
    const { scope, itemId, logFeed, getItem } = await setUpInventory();
    const undoFeed = logFeed();
    saveSampleItem(
      scope,
      { ...LINKED_ITEM, unit: 'count', quantity: '2' },
      itemId
    );
    await undoFeed();
    expect(getItem()).toMatchObject({ quantity: 2, productLink: null });
  });

  it('undoes a feed whose item was deleted', async () => {
    const { scope, itemId, logFeed, countEntries } = await setUpInventory();
    const undoFeed = logFeed();
    removeInventoryItem(scope, itemId);
    await undoFeed();
    expect(countEntries()).toBe(0);
  });

  it.each([
    /^insert into "entries"/,
    /^insert into "stock_deductions"/,
    /^update "inventory_items"/,
  ])('saves no part of a feed when %s fails', async pattern => {
    const { device, scope, logFeed, getItem, countEntries } =
      await setUpInventory();
    failStatements(device, pattern);
    expect(logFeed).toThrow();
    expect(getItem().quantity).toBe(100);
    expect(countEntries()).toBe(0);
    expect(scope.database.select().from(stockDeductions).all()).toEqual([]);
  });

  it.each([
    /^update "inventory_items"/,
    /^delete from "stock_deductions"/,
    /^delete from "entries"/,
  ])('undoes no part of a feed when %s fails', async pattern => {
    const { device, logFeed, getItem, countEntries } = await setUpInventory();
    const undoFeed = logFeed();
    failStatements(device, pattern);
    await expect(async () => undoFeed()).rejects.toThrow();
    expect(getItem().quantity).toBe(91.2);
    expect(countEntries()).toBe(2);
  });
});

describe('manual changes', () => {
  it('stops a quick adjustment at 0', async () => {
    const { scope, itemId, getItem } = await setUpInventory({ quantity: '4' });
    adjustStock(scope, itemId, -10);
    expect(getItem().quantity).toBe(0);
  });

  it('remembers the amount of a restock', async () => {
    const { scope, itemId, getItem } = await setUpInventory();
    restockItem(scope, itemId, 500);
    expect(getItem()).toMatchObject({ quantity: 600, packSize: 500 });
  });

  it('keeps a deduction made between a restock and its undo', async () => {
    const { scope, itemId, logFeed, getItem } = await setUpInventory();
    const undoRestock = restockItem(scope, itemId, 500)!;
    logFeed();
    await undoRestock();
    expect(getItem().quantity).toBe(91.2);
  });

  it('refuses a change after the subscription expired', async () => {
    const { device, scope, itemId } = await setUpInventory();
    setEntitlement(device, 'premium', 'expired');
    expect(() => adjustStock(scope, itemId, 10)).toThrow('read_only');
  });
});

describe('notifyLowStock', () => {
  it('sends one notification for concurrent calls', async () => {
    const { notifier, sendNotifications } = await setUpInventory({
      quantity: '10',
    });
    await Promise.all([sendNotifications(), sendNotifications()]);
    expect(notifier.delivered).toHaveLength(1);
  });

  it('sends a notification for each low item', async () => {
    const { scope, notifier, sendNotifications } = await setUpInventory({
      quantity: '10',
    });
    saveSampleItem(scope, { name: 'Bloom', quantity: '0' });
    saveSampleItem(scope, { name: 'Micro' });
    await sendNotifications();
    expect(notifier.delivered.map(({ title }) => title)).toEqual([
      'Grow',
      'Bloom',
    ]);
  });

  it.each([
    [100, 2],
    [2, 1],
  ])(
    'after a restock of %d ml and another drop has sent %d in total',
    async (amount, expectedCount) => {
      const { scope, itemId, notifier, sendNotifications } =
        await setUpInventory({ quantity: '5' });
      await sendNotifications();
      restockItem(scope, itemId, amount);
      adjustStock(scope, itemId, -amount);
      await sendNotifications();
      expect(notifier.delivered).toHaveLength(expectedCount);
    }
  );

  it('does not count an undone feed as a restock', async () => {
    const { logFeed, notifier, sendNotifications } = await setUpInventory({
      quantity: '15',
    });
    const undoFeed = logFeed();
    await sendNotifications();
    await undoFeed();
    logFeed();
    await sendNotifications();
    expect(notifier.delivered).toHaveLength(1);
  });

  it('does not count an undone restock', async () => {
    const { scope, itemId, notifier, sendNotifications } = await setUpInventory(
      { quantity: '5' }
    );
    await sendNotifications();
    await restockItem(scope, itemId, 100)!();
    await sendNotifications();
    expect(notifier.delivered).toHaveLength(1);
  });

  it('leaves the item pending while permission is denied', async () => {
    const { notifier, getItem, sendNotifications } = await setUpInventory({
      quantity: '5',
    });
    notifier.permission = 'denied';
    await sendNotifications();
    expect(notifier.delivered).toEqual([]);
    expect(getItem().isLowNotified).toBe(false);
  });

  it('leaves the item pending when sending fails', async () => {
    const { notifier, getItem, sendNotifications } = await setUpInventory({
      quantity: '5',
    });
    jest
      .spyOn(notifier, 'notifyNow')
      .mockRejectedValue(new Error('unavailable'));
    await expect(sendNotifications()).rejects.toThrow('unavailable');
    expect(getItem().isLowNotified).toBe(false);
  });
});
