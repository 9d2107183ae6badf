import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  ChipButton,
  ChoiceSheet,
  Column,
  QuantityText,
  QueryView,
  Row,
} from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import {
  buildTrendPoints,
  downsamplePoints,
  METRIC_QUANTITIES,
  type Trend,
  type TrendMetric,
  type TrendPoint,
} from '@/domain/journal/trend';
import { useDayLabels } from '@/hooks/journal/useDayLabels';
import { useTrend } from '@/hooks/journal/useJournalQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatter';
import { TrendChart } from './TrendChart';

interface ReadingsCardProps {
  grow: Grow;
  trend: Trend;
  onChangeMetric: (metric: TrendMetric) => void;
}

function ReadingsCard({
  grow,
  trend: { measuredMetrics, metric, readings },
  onChangeMetric,
}: ReadingsCardProps) {
  const { t } = useTranslation();
  const { formatValue, formatNumber } = useFormatter();
  const { formatDay, formatGrowDay } = useDayLabels();
  const today = useToday();
  const [selectedPoint, setSelectedPoint] = useState<TrendPoint>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const points = useMemo(
    () => buildTrendPoints(grow, readings, metric, today),
    [grow, readings, metric, today]
  );
  const chartPoints = useMemo(() => downsamplePoints(points), [points]);
  const shownPoint =
    chartPoints.find(point => point === selectedPoint) ?? points.at(-1);
  if (!shownPoint) return null;

  const quantity = METRIC_QUANTITIES[metric];
  const getMetricLabel = (option: TrendMetric) =>
    t(`journal.trend.metrics.${option}`);

  function formatScore(): string {
    const statuses = points.flatMap(point => point.status ?? []);
    if (statuses.length === 0)
      return t('journal.trend.readingCount', { count: points.length });
    const onTargetCount = statuses.filter(
      status => status === 'inRange'
    ).length;
    return t('journal.trend.onTarget', {
      onTarget: formatNumber(onTargetCount),
      total: formatNumber(statuses.length),
    });
  }

  function formatSummary({ target }: TrendPoint): string {
    if (points.length === 1) return t('journal.trend.needsMore');
    return joinDetails(
      target &&
        t('journal.editor.target', { range: formatValue(target, quantity) }),
      formatScore()
    );
  }

  return (
    <Card gap="xs">
      <Row gap="sm">
        <Column fill>
          <AppText variant="overline" color="muted">
            {joinDetails(
              formatDay(shownPoint.date, 'short'),
              formatGrowDay(grow, shownPoint.date)
            )}
          </AppText>
          <QuantityText
            variant="title"
            value={shownPoint.value}
            quantity={quantity}
          />
        </Column>
        <ChipButton
          icon="chevron-down"
          label={t('journal.trend.title')}
          value={getMetricLabel(metric)}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {points.length > 1 && (
        <TrendChart
          label={getMetricLabel(metric)}
          quantity={quantity}
          points={chartPoints}
          selectedPoint={shownPoint}
          onSelect={setSelectedPoint}
        />
      )}
      <AppText variant="caption" color="muted">
        {formatSummary(shownPoint)}
      </AppText>
      {isSheetOpen && (
        <ChoiceSheet
          title={t('journal.trend.title')}
          options={measuredMetrics}
          value={metric}
          getLabel={getMetricLabel}
          onChange={onChangeMetric}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

interface TrendCardProps {
  grow: Grow;
  potId: string | undefined;
}

/** Charts one of the measured values over its target band. Without readings it shows nothing. */
export function TrendCard({ grow, potId }: TrendCardProps) {
  const [metric, setMetric] = useState<TrendMetric>('ph');
  return (
    <QueryView query={useTrend(grow.id, potId, metric)}>
      {trend => (
        <ReadingsCard grow={grow} trend={trend} onChangeMetric={setMetric} />
      )}
    </QueryView>
  );
}
