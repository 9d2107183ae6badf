import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import type { Grow } from '@/domain/grows/grow';
import type { TaskRecord } from '@/domain/plan/tasks';
import type { Lamp, Pot } from '@/domain/room/room';

export const grows = sqliteTable('grows', {
  id: text().primaryKey(),
  name: text().notNull(),
  setting: text().$type<Grow['setting']>().notNull(),
  photoperiod: text().$type<Grow['photoperiod']>().notNull(),
  medium: text().$type<Grow['medium']>().notNull(),
  strain: text({ mode: 'json' }).$type<Grow['strain']>(),
  location: text({ mode: 'json' }).$type<Grow['location']>(),
  room: text({ mode: 'json' }).$type<Grow['room']>().notNull(),
  recipe: text({ mode: 'json' }).$type<Grow['recipe']>(),
  feedStrengthPct: integer().notNull(),
  disabledProducts: text({ mode: 'json' }).$type<string[]>().notNull(),
  wateringIntervals: text({ mode: 'json' })
    .$type<Grow['wateringIntervals']>()
    .notNull(),
  stagePlan: text({ mode: 'json' }).$type<Grow['stagePlan']>().notNull(),
  confirmedStages: text({ mode: 'json' })
    .$type<Grow['confirmedStages']>()
    .notNull(),
  createdOn: text().notNull(),
  finishedOn: text(),
});

/** The column by which a row belongs to a grow and is deleted with it. */
export function buildGrowIdColumn() {
  return text()
    .notNull()
    .references(() => grows.id, { onDelete: 'cascade' });
}

export const pots = sqliteTable(
  'pots',
  {
    id: text().primaryKey(),
    growId: buildGrowIdColumn(),
    label: text().notNull(),
    plantName: text().notNull(),
    volumeL: real().notNull(),
    transplants: text({ mode: 'json' }).$type<Pot['transplants']>().notNull(),
    shape: text().$type<Pot['shape']>().notNull(),
    sizeCm: real().notNull(),
    xCm: real().notNull(),
    yCm: real().notNull(),
    removedOn: text(),
  },
  table => [index('pots_by_grow').on(table.growId)]
);

export function buildPotIdColumn() {
  return text().references(() => pots.id, { onDelete: 'cascade' });
}

export const lamps = sqliteTable(
  'lamps',
  {
    id: text().primaryKey(),
    growId: buildGrowIdColumn(),
    catalogLampId: text(),
    name: text().notNull(),
    technology: text().$type<Lamp['technology']>().notNull(),
    watts: real().notNull(),
    ppf: real().notNull(),
    footprintWCm: real().notNull(),
    footprintDCm: real().notNull(),
    xCm: real().notNull(),
    yCm: real().notNull(),
    heightCm: real().notNull(),
    dimmerPct: integer().notNull(),
  },
  table => [index('lamps_by_grow').on(table.growId)]
);

export const taskRecords = sqliteTable(
  'task_records',
  {
    growId: buildGrowIdColumn(),
    taskKey: text().$type<TaskRecord['taskKey']>().notNull(),
    date: text().notNull(),
    outcome: text().$type<TaskRecord['outcome']>().notNull(),
  },
  table => [primaryKey({ columns: [table.growId, table.taskKey, table.date] })]
);

/** One row for each day on which a pot was reported as still wet. */
export const wateringPostponements = sqliteTable(
  'watering_postponements',
  { potId: buildPotIdColumn().notNull(), date: text().notNull() },
  table => [primaryKey({ columns: [table.potId, table.date] })]
);
