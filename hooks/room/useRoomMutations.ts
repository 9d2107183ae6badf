import { useTranslation } from 'react-i18next';
import type {
  Lamp,
  LampSpecification,
  Position,
  Pot,
  Room,
} from '@/domain/room/room';
import type {
  LampFormValues,
  PotFormValues,
  TransplantFormValues,
} from '@/domain/room/roomForms';
import type { LayoutItem } from '@/domain/room/roomLayout';
import { addLamp, editLamp, removeLamp } from '@/services/room/lamp.service';
import {
  addPot,
  editPot,
  removePot,
  restorePot,
  transplantPot,
} from '@/services/room/pot.service';
import { moveItem, resizeRoom } from '@/services/room/room.service';
import {
  useLocalMutation,
  useUndoableMutation,
  type LocalMutation,
} from '../useLocalMutation';

interface ItemMove {
  item: LayoutItem;
  position: Position;
}

export function useMoveItem(
  growId: string,
  onError: () => void
): LocalMutation<ItemMove> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: (scope, { item, position }: ItemMove) =>
      moveItem(scope, growId, item, position),
    getMessage: ({ item }) => t(`room.${item.kind}.moved`),
    onError,
  });
}

export function useResizeRoom(
  growId: string,
  onSaved: () => void
): LocalMutation<Room> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: (scope, room: Room) => resizeRoom(scope, growId, room),
    getMessage: () => t('room.size.saved'),
    onSuccess: onSaved,
  });
}

/** Edits `pot`, or adds a pot when it is undefined. */
export function useSavePot(
  growId: string,
  pot: Pot | undefined,
  onSaved: () => void
): LocalMutation<PotFormValues> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: (scope, values: PotFormValues) => {
      if (!pot) return addPot(scope, growId, values);
      editPot(scope, pot, values);
      return pot;
    },
    getMessage: (_values, { label }) =>
      t(pot ? 'room.pot.saved' : 'room.pot.added', { label }),
    onSuccess: onSaved,
  });
}

export function useTransplantPot(
  pot: Pot,
  onSaved: () => void
): LocalMutation<TransplantFormValues> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: (scope, values: TransplantFormValues) =>
      transplantPot(scope, pot, values),
    getMessage: () => t('room.transplant.saved', { label: pot.label }),
    onSuccess: onSaved,
  });
}

/** True removes the pot; false puts it back. */
export function useSetPotRemoved(pot: Pot): LocalMutation<boolean> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: (scope, isRemoved: boolean) =>
      isRemoved ? removePot(scope, pot) : restorePot(scope, pot),
    getMessage: isRemoved =>
      t(isRemoved ? 'room.pot.removed' : 'room.pot.restored', {
        label: pot.label,
      }),
  });
}

export function useAddLamp(growId: string): LocalMutation<LampSpecification> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: (scope, specification: LampSpecification) =>
      addLamp(scope, growId, specification),
    getMessage: () => t('room.lamp.added'),
  });
}

export function useEditLamp(
  lamp: Lamp,
  specification: LampSpecification,
  onSaved: () => void
): LocalMutation<LampFormValues> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: (scope, values: LampFormValues) =>
      editLamp(scope, lamp, specification, values),
    getMessage: () => t('room.lamp.saved'),
    onSuccess: onSaved,
  });
}

export function useRemoveLamp(
  lamp: Lamp,
  onRemoved: () => void
): LocalMutation<void> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: scope => removeLamp(scope, lamp),
    getMessage: () => t('room.lamp.removed'),
    onSuccess: onRemoved,
  });
}
