import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dialog, ProgressBar } from 'react-native-paper';
import { AppButton, AppText, Column, IconChip, Row } from '@/components/ui';
import { useAppTheme, useStyles } from '@/contexts/AppThemeContext';
import { OverlayPortal } from '@/contexts/OverlayPortal';
import type { BackupOperation } from '@/hooks/backup/useBackupOperation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatter } from '@/hooks/useFormatter';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

interface BackupDialogProps {
  operation: BackupOperation;
  errorTitle: string;
}

/** Covers the app while `operation` runs, and explains its failure. */
export function BackupDialog({ operation, errorTitle }: BackupDialogProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatQuantity } = useFormatter();
  const styles = useStyles(buildStyles);
  const getErrorMessage = useErrorMessage();
  const { progress, error, cancelOperation, clearError } = operation;
  if (!progress && !error) return null;

  const title = progress ? t(`backup.phases.${progress.phase}`) : errorTitle;
  return (
    <OverlayPortal>
      <Dialog
        visible
        dismissable={!progress}
        onDismiss={clearError}
        style={styles.dialog}
      >
        <Column gap="lg" style={styles.content}>
          <Row gap="md">
            <IconChip
              icon={progress ? 'archive-outline' : 'alert-circle-outline'}
              tone={progress ? 'blue' : 'red'}
              size={44}
            />
            <AppText variant="section" role="heading">
              {title}
            </AppText>
          </Row>
          {progress && (
            <Column gap="sm">
              <AppText variant="title">
                {formatQuantity(progress.percent, 'percent')}
              </AppText>
              <View>
                <ProgressBar
                  aria-label={title}
                  animatedValue={progress.percent / 100}
                  color={colors.accent}
                  style={styles.bar}
                />
              </View>
            </Column>
          )}
          <AppText color="muted" role={error ? 'alert' : undefined}>
            {progress
              ? t('backup.keepOpen')
              : getErrorMessage(error, 'errors.saveFailed')}
          </AppText>
          <AppButton
            variant="tonal"
            label={t(progress ? 'common.cancel' : 'common.close')}
            onPress={progress ? cancelOperation : clearError}
          />
        </Column>
      </Dialog>
    </OverlayPortal>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    dialog: { borderRadius: RADIUS.hero },
    content: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
    bar: {
      height: 8,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
  });
