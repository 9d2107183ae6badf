import { useTranslation } from 'react-i18next';
import type { Grow } from '@/domain/grows/grow';
import type { GrowFormValues } from '@/domain/grows/growForm';
import type { LocalDate } from '@/domain/localDate';
import type { Stage } from '@/domain/stage';
import { getToday } from '@/services/accountScope';
import {
  changeGrow,
  createGrow,
  editGrow,
  moveGrowStage,
  removeGrow,
} from '@/services/grows/grow.service';
import { useFormatter } from '../useFormatter';
import {
  useLocalMutation,
  useUndoableMutation,
  type LocalMutation,
} from '../useLocalMutation';
import { useToday } from '../useToday';

/** Edits `grow`, or creates a grow when it is null. */
export function useSaveGrow(
  grow: Grow | null,
  onSaved: (growId: string) => void
): LocalMutation<GrowFormValues> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: (scope, values: GrowFormValues) => {
      if (!grow) return createGrow(scope, values);
      editGrow(scope, grow, values);
      return grow.id;
    },
    getMessage: () => t(grow ? 'growEditor.saved' : 'growEditor.created'),
    onSuccess: onSaved,
  });
}

interface StageMove {
  stage: Stage;
  date: LocalDate;
}

export function useMoveStage(
  grow: Grow,
  onMoved?: () => void
): LocalMutation<StageMove> {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  return useUndoableMutation({
    write: (scope, { stage, date }: StageMove) =>
      moveGrowStage(scope, grow, stage, date),
    onSuccess: onMoved,
    getMessage: ({ stage, date }) =>
      t(date <= today ? 'plan.stageStarted' : 'plan.stageMoved', {
        stage: t(`common.stages.${stage}`),
        date: formatDate(date, 'short'),
      }),
  });
}

/** True finishes the grow today; false reopens it. */
export function useSetGrowFinished(grow: Grow): LocalMutation<boolean> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: (scope, isFinished: boolean) =>
      changeGrow(scope, grow, {
        finishedOn: isFinished ? getToday(scope) : null,
      }),
    getMessage: isFinished =>
      t(isFinished ? 'grows.menu.finished' : 'grows.menu.reopened'),
  });
}

export function useDeleteGrow(
  growId: string,
  onDeleted: () => void
): LocalMutation<void> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: scope => removeGrow(scope, growId),
    getMessage: () => t('grows.menu.deleted'),
    onSuccess: onDeleted,
  });
}
