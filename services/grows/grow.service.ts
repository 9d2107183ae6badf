import { randomUUID } from 'expo-crypto';
import { listGrowDiagnoses } from '@/database/ai/diagnosis.repository';
import {
  deleteGrow,
  insertGrow,
  updateGrow,
} from '@/database/grows/grow.repository';
import { listPhotos } from '@/database/photos/photo.repository';
import { insertLamp, insertPots } from '@/database/room/room.repository';
import type { Grow } from '@/domain/grows/grow';
import type { GrowFormValues } from '@/domain/grows/growForm';
import type { LocalDate } from '@/domain/localDate';
import { confirmPastStages, moveStageStart } from '@/domain/plan/stagePlan';
import type { Stage } from '@/domain/stage';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import { queuePhotoDeletions } from '../photos/cloudPhoto.service';
import { queueFileDeletions } from '../photos/photoFile.service';
import { buildLamp, buildLampCopies } from '../room/lamp.service';
import { buildInitialPots, buildPotCopies } from '../room/pot.service';
import type { UndoAction } from '../undo';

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
