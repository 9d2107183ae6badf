import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  IconChip,
  ListCard,
  ListRow,
  Notice,
  Sheet,
} from '@/components/ui';
import { isNumberField, type FieldName } from '@/domain/calculators/fields';
import {
  useCalculatorPresets,
  type CalculatorPreset,
} from '@/hooks/calculators/useCalculatorPresets';
import { joinDetails } from '@/locales/formatter';

interface FillFromGrowButtonProps {
  fieldNames: FieldName[];
  onFill: (preset: CalculatorPreset) => void;
}

/** Offers the grows that have a number for one of `fieldNames`, and is hidden without any. */
export function FillFromGrowButton({
  fieldNames,
  onFill,
}: FillFromGrowButtonProps) {
  const { t } = useTranslation();
  const {
    data = [],
    error,
    refetch,
  } = useCalculatorPresets(
    fieldNames.includes('dryWeightG') ? ['active', 'finished'] : ['active']
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const presets = data.filter(({ values }) =>
    fieldNames.some(name => isNumberField(name) && name in values)
  );
  const [firstPreset] = presets;

  function selectPreset(preset: CalculatorPreset): void {
    setIsSheetOpen(false);
    onFill(preset);
  }

  if (error) {
    return (
      <Notice
        tone="red"
        message={t('calculators.growsLoadFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!firstPreset) return null;
  return (
    <>
      <AppButton
        variant="tonal"
        icon="leaf-outline"
        label={t('calculators.fillFromGrow')}
        onPress={() =>
          presets.length === 1 ? onFill(firstPreset) : setIsSheetOpen(true)
        }
      />
      {isSheetOpen && (
        <Sheet
          title={t('calculators.fillFromGrow')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListCard>
            {presets.map(preset => (
              <ListRow
                key={preset.grow.id}
                title={preset.grow.name}
                subtitle={joinDetails(
                  t(`common.settings.${preset.grow.setting}`),
                  t(`common.mediums.${preset.grow.medium}`),
                  preset.grow.strain?.name
                )}
                leading={<IconChip icon="leaf-outline" tone="green" />}
                onPress={() => selectPreset(preset)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
