import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { useAccountScope } from '@/contexts/ScopeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { joinDetails } from '@/locales/formatter';
import type { Manifest } from '@/services/backup/archiveFormat';
import { openBackupArchive } from '@/services/backup/backupArchive';
import { restoreBackup } from '@/services/backup/restore.service';
import { useFormatter } from '../useFormatter';
import { useBackupOperation, type BackupOperation } from './useBackupOperation';

/** Storage providers on Android differ in the type that they report for a ZIP file. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];
const SUMMARY_TABLE_NAMES = ['grows', 'photos'] as const;

export function useBackupRestore(): BackupOperation {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const scope = useAccountScope();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmDialog();
  const showSnackbar = useSnackbar();
  const { documentPicker, fileStorage } = scope.adapters;

  function confirmRestore({
    createdAt,
    rowCounts,
  }: Manifest): Promise<boolean> {
    const summary = joinDetails(
      formatDate(new Date(createdAt), 'full'),
      ...SUMMARY_TABLE_NAMES.map(name =>
        t(`backup.counts.${name}`, {
          count: rowCounts[name] ?? 0,
          formattedCount: formatNumber(rowCounts[name] ?? 0),
        })
      )
    );
    return requestConfirmation({
      title: t('backup.restore.title'),
      message: t('backup.restore.message', { summary }),
      confirmLabel: t('backup.restore.confirm'),
    });
  }

  return useBackupOperation(async runPhase => {
    // The picker copies the file before it resolves, which takes a while for a large one.
    const document = await runPhase('checking', () =>
      documentPicker.pickDocument(ZIP_MIME_TYPES)
    );
    if (!document) return;
    try {
      const archive = await runPhase('checking', options =>
        openBackupArchive(fileStorage, document.uri, options)
      );
      if (!(await confirmRestore(archive.manifest))) return;
      const hasChanges = await runPhase('restoring', options =>
        restoreBackup(scope, archive, options)
      );
      void queryClient.invalidateQueries();
      showSnackbar({
        text: t(
          hasChanges ? 'backup.restore.done' : 'backup.restore.nothingNew'
        ),
      });
    } finally {
      await fileStorage.deleteFile(document.uri);
    }
  });
}
