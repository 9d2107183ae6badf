import { randomUUID } from 'expo-crypto';
import { findGrowState } from '@/database/grows/growState.repository';
import type { NewEntry } from '@/database/journal/entry.repository';
import {
  deletePostponements,
  insertPostponements,
} from '@/database/plan/watering.repository';
import { getWateringEntryType } from '@/domain/journal/entry';
import { buildDayPlan } from '@/domain/plan/dayPlan';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import { addEntryBatch, removeEntryBatch } from '../journal/entryBatch.service';
import type { UndoAction } from '../undo';

/**
 * Writes one entry for each pot that is due. The plan is read inside the
 * transaction, so a repeated call finds nothing due and returns null.
 */
export function logDueWatering(
  scope: AccountScope,
  growId: string
): UndoAction | null {
  const today = getToday(scope);
  const loggedAt = scope.adapters.clock.getNow().getTime();
  const batchId = randomUUID();

  return runGuardedWrite(scope, transaction => {
    const state = findGrowState(transaction, growId, today);
    const watering = state && buildDayPlan(state, today, today).watering;
    if (watering?.status !== 'due') return null;

    const { doses, targets } = watering.feed;
    const entries = watering.pots.map(({ pot, waterL }): NewEntry => ({
      id: randomUUID(),
      growId,
      potId: pot.id,
      batchId,
      type: getWateringEntryType(doses),
      loggedAt,
      date: today,
      volumeL: waterL,
      doses,
      targets,
    }));
    addEntryBatch(transaction, entries);
    return () =>
      runGuardedWrite(scope, undoTransaction =>
        removeEntryBatch(undoTransaction, batchId)
      );
  });
}

/** Moves the watering of `potIds` to tomorrow and logs no entry. */
export function postponeWatering(
  scope: AccountScope,
  potIds: string[]
): UndoAction {
  const today = getToday(scope);
  runGuardedWrite(scope, transaction =>
    insertPostponements(transaction, potIds, today)
  );
  return () =>
    runGuardedWrite(scope, transaction =>
      deletePostponements(transaction, potIds, today)
    );
}
