import { eq, inArray, sql } from 'drizzle-orm';
import type { Grow } from '@/domain/grows/grow';
import type { Database } from '../connection';
import { grows } from '../schema/grows';

export type GrowSummary = Pick<
  Grow,
  'id' | 'name' | 'stagePlan' | 'confirmedStages' | 'finishedOn'
>;

/** Returns every grow without its recipe, in order of creation. */
export function listGrowSummaries(database: Database): GrowSummary[] {
  const { id, name, stagePlan, confirmedStages, finishedOn } = grows;
  return database
    .select({ id, name, stagePlan, confirmedStages, finishedOn })
    .from(grows)
    .orderBy(sql`rowid`)
    .all();
}

/** In order of creation. */
export function listGrows(database: Database, growIds: string[]): Grow[] {
  return database
    .select()
    .from(grows)
    .where(inArray(grows.id, growIds))
    .orderBy(sql`rowid`)
    .all();
}

export function findGrow(database: Database, growId: string): Grow | null {
  return (
    database.select().from(grows).where(eq(grows.id, growId)).get() ?? null
  );
}

export function insertGrow(database: Database, grow: Grow): void {
  database.insert(grows).values(grow).run();
}

export function updateGrow(
  database: Database,
  growId: string,
  changes: Partial<Grow>
): void {
  database.update(grows).set(changes).where(eq(grows.id, growId)).run();
}

export function deleteGrow(database: Database, growId: string): void {
  database.delete(grows).where(eq(grows.id, growId)).run();
}
