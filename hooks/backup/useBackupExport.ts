import { useTranslation } from 'react-i18next';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useAccountScope } from '@/contexts/ScopeContext';
import {
  exportBackup,
  recoverMissingPhotos,
} from '@/services/backup/export.service';
import { useBackupOperation, type BackupOperation } from './useBackupOperation';

export function useBackupExport(): BackupOperation {
  const { t } = useTranslation();
  const scope = useAccountScope();
  const requestConfirmation = useConfirmDialog();

  return useBackupOperation(async runPhase => {
    await runPhase('exporting', options =>
      recoverMissingPhotos(scope, options)
    );
    const { uri, missingPhotoCount } = await runPhase('exporting', options =>
      exportBackup(scope, options)
    );
    const shouldShare =
      missingPhotoCount === 0 ||
      (await requestConfirmation({
        title: t('backup.missingPhotos.title', { count: missingPhotoCount }),
        message: t('backup.missingPhotos.message'),
        confirmLabel: t('backup.missingPhotos.confirm'),
      }));
    if (shouldShare) await scope.adapters.sharing.shareZipFile(uri);
  });
}
