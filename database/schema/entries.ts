import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type { Entry } from '@/domain/journal/entry';
import { buildGrowIdColumn, buildPotIdColumn } from './grows';

export const entries = sqliteTable(
  'entries',
  {
    id: text().primaryKey(),
    growId: buildGrowIdColumn(),
    potId: buildPotIdColumn(),
    batchId: text().notNull(),
    type: text().$type<Entry['type']>().notNull(),
    loggedAt: integer().notNull(),
    date: text().notNull(),
    volumeL: real(),
    ph: real(),
    ecIn: real(),
    runoffEc: real(),
    runoffPh: real(),
    tempC: real(),
    rh: real(),
    heightCm: real(),
    note: text(),
    doses: text({ mode: 'json' }).$type<Entry['doses']>(),
    targets: text({ mode: 'json' }).$type<Entry['targets']>(),
  },
  table => {
    const timelineOrder = [table.date, table.loggedAt, table.batchId];
    return [
      index('entries_by_grow_date').on(table.growId, ...timelineOrder),
      index('entries_by_grow_type_date').on(
        table.growId,
        table.type,
        ...timelineOrder
      ),
      index('entries_by_pot_date').on(table.potId, ...timelineOrder),
      index('entries_by_pot_type_date').on(
        table.potId,
        table.type,
        ...timelineOrder
      ),
      index('entries_by_batch').on(table.batchId),
    ];
  }
);
