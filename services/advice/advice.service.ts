import {
  deleteAdviceDismissal,
  listAdviceDismissals,
  listRecentPostponements,
  listRecentReadings,
  listRecentWaterings,
  upsertAdviceDismissal,
  type HistoryWindow,
} from '@/database/advice/advice.repository';
import type { Database } from '@/database/connection';
import {
  MAX_READING_AGE_DAYS,
  type AdviceHistory,
} from '@/domain/advice/context';
import type { AdviceDismissal, AdviceKind } from '@/domain/advice/dismissal';
import { HEIGHT_HISTORY_DAYS } from '@/domain/advice/earlyFlip';
import type { PlanAdvice } from '@/domain/advice/rules';
import { WATERING_HISTORY_DAYS } from '@/domain/advice/wateringInterval';
import type { Grow } from '@/domain/grows/grow';
import { addDays, type LocalDate } from '@/domain/localDate';
import type { Stage } from '@/domain/stage';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import { changeGrow, moveGrowStage } from '../grows/grow.service';
import { setRoomDimmer } from '../room/lamp.service';
import type { UndoAction } from '../undo';

/** Bounds each query, so that its result does not grow with the journal. */
const MAX_ROWS_PER_POT = 16;

/** Reads only the rows that a rule can use in `stage`. */
export function readAdviceHistory(
  database: Database,
  growId: string,
  potCount: number,
  stage: Stage,
  today: LocalDate
): AdviceHistory & { dismissals: AdviceDismissal[] } {
  const buildWindow = (dayCount: number): HistoryWindow => ({
    growId,
    startDate: addDays(today, -dayCount),
    endDate: today,
    maxRowCount: Math.max(potCount, 1) * MAX_ROWS_PER_POT,
  });
  const window = buildWindow(MAX_READING_AGE_DAYS);
  const wateringWindow = buildWindow(WATERING_HISTORY_DAYS);
  const postponements = listRecentPostponements(database, wateringWindow);

  return {
    readings: {
      // A batch has at most one row for each pot, so these rows span two batches.
      ph: listRecentReadings(database, 'ph', {
        ...window,
        maxRowCount: potCount + 1,
      }),
      runoffEc: listRecentReadings(database, 'runoffEc', window),
      rh: listRecentReadings(
        database,
        'rh',
        stage === 'curing' ? window : { ...window, maxRowCount: 1 }
      ),
      heightCm:
        stage === 'vegetative'
          ? listRecentReadings(
              database,
              'heightCm',
              buildWindow(HEIGHT_HISTORY_DAYS)
            )
          : [],
    },
    waterings:
      postponements.length > 0
        ? listRecentWaterings(database, wateringWindow)
        : [],
    postponements,
    dismissals: listAdviceDismissals(database, growId),
  };
}

export function applyAdvice(
  scope: AccountScope,
  grow: Grow,
  advice: PlanAdvice
): UndoAction {
  switch (advice.kind) {
    case 'earlyFlip':
      return moveGrowStage(scope, grow, 'flowering', advice.flipDate);
    case 'runoffEc':
      return changeGrow(scope, grow, {
        feedStrengthPct: advice.feedStrengthPct,
      });
    case 'wateringInterval':
      return changeGrow(scope, grow, {
        wateringIntervals: {
          ...grow.wateringIntervals,
          [advice.stage]: advice.intervalDays,
        },
      });
    case 'dimmer':
      return setRoomDimmer(scope, grow.id, advice.dimmerPct);
  }
}

export function dismissAdvice(
  scope: AccountScope,
  growId: string,
  kind: AdviceKind
): UndoAction {
  const dismissedOn = getToday(scope);
  runGuardedWrite(scope, transaction =>
    upsertAdviceDismissal(transaction, growId, { kind, dismissedOn })
  );
  return () =>
    runGuardedWrite(scope, transaction =>
      deleteAdviceDismissal(transaction, growId, kind)
    );
}
