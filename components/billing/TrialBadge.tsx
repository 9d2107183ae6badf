import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import { useTrialDaysLeft } from '@/hooks/billing/useEntitlement';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

/** Shows the days left of a trial, and nothing outside one. */
export function TrialBadge() {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const daysLeft = useTrialDaysLeft();
  if (daysLeft === null) return null;
  return (
    <Column accessible align="center" style={styles.badge}>
      <AppText variant="overline" color="blue">
        {t('billing.statuses.trial')}
      </AppText>
      <AppText variant="label">
        {t('billing.daysLeft', { count: daysLeft })}
      </AppText>
    </Column>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    badge: {
      alignSelf: 'center',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.control,
      backgroundColor: colors.blueTint,
    },
  });
