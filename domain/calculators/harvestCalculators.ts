import {
  calculateCostPerGram,
  calculateEnergyKwh,
} from '../harvest/costFormulas';
import {
  calculateFlipHeightCm,
  calculateMaxPlantHeightCm,
} from '../plan/flipHeight';
import { calculateDailyLightMol } from '../plan/light';
import { scaleRange, type Range } from '../range';
import { defineCalculator } from './calculator';
import { buildErrorResult } from './result';

/** The share of a lamp's light that reaches the canopy. */
const CANOPY_LIGHT_SHARE = 0.85;
const DRY_GRAMS_PER_MOL: Range = { min: 0.1, max: 0.3 };

export const harvestCalculator = defineCalculator({
  listRows: () => [
    ['ppf', 'floweringDimmerPct'],
    ['floweringHours', 'floweringDayCount'],
  ],
  calculate({ ppf, floweringDimmerPct, floweringHours, floweringDayCount }) {
    const canopyPpf = ppf * (floweringDimmerPct / 100) * CANOPY_LIGHT_SHARE;
    const totalMol =
      calculateDailyLightMol(canopyPpf, floweringHours) * floweringDayCount;
    return {
      main: {
        name: 'dryWeight',
        value: scaleRange(DRY_GRAMS_PER_MOL, totalMol),
      },
      message: { code: 'harvestEstimate' },
    };
  },
});

export const flipHeightCalculator = defineCalculator({
  listRows: () => [
    ['roomHeightCm', 'fixtureCm'],
    ['clearanceCm', 'potHeightCm'],
    ['heightClass'],
  ],
  calculate(values) {
    const finalHeightCm = calculateMaxPlantHeightCm(values);
    if (finalHeightCm <= 0) return buildErrorResult({ code: 'noHeadroom' });
    return {
      main: {
        name: 'flipHeight',
        value: calculateFlipHeightCm(values, values.heightClass),
      },
      message: { code: 'flipHeight' },
      details: [{ name: 'finalHeight', value: finalHeightCm }],
    };
  },
});

export const electricityCalculator = defineCalculator({
  listRows: () => [
    ['lampWatts', 'lightHours'],
    ['fanWatts', 'fanHours'],
    ['otherWatts', 'otherHours'],
    ['dayCount', 'pricePerKwh'],
  ],
  calculate(values) {
    const { dayCount } = values;
    const energyKwh =
      calculateEnergyKwh(values.lampWatts, values.lightHours, dayCount) +
      calculateEnergyKwh(values.fanWatts, values.fanHours, dayCount) +
      calculateEnergyKwh(values.otherWatts, values.otherHours, dayCount);
    const cost = energyKwh * values.pricePerKwh;
    return {
      main: { name: 'energy', value: energyKwh },
      message: {
        code: 'energyCost',
        amount: { value: cost, quantity: 'money' },
      },
      details: [
        { name: 'totalCost', value: cost },
        { name: 'dailyCost', value: cost / dayCount },
      ],
    };
  },
});

export const costPerGramCalculator = defineCalculator({
  listRows: () => [
    ['energyKwh', 'pricePerKwh'],
    ['otherCost', 'dryWeightG'],
  ],
  calculate({ energyKwh, pricePerKwh, otherCost, dryWeightG }) {
    const energyCost = energyKwh * pricePerKwh;
    const totalCost = energyCost + otherCost;
    return {
      main: {
        name: 'costPerWeight',
        value: calculateCostPerGram(totalCost, dryWeightG),
      },
      message: { code: 'ownCurrency' },
      details: [
        { name: 'energyCost', value: energyCost },
        { name: 'totalCost', value: totalCost },
      ],
    };
  },
});
