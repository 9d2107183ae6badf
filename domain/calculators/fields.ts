import { HEIGHT_CLASSES, PHOTOPERIODS } from '../grows/grow';
import { NUMBER_RULES } from '../limits';
import { MEDIUMS } from '../medium';
import type { NumberInput, NumberRule } from '../numberInput';
import { CLIMATE_TARGETS, DEFAULT_LEAF_OFFSET_C } from '../plan/climate';
import { DEFAULT_FIXTURE_CM } from '../plan/flipHeight';
import { LAMP_TECHNOLOGIES } from '../room/room';
import { GROWING_STAGES } from '../stage';
import type { UnitSystem } from '../units';

const LIGHT_HOURS: NumberRule = { quantity: 'hours', min: 1, max: 24 };
const DEVICE_HOURS: NumberRule = { quantity: 'hours', min: 0, max: 24 };
const DEVICE_POWER: NumberRule = { quantity: 'power', min: 0, max: 50_000 };
const PPFD: NumberRule = { quantity: 'ppfd', min: 1, max: 3000 };
const LIT_SIDE: NumberRule = { quantity: 'length', min: 10, max: 5000 };
const VERTICAL_SPACE: NumberRule = { quantity: 'length', min: 0, max: 300 };
const CO2: NumberRule = { quantity: 'co2', min: 0, max: 10_000 };
const DAY_COUNT: NumberRule = {
  quantity: 'count',
  min: 1,
  max: 366,
  isInteger: true,
};

/** Every numeric field of every calculator. A name means the same wherever it is used. */
export const NUMBER_FIELDS = {
  ppf: { quantity: 'ppf', min: 1, max: 100_000 },
  dimmerPct: { quantity: 'percent', min: 1, max: 100 },
  litWidthCm: LIT_SIDE,
  litDepthCm: LIT_SIDE,
  ppfd: PPFD,
  targetPpfd: PPFD,
  targetDli: { quantity: 'dli', min: 1, max: 100 },
  lightHours: LIGHT_HOURS,
  tempC: NUMBER_RULES.temperature,
  rh: NUMBER_RULES.rh,
  leafOffsetC: { quantity: 'temperatureDelta', min: -10, max: 10 },
  roomWidthCm: NUMBER_RULES.roomSide,
  roomDepthCm: NUMBER_RULES.roomSide,
  roomHeightCm: NUMBER_RULES.roomHeight,
  currentCo2Ppm: CO2,
  targetCo2Ppm: CO2,
  potVolumeL: NUMBER_RULES.potVolume,
  potCount: NUMBER_RULES.potCount,
  waterL: { quantity: 'reservoirVolume', min: 0.1, max: 2000 },
  tapEc: NUMBER_RULES.ec,
  osmosisEc: NUMBER_RULES.ec,
  blendEc: NUMBER_RULES.ec,
  reservoirEc: NUMBER_RULES.ec,
  targetEc: NUMBER_RULES.ec,
  addedWaterEc: NUMBER_RULES.ec,
  floweringDimmerPct: { quantity: 'percent', min: 1, max: 100 },
  floweringHours: LIGHT_HOURS,
  floweringDayCount: DAY_COUNT,
  fixtureCm: VERTICAL_SPACE,
  clearanceCm: VERTICAL_SPACE,
  potHeightCm: VERTICAL_SPACE,
  lampWatts: DEVICE_POWER,
  fanWatts: DEVICE_POWER,
  fanHours: DEVICE_HOURS,
  otherWatts: DEVICE_POWER,
  otherHours: DEVICE_HOURS,
  dayCount: DAY_COUNT,
  pricePerKwh: NUMBER_RULES.energyPrice,
  energyKwh: { quantity: 'energy', min: 0, max: 100_000 },
  otherCost: NUMBER_RULES.money,
  dryWeightG: { quantity: 'weight', min: 0.1, max: 25_000 },
} satisfies Record<string, NumberRule>;

export const CHOICE_FIELDS = {
  stage: GROWING_STAGES,
  photoperiod: PHOTOPERIODS,
  medium: MEDIUMS,
  heightClass: HEIGHT_CLASSES,
  technology: LAMP_TECHNOLOGIES,
  reservoirMode: ['dose', 'dilute'],
} as const;

export type NumberFieldName = keyof typeof NUMBER_FIELDS;
export type ChoiceFieldName = keyof typeof CHOICE_FIELDS;

export type CalculatorChoices = {
  [Name in ChoiceFieldName]: (typeof CHOICE_FIELDS)[Name][number];
};

type CalculatorFields<Numeric> = CalculatorChoices &
  Record<NumberFieldName, Numeric> & {
    /** `product` is empty for a row that does not come from a recipe. */
    doses: { product: string; mlPerL: Numeric }[];
  };

/** The state of the form. */
export type CalculatorInputs = CalculatorFields<NumberInput>;
/** Valid inputs, in the stored units. */
export type CalculatorValues = CalculatorFields<number>;
export type FieldName = keyof CalculatorValues;

/** A 300 W LED over 1 m² of vegetative plants. */
export const DEFAULT_VALUES: CalculatorValues = {
  ...CLIMATE_TARGETS.vegetative.setPoint,
  ppf: 810,
  dimmerPct: 60,
  litWidthCm: 100,
  litDepthCm: 100,
  ppfd: 500,
  targetPpfd: 500,
  targetDli: 32,
  lightHours: 18,
  leafOffsetC: DEFAULT_LEAF_OFFSET_C,
  roomWidthCm: 100,
  roomDepthCm: 100,
  roomHeightCm: 200,
  currentCo2Ppm: 420,
  targetCo2Ppm: 1000,
  potVolumeL: 11,
  potCount: 4,
  waterL: 20,
  tapEc: 0.8,
  osmosisEc: 0.02,
  blendEc: 0.4,
  reservoirEc: 2,
  targetEc: 1.6,
  addedWaterEc: 0.3,
  floweringDimmerPct: 100,
  floweringHours: 12,
  floweringDayCount: 56,
  fixtureCm: DEFAULT_FIXTURE_CM,
  clearanceCm: 30,
  potHeightCm: 30,
  lampWatts: 300,
  fanWatts: 40,
  fanHours: 24,
  otherWatts: 0,
  otherHours: 8,
  dayCount: 30,
  pricePerKwh: 0.35,
  energyKwh: 430,
  otherCost: 90,
  dryWeightG: 300,
  stage: 'vegetative',
  photoperiod: 'photo',
  medium: 'soil',
  heightClass: 'medium',
  technology: 'led',
  reservoirMode: 'dose',
  doses: [
    { product: '', mlPerL: 2 },
    { product: '', mlPerL: 1 },
  ],
};

/** Round figures near the defaults. As strings, they are in inches, ounces and US gallons. */
const IMPERIAL_INPUTS: Partial<CalculatorInputs> = {
  litWidthCm: '40',
  litDepthCm: '40',
  roomWidthCm: '40',
  roomDepthCm: '40',
  roomHeightCm: '80',
  fixtureCm: '12',
  clearanceCm: '12',
  potHeightCm: '12',
  potVolumeL: '3',
  waterL: '5',
  dryWeightG: '10',
  doses: [
    { product: '', mlPerL: '8' },
    { product: '', mlPerL: '4' },
  ],
};

export function getInitialInputs(unitSystem: UnitSystem): CalculatorInputs {
  return unitSystem === 'imperial'
    ? { ...DEFAULT_VALUES, ...IMPERIAL_INPUTS }
    : DEFAULT_VALUES;
}

export function isNumberField(name: FieldName): name is NumberFieldName {
  return name in NUMBER_FIELDS;
}
