import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ChatMessage } from '@/domain/ai/chat';
import type { Diagnosis } from '@/domain/ai/diagnosis';
import { buildGrowIdColumn, pots } from './grows';

/** A thread is ordered by `rowid`, which a change of the phone's clock does not affect. */
export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: text().primaryKey(),
    growId: buildGrowIdColumn(),
    text: text().notNull(),
    createdAt: integer().notNull(),
    reply: text(),
    failure: text().$type<ChatMessage['failure']>(),
  },
  table => [
    index('chat_messages_by_grow').on(table.growId),
    index('chat_messages_without_reply')
      .on(table.failure)
      .where(sql`reply IS NULL`),
  ]
);

export const diagnoses = sqliteTable(
  'diagnoses',
  {
    id: text().primaryKey(),
    growId: buildGrowIdColumn(),
    potId: text().references(() => pots.id, { onDelete: 'set null' }),
    path: text().notNull(),
    thumbnailPath: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: integer(),
    createdAt: integer().notNull(),
    stage: text().$type<Diagnosis['stage']>().notNull(),
    week: integer().notNull(),
    region: text().$type<Diagnosis['region']>().notNull(),
    result: text({ mode: 'json' }).$type<Diagnosis['result']>().notNull(),
  },
  table => [
    index('diagnoses_by_grow').on(table.growId),
    index('diagnoses_by_pot').on(table.potId),
    index('diagnoses_by_time').on(table.createdAt),
  ]
);
