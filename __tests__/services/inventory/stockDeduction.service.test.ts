import { findGrow } from '@/database/grows/grow.repository';
import { findGrowState } from '@/database/grows/growState.repository';
import { listInventoryItems } from '@/database/inventory/inventory.repository';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { saveSampleItem } from '@/dev/samples/sampleInventory';
import {
  adjustStock,
  restockItem,
} from '@/services/inventory/inventory.service';
import {
  deleteEntry,
  saveEntry,
  type EntryValues,
} from '@/services/journal/entry.service';
import { assignRecipe } from '@/services/recipes/recipe.service';
import { buildRecipe, TODAY } from '../../support/builders';
import { createSubscribedDevice } from '../../support/testDevice';

/** Logs a journal feed of 5 L at 2 ml/L against an item that holds `quantity` ml. */
async function logJournalFeed(quantity = 100) {
  const { scope } = await createSubscribedDevice();
  const growId = createSampleGrow(scope, {
    name: 'Tent',
    dayNumber: 27,
    recipe: buildRecipe(undefined, { brand: 'First' }),
    potCount: 1,
  });
  const potIds = findGrowState(scope.database, growId, TODAY)!.pots.map(
    pot => pot.id
  );
  saveSampleItem(scope, {
    product: { brand: 'First', name: 'Grow' },
    quantity,
  });
  const saveFeed = (volumeL: number, fields: Partial<EntryValues> = {}) =>
    saveEntry(scope, {
      growId,
      type: 'feed',
      volumes: [{ potIds, volumeL, defaultVolumeL: null }],
      ...fields,
    });
  const batchId = await saveFeed(5);
  return {
    scope,
    growId,
    batchId,
    saveFeed,
    getItem: () => listInventoryItems(scope.database)[0]!,
  };
}

it('replaces the deduction when the volume of a feed is edited', async () => {
  const { batchId, saveFeed, getItem } = await logJournalFeed();
  await saveFeed(2, { batchId });
  expect(getItem().quantity).toBe(96);
});

it('restores the stock when a feed is changed to a watering', async () => {
  const { batchId, saveFeed, getItem } = await logJournalFeed();
  await saveFeed(5, { batchId, type: 'watering' });
  expect(getItem().quantity).toBe(100);
});

it('leaves a later restock untouched when only the note of a feed is edited', async () => {
  const { scope, batchId, saveFeed, getItem } = await logJournalFeed(4);
  restockItem(scope, getItem().id, 500);
  await saveFeed(5, { batchId, note: 'Bottle ran out' });
  expect(getItem().quantity).toBe(500);
});

it('restores the stock when a feed is deleted after a note edit', async () => {
  const { scope, batchId, saveFeed, getItem } = await logJournalFeed();
  await saveFeed(5, { batchId, note: 'Edited' });
  deleteEntry(scope, batchId);
  expect(getItem().quantity).toBe(100);
});

it('deducts again when the deletion of a feed is undone', async () => {
  const { scope, batchId, getItem } = await logJournalFeed();
  await deleteEntry(scope, batchId)!();
  expect(getItem().quantity).toBe(90);
});

it('deducts only the original amount when a deletion is undone after a restock', async () => {
  const { scope, batchId, getItem } = await logJournalFeed(4);
  restockItem(scope, getItem().id, 500);
  await deleteEntry(scope, batchId)!();
  expect(getItem().quantity).toBe(500);
});

it('stops at 0 when the stock was lowered before a deletion is undone', async () => {
  const { scope, batchId, getItem } = await logJournalFeed(10);
  const undo = deleteEntry(scope, batchId)!;
  adjustStock(scope, getItem().id, -7);
  await undo();
  expect(getItem().quantity).toBe(0);
});

it('deducts from the same item when a feed is edited after a change of brand', async () => {
  const { scope, growId, batchId, saveFeed, getItem } = await logJournalFeed();
  assignRecipe(
    scope,
    findGrow(scope.database, growId)!,
    buildRecipe(undefined, { brand: 'Second' })
  );
  await saveFeed(2, { batchId });
  expect(getItem().quantity).toBe(96);
});
