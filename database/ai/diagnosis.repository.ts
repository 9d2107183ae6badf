import { desc, eq, exists, getTableColumns, sql } from 'drizzle-orm';
import type { Diagnosis } from '@/domain/ai/diagnosis';
import type { Database } from '../connection';
import { diagnoses } from '../schema/ai';
import { entries } from '../schema/entries';
import { grows, pots } from '../schema/grows';

export interface DiagnosisDetails extends Diagnosis {
  growName: string;
  potLabel: string | null;
  isInJournal: boolean;
}

function selectDetails(database: Database) {
  const savedEntries = database
    .select({ id: entries.id })
    .from(entries)
    .where(eq(entries.batchId, diagnoses.id));
  return database
    .select({
      ...getTableColumns(diagnoses),
      growName: grows.name,
      potLabel: pots.label,
      isInJournal: exists(savedEntries).mapWith(Boolean),
    })
    .from(diagnoses)
    .innerJoin(grows, eq(grows.id, diagnoses.growId))
    .leftJoin(pots, eq(pots.id, diagnoses.potId));
}

/** Newest first. */
export function listDiagnoses(database: Database): DiagnosisDetails[] {
  return selectDetails(database)
    .orderBy(desc(diagnoses.createdAt), desc(sql`${diagnoses}.rowid`))
    .all();
}

export function listGrowDiagnoses(
  database: Database,
  growId: string
): Diagnosis[] {
  return database
    .select()
    .from(diagnoses)
    .where(eq(diagnoses.growId, growId))
    .all();
}

export function findDiagnosis(
  database: Database,
  diagnosisId: string
): DiagnosisDetails | null {
  return (
    selectDetails(database).where(eq(diagnoses.id, diagnosisId)).get() ?? null
  );
}

export function insertDiagnosis(
  database: Database,
  diagnosis: Diagnosis
): void {
  database.insert(diagnoses).values(diagnosis).run();
}

export function deleteDiagnosis(database: Database, diagnosisId: string): void {
  database.delete(diagnoses).where(eq(diagnoses.id, diagnosisId)).run();
}
