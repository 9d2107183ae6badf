import { insertCustomTask } from '@/database/customTasks/customTask.repository';
import { listGrowStates } from '@/database/grows/growState.repository';
import type { CustomTask } from '@/domain/customTasks/customTask';
import {
  addDays,
  getEarlierDate,
  listDates,
  type LocalDate,
} from '@/domain/localDate';
import type { GrowState } from '@/domain/plan/dayPlan';
import {
  getToday,
  runGuardedWrite,
  type AccountScope,
} from '@/services/accountScope';
import { randomUUID } from 'expo-crypto';

const CALIBRATION_INTERVAL_DAYS = 14;

/** Every occurrence before `today` is completed. */
function buildSampleTasks(
  { grow, pots }: GrowState,
  today: LocalDate
): CustomTask[] {
  const { germination, flowering, drying } = grow.stagePlan;
  const calibrationDate = addDays(germination, 12);
  const stakingDate = addDays(flowering, 35);
  return [
    {
      id: randomUUID(),
      growId: grow.id,
      potId: null,
      title: 'Calibrate the pH pen',
      note: 'Buffer 7 first, then buffer 4. Put storage solution in the cap afterwards.',
      scheduledOn: calibrationDate,
      intervalDays: CALIBRATION_INTERVAL_DAYS,
      completionDates: listDates(
        calibrationDate,
        getEarlierDate(today, drying)
      ).filter((_, index) => index % CALIBRATION_INTERVAL_DAYS === 0),
    },
    {
      id: randomUUID(),
      growId: grow.id,
      potId: pots[0]?.id ?? null,
      title: 'Stake the main stem',
      note: '',
      scheduledOn: stakingDate,
      intervalDays: null,
      completionDates: stakingDate < today ? [stakingDate] : [],
    },
  ];
}

/** Adds custom tasks to each indoor grow that has none. */
export function loadSampleTasks(scope: AccountScope): void {
  const today = getToday(scope);
  const tasks = (['active', 'finished'] as const)
    .flatMap(filter => listGrowStates(scope.database, filter, today))
    .filter(
      ({ grow, customTasks }) =>
        grow.setting === 'indoor' && customTasks.length === 0
    )
    .flatMap(state => buildSampleTasks(state, today));
  runGuardedWrite(scope, transaction => {
    for (const task of tasks) insertCustomTask(transaction, task);
  });
}
