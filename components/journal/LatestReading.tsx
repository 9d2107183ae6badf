import { useTranslation } from 'react-i18next';
import { AppText, Icon, Row, type IconName } from '@/components/ui';
import {
  getMetricValue,
  METRIC_QUANTITIES,
  type Reading,
} from '@/domain/journal/trend';
import { getRangeStatus, type Range, type RangeStatus } from '@/domain/range';
import { useFormatter } from '@/hooks/useFormatter';

const STATUS_ICONS: Record<RangeStatus, IconName> = {
  low: 'arrow-down-circle',
  inRange: 'checkmark-circle',
  high: 'arrow-up-circle',
};

interface LatestReadingProps {
  reading: Reading | null;
  metric: 'tempC' | 'rh' | 'vpd';
  target: Range;
}

/** A measured value under its target. VPD is advisory, so it never turns amber for its range. */
export function LatestReading({ reading, metric, target }: LatestReadingProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const value = reading && getMetricValue(reading, metric);
  if (value === null) return null;
  if (metric === 'vpd' && value <= 0)
    return (
      <AppText variant="small" color="amber">
        {t('journal.condensationRisk')}
      </AppText>
    );

  const status = getRangeStatus(value, target);
  const offTargetColor = metric === 'vpd' ? 'muted' : 'amber';
  const color = status === 'inRange' ? 'green' : offTargetColor;
  const text = formatQuantity(value, METRIC_QUANTITIES[metric]);
  return (
    <Row gap="xs">
      <Icon name={STATUS_ICONS[status]} size={14} color={color} />
      <AppText
        variant="label"
        color={color}
        aria-label={t(`journal.latest.${status}`, { value: text })}
      >
        {text}
      </AppText>
    </Row>
  );
}
