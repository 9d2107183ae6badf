import { randomUUID } from 'expo-crypto';
import { insertPots, updatePot } from '@/database/room/room.repository';
import type { Grow } from '@/domain/grows/grow';
import { MAX_POTS_PER_ROOM } from '@/domain/limits';
import {
  buildPotLabel,
  estimatePotSizeCm,
  listCurrentPots,
  type Pot,
} from '@/domain/room/room';
import type {
  PotFormValues,
  TransplantFormValues,
} from '@/domain/room/roomForms';
import { clampToRoom, getPotSize } from '@/domain/room/roomLayout';
import {
  findPotPosition,
  listGridPositions,
} from '@/domain/room/roomPlacement';
import { getToday, type AccountScope } from '../accountScope';
import { AppError } from '../errors';
import type { UndoAction } from '../undo';
import { runRoomWrite } from './room.service';

type PotFields = Omit<
  Pot,
  'id' | 'growId' | 'label' | 'transplants' | 'removedOn'
>;

function buildPot(grow: Grow, index: number, fields: PotFields): Pot {
  return {
    ...fields,
    ...clampToRoom(fields, getPotSize(fields), grow.room),
    id: randomUUID(),
    growId: grow.id,
    label: buildPotLabel(index),
    transplants: [],
    removedOn: null,
  };
}

export function buildInitialPots(
  grow: Grow,
  potCount: number,
  volumeL: number
): Pot[] {
  return listGridPositions(grow.room, potCount).map((position, index) =>
    buildPot(grow, index, {
      ...position,
      plantName: '',
      volumeL,
      shape: 'round',
      sizeCm: estimatePotSizeCm(volumeL),
    })
  );
}

/** Copies the containers and positions of `pots`, without their plants' names and history. */
export function buildPotCopies(grow: Grow, pots: Pot[]): Pot[] {
  return pots.map(({ volumeL, shape, sizeCm, xCm, yCm }, index) =>
    buildPot(grow, index, { plantName: '', volumeL, shape, sizeCm, xCm, yCm })
  );
}

function assertPotCapacity(pots: Pot[]): void {
  if (listCurrentPots(pots).length >= MAX_POTS_PER_ROOM)
    throw new AppError('too_many_pots');
}

/** A removed pot keeps its label, so a new pot never shares one with older entries. */
export function addPot(
  scope: AccountScope,
  growId: string,
  { plantName, container, position }: PotFormValues
): Pot {
  return runRoomWrite(scope, growId, (transaction, { grow, pots, lamps }) => {
    assertPotCapacity(pots);
    const pot = buildPot(grow, pots.length, {
      plantName,
      ...container,
      ...(position ??
        findPotPosition(grow.room, container, listCurrentPots(pots), lamps)),
    });
    insertPots(transaction, [pot]);
    return pot;
  });
}

/** Applies `changes` to the stored pot and keeps it inside the room. */
function changePot(
  scope: AccountScope,
  { id, growId }: Pot,
  changes: Partial<Pot>
): void {
  runRoomWrite(scope, growId, (transaction, { grow, pots }) => {
    const storedPot = pots.find(pot => pot.id === id);
    if (!storedPot) throw new AppError('not_found');
    if (changes.removedOn === null) assertPotCapacity(pots);
    const pot = { ...storedPot, ...changes };
    updatePot(transaction, id, {
      ...changes,
      ...clampToRoom(pot, getPotSize(pot), grow.room),
    });
  });
}

/** A new volume corrects the current one; `transplantPot` keeps it for earlier days. */
export function editPot(
  scope: AccountScope,
  pot: Pot,
  { plantName, container, position }: PotFormValues
): void {
  changePot(scope, pot, { plantName, ...container, ...position });
}

export function transplantPot(
  scope: AccountScope,
  pot: Pot,
  { date, container }: TransplantFormValues
): UndoAction {
  const { volumeL, shape, sizeCm, transplants, xCm, yCm } = pot;
  const previousDate = transplants.at(-1)?.date;
  if (previousDate && date < previousDate)
    throw new RangeError(`date must be >= ${previousDate}, got ${date}`);

  changePot(scope, pot, {
    ...container,
    transplants: [...transplants, { date, previousVolumeL: volumeL }],
  });
  return () =>
    changePot(scope, pot, { volumeL, shape, sizeCm, transplants, xCm, yCm });
}

/** Takes the pot out of the room and the plan. Its entries stay. */
export function removePot(scope: AccountScope, pot: Pot): UndoAction {
  changePot(scope, pot, { removedOn: getToday(scope) });
  return () => changePot(scope, pot, { removedOn: null });
}

/** Returns a removed pot to free space in the room. */
export function restorePot(scope: AccountScope, pot: Pot): UndoAction {
  runRoomWrite(scope, pot.growId, (transaction, { grow, pots, lamps }) => {
    assertPotCapacity(pots);
    updatePot(transaction, pot.id, {
      removedOn: null,
      ...findPotPosition(grow.room, pot, listCurrentPots(pots), lamps),
    });
  });
  return () => changePot(scope, pot, { removedOn: pot.removedOn });
}
