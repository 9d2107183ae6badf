import fc from 'fast-check';
import { STOCK_UNITS } from '@/domain/inventory/inventory';
import { getRangeStatus } from '@/domain/range';
import {
  EC_SCALES,
  getUnit,
  roundRangeInward,
  toDisplayValue,
  toStoredValue,
  UNIT_SYSTEMS,
} from '@/domain/units';

const CONVERTED_QUANTITIES = [
  ...STOCK_UNITS,
  'area',
  'doseRate',
  'ec',
  'gasVolume',
  'gasWeight',
  'length',
  'reservoirVolume',
  'roomVolume',
  'temperature',
  'temperatureDelta',
  'volume',
  'weight',
  'weightPrice',
] as const;

const unitArbitrary = fc
  .tuple(
    fc.constantFrom(...CONVERTED_QUANTITIES),
    fc.record({
      unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
      ecScale: fc.constantFrom(...EC_SCALES),
    })
  )
  .map(([quantity, preferences]) => getUnit(quantity, preferences));
const valueArbitrary = fc.double({ min: -10_000, max: 10_000, noNaN: true });

it.each([
  ['temperature', 25, 77, '°F'],
  ['temperatureDelta', 2, 3.6, '°F'],
  ['length', 254, 100, 'in'],
  ['volume', 10, 2.642, 'US gal'],
  ['doseRate', 2, 7.571, 'ml/US gal'],
  ['weight', 100, 3.527, 'oz'],
  ['area', 1, 10.764, 'ft²'],
  ['roomVolume', 1, 35.315, 'ft³'],
  ['gasVolume', 100, 3.531, 'ft³'],
  ['weightPrice', 1, 28.35, '/oz'],
  ['ppfd', 600, 600, 'µmol/m²/s'],
] as const)(
  'shows the %s %d as %d %s in imperial',
  (quantity, storedValue, expected, symbol) => {
    const unit = getUnit(quantity, { unitSystem: 'imperial', ecScale: 'mS' });

    expect([toDisplayValue(storedValue, unit), unit.symbol]).toEqual([
      expect.closeTo(expected, 3),
      symbol,
    ]);
  }
);

it.each([
  ['mS', 1.2],
  ['ppm500', 600],
  ['ppm700', 840],
] as const)('shows EC 1.2 on the %s scale as %d', (ecScale, expected) => {
  const unit = getUnit('ec', { unitSystem: 'metric', ecScale });

  expect(toDisplayValue(1.2, unit)).toBeCloseTo(expected);
});

it('returns the stored value after a round trip through any unit', () => {
  fc.assert(
    fc.property(unitArbitrary, valueArbitrary, (unit, value) => {
      expect(toStoredValue(toDisplayValue(value, unit), unit)).toBeCloseTo(
        value,
        8
      );
    }),
    { numRuns: 500 }
  );
});

it('rounds the bounds of a range to values inside it', () => {
  fc.assert(
    fc.property(
      unitArbitrary,
      fc.integer({ min: -100, max: 1000 }),
      (unit, min) => {
        const range = { min, max: min + 100 };
        const bounds = Object.values(roundRangeInward(range, unit));

        expect(bounds.map(bound => getRangeStatus(bound, range))).toEqual([
          'inRange',
          'inRange',
        ]);
      }
    ),
    { numRuns: 500 }
  );
});
