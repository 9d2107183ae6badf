import type { Range } from './range';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const EC_SCALES = ['mS', 'ppm500', 'ppm700'] as const;
type EcScale = (typeof EC_SCALES)[number];

export interface UnitPreferences {
  unitSystem: UnitSystem;
  ecScale: EcScale;
}

/** A display unit: displayed value = stored value × `factor` + `offset`. */
export interface Unit {
  symbol: string;
  /** The most decimals to show. */
  decimals: number;
  /** The fewest decimals to show. */
  minDecimals?: number;
  factor?: number;
  offset?: number;
  /** True when values above 999 are plausible, so that "1,200" means 1200. */
  hasThousands?: boolean;
  /** An amount in the user's currency, which the app never converts. */
  isMoney?: boolean;
}

export const LITRES_PER_US_GALLON = 3.785411784;
export const CM_PER_INCH = 2.54;
const METRES_PER_FOOT = 0.3048;
const LITRES_PER_CUBIC_FOOT = 28.316846592;
const KM_PER_MILE = 1.609344;
const GRAMS_PER_OUNCE = 28.349523125;
const ML_PER_US_GALLON = LITRES_PER_US_GALLON * 1000;

/** Chosen per inventory item, whatever the unit system. The stored value is in ml or g. */
const STOCK_DISPLAY_UNITS = {
  millilitres: { symbol: 'ml', decimals: 1, hasThousands: true },
  litres: { symbol: 'L', decimals: 3, factor: 1 / 1000 },
  fluidOunces: {
    symbol: 'US fl oz',
    decimals: 2,
    factor: 128 / ML_PER_US_GALLON,
  },
  gallons: { symbol: 'US gal', decimals: 3, factor: 1 / ML_PER_US_GALLON },
  grams: { symbol: 'g', decimals: 1, hasThousands: true },
  kilograms: { symbol: 'kg', decimals: 3, factor: 1 / 1000 },
  ounces: { symbol: 'oz', decimals: 2, factor: 1 / GRAMS_PER_OUNCE },
  pounds: { symbol: 'lb', decimals: 2, factor: 1 / (16 * GRAMS_PER_OUNCE) },
} satisfies Record<string, Unit>;

/** The units in which values are stored, unless they have a `factor`. */
const METRIC_UNITS = {
  ...STOCK_DISPLAY_UNITS,
  count: { symbol: '', decimals: 0, hasThousands: true },
  percent: { symbol: '%', decimals: 0 },
  volume: { symbol: 'L', decimals: 2 },
  doseVolume: { symbol: 'ml', decimals: 2, hasThousands: true },
  doseRate: { symbol: 'ml/L', decimals: 2 },
  length: { symbol: 'cm', decimals: 1, hasThousands: true },
  roundedLength: { symbol: 'cm', decimals: 0 },
  weight: { symbol: 'g', decimals: 1, hasThousands: true },
  temperature: { symbol: '°C', decimals: 1 },
  roundedTemperature: { symbol: '°C', decimals: 0 },
  temperatureDelta: { symbol: '°C', decimals: 1 },
  ph: { symbol: '', decimals: 2, minDecimals: 1 },
  ec: { symbol: 'mS/cm', decimals: 2, minDecimals: 1 },
  vpd: { symbol: 'kPa', decimals: 2, minDecimals: 1 },
  windSpeed: { symbol: 'km/h', decimals: 0 },
  power: { symbol: 'W', decimals: 0, hasThousands: true },
  ppf: { symbol: 'µmol/s', decimals: 0, hasThousands: true },
  ppfd: { symbol: 'µmol/m²/s', decimals: 0, hasThousands: true },
  dli: { symbol: 'mol/m²/d', decimals: 1 },
  hours: { symbol: 'h', decimals: 1 },
  area: { symbol: 'm²', decimals: 2 },
  roomVolume: { symbol: 'm³', decimals: 2 },
  gasVolume: { symbol: 'L', decimals: 2 },
  gasWeight: { symbol: 'g', decimals: 2 },
  reservoirVolume: { symbol: 'L', decimals: 2, hasThousands: true },
  roundedWeight: { symbol: 'g', decimals: 0 },
  weightPerWatt: { symbol: 'g/W', decimals: 2, minDecimals: 2 },
  totalVolume: { symbol: 'L', decimals: 1 },
  efficacy: { symbol: 'µmol/J', decimals: 2 },
  co2: { symbol: 'ppm', decimals: 0, hasThousands: true },
  energy: { symbol: 'kWh', decimals: 1, hasThousands: true },
  money: {
    symbol: '',
    decimals: 2,
    minDecimals: 2,
    hasThousands: true,
    isMoney: true,
  },
  energyPrice: { symbol: '/kWh', decimals: 4, minDecimals: 2, isMoney: true },
  weightPrice: { symbol: '/g', decimals: 2, minDecimals: 2, isMoney: true },
} satisfies Record<string, Unit>;

