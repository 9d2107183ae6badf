import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useBackupExport } from '@/hooks/backup/useBackupExport';
import { useBackupRestore } from '@/hooks/backup/useBackupRestore';
import { useCanWrite } from '@/hooks/billing/useEntitlement';
import { BackupDialog } from './BackupDialog';

export function BackupSettings() {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const backupExport = useBackupExport();
  const backupRestore = useBackupRestore();
  return (
    <>
      <SettingsGroup title={t('backup.title')}>
        <SettingsRow
          icon="share-outline"
          tone="blue"
          title={t('backup.export.action')}
          subtitle={t('backup.export.hint')}
          onPress={backupExport.startOperation}
        />
        <WriteGuard>
          <SettingsRow
            icon="download-outline"
            tone="green"
            title={t('backup.restore.action')}
            subtitle={t(
              canWrite ? 'backup.restore.hint' : 'backup.restore.readOnly'
            )}
            onPress={backupRestore.startOperation}
          />
        </WriteGuard>
      </SettingsGroup>
      <BackupDialog
        operation={backupExport}
        errorTitle={t('backup.export.failed')}
      />
      <BackupDialog
        operation={backupRestore}
        errorTitle={t('backup.restore.failed')}
      />
    </>
  );
}
