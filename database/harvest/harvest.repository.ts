import { desc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { GrowCosts, HarvestWeight } from '@/domain/harvest/harvest';
import type { Database } from '../connection';
import { pots } from '../schema/grows';
import { growCosts, harvestWeights } from '../schema/harvest';

const { pricePerKwh, otherCost } = growCosts;

export function listHarvestWeights(
  database: Database,
  growId: string
): HarvestWeight[] {
  return database
    .select(getTableColumns(harvestWeights))
    .from(pots)
    .innerJoin(harvestWeights, eq(harvestWeights.potId, pots.id))
    .where(eq(pots.growId, growId))
    .all();
}

export function upsertHarvestWeight(
  database: Database,
  weight: HarvestWeight
): void {
  database
    .insert(harvestWeights)
    .values(weight)
    .onConflictDoUpdate({ target: harvestWeights.potId, set: weight })
    .run();
}

export function findGrowCosts(
  database: Database,
  growId: string
): GrowCosts | null {
  return (
    database
      .select({ pricePerKwh, otherCost })
      .from(growCosts)
      .where(eq(growCosts.growId, growId))
      .get() ?? null
  );
}

/** Returns the price of the grow whose costs were added last. */
export function findLatestPricePerKwh(database: Database): number | null {
  return (
    database
      .select({ pricePerKwh })
      .from(growCosts)
      .where(isNotNull(pricePerKwh))
      .orderBy(desc(sql`rowid`))
      .limit(1)
      .get()?.pricePerKwh ?? null
  );
}

export function upsertGrowCosts(
  database: Database,
  growId: string,
  costs: GrowCosts
): void {
  database
    .insert(growCosts)
    .values({ growId, ...costs })
    .onConflictDoUpdate({ target: growCosts.growId, set: costs })
    .run();
}
