import { useTranslation } from 'react-i18next';
import { ChoiceField, NumberField } from '@/components/ui';
import {
  CHOICE_FIELDS,
  isNumberField,
  NUMBER_FIELDS,
  type CalculatorChoices,
  type CalculatorInputs,
  type ChoiceFieldName,
  type FieldName,
} from '@/domain/calculators/fields';
import type { CalculatorResult } from '@/domain/calculators/result';
import { DoseFields } from './DoseFields';

const OPTION_LABEL_KEYS = {
  seedling: 'common.stages.seedling',
  vegetative: 'common.stages.vegetative',
  flowering: 'common.stages.flowering',
  photo: 'common.photoperiods.photo',
  auto: 'common.photoperiods.auto',
  soil: 'common.mediums.soil',
  coco: 'common.mediums.coco',
  hydro: 'common.mediums.hydro',
  mix: 'common.mediums.mix',
  short: 'catalog.heightClasses.short',
  medium: 'catalog.heightClasses.medium',
  tall: 'catalog.heightClasses.tall',
  led: 'tools.lamps.technologies.led',
  hps: 'tools.lamps.technologies.hps',
  cmh: 'tools.lamps.technologies.cmh',
  dose: 'calculators.reservoirModes.dose',
  dilute: 'calculators.reservoirModes.dilute',
} as const satisfies Record<CalculatorChoices[ChoiceFieldName], string>;

const DAY_FIELDS: FieldName[] = ['dayCount', 'floweringDayCount'];

interface CalculatorFieldProps {
  name: FieldName;
  inputs: CalculatorInputs;
  result: CalculatorResult;
  onChange: (changes: Partial<CalculatorInputs>) => void;
}

export function CalculatorField({
  name,
  inputs,
  result,
  onChange,
}: CalculatorFieldProps) {
  const { t } = useTranslation();
  if (name === 'doses') {
    return (
      <DoseFields
        doses={inputs.doses}
        amountsMl={result.doseAmountsMl}
        onChange={doses => onChange({ doses })}
      />
    );
  }

  const label = t(`calculators.fields.${name}`);
  if (isNumberField(name)) {
    return (
      <NumberField
        fill
        label={label}
        rule={NUMBER_FIELDS[name]}
        unitLabel={
          DAY_FIELDS.includes(name) ? t('common.units.days') : undefined
        }
        value={inputs[name]}
        onChange={text => onChange({ [name]: text })}
      />
    );
  }
  return (
    <ChoiceField
      fill
      label={label}
      options={CHOICE_FIELDS[name]}
      getLabel={option => t(OPTION_LABEL_KEYS[option])}
      value={inputs[name]}
      onChange={option => onChange({ [name]: option })}
    />
  );
}
