import type { Database } from '@/database/connection';
import { updateGrow } from '@/database/grows/grow.repository';
import { findGrowState } from '@/database/grows/growState.repository';
import {
  listLamps,
  updateLamp,
  updatePot,
} from '@/database/room/room.repository';
import type { GrowState } from '@/domain/plan/dayPlan';
import { listCurrentPots, type Position, type Room } from '@/domain/room/room';
import {
  clampToRoom,
  fitItemsToRoom,
  listLayoutItems,
  type LayoutItem,
} from '@/domain/room/roomLayout';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import { AppError } from '../errors';
import type { UndoAction } from '../undo';

/** Runs a guarded write with the grow's state as read inside its transaction. */
export function runRoomWrite<Result>(
  scope: AccountScope,
  growId: string,
  write: (transaction: Database, state: GrowState) => Result
): Result {
  return runGuardedWrite(scope, transaction => {
    const state = findGrowState(transaction, growId, getToday(scope));
    if (!state) throw new AppError('not_found');
    return write(transaction, state);
  });
}

function updatePosition(
  transaction: Database,
  item: LayoutItem,
  { xCm, yCm }: Position
): void {
  const updateItem = item.kind === 'pot' ? updatePot : updateLamp;
  updateItem(transaction, item.id, { xCm, yCm });
}

/** An item that would cross a wall stops against it. */
export function moveItem(
  scope: AccountScope,
  growId: string,
  item: LayoutItem,
  position: Position
): UndoAction {
  const writePosition = (target: Position) =>
    runRoomWrite(scope, growId, (transaction, { grow }) =>
      updatePosition(transaction, item, clampToRoom(target, item, grow.room))
    );
  writePosition(position);
  return () => writePosition(item);
}

export function resizeRoom(
  scope: AccountScope,
  growId: string,
  room: Room
): void {
  runRoomWrite(scope, growId, (transaction, { grow, pots }) => {
    // The state omits an outdoor grow's lamps, which return if it moves indoors.
    const lamps = listLamps(transaction, growId);
    const items = listLayoutItems(room, listCurrentPots(pots), lamps);
    updateGrow(transaction, growId, { room });
    for (const item of fitItemsToRoom(items, grow.room, room))
      updatePosition(transaction, item, item);
    for (const lamp of lamps.filter(({ heightCm }) => heightCm > room.heightCm))
      updateLamp(transaction, lamp.id, { heightCm: room.heightCm });
  });
}
