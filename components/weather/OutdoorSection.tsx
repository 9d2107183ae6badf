import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import {
  IconChip,
  ListCard,
  ListRow,
  Notice,
  SectionHeader,
  ValueText,
} from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import type { DayPlan } from '@/domain/plan/dayPlan';
import { calculateDayLengthHours } from '@/domain/weather/dayLength';
import { useToday } from '@/hooks/useToday';
import { ForecastCard } from './ForecastCard';

const MINUTES_PER_HOUR = 60;

interface OutdoorSectionProps {
  grow: Grow;
  dayPlan: DayPlan;
}

/** The day length and forecast of an outdoor grow, until its harvest. */
export function OutdoorSection({
  grow,
  dayPlan: { date, stagePlan },
}: OutdoorSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isToday = date === useToday();
  const { location } = grow;
  if (grow.setting !== 'outdoor' || date >= stagePlan.drying) return null;

  if (!location)
    return (
      isToday && (
        <WriteGuard>
          <Notice
            tone="primary"
            icon="location-outline"
            message={t('weather.noCity')}
            action={{
              label: t('weather.addCity'),
              onPress: () =>
                navigation.navigate('GrowEditor', { growId: grow.id }),
            }}
          />
        </WriteGuard>
      )
    );

  const minuteCount = Math.round(
    calculateDayLengthHours(location, date) * MINUTES_PER_HOUR
  );
  return (
    <>
      <SectionHeader title={t('weather.title', { city: location.name })} />
      <ListCard>
        <ListRow
          title={t('weather.dayLength.title')}
          subtitle={t('weather.dayLength.hint')}
          leading={<IconChip icon="sunny-outline" tone="amber" />}
          trailing={
            <ValueText
              variant="section"
              value={t('weather.dayLength.value', {
                hours: Math.floor(minuteCount / MINUTES_PER_HOUR),
                minutes: minuteCount % MINUTES_PER_HOUR,
              })}
            />
          }
        />
      </ListCard>
      {isToday && <ForecastCard location={location} stagePlan={stagePlan} />}
    </>
  );
}
