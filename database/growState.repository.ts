import type { GrowState } from '@/domain/dayPlan';
import type { LocalDate } from '@/domain/localDate';
import { isGrowFinished } from '@/domain/progress';
import type { Database } from './connection';
import { listCustomTasks } from './customTask.repository';
import { findGrow, listGrowSummaries } from './grow.repository';
import { listLamps } from './room.repository';
import { listTaskRecords } from './task.repository';
import { listPotStates } from './watering.repository';

export type GrowFilter = 'active' | 'finished';

export function findGrowState(
  database: Database,
  growId: string,
  today: LocalDate
): GrowState | null {
  const grow = findGrow(database, growId);
  if (!grow) return null;
  return {
    grow,
    pots: listPotStates(database, growId, today),
    // An outdoor grow keeps its lamp rows, in case it moves indoors again.
    lamps: grow.setting === 'indoor' ? listLamps(database, growId) : [],
    taskRecords: listTaskRecords(database, growId),
    customTasks: listCustomTasks(database, growId),
  };
}

/** Active grows are in order of creation, and finished grows newest first. */
export function groupGrowIds(
  database: Database,
  today: LocalDate
): Record<GrowFilter, string[]> {
  const growIds: Record<GrowFilter, string[]> = { active: [], finished: [] };
  for (const grow of listGrowSummaries(database)) {
    growIds[isGrowFinished(grow, today) ? 'finished' : 'active'].push(grow.id);
  }
  growIds.finished.reverse();
  return growIds;
}

export function listGrowStates(
  database: Database,
  filter: GrowFilter,
  today: LocalDate
): GrowState[] {
  return groupGrowIds(database, today)[filter].flatMap(
    growId => findGrowState(database, growId, today) ?? []
  );
}
