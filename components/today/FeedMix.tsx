import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  Notice,
  QuantityText,
  Row,
  StatusChip,
} from '@/components/ui';
import { calculateDoseMl, type TargetRange } from '@/domain/plan/dosing';
import { getWaterRangeL, type WateringPlan } from '@/domain/plan/watering';
import { scaleRange } from '@/domain/range';
import type { Stage } from '@/domain/stage';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';

interface FeedMixProps {
  watering: WateringPlan;
  stage: Stage;
  hasRecipe: boolean;
}

/** What goes into the can: litres where pots differ, each product's dose, and the targets. */
export function FeedMix({ watering, stage, hasRecipe }: FeedMixProps) {
  const { t } = useTranslation();
  const { formatQuantity, formatReading } = useFormatter();
  const { feed, pots, totalWaterL, runoffL } = watering;
  const { ph, ec, isEcAdded } = feed.targets;
  const distinctAmountsL = [...new Set(pots.map(({ waterL }) => waterL))];

  function formatTarget(range: TargetRange, quantity: 'ph' | 'ec'): string {
    const target = formatReading(range, quantity);
    if (quantity === 'ec' && isEcAdded)
      return t('today.mix.plusWater', { target });
    return range.isTypical ? t('today.mix.typical', { target }) : target;
  }

  return (
    <>
      {distinctAmountsL.length > 1 &&
        distinctAmountsL.map(amountL => {
          const labels = pots
            .filter(({ waterL }) => waterL === amountL)
            .map(({ pot }) => pot.label);
          return (
            <Row key={amountL} gap="md" justify="space-between">
              <AppText>
                {t('today.mix.pots', {
                  labels: labels.join(', '),
                  count: labels.length,
                })}
              </AppText>
              <QuantityText
                variant="section"
                value={amountL}
                quantity="volume"
              />
            </Row>
          );
        })}
      {feed.doses.length > 0 && (
        <Column gap="sm">
          {feed.doses.map(dose => (
            <Row key={dose.product} gap="md">
              <Column fill>
                <AppText>{dose.product}</AppText>
                <AppText variant="caption" color="muted">
                  {joinDetails(
                    formatQuantity(
                      { min: dose.mlPerL, max: dose.mlPerLMax ?? dose.mlPerL },
                      'doseRate'
                    ),
                    t('today.mix.perPot', {
                      dose: formatQuantity(
                        scaleRange(getWaterRangeL(watering), dose.mlPerL),
                        'doseVolume'
                      ),
                    })
                  )}
                </AppText>
              </Column>
              <QuantityText
                variant="section"
                value={calculateDoseMl(dose, totalWaterL)}
                quantity="doseVolume"
              />
            </Row>
          ))}
        </Column>
      )}
      <Row gap="sm" wrap>
        <StatusChip tone="blue" label={formatTarget(ph, 'ph')} />
        {ec && <StatusChip tone="blue" label={formatTarget(ec, 'ec')} />}
        {runoffL && (
          <StatusChip
            tone="neutral"
            label={t('today.mix.runoff', {
              volume: formatQuantity(runoffL, 'volume'),
            })}
          />
        )}
      </Row>
      {feed.kind !== 'recipe' && (
        <AppText variant="caption" color="muted">
          {t(`today.mix.kinds.${hasRecipe ? feed.kind : 'noRecipe'}`)}
        </AppText>
      )}
      {stage === 'seedling' && (
        <Notice tone="blue" message={t('today.mix.seedlingHint')} />
      )}
    </>
  );
}
