import { sumBy } from '../collections';
import { calculateDoseMl } from '../plan/dosing';
import { calculateRunoffL, calculateWaterVolumeL } from '../plan/watering';
import { getRangeStatus } from '../range';
import { defineCalculator } from './calculator';
import type { CalculatorValues } from './fields';
import { buildErrorResult, type CalculatorResult, type Output } from './result';

export const wateringCalculator = defineCalculator({
  listRows: () => [['potVolumeL', 'potCount'], ['medium'], ['stage']],
  calculate({ potVolumeL, potCount, medium, stage }) {
    const potWaterL = calculateWaterVolumeL(potVolumeL, stage, medium);
    const totalWaterL = potWaterL * potCount;
    const runoffL = calculateRunoffL(totalWaterL, medium);
    const details: Output[] = [{ name: 'waterPerPot', value: potWaterL }];
    if (runoffL) details.push({ name: 'runoff', value: runoffL });
    return {
      main: { name: 'totalWater', value: totalWaterL },
      message: {
        code: 'waterPerPot',
        amount: { value: potWaterL, quantity: 'volume' },
      },
      details,
    };
  },
});

export const reverseOsmosisCalculator = defineCalculator({
  listRows: () => [
    ['tapEc', 'osmosisEc'],
    ['blendEc', 'waterL'],
  ],
  calculate({ tapEc, osmosisEc, blendEc, waterL }) {
    if (tapEc <= osmosisEc)
      return buildErrorResult({ code: 'tapNotAboveOsmosis' });
    const reachableEc = { min: osmosisEc, max: tapEc };
    if (getRangeStatus(blendEc, reachableEc) !== 'inRange') {
      return buildErrorResult({
        code: 'blendOutOfRange',
        amount: { value: reachableEc, quantity: 'ec' },
      });
    }

    const tapShare = (blendEc - osmosisEc) / (tapEc - osmosisEc);
    const tapL = waterL * tapShare;
    return {
      main: { name: 'osmosisWater', value: waterL - tapL },
      message: { code: 'blend', amount: { value: tapL, quantity: 'volume' } },
      details: [
        { name: 'tapWater', value: tapL },
        { name: 'tapShare', value: tapShare * 100 },
      ],
    };
  },
});

function calculateMix({
  waterL,
  doses,
}: Pick<CalculatorValues, 'waterL' | 'doses'>): CalculatorResult {
  if (doses.length === 0) return buildErrorResult({ code: 'noDoses' });
  const doseAmountsMl = doses.map(dose => calculateDoseMl(dose, waterL));
  return {
    main: {
      name: 'totalDose',
      value: sumBy(doseAmountsMl, amountMl => amountMl),
    },
    message: { code: 'mixOrder' },
    doseAmountsMl,
  };
}

function calculateDilution({
  waterL,
  reservoirEc,
  targetEc,
  addedWaterEc,
}: Pick<
  CalculatorValues,
  'waterL' | 'reservoirEc' | 'targetEc' | 'addedWaterEc'
>): CalculatorResult {
  if (reservoirEc <= targetEc)
    return buildErrorResult({ code: 'dilutionNotNeeded' });
  if (targetEc <= addedWaterEc)
    return buildErrorResult({ code: 'dilutionImpossible' });
  const addedL =
    (waterL * (reservoirEc - targetEc)) / (targetEc - addedWaterEc);
  return {
    main: { name: 'dilutionWater', value: addedL },
    message: { code: 'dilution' },
    details: [{ name: 'dilutedVolume', value: waterL + addedL }],
  };
}

export const reservoirCalculator = defineCalculator({
  listRows: ({ reservoirMode }) =>
    reservoirMode === 'dose'
      ? [['reservoirMode'], ['waterL'], ['doses']]
      : [
          ['reservoirMode'],
          ['waterL', 'reservoirEc'],
          ['targetEc', 'addedWaterEc'],
        ],
  calculate: values =>
    values.reservoirMode === 'dose'
      ? calculateMix(values)
      : calculateDilution(values),
});
