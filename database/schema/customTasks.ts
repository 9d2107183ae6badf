import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { LocalDate } from '@/domain/localDate';
import { buildGrowIdColumn, buildPotIdColumn } from './grows';

export const customTasks = sqliteTable(
  'custom_tasks',
  {
    id: text().primaryKey(),
    growId: buildGrowIdColumn(),
    potId: buildPotIdColumn(),
    title: text().notNull(),
    note: text().notNull(),
    scheduledOn: text().notNull(),
    intervalDays: integer(),
    completionDates: text({ mode: 'json' }).$type<LocalDate[]>().notNull(),
  },
  table => [
    index('custom_tasks_by_grow').on(table.growId),
    index('custom_tasks_by_pot').on(table.potId),
  ]
);
