import { real, sqliteTable } from 'drizzle-orm/sqlite-core';
import { buildGrowIdColumn, buildPotIdColumn } from './grows';

export const harvestWeights = sqliteTable('harvest_weights', {
  potId: buildPotIdColumn().primaryKey(),
  wetWeightG: real(),
  dryWeightG: real(),
});

export const growCosts = sqliteTable('grow_costs', {
  growId: buildGrowIdColumn().primaryKey(),
  pricePerKwh: real(),
  otherCost: real(),
});
