import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { TrendPoint } from '@/domain/journal/trend';
import { getUnit, toDisplayValue, type Quantity } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { SPACING } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';

const CHART_HEIGHT = 170;
/** The page gutter and the card's padding and border, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg + 2;

interface TrendChartProps {
  label: string;
  quantity: Quantity;
  points: TrendPoint[];
  selectedPoint: TrendPoint;
  onSelect: (point: TrendPoint | undefined) => void;
}

/** A stepped area from the axis up to one edge of the target band. */
function buildBandSeries(yKey: 'targetMin' | 'targetMax', color: string) {
  return {
    yKey,
    color,
    curve: 'step',
    strokeWidth: 0,
    dot: false,
    area: true,
    areaFill: {
      fromColor: color,
      toColor: color,
      fromOpacity: 1,
      toOpacity: 1,
    },
  } as const;
}

export function TrendChart({
  label,
  quantity,
  points,
  selectedPoint,
  onSelect,
}: TrendChartProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatNumber, formatQuantity } = useFormatter();
  const { width } = useWindowDimensions();
  // Converted first, so that the axis has round numbers in the user's unit.
  const unit = getUnit(quantity, useUnitPreferences());
  const data = points.map(({ loggedAt, value, target }) => ({
    time: new Date(loggedAt),
    value: toDisplayValue(value, unit),
    targetMin: target && toDisplayValue(target.min, unit),
    targetMax: target && toDisplayValue(target.max, unit),
  }));
  const values = points.map(point => point.value);

  return (
    <LineChart
      data={data}
      xKey="time"
      width={width - HORIZONTAL_INSET}
      height={CHART_HEIGHT}
      // `referenceBands` cannot change over time, so the lower area masks the upper one.
      series={[
        buildBandSeries('targetMax', colors.greenTint),
        buildBandSeries('targetMin', colors.card),
        {
          yKey: 'value',
          color: colors.primary,
          strokeWidth: 2,
          curve: 'linear',
        },
      ]}
      yDomain={{ includeZero: false, nice: true }}
      legend={false}
      showHorizontalGridLines={false}
      labelStrategy="skip"
      labelMinGap={SPACING.xl}
      formatXLabel={time => formatDate(new Date(time), 'short')}
      formatYLabel={value => formatNumber(value, 2, unit.minDecimals)}
      interaction={{
        mode: 'tap',
        onSelect: ({ index }) => onSelect(points[index]),
      }}
      tooltip={false}
      activeDot={false}
      renderDot={({ x, y, dataIndex, seriesKey }) => {
        const point = points[dataIndex];
        const isOffTarget = point?.status === 'low' || point?.status === 'high';
        return (
          seriesKey === 'value' && (
            <Circle
              cx={x}
              cy={y}
              r={point === selectedPoint ? 6 : 3.5}
              fill={isOffTarget ? colors.accent : colors.primary}
              stroke={colors.card}
            />
          )
        );
      }}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        axis: colors.border,
        text: colors.muted,
        mutedText: colors.muted,
        typography: { fontFamily: FONTS.regular },
      }}
      accessibilityLabel={t('journal.trend.description', {
        metric: label,
        min: formatQuantity(Math.min(...values), quantity),
        max: formatQuantity(Math.max(...values), quantity),
      })}
    />
  );
}
