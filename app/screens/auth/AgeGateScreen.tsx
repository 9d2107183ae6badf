import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LampIllustration } from '@/components/illustrations/LampIllustration';
import { AppButton, AppText, Column } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useSessionStore } from '@/stores/session.store';
import type { ThemeColors } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import type { AuthScreenProps } from '@/types/navigation';

export function AgeGateScreen({ navigation }: AuthScreenProps<'AgeGate'>) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const isFocused = useIsFocused();
  const paddingBottom = useBottomInset() + SPACING.xl;

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <View style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <LampIllustration />
        </View>
      </View>
      <Column gap="sm" style={styles.text}>
        <AppText variant="overline" color="accent" style={styles.brand}>
          {t('common.appName')}
        </AppText>
        <AppText variant="display" color="onHero" role="heading">
          {t('auth.ageGate.title')}
        </AppText>
        <AppText color="onHeroMuted">{t('auth.ageGate.message')}</AppText>
        <AppButton
          variant="accent"
          label={t('auth.ageGate.confirm')}
          onPress={() => useSessionStore.setState({ isAgeConfirmed: true })}
          style={styles.confirm}
        />
        <AppButton
          variant="textOnHero"
          label={t('auth.ageGate.decline')}
          onPress={() => navigation.navigate('AgeBlock')}
        />
        <AppText variant="caption" color="onHeroMuted" align="center">
          {t('auth.ageGate.notice')}
        </AppText>
      </Column>
    </ScrollView>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.hero },
    content: { flexGrow: 1 },
    illustration: { flexGrow: 1, minHeight: 200 },
    text: { paddingHorizontal: SPACING.xl },
    brand: { fontSize: 13, letterSpacing: 1.6 },
    confirm: { marginTop: SPACING.lg, minHeight: 52 },
  });
