import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Column,
  IconChip,
  Row,
  SectionHeader,
} from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { Offer } from '@/domain/billing/offer';
import { addDays } from '@/domain/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { ThemeColors } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

const STEPS = [
  { key: 'start', icon: 'lock-open-outline', tone: 'green' },
  { key: 'cancel', icon: 'time-outline', tone: 'amber' },
  { key: 'payment', icon: 'card-outline', tone: 'blue' },
] as const;

interface TrialTimelineProps {
  offer: Offer;
}

export function TrialTimeline({ offer }: TrialTimelineProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles(buildStyles);
  const date = formatDate(addDays(useToday(), offer.trialDays), 'long');
  return (
    <>
      <SectionHeader title={t('billing.timeline.title')} />
      <Card gap="none">
        {STEPS.map(({ key, icon, tone }, index) => {
          const hasNext = index < STEPS.length - 1;
          return (
            <Row key={key} gap="md" align="stretch">
              <Column align="center">
                <IconChip icon={icon} tone={tone} />
                {hasNext && <View style={styles.connector} />}
              </Column>
              <Column fill style={hasNext && styles.step}>
                <AppText variant="bodyStrong">
                  {t(`billing.timeline.${key}.title`, { date })}
                </AppText>
                <AppText variant="caption" color="muted">
                  {t(`billing.timeline.${key}.message`, {
                    price: offer.displayPrice,
                  })}
                </AppText>
              </Column>
            </Row>
          );
        })}
      </Card>
    </>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    connector: { flex: 1, width: 2, backgroundColor: colors.border },
    step: { paddingBottom: SPACING.lg },
  });
