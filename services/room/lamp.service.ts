import { randomUUID } from 'expo-crypto';
import {
  deleteLamp,
  insertLamp,
  updateLamp,
} from '@/database/room/room.repository';
import { MAX_LAMPS_PER_ROOM } from '@/domain/limits';
import type { LocalDate } from '@/domain/localDate';
import type { GrowState } from '@/domain/plan/dayPlan';
import {
  calculateHangingHeightCm,
  getLightTargets,
  suggestDimmer,
} from '@/domain/plan/light';
import { getStageAtDate, resolveStagePlan } from '@/domain/plan/progress';
import { clampToRange } from '@/domain/range';
import {
  listCurrentPots,
  type Lamp,
  type LampSpecification,
  type Pot,
} from '@/domain/room/room';
import { getDimmerRule, type LampFormValues } from '@/domain/room/roomForms';
import { clampToRoom, getHousingSize } from '@/domain/room/roomLayout';
import { findLampPosition } from '@/domain/room/roomPlacement';
import { isGrowingStage } from '@/domain/stage';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import { AppError } from '../errors';
import type { UndoAction } from '../undo';
import { runRoomWrite } from './room.service';

type GrowLayout = Pick<GrowState, 'grow' | 'lamps'> & { pots: Pot[] };

/** Returns `lamp`, one of `lamps`, at the height and dimmer setting that the stage calls for. */
function applyStageSettings(
  { grow, pots, lamps }: GrowLayout,
  lamp: Lamp,
  today: LocalDate
): Lamp {
  const stage = getStageAtDate(resolveStagePlan(grow, today), today);
  const targets = getLightTargets(
    isGrowingStage(stage) ? stage : 'seedling',
    grow.photoperiod
  );
  const dimmer = suggestDimmer(targets.ppfd, listCurrentPots(pots), lamps);
  return {
    ...lamp,
    heightCm: calculateHangingHeightCm(targets.heightCm, [lamp]).min,
    dimmerPct: dimmer?.dimmerPct ?? lamp.dimmerPct,
  };
}

/** Builds a lamp in free space, with the settings of the grow's stage. */
export function buildLamp(
  { grow, pots, lamps }: GrowLayout,
  specification: LampSpecification,
  today: LocalDate
): Lamp {
  const lamp: Lamp = {
    ...specification,
    ...findLampPosition(grow.room, specification, lamps),
    id: randomUUID(),
    growId: grow.id,
    heightCm: 0,
    dimmerPct: 100,
  };
  return applyStageSettings(
    { grow, pots, lamps: [...lamps, lamp] },
    lamp,
    today
  );
}

/** Copies another grow's lamps to the same positions, with the settings of this grow's stage. */
export function buildLampCopies(layout: GrowLayout, today: LocalDate): Lamp[] {
  return layout.lamps.map(lamp => ({
    ...applyStageSettings(layout, lamp, today),
    id: randomUUID(),
    growId: layout.grow.id,
  }));
}

export function addLamp(
  scope: AccountScope,
  growId: string,
  specification: LampSpecification
): UndoAction {
  return runRoomWrite(scope, growId, (transaction, state) => {
    if (state.grow.setting === 'outdoor') throw new AppError('lamp_outdoors');
    if (state.lamps.length >= MAX_LAMPS_PER_ROOM)
      throw new AppError('too_many_lamps');
    const lamp = buildLamp(state, specification, getToday(scope));
    insertLamp(transaction, lamp);
    return () =>
      runGuardedWrite(scope, undoTransaction =>
        deleteLamp(undoTransaction, lamp.id)
      );
  });
}

export function editLamp(
  scope: AccountScope,
  lamp: Lamp,
  specification: LampSpecification,
  { heightCm, dimmerPct, position }: LampFormValues
): void {
  runRoomWrite(scope, lamp.growId, (transaction, { grow: { room } }) =>
    updateLamp(transaction, lamp.id, {
      ...specification,
      ...clampToRoom(position, getHousingSize(specification, room), room),
      heightCm,
      dimmerPct: clampToRange(dimmerPct, getDimmerRule(specification)),
    })
  );
}

export function removeLamp(scope: AccountScope, lamp: Lamp): UndoAction {
  runGuardedWrite(scope, transaction => deleteLamp(transaction, lamp.id));
  return () =>
    runGuardedWrite(scope, transaction => insertLamp(transaction, lamp));
}

/** Sets every lamp of the grow to `dimmerPct`, or to the lowest setting that the lamp allows. */
export function setRoomDimmer(
  scope: AccountScope,
  growId: string,
  dimmerPct: number
): UndoAction {
  return runRoomWrite(scope, growId, (transaction, { lamps }) => {
    for (const lamp of lamps)
      updateLamp(transaction, lamp.id, {
        dimmerPct: clampToRange(dimmerPct, getDimmerRule(lamp)),
      });
    return () =>
      runGuardedWrite(scope, undoTransaction => {
        for (const lamp of lamps)
          updateLamp(undoTransaction, lamp.id, { dimmerPct: lamp.dimmerPct });
      });
  });
}
