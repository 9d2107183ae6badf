import type { Grow } from '@/domain/grows/grow';
import type { LocalDate } from '@/domain/localDate';
import type { GrowState } from '@/domain/plan/dayPlan';
import { isGrowFinished } from '@/domain/plan/progress';
import type { Database } from '../connection';
import { listCustomTasks } from '../customTasks/customTask.repository';
import { listTaskRecords } from '../plan/task.repository';
import { listPotStates } from '../plan/watering.repository';
import { listLamps } from '../room/room.repository';
import { listGrows, listGrowSummaries } from './grow.repository';

export type GrowFilter = 'active' | 'finished';

/** Runs one query for each table, for any number of grows. */
function readGrowStates(
  database: Database,
  growIds: string[],
  today: LocalDate,
  taskRecords = listTaskRecords(database, ...growIds)
): GrowState[] {
  const pots = listPotStates(database, growIds, today);
  const lamps = listLamps(database, ...growIds);
  const customTasks = listCustomTasks(database, ...growIds);

  return listGrows(database, growIds).map(grow => {
    const isOfGrow = (row: { growId: string }) => row.growId === grow.id;
    return {
      grow,
      pots: pots.filter(isOfGrow),
      // An outdoor grow keeps its lamp rows, in case it moves indoors again.
      lamps: grow.setting === 'indoor' ? lamps.filter(isOfGrow) : [],
      taskRecords: taskRecords.filter(isOfGrow),
      customTasks: customTasks.filter(isOfGrow),
    };
  });
}

export function findGrowState(
  database: Database,
  growId: string,
  today: LocalDate
): GrowState | null {
  return readGrowStates(database, [growId], today)[0] ?? null;
}

export function groupGrowIds(
  database: Database,
  today: LocalDate
): Record<GrowFilter, string[]> {
  const growIds: Record<GrowFilter, string[]> = { active: [], finished: [] };
  for (const grow of listGrowSummaries(database)) {
    growIds[isGrowFinished(grow, today) ? 'finished' : 'active'].push(grow.id);
  }
  return growIds;
}

/**
 * For plans from `today` on. A finished grow has no task then, so its task records are left out.
 * Active grows are in order of creation, and finished grows newest first.
 */
export function listGrowStates(
  database: Database,
  filter: GrowFilter,
  today: LocalDate
): GrowState[] {
  const { active, finished } = groupGrowIds(database, today);
  return filter === 'active'
    ? readGrowStates(database, active, today)
    : readGrowStates(database, finished, today, []).reverse();
}

export function listActiveGrows(database: Database, today: LocalDate): Grow[] {
  return listGrows(database, groupGrowIds(database, today).active);
}
