import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, ListCard, Row, Touchable } from '@/components/ui';
import type { GrowLocation } from '@/domain/grows/grow';
import type { StagePlan } from '@/domain/plan/stagePlan';
import { listWeatherAdvice } from '@/domain/weather/weather';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useForecast } from '@/hooks/weather/useWeatherQueries';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { ForecastDay } from './ForecastDay';
import { WeatherAdviceRow } from './WeatherAdviceRow';

export const ATTRIBUTION_URL = 'https://open-meteo.com/';

interface ForecastCardProps {
  location: GrowLocation;
  stagePlan: StagePlan;
}

/** Renders nothing until there is a forecast, so a failure leaves the rest of the day's card as it is. */
export function ForecastCard({ location, stagePlan }: ForecastCardProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { data: days = [] } = useForecast(location);
  if (days.length === 0) return null;
  return (
    <ListCard>
      <Row align="stretch" style={styles.days}>
        {days.map(day => (
          <ForecastDay key={day.date} day={day} />
        ))}
      </Row>
      {listWeatherAdvice(days, stagePlan).map(advice => (
        <WeatherAdviceRow key={advice.kind} advice={advice} />
      ))}
      <Touchable
        role="link"
        onPress={() => openUrl(ATTRIBUTION_URL)}
        style={styles.credit}
      >
        <AppText variant="caption" color="muted" align="center">
          {t('weather.credit')}
        </AppText>
      </Touchable>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -SPACING.sm, paddingVertical: SPACING.sm },
  credit: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
