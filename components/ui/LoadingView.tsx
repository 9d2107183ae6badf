import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { SPACING } from '@/theme/metrics';

export function LoadingView() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: SPACING.xl },
});
