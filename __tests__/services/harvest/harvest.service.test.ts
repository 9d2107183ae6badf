import { listHarvestWeights } from '@/database/harvest/harvest.repository';
import { growCosts, harvestWeights } from '@/database/schema/harvest';
import { removeGrow } from '@/services/grows/grow.service';
import {
  saveGrowCosts,
  saveHarvestWeights,
} from '@/services/harvest/harvest.service';
import { createJournalDevice } from '../../support/journalDevice';
import { setEntitlement } from '../../support/testDevice';

function buildWeight(potId: string, dryWeightG: number | null = 70) {
  return { potId, wetWeightG: 300, dryWeightG };
}

it('clears a weight that is saved blank', async () => {
  const { scope, growId, potA } = await createJournalDevice();
  saveHarvestWeights(scope, [buildWeight(potA)]);

  saveHarvestWeights(scope, [buildWeight(potA, null)]);

  expect(listHarvestWeights(scope.database, growId)).toEqual([
    { potId: potA, wetWeightG: 300, dryWeightG: null },
  ]);
});

it('saves no weight when a later row fails', async () => {
  const { scope, growId, potA } = await createJournalDevice();

  expect(() =>
    saveHarvestWeights(scope, [buildWeight(potA), buildWeight('unknown')])
  ).toThrow();

  expect(listHarvestWeights(scope.database, growId)).toEqual([]);
});

it('refuses a write after the subscription expires', async () => {
  const device = await createJournalDevice();
  setEntitlement(device, 'plus', 'expired');

  expect(() =>
    saveHarvestWeights(device.scope, [buildWeight(device.potA)])
  ).toThrow('read_only');
});

it('deletes the weights and costs with their grow', async () => {
  const { scope, growId, potA } = await createJournalDevice();
  saveHarvestWeights(scope, [buildWeight(potA)]);
  saveGrowCosts(scope, growId, { pricePerKwh: 0.3, otherCost: 10 });

  removeGrow(scope, growId);

  expect(scope.database.select().from(harvestWeights).all()).toEqual([]);
  expect(scope.database.select().from(growCosts).all()).toEqual([]);
});
