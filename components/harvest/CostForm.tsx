import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { EditorForm } from '@/components/forms/EditorForm';
import { AppText, Card, Notice } from '@/components/ui';
import type { GrowReport } from '@/domain/harvest/growReport';
import type { GrowCosts } from '@/domain/harvest/harvest';
import { buildCostFormSchema } from '@/domain/harvest/harvestForms';
import { NUMBER_RULES } from '@/domain/limits';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useSaveGrowCosts } from '@/hooks/harvest/useHarvestMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { CostSummary } from './CostSummary';

interface CostFormProps {
  state: GrowState;
  costs: GrowCosts;
  figures: GrowReport['figures'];
}

export function CostForm({ state, costs, figures }: CostFormProps) {
  const { t } = useTranslation();
  const { hasCurrency } = useFormatter();
  const schema = buildCostFormSchema(useUnitPreferences());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: costs,
    mode: 'onTouched',
  });
  const { control, formState } = form;
  const enteredCosts = schema.safeParse(useWatch({ control })).data ?? null;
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
      <CostSummary costs={enteredCosts} figures={figures} />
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
      {state.lamps.length > 0 && (
        <AppText variant="caption" color="muted">
          {t('harvest.costs.energyNote')}
        </AppText>
      )}
      {!hasCurrency && (
        <Notice tone="primary" message={t('harvest.costs.currencyNote')} />
      )}
    </EditorForm>
  );
}
