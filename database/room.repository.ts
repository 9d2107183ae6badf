import { eq, sql } from 'drizzle-orm';
import type { Lamp, Pot } from '@/domain/room';
import type { Database } from './connection';
import { lamps, pots } from './schema/grows';

export function insertPots(database: Database, newPots: Pot[]): void {
  database.insert(pots).values(newPots).run();
}

export function listLamps(database: Database, growId: string): Lamp[] {
  return database
    .select()
    .from(lamps)
    .where(eq(lamps.growId, growId))
    .orderBy(sql`rowid`)
    .all();
}

export function insertLamp(database: Database, lamp: Lamp): void {
  database.insert(lamps).values(lamp).run();
}
