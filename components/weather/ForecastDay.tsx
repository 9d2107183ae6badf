import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, type IconName } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import {
  getWeatherCondition,
  type DailyForecast,
  type WeatherCondition,
} from '@/domain/weather/weather';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatter';
import type { ThemeColors, Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

const CONDITION_ICONS: Record<
  WeatherCondition,
  { name: IconName; color: Tone | 'accent' }
> = {
  clear: { name: 'sunny', color: 'accent' },
  partlyCloudy: { name: 'partly-sunny-outline', color: 'neutral' },
  cloudy: { name: 'cloudy-outline', color: 'neutral' },
  fog: { name: 'reorder-three-outline', color: 'neutral' },
  rain: { name: 'rainy-outline', color: 'blue' },
  snow: { name: 'snow-outline', color: 'blue' },
  thunderstorm: { name: 'thunderstorm-outline', color: 'violet' },
  unknown: { name: 'remove-outline', color: 'neutral' },
};

/** A lower chance of rain is not shown. */
const MIN_RAIN_CHANCE_PCT = 20;

interface ForecastDayProps {
  day: DailyForecast;
}

export function ForecastDay({ day }: ForecastDayProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const today = useToday();
  const { formatDate, formatQuantity, formatValue } = useFormatter();
  const { date, minTemperatureC, maxTemperatureC } = day;
  const condition = getWeatherCondition(day.weatherCode);
  const rainChancePct = day.precipitationProbabilityPct ?? 0;
  const rainChance =
    rainChancePct >= MIN_RAIN_CHANCE_PCT &&
    formatQuantity(rainChancePct, 'percent');

  function formatDegrees(temperatureC: number | null): string {
    return temperatureC === null
      ? '–'
      : `${formatValue(temperatureC, 'roundedTemperature')}°`;
  }

  return (
    <Column
      fill
      accessible
      role="img"
      aria-label={joinDetails(
        formatDate(date, 'weekday'),
        condition !== 'unknown' && t(`weather.conditions.${condition}`),
        maxTemperatureC !== null &&
          t('weather.high', { temperature: formatDegrees(maxTemperatureC) }),
        minTemperatureC !== null &&
          t('weather.low', { temperature: formatDegrees(minTemperatureC) }),
        rainChance && t('weather.rainChance', { chance: rainChance })
      )}
      gap="xs"
      align="center"
      style={[styles.day, date === today && styles.today]}
    >
      <AppText variant="small" color={date === today ? 'text' : 'muted'}>
        {formatDate(date, 'shortWeekday')}
      </AppText>
      <Icon {...CONDITION_ICONS[condition]} size={24} />
      <Column align="center">
        <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
          {formatDegrees(maxTemperatureC)}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatDegrees(minTemperatureC)}
        </AppText>
      </Column>
      {rainChance ? (
        <AppText
          variant="small"
          color="blue"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {rainChance}
        </AppText>
      ) : null}
    </Column>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    day: { paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
    today: { backgroundColor: colors.primaryTint },
  });
