import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { EditorForm } from '@/components/forms/EditorForm';
import { Card, Notice } from '@/components/ui';
import type { GrowCosts } from '@/domain/harvest/harvest';
import { buildCostFormSchema } from '@/domain/harvest/harvestForms';
import { NUMBER_RULES } from '@/domain/limits';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useSaveGrowCosts } from '@/hooks/harvest/useHarvestMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';

interface CostFormProps {
  state: GrowState;
  costs: GrowCosts;
}

export function CostForm({ state, costs }: CostFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(buildCostFormSchema(useUnitPreferences())),
    defaultValues: costs,
    mode: 'onTouched',
  });
  const { control, formState } = form;
  const saveCosts = useSaveGrowCosts(
    state.grow.id,
    useDiscardGuard(formState.isDirty)
  );

  return (
    <EditorForm
      form={form}
      saveLabel={t('harvest.costs.save')}
      isSaved={saveCosts.isSuccess}
      onSave={saveCosts.mutate}
    >
      <Card>
        {state.lamps.length > 0 && (
          <ControlledNumberField
            control={control}
            name="pricePerKwh"
            rule={NUMBER_RULES.energyPrice}
            label={t('harvest.costs.price')}
            hint={t('harvest.costs.priceHint')}
          />
        )}
        <ControlledNumberField
          control={control}
          name="otherCost"
          rule={NUMBER_RULES.money}
          label={t('harvest.figures.otherCost')}
          hint={t('harvest.costs.otherHint')}
        />
      </Card>
      <Notice tone="primary" message={t('harvest.costs.currencyNote')} />
    </EditorForm>
  );
}
