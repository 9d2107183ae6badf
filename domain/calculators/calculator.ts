import {
  parseNumberInput,
  type NumberInput,
  type NumberRule,
} from '../numberInput';
import { DOSE_RULE } from '../recipes/recipeForm';
import type { UnitPreferences } from '../units';
import {
  DEFAULT_VALUES,
  isNumberField,
  NUMBER_FIELDS,
  type CalculatorChoices,
  type CalculatorInputs,
  type CalculatorValues,
  type FieldName,
} from './fields';
import { buildErrorResult, type CalculatorResult } from './result';

export interface Calculator<Name extends FieldName = FieldName> {
  /** The form, row by row. */
  listRows: (choices: CalculatorChoices) => Name[][];
  calculate: (
    values: Pick<CalculatorValues, NoInfer<Name>>
  ) => CalculatorResult;
}

/** Makes the compiler check that `calculate` reads only the fields that the form shows. */
export function defineCalculator<Name extends FieldName>({
  listRows,
  calculate,
}: Calculator<Name>): Calculator {
  return { listRows, calculate };
}

/** Returns null when one of `fieldNames` is blank or invalid. Other numbers keep their default. */
export function parseCalculatorInputs(
  inputs: CalculatorInputs,
  fieldNames: FieldName[],
  preferences: UnitPreferences
): CalculatorValues | null {
  function parseValue(input: NumberInput, rule: NumberRule): number | null {
    return parseNumberInput(input, rule, preferences).value;
  }

  const { stage, photoperiod, medium, heightClass, technology, reservoirMode } =
    inputs;
  const values: CalculatorValues = {
    ...DEFAULT_VALUES,
    stage,
    photoperiod,
    medium,
    heightClass,
    technology,
    reservoirMode,
    doses: [],
  };
  for (const name of fieldNames.filter(isNumberField)) {
    const value = parseValue(inputs[name], NUMBER_FIELDS[name]);
    if (value === null) return null;
    values[name] = value;
  }
  for (const dose of fieldNames.includes('doses') ? inputs.doses : []) {
    const mlPerL = parseValue(dose.mlPerL, DOSE_RULE);
    if (mlPerL === null) return null;
    values.doses.push({ ...dose, mlPerL });
  }
  return values;
}

export function runCalculator(
  { listRows, calculate }: Calculator,
  inputs: CalculatorInputs,
  preferences: UnitPreferences
): CalculatorResult {
  const values = parseCalculatorInputs(
    inputs,
    listRows(inputs).flat(),
    preferences
  );
  return values
    ? calculate(values)
    : buildErrorResult({ code: 'invalidInput' });
}
