import { useEffect } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { AppText, Card, Column, IconChip, Row } from '@/components/ui';
import type { WeightField } from '@/domain/harvest/harvest';
import {
  DRY_ABOVE_WET_ERROR,
  POT_WEIGHT_RULE,
  type WeightFormInput,
  type WeightFormValues,
} from '@/domain/harvest/harvestForms';
import type { Pot } from '@/domain/room/room';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';

interface PotWeightCardProps {
  form: UseFormReturn<WeightFormInput, unknown, WeightFormValues>;
  /** The pot's index in the form's `weights`. */
  index: number;
  pot: Pot;
  fields: readonly WeightField[];
}

export function PotWeightCard({
  form: { control, trigger },
  index,
  pot,
  fields,
}: PotWeightCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatPotName, formatQuantity } = useFormatter();
  const { errors } = useFormState({ control, name: `weights.${index}` });
  const wetWeightG = useWatch({ control, name: `weights.${index}.wetWeightG` });
  const isDryAboveWet =
    errors.weights?.[index]?.dryWeightG?.message === DRY_ABOVE_WET_ERROR;

  // The error shows on the dry weight, and a corrected wet weight also clears it.
  useEffect(() => {
    if (isDryAboveWet) void trigger(`weights.${index}.dryWeightG`);
  }, [wetWeightG, isDryAboveWet, index, trigger]);

  return (
    <Card gap="sm">
      <Row gap="md">
        <IconChip
          icon="leaf-outline"
          tone={pot.removedOn ? 'neutral' : 'green'}
        />
        <Column fill>
          <AppText variant="bodyStrong">{formatPotName(pot)}</AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(
              pot.plantName,
              formatQuantity(pot.volumeL, 'volume'),
              pot.removedOn &&
                t('harvest.weights.removedOn', {
                  date: formatDate(pot.removedOn, 'short'),
                })
            )}
          </AppText>
        </Column>
      </Row>
      <Row gap="sm" align="flex-start">
        {fields.map(field => (
          <ControlledNumberField
            key={field}
            fill
            control={control}
            name={`weights.${index}.${field}`}
            rule={POT_WEIGHT_RULE}
            label={t(`harvest.figures.${field}`)}
            aria-label={t(`harvest.weights.fieldLabels.${field}`, {
              label: pot.label,
            })}
            error={
              field === 'dryWeightG' && isDryAboveWet
                ? t('harvest.weights.dryAboveWet')
                : undefined
            }
          />
        ))}
      </Row>
    </Card>
  );
}
