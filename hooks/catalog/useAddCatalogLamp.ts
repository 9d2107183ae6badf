import { useTranslation } from 'react-i18next';
import type { Grow } from '@/domain/grows/grow';
import type { LampSpecification } from '@/domain/room/room';
import { addLamp } from '@/services/room/lamp.service';
import { useUndoableMutation, type LocalMutation } from '../useLocalMutation';

export function useAddCatalogLamp(
  specification: LampSpecification
): LocalMutation<Grow> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: (scope, grow) => addLamp(scope, grow.id, specification),
    getMessage: ({ name }) => t('tools.lamps.added', { name }),
  });
}
