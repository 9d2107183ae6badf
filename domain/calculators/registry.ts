import {
  co2Calculator,
  dewPointCalculator,
  vpdCalculator,
} from './climateCalculators';
import {
  costPerGramCalculator,
  electricityCalculator,
  flipHeightCalculator,
  harvestCalculator,
} from './harvestCalculators';
import {
  dimmerCalculator,
  dliCalculator,
  ppfdCalculator,
  ppfdForDliCalculator,
} from './lightCalculators';
import {
  reservoirCalculator,
  reverseOsmosisCalculator,
  wateringCalculator,
} from './waterCalculators';

export const CALCULATORS = {
  ppfd: ppfdCalculator,
  dli: dliCalculator,
  ppfdForDli: ppfdForDliCalculator,
  dimmer: dimmerCalculator,
  vpd: vpdCalculator,
  dewPoint: dewPointCalculator,
  co2: co2Calculator,
  watering: wateringCalculator,
  reverseOsmosis: reverseOsmosisCalculator,
  reservoir: reservoirCalculator,
  harvest: harvestCalculator,
  flipHeight: flipHeightCalculator,
  electricity: electricityCalculator,
  costPerGram: costPerGramCalculator,
};

export type CalculatorId = keyof typeof CALCULATORS;
