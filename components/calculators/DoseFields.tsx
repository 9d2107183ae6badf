import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DoseRateField } from '@/components/forms/DoseRateField';
import {
  AppIconButton,
  AppText,
  Column,
  QuantityText,
  Row,
  TextButton,
} from '@/components/ui';
import type { CalculatorInputs } from '@/domain/calculators/fields';
import { MAX_RECIPE_PRODUCTS } from '@/domain/recipes/recipeForm';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';

const NEW_DOSE = { product: '', mlPerL: 1 };

interface DoseFieldsProps {
  doses: CalculatorInputs['doses'];
  /** Undefined while the form is invalid. */
  amountsMl: number[] | undefined;
  onChange: (doses: CalculatorInputs['doses']) => void;
}

/** A dose field for each product, beside the amount to measure out. */
export function DoseFields({ doses, amountsMl, onChange }: DoseFieldsProps) {
  const { t } = useTranslation();

  function changeDose(changedIndex: number, mlPerL: string): void {
    onChange(
      doses.map((dose, index) =>
        index === changedIndex ? { ...dose, mlPerL } : dose
      )
    );
  }

  function removeDose(removedIndex: number): void {
    onChange(doses.filter((_, index) => index !== removedIndex));
  }

  return (
    <Column fill gap="md">
      {doses.map((dose, index) => {
        const product =
          dose.product || t('calculators.doses.product', { number: index + 1 });
        const amountMl = amountsMl?.[index];
        return (
          <Column key={index} gap="xs">
            <AppText variant="label">{product}</AppText>
            <Row wrap align="flex-start">
              <DoseRateField
                label={product}
                value={dose.mlPerL}
                onChange={text => changeDose(index, text)}
              />
              <Row justify="flex-end" style={styles.amount}>
                {amountMl !== undefined && (
                  <QuantityText value={amountMl} quantity="doseVolume" />
                )}
                <AppIconButton
                  icon="remove-circle-outline"
                  color="muted"
                  label={t('calculators.doses.remove', { product })}
                  onPress={() => removeDose(index)}
                />
              </Row>
            </Row>
          </Column>
        );
      })}
      {doses.length < MAX_RECIPE_PRODUCTS && (
        <Row style={styles.addRow}>
          <TextButton
            label={t('calculators.doses.add')}
            onPress={() => onChange([...doses, NEW_DOSE])}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, minHeight: CONTROL_HEIGHT, marginRight: -SPACING.sm },
  addRow: { marginVertical: -SPACING.sm },
});
