import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppText, SectionHeader, TextButton } from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import type { DayPlan } from '@/domain/plan/dayPlan';
import { useLatestClimate } from '@/hooks/journal/useJournalQueries';
import { useToday } from '@/hooks/useToday';
import { TargetTiles } from './TargetTiles';

interface TargetSectionProps {
  grow: Grow;
  dayPlan: DayPlan;
}

/** The day's climate and light targets. Today's also show the latest reading. */
export function TargetSection({ grow, dayPlan }: TargetSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, stagePlan, climate, light } = dayPlan;
  const { stage } = dayPlan.progress;
  const isToday = date === useToday();
  const reading = useLatestClimate(grow.id, stagePlan[stage], date);
  if (!climate) return null;

  return (
    <>
      <SectionHeader title={t('today.targets.title')}>
        {isToday && (
          <WriteGuard>
            <TextButton
              label={t('journal.logReading')}
              onPress={() =>
                navigation.navigate('EntryEditor', {
                  growId: grow.id,
                  type: 'climate',
                })
              }
            />
          </WriteGuard>
        )}
      </SectionHeader>
      {grow.setting === 'outdoor' &&
        (stage === 'germination' || stage === 'drying') && (
          <AppText variant="caption" color="muted">
            {t(`today.targets.indoors.${stage}`)}
          </AppText>
        )}
      <TargetTiles
        stage={stage}
        climate={climate}
        light={light}
        reading={isToday ? reading : null}
      />
    </>
  );
}