export type Quantity = keyof typeof METRIC_UNITS;

const US_GALLONS: Unit = {
  symbol: 'US gal',
  decimals: 2,
  factor: 1 / LITRES_PER_US_GALLON,
};

const IMPERIAL_UNITS: Partial<Record<Quantity, Unit>> = {
  volume: US_GALLONS,
  reservoirVolume: US_GALLONS,
  totalVolume: { ...US_GALLONS, decimals: 1 },
  doseRate: { symbol: 'ml/US gal', decimals: 2, factor: LITRES_PER_US_GALLON },
  length: { symbol: 'in', decimals: 1, factor: 1 / CM_PER_INCH },
  roundedLength: { symbol: 'in', decimals: 0, factor: 1 / CM_PER_INCH },
  weight: STOCK_DISPLAY_UNITS.ounces,
  gasWeight: STOCK_DISPLAY_UNITS.ounces,
  roundedWeight: { ...STOCK_DISPLAY_UNITS.ounces, decimals: 1 },
  temperature: { symbol: '°F', decimals: 1, factor: 1.8, offset: 32 },
  roundedTemperature: { symbol: '°F', decimals: 0, factor: 1.8, offset: 32 },
  windSpeed: { symbol: 'mph', decimals: 0, factor: 1 / KM_PER_MILE },
  temperatureDelta: { symbol: '°F', decimals: 1, factor: 1.8 },
  area: { symbol: 'ft²', decimals: 1, factor: 1 / METRES_PER_FOOT ** 2 },
  roomVolume: { symbol: 'ft³', decimals: 1, factor: 1 / METRES_PER_FOOT ** 3 },
  gasVolume: { symbol: 'ft³', decimals: 3, factor: 1 / LITRES_PER_CUBIC_FOOT },
  weightPrice: {
    ...METRIC_UNITS.weightPrice,
    symbol: '/oz',
    factor: GRAMS_PER_OUNCE,
  },
};

const EC_UNITS: Record<EcScale, Unit> = {
  mS: METRIC_UNITS.ec,
  ppm500: { symbol: 'ppm', decimals: 0, factor: 500, hasThousands: true },
  ppm700: { symbol: 'ppm', decimals: 0, factor: 700, hasThousands: true },
};

export function getUnit(
  quantity: Quantity,
  preferences: UnitPreferences
): Unit {
  if (quantity === 'ec') return EC_UNITS[preferences.ecScale];
  const imperialUnit =
    preferences.unitSystem === 'imperial'
      ? IMPERIAL_UNITS[quantity]
      : undefined;
  return imperialUnit ?? METRIC_UNITS[quantity];
}

export function toDisplayValue(
  storedValue: number,
  { factor = 1, offset = 0 }: Unit
): number {
  return storedValue * factor + offset;
}

export function toStoredValue(
  displayValue: number,
  { factor = 1, offset = 0 }: Unit
): number {
  return (displayValue - offset) / factor;
}

/** Narrows a stored range so that both ends are still inside it when shown in `unit`. */
export function roundRangeInward(range: Range, unit: Unit): Range {
  const scale = 10 ** unit.decimals;
  const roundBound = (bound: number, round: (value: number) => number) =>
    // toFixed removes floating-point error, which ceil and floor would amplify.
    toStoredValue(
      round(Number((toDisplayValue(bound, unit) * scale).toFixed(6))) / scale,
      unit
    );
  return {
    min: roundBound(range.min, Math.ceil),
    max: roundBound(range.max, Math.floor),
  };
}
