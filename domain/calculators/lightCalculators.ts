import {
  calculateAreaM2,
  calculateDailyLightMol,
  calculateDimmerPct,
  calculatePpfd,
  calculatePpfdForDli,
  getLightTargets,
  getMinDimmerPct,
} from '../plan/light';
import { clampToRange, getRangeStatus } from '../range';
import { defineCalculator } from './calculator';
import type { CalculatorChoices } from './fields';
import {
  buildTargetResult,
  type CalculatorResult,
  type Output,
} from './result';

function buildPpfdResult(
  name: Output['name'],
  value: number,
  { stage, photoperiod }: Pick<CalculatorChoices, 'stage' | 'photoperiod'>
): CalculatorResult {
  const target = getLightTargets(stage, photoperiod).ppfd;
  return buildTargetResult({ name, value }, target, stage);
}

export const ppfdCalculator = defineCalculator({
  listRows: () => [
    ['ppf', 'dimmerPct'],
    ['litWidthCm', 'litDepthCm'],
    ['stage'],
    ['photoperiod'],
  ],
  calculate(values) {
    const areaM2 = calculateAreaM2(values.litWidthCm, values.litDepthCm);
    const ppfd = calculatePpfd(values.ppf, values.dimmerPct, areaM2);
    return {
      ...buildPpfdResult('ppfd', ppfd, values),
      details: [{ name: 'litArea', value: areaM2 }],
    };
  },
});

export const dliCalculator = defineCalculator({
  listRows: () => [['ppfd'], ['lightHours'], ['stage'], ['photoperiod']],
  calculate({ ppfd, lightHours, stage, photoperiod }) {
    const targets = getLightTargets(stage, photoperiod);
    return buildTargetResult(
      { name: 'dli', value: calculateDailyLightMol(ppfd, lightHours) },
      {
        min: calculateDailyLightMol(targets.ppfd.min, targets.hours.min),
        max: calculateDailyLightMol(targets.ppfd.max, targets.hours.min),
      },
      stage
    );
  },
});

export const ppfdForDliCalculator = defineCalculator({
  listRows: () => [['targetDli'], ['lightHours'], ['stage'], ['photoperiod']],
  calculate(values) {
    const ppfd = calculatePpfdForDli(values.targetDli, values.lightHours);
    return buildPpfdResult('requiredPpfd', ppfd, values);
  },
});

export const dimmerCalculator = defineCalculator({
  listRows: () => [
    ['targetPpfd'],
    ['ppf'],
    ['litWidthCm', 'litDepthCm'],
    ['technology'],
    ['stage'],
    ['photoperiod'],
  ],
  calculate(values) {
    const areaM2 = calculateAreaM2(values.litWidthCm, values.litDepthCm);
    const fullPowerPpfd = calculatePpfd(values.ppf, 100, areaM2);
    const dimmerPct = calculateDimmerPct(values.targetPpfd, fullPowerPpfd);
    const allowedPct = { min: getMinDimmerPct(values), max: 100 };
    const result: CalculatorResult = {
      ...buildPpfdResult('ppfd', values.targetPpfd, values),
      main: { name: 'dimmer', value: clampToRange(dimmerPct, allowedPct) },
      details: [
        { name: 'fullPowerPpfd', value: fullPowerPpfd },
        { name: 'litArea', value: areaM2 },
      ],
    };

    switch (getRangeStatus(dimmerPct, allowedPct)) {
      case 'inRange':
        return result;
      case 'high':
        return {
          ...result,
          verdict: 'tooWeak',
          message: {
            code: 'lampTooWeak',
            amount: { value: fullPowerPpfd, quantity: 'ppfd' },
          },
        };
      case 'low':
        return {
          ...result,
          verdict: 'tooStrong',
          message: {
            code: 'lampTooStrong',
            amount: { value: allowedPct.min, quantity: 'percent' },
          },
        };
    }
  },
});
