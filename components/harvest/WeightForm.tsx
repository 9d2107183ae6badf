import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppButton, FormBody, Notice, Row } from '@/components/ui';
import {
  getPotWeight,
  sumWeightsG,
  WEIGHT_FIELDS,
  type HarvestWeight,
  type WeightField,
} from '@/domain/harvest/harvest';
import { buildWeightFormSchema } from '@/domain/harvest/harvestForms';
import type { Pot } from '@/domain/room/room';
import { useSaveHarvestWeights } from '@/hooks/harvest/useHarvestMutations';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { PotWeightCard } from './PotWeightCard';

interface WeightFormProps {
  /** Includes removed pots, since a plant can be harvested before the others. */
  pots: Pot[];
  weights: HarvestWeight[];
  /** The weight that a harvest or jar task asks for. */
  requestedField: WeightField | undefined;
}

export function WeightForm({ pots, weights, requestedField }: WeightFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(buildWeightFormSchema(useUnitPreferences())),
    defaultValues: { weights: pots.map(pot => getPotWeight(weights, pot.id)) },
    mode: 'onTouched',
  });
  const saveWeights = useSaveHarvestWeights(
    useDiscardGuard(form.formState.isDirty)
  );
  const isWetOnly =
    requestedField === 'wetWeightG' &&
    sumWeightsG(weights, 'dryWeightG') === null;

  return (
    <FormBody
      footer={
        <Row gap="sm">
          {requestedField && (
            <AppButton
              variant="tonal"
              label={t('harvest.weights.skip')}
              onPress={navigation.goBack}
            />
          )}
          <WriteGuard>
            <AppButton
              fill
              label={t('harvest.weights.save')}
              isDisabled={saveWeights.isSuccess}
              onPress={form.handleSubmit(saveWeights.mutate)}
            />
          </WriteGuard>
        </Row>
      }
    >
      <Notice
        tone="primary"
        icon="scale-outline"
        message={t(`harvest.weights.hints.${requestedField ?? 'edit'}`)}
      />
      {pots.map((pot, index) => (
        <PotWeightCard
          key={pot.id}
          form={form}
          index={index}
          pot={pot}
          fields={isWetOnly ? ['wetWeightG'] : WEIGHT_FIELDS}
        />
      ))}
    </FormBody>
  );
}
