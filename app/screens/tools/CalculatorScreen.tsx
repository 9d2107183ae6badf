import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CalculatorField } from '@/components/calculators/CalculatorField';
import { FillFromGrowButton } from '@/components/calculators/FillFromGrowButton';
import { ResultDetails } from '@/components/calculators/ResultDetails';
import { ResultHero } from '@/components/calculators/ResultHero';
import { VpdChart } from '@/components/calculators/VpdChart';
import {
  AppText,
  Card,
  CollapsibleCard,
  FormBody,
  Notice,
  Row,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { runCalculator } from '@/domain/calculators/calculator';
import {
  getInitialInputs,
  type CalculatorInputs,
} from '@/domain/calculators/fields';
import { CALCULATORS } from '@/domain/calculators/registry';
import { useCalculatorTitle } from '@/hooks/calculators/useCalculatorTitle';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { SPACING } from '@/theme/metrics';
import type { RootScreenProps } from '@/types/navigation';

/** On a shorter window, a pinned result would leave no room for a field above the keyboard. */
const MIN_HEIGHT_TO_PIN_RESULT = 700;

export function CalculatorScreen({ route }: RootScreenProps<'Calculator'>) {
  const { calculatorId } = route.params;
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const preferences = useUnitPreferences();
  const getTitle = useCalculatorTitle();
  const [inputs, setInputs] = useState(() =>
    getInitialInputs(preferences.unitSystem)
  );
  const [growName, setGrowName] = useState<string | null>(null);

  const calculator = CALCULATORS[calculatorId];
  const fieldRows = calculator.listRows(inputs);
  const fieldNames = fieldRows.flat();
  const rows = isNarrow ? fieldNames.map(name => [name]) : fieldRows;
  const result = runCalculator(calculator, inputs, preferences);
  const isResultPinned = height / fontScale >= MIN_HEIGHT_TO_PIN_RESULT;

  function changeInputs(changes: Partial<CalculatorInputs>): void {
    setInputs(current => ({ ...current, ...changes }));
  }

  return (
    <Screen>
      <ScreenHeader
        title={getTitle(calculatorId)}
        subtitle={
          growName === null
            ? t(`calculators.items.${calculatorId}.summary`)
            : t('calculators.filledFrom', { name: growName })
        }
      />
      {isResultPinned && (
        <View style={styles.pinnedResult}>
          <ResultHero result={result} />
        </View>
      )}
      <FormBody>
        {!isResultPinned && <ResultHero result={result} />}
        <Card>
          <FillFromGrowButton
            fieldNames={fieldNames}
            onFill={({ grow, values }) => {
              changeInputs(values);
              setGrowName(grow.name);
            }}
          />
          {rows.map(row => (
            <Row key={row.join()} gap="sm" align="flex-start">
              {row.map(name => (
                <CalculatorField
                  key={name}
                  name={name}
                  inputs={inputs}
                  result={result}
                  onChange={changeInputs}
                />
              ))}
            </Row>
          ))}
        </Card>
        {calculatorId === 'vpd' && <VpdChart inputs={inputs} />}
        {result.details && <ResultDetails details={result.details} />}
        <CollapsibleCard title={t('calculators.method')}>
          <Notice
            tone="primary"
            icon="calculator-outline"
            message={t(`calculators.items.${calculatorId}.formula`)}
          />
          <AppText color="muted">
            {t(`calculators.items.${calculatorId}.explanation`)}
          </AppText>
        </CollapsibleCard>
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedResult: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
