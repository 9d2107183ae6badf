import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Recipe } from '@/domain/recipes/recipe';

/** The grower's custom recipes. A grow holds a copy, never a reference. */
export const recipes = sqliteTable('recipes', {
  id: text().primaryKey(),
  source: text().$type<Recipe['source']>().notNull(),
  brand: text().notNull(),
  program: text().notNull(),
  medium: text().$type<Recipe['medium']>(),
  ecBasis: text().$type<Recipe['ecBasis']>(),
  weeks: text({ mode: 'json' }).$type<Recipe['weeks']>().notNull(),
});
