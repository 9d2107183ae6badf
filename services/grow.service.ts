import { randomUUID } from 'expo-crypto';
import { listGrowDiagnoses } from '@/database/diagnosis.repository';
import { deleteGrow, insertGrow, updateGrow } from '@/database/grow.repository';
import { listPhotos } from '@/database/photo.repository';
import { insertLamp, insertPots } from '@/database/room.repository';
import type { Grow } from '@/domain/grow';
import type { GrowFormValues } from '@/domain/growForm';
import type { LocalDate } from '@/domain/localDate';
import type { Stage } from '@/domain/stage';
import { confirmPastStages, moveStageStart } from '@/domain/stagePlan';
import { getToday, runGuardedWrite, type AccountScope } from './accountScope';
import { queuePhotoDeletions } from './cloudPhoto.service';
import { buildLamp, buildLampCopies } from './lamp.service';
import { queueFileDeletions } from './photoFile.service';
import { buildInitialPots, buildPotCopies } from './pot.service';
import type { UndoAction } from './undo';

/** Returns the id of the new grow. */
export function createGrow(
  scope: AccountScope,
  values: GrowFormValues
): string {
  const { schedule, potCount, potVolumeL, lamp, sourceLayout, ...fields } =
    values;
  const createdOn = getToday(scope);
  const grow: Grow = {
    ...fields,
    id: randomUUID(),
    room: sourceLayout?.room ?? fields.room,
    stagePlan: schedule.stagePlan,
    confirmedStages: confirmPastStages(schedule, createdOn),
    createdOn,
    finishedOn: null,
  };
  const pots = sourceLayout
    ? buildPotCopies(grow, sourceLayout.pots)
    : buildInitialPots(grow, potCount, potVolumeL);
  const lamps = sourceLayout
    ? buildLampCopies({ grow, pots, lamps: sourceLayout.lamps }, createdOn)
    : [buildLamp({ grow, pots, lamps: [] }, lamp, createdOn)];

  runGuardedWrite(scope, transaction => {
    insertGrow(transaction, grow);
    insertPots(transaction, pots);
    if (grow.setting === 'indoor')
      for (const newLamp of lamps) insertLamp(transaction, newLamp);
  });
  return grow.id;
}

/** Applies `changes` to `grow`. Undo restores only the changed fields. */
export function changeGrow(
  scope: AccountScope,
  grow: Grow,
  changes: Partial<Grow>
): UndoAction {
  const writeFields = (fields: Partial<Grow>) =>
    runGuardedWrite(scope, transaction =>
      updateGrow(transaction, grow.id, fields)
    );
  const previousFields = Object.fromEntries(
    Object.entries(grow).filter(([field]) => field in changes)
  );
  writeFields(changes);
  return () => writeFields(previousFields);
}

export function editGrow(
  scope: AccountScope,
  grow: Grow,
  values: GrowFormValues
): void {
  const {
    schedule,
    room,
    potCount,
    potVolumeL,
    lamp,
    sourceLayout,
    ...fields
  } = values;
  changeGrow(scope, grow, { ...fields, ...schedule });
}

export function moveGrowStage(
  scope: AccountScope,
  grow: Grow,
  stage: Stage,
  date: LocalDate
): UndoAction {
  return changeGrow(
    scope,
    grow,
    moveStageStart(grow, stage, date, getToday(scope))
  );
}

export function removeGrow(scope: AccountScope, growId: string): void {
  runGuardedWrite(scope, transaction => {
    queueFileDeletions(
      scope,
      transaction,
      listGrowDiagnoses(transaction, growId)
    );
    queuePhotoDeletions(
      scope,
      transaction,
      listPhotos(transaction, { growId })
    );
    deleteGrow(transaction, growId);
  });
}
