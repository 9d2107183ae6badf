import {
  upsertGrowCosts,
  upsertHarvestWeight,
} from '@/database/harvest/harvest.repository';
import type { GrowCosts, HarvestWeight } from '@/domain/harvest/harvest';
import { runGuardedWrite, type AccountScope } from '../accountScope';

export function saveHarvestWeights(
  scope: AccountScope,
  weights: HarvestWeight[]
): void {
  runGuardedWrite(scope, transaction => {
    for (const weight of weights) upsertHarvestWeight(transaction, weight);
  });
}

export function saveGrowCosts(
  scope: AccountScope,
  growId: string,
  costs: GrowCosts
): void {
  runGuardedWrite(scope, transaction =>
    upsertGrowCosts(transaction, growId, costs)
  );
}
