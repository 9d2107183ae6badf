import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polygon, Text } from 'react-native-svg';
import { AppText, Card, Column, Row } from '@/components/ui';
import { useAppTheme } from '@/contexts/AppThemeContext';
import { parseCalculatorInputs } from '@/domain/calculators/calculator';
import {
  DEFAULT_VALUES,
  type CalculatorInputs,
} from '@/domain/calculators/fields';
import {
  buildZonePolygon,
  getVpdChartAxes,
  listAxisTicks,
  VPD_ZONES,
} from '@/domain/calculators/vpdChart';
import type { Range } from '@/domain/range';
import { getUnit, toDisplayValue, toStoredValue } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { RADIUS } from '@/theme/metrics';
import { FONTS } from '@/theme/typography';
import { VPD_ZONE_COLORS } from '@/theme/vpdZoneColors';

const VIEW_BOX = { width: 324, height: 196 };
const PLOT = { left: 30, width: 294, height: 176 };
const RH_TICK_STEP = 10;
const TEMPERATURE_TICK_STEPS = { metric: 3, imperial: 5 };

function getFraction(value: number, { min, max }: Range): number {
  return (value - min) / (max - min);
}

interface VpdChartProps {
  inputs: CalculatorInputs;
}

/** The VPD zone of each stage by humidity and temperature, with a marker while `inputs` are valid. */
export function VpdChart({ inputs }: VpdChartProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useAppTheme();
  const { formatNumber, formatQuantity } = useFormatter();
  const preferences = useUnitPreferences();
  const marker = parseCalculatorInputs(
    inputs,
    ['tempC', 'rh', 'leafOffsetC'],
    preferences
  );
  const { leafOffsetC } = marker ?? DEFAULT_VALUES;
  const zoneColors = VPD_ZONE_COLORS[isDark ? 'dark' : 'light'];
  const axes = getVpdChartAxes(marker);
  const toX = (rh: number) => PLOT.left + getFraction(rh, axes.rh) * PLOT.width;
  const toY = (tempC: number) =>
    (1 - getFraction(tempC, axes.tempC)) * PLOT.height;

  const unit = getUnit('temperature', preferences);
  const temperatureTicks = listAxisTicks(
    // The label of a tick in the top degree would be clipped.
    {
      min: toDisplayValue(axes.tempC.min, unit),
      max: toDisplayValue(axes.tempC.max - 1, unit),
    },
    TEMPERATURE_TICK_STEPS[preferences.unitSystem]
  );

  return (
    <Card gap="sm">
      <View
        accessible
        role="img"
        aria-label={t('calculators.vpdChart.label')}
        style={styles.chart}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
          aria-hidden
        >
          {VPD_ZONES.map(zone => (
            <Polygon
              key={zone}
              fill={zoneColors[zone]}
              points={buildZonePolygon(zone, axes, leafOffsetC)
                .map(({ rh, tempC }) => `${toX(rh)},${toY(tempC)}`)
                .join(' ')}
            />
          ))}
          <G fill={colors.muted} fontFamily={FONTS.regular} fontSize={11}>
            {temperatureTicks.map(tick => (
              <Text
                key={tick}
                x={PLOT.left - 6}
                y={toY(toStoredValue(tick, unit)) + 4}
                textAnchor="end"
              >
                {`${formatNumber(tick)}°`}
              </Text>
            ))}
            {listAxisTicks(
              { ...axes.rh, max: axes.rh.max - RH_TICK_STEP / 2 },
              RH_TICK_STEP
            ).map(tick => (
              <Text
                key={tick}
                x={toX(tick)}
                y={PLOT.height + 16}
                textAnchor="middle"
              >
                {formatQuantity(tick, 'percent')}
              </Text>
            ))}
          </G>
          {marker && (
            <>
              <Path
                d={`M${PLOT.left} ${toY(marker.tempC)}H${toX(marker.rh)}V${PLOT.height}`}
                fill="none"
                stroke={colors.text}
                strokeDasharray="3 3"
              />
              <Circle
                cx={toX(marker.rh)}
                cy={toY(marker.tempC)}
                r={7}
                fill={colors.hero}
                stroke={colors.onHero}
                strokeWidth={2.5}
              />
            </>
          )}
        </Svg>
      </View>
      <Row gap="xs" align="flex-start">
        {VPD_ZONES.map(zone => (
          <Column key={zone} gap="xs" style={styles.legendItem}>
            <View
              style={[styles.swatch, { backgroundColor: zoneColors[zone] }]}
            />
            <AppText
              variant="small"
              color="muted"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {t(
                zone === 'humid' || zone === 'dry'
                  ? `calculators.vpdChart.${zone}`
                  : `common.stages.${zone}`
              )}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
  legendItem: { flexGrow: 1 },
  swatch: { height: 8, borderRadius: RADIUS.pill },
});
