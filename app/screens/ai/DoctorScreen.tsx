import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AiGuard } from '@/components/ai/AiGuard';
import { FeatureIntro } from '@/components/ai/FeatureIntro';
import { PremiumFeatureList } from '@/components/billing/PremiumFeatureList';
import { DiagnosisCard } from '@/components/doctor/DiagnosisCard';
import { PhotoTips } from '@/components/doctor/PhotoTips';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import {
  AppList,
  Column,
  Fab,
  ListGap,
  QueryView,
  Screen,
  SectionHeader,
  TabHeader,
} from '@/components/ui';
import { useCanUseAi } from '@/hooks/ai/useAiConsent';
import { useDiagnoses } from '@/hooks/ai/useDiagnoses';
import { useCanWrite, useHasPremium } from '@/hooks/billing/useEntitlement';
import { useContentPadding } from '@/hooks/useContentPadding';
import { SPACING } from '@/theme/metrics';

export function DoctorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPremium = useHasPremium();
  const isUpsellShown = useCanWrite() && !hasPremium;
  const canUseAi = useCanUseAi();
  const padding = useContentPadding({ hasFab: canUseAi });
  const emptyTitle = hasPremium
    ? t('ai.doctor.tipsTitle')
    : t('billing.included', { tier: t('billing.tiers.premium') });

  return (
    <Screen>
      <TabHeader title={t('ai.doctor.title')} />
      <QueryView query={useDiagnoses()}>
        {diagnoses => (
          <AppList
            data={diagnoses}
            keyExtractor={diagnosis => diagnosis.id}
            renderItem={({ item }) => (
              <DiagnosisCard
                diagnosis={item}
                onPress={() =>
                  navigation.navigate('Diagnosis', { diagnosisId: item.id })
                }
              />
            )}
            ListHeaderComponent={
              <Column gap="md" style={styles.header}>
                {!isUpsellShown && (
                  <FeatureIntro feature="doctor">
                    <StageIllustration stage="vegetative" size={104} />
                  </FeatureIntro>
                )}
                <AiGuard feature="doctor" />
                <SectionHeader
                  title={
                    diagnoses.length > 0 ? t('ai.doctor.history') : emptyTitle
                  }
                />
              </Column>
            }
            ListEmptyComponent={hasPremium ? PhotoTips : PremiumFeatureList}
            ItemSeparatorComponent={ListGap}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={padding}
          />
        )}
      </QueryView>
      {canUseAi && (
        <Fab
          icon="camera"
          label={t('ai.doctor.start')}
          onPress={() => navigation.navigate('NewDiagnosis', {})}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
