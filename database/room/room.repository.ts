import { eq, inArray, sql } from 'drizzle-orm';
import type { Lamp, Pot } from '@/domain/room/room';
import type { Database } from '../connection';
import { lamps, pots } from '../schema/grows';

export function insertPots(database: Database, newPots: Pot[]): void {
  database.insert(pots).values(newPots).run();
}

export function updatePot(
  database: Database,
  potId: string,
  changes: Partial<Pot>
): void {
  database.update(pots).set(changes).where(eq(pots.id, potId)).run();
}

export function listLamps(database: Database, ...growIds: string[]): Lamp[] {
  return database
    .select()
    .from(lamps)
    .where(inArray(lamps.growId, growIds))
    .orderBy(sql`rowid`)
    .all();
}

export function insertLamp(database: Database, lamp: Lamp): void {
  database.insert(lamps).values(lamp).run();
}

export function updateLamp(
  database: Database,
  lampId: string,
  changes: Partial<Lamp>
): void {
  database.update(lamps).set(changes).where(eq(lamps.id, lampId)).run();
}

export function deleteLamp(database: Database, lampId: string): void {
  database.delete(lamps).where(eq(lamps.id, lampId)).run();
}
