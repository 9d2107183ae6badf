import { useTranslation } from 'react-i18next';
import { IconChip, ListRow, type IconChipProps } from '@/components/ui';
import type { WeatherAdvice } from '@/domain/weather/weather';
import { useFormatter } from '@/hooks/useFormatter';

const ADVICE_ICONS: Record<WeatherAdvice['kind'], IconChipProps> = {
  cold: { icon: 'snow-outline', tone: 'blue' },
  heat: { icon: 'thermometer-outline', tone: 'red' },
  wind: { icon: 'flag-outline', tone: 'amber' },
  rot: { icon: 'rainy-outline', tone: 'violet' },
};

interface WeatherAdviceRowProps {
  advice: WeatherAdvice;
}

export function WeatherAdviceRow({ advice }: WeatherAdviceRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const days = advice.dates
    .map(date => formatDate(date, 'inlineWeekday'))
    .join(', ');

  function formatMessage(): string {
    if (advice.kind === 'rot') return t('weather.advice.rot.message', { days });
    if (advice.kind === 'wind')
      return t('weather.advice.wind.message', {
        days,
        speed: formatQuantity(advice.gustKmh, 'windSpeed'),
      });
    return t(`weather.advice.${advice.kind}.message`, {
      days,
      temperature: formatQuantity(advice.temperatureC, 'roundedTemperature'),
    });
  }

  return (
    <ListRow
      title={t(`weather.advice.${advice.kind}.title`)}
      subtitle={formatMessage()}
      leading={<IconChip {...ADVICE_ICONS[advice.kind]} />}
    />
  );
}
