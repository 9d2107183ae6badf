import { randomUUID } from 'expo-crypto';
import { deleteGrow, insertGrow, updateGrow } from '@/database/grow.repository';
import { insertLamp, insertPots } from '@/database/room.repository';
import type { Grow } from '@/domain/grow';
import type { GrowFormValues } from '@/domain/growForm';
import { buildLightPlan } from '@/domain/light';
import type { LocalDate } from '@/domain/localDate';
import { getStageAtDate } from '@/domain/progress';
import {
  buildPotLabel,
  estimatePotSizeCm,
  listGridPositions,
  type Lamp,
  type LampSpecification,
  type Pot,
} from '@/domain/room';
import { isGrowingStage, type Stage } from '@/domain/stage';
import { confirmPastStages, moveStageStart } from '@/domain/stagePlan';
import { getToday, runGuardedWrite, type AccountScope } from './accountScope';
import type { UndoAction } from './undo';

function buildInitialPots(
  grow: Grow,
  potCount: number,
  volumeL: number
): Pot[] {
  return listGridPositions(grow.room, potCount).map((position, index) => ({
    ...position,
    id: randomUUID(),
    growId: grow.id,
    label: buildPotLabel(index),
    plantName: '',
    volumeL,
    transplants: [],
    shape: 'round',
    sizeCm: estimatePotSizeCm(volumeL),
    removedOn: null,
  }));
}

/** Centres the lamp, at the height and dimmer setting that the current stage calls for. */
function buildInitialLamp(
  grow: Grow,
  specification: LampSpecification,
  pots: Pot[]
): Lamp {
  const lamp: Lamp = {
    ...specification,
    id: randomUUID(),
    growId: grow.id,
    xCm: grow.room.widthCm / 2,
    yCm: grow.room.depthCm / 2,
    heightCm: 0,
    dimmerPct: 100,
  };
  const stage = getStageAtDate(grow.stagePlan, grow.createdOn);
  const light = buildLightPlan(
    isGrowingStage(stage) ? stage : 'seedling',
    grow.photoperiod,
    pots,
    [lamp]
  );
  return {
    ...lamp,
    heightCm: light.heightCm.min,
    dimmerPct: light.dimmer?.dimmerPct ?? lamp.dimmerPct,
  };
}

/** Returns the id of the new grow. */
export function createGrow(
  scope: AccountScope,
  values: GrowFormValues
): string {
  const { schedule, potCount, potVolumeL, lamp, ...fields } = values;
  const createdOn = getToday(scope);
  const grow: Grow = {
    ...fields,
    id: randomUUID(),
    stagePlan: schedule.stagePlan,
    confirmedStages: confirmPastStages(schedule, createdOn),
    createdOn,
    finishedOn: null,
  };
  const pots = buildInitialPots(grow, potCount, potVolumeL);

  runGuardedWrite(scope, transaction => {
    insertGrow(transaction, grow);
    insertPots(transaction, pots);
    if (grow.setting === 'indoor')
      insertLamp(transaction, buildInitialLamp(grow, lamp, pots));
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
  const { schedule, room, potCount, potVolumeL, lamp, ...fields } = values;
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
  runGuardedWrite(scope, transaction => deleteGrow(transaction, growId));
}
