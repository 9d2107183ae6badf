import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AdviceKind } from '@/domain/advice/dismissal';
import { buildGrowIdColumn } from './grows';

export const adviceDismissals = sqliteTable(
  'advice_dismissals',
  {
    growId: buildGrowIdColumn(),
    kind: text().$type<AdviceKind>().notNull(),
    dismissedOn: text().notNull(),
  },
  table => [primaryKey({ columns: [table.growId, table.kind] })]
);
