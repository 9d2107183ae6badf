import fc from 'fast-check';
import { runCalculator } from '@/domain/calculators/calculator';
import {
  CHOICE_FIELDS,
  getInitialInputs,
  NUMBER_FIELDS,
  type CalculatorInputs,
} from '@/domain/calculators/fields';
import { CALCULATORS, type CalculatorId } from '@/domain/calculators/registry';
import type { CalculatorResult } from '@/domain/calculators/result';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/units';

type Case<Expected> = [CalculatorId, Partial<CalculatorInputs>, Expected];

const CALCULATOR_IDS = Object.keys(CALCULATORS) as CalculatorId[];
const ONE_SQUARE_METRE = { litWidthCm: '100', litDepthCm: '100' };
const { closeTo } = expect;

function calculateResult(
  id: CalculatorId,
  inputs: Partial<CalculatorInputs>,
  unitSystem: UnitSystem = 'metric'
) {
  return runCalculator(
    CALCULATORS[id],
    { ...getInitialInputs(unitSystem), ...inputs },
    { unitSystem, ecScale: 'mS' }
  );
}

function getOutputs({ main, details = [] }: CalculatorResult) {
  const outputs = main ? [main, ...details] : [];
  return Object.fromEntries(outputs.map(({ name, value }) => [name, value]));
}

it('has 14 calculators', () => {
  expect(CALCULATOR_IDS).toHaveLength(14);
});

describe('the examples in docs/calculators.md', () => {
  it.each<Case<object>>([
    [
      'ppfd',
      { ppf: '810', dimmerPct: '50', ...ONE_SQUARE_METRE },
      { ppfd: 405 },
    ],
    ['dli', { ppfd: '600', lightHours: '18' }, { dli: closeTo(38.88) }],
    [
      'ppfdForDli',
      { targetDli: '40', lightHours: '12' },
      { requiredPpfd: closeTo(926, 0) },
    ],
    [
      'dimmer',
      { targetPpfd: '300', ppf: '810', ...ONE_SQUARE_METRE },
      { dimmer: closeTo(37, 0) },
    ],
    [
      'vpd',
      { tempC: '25', rh: '60' },
      { leafVpd: closeTo(0.91), airVpd: closeTo(1.27) },
    ],
    [
      'vpd',
      { tempC: '25', rh: '60', leafOffsetC: '0' },
      { leafVpd: closeTo(1.27) },
    ],
    ['dewPoint', { tempC: '25', rh: '60' }, { dewPoint: closeTo(16.7, 1) }],
    [
      'co2',
      {
        roomWidthCm: '100',
        roomDepthCm: '100',
        roomHeightCm: '200',
        currentCo2Ppm: '420',
        targetCo2Ppm: '1,200',
      },
      { co2Volume: closeTo(1.56), co2Weight: closeTo(2.81) },
    ],
    [
      'watering',
      { potCount: '4', potVolumeL: '11', medium: 'coco', stage: 'flowering' },
      { totalWater: closeTo(13.2) },
    ],
    [
      'reverseOsmosis',
      { tapEc: '0.8', osmosisEc: '0.02', blendEc: '0.3', waterL: '10' },
      { tapWater: closeTo(3.59), osmosisWater: closeTo(6.41) },
    ],
    [
      'reservoir',
      {
        reservoirMode: 'dilute',
        waterL: '20',
        reservoirEc: '2.4',
        targetEc: '1.8',
        addedWaterEc: '0.3',
      },
      { dilutionWater: closeTo(8) },
    ],
    [
      'harvest',
      { ppf: '810', floweringHours: '12', floweringDayCount: '56' },
      { dryWeight: { min: closeTo(167, 0), max: closeTo(500, 0) } },
    ],
    [
      'flipHeight',
      {
        roomHeightCm: '200',
        fixtureCm: '30',
        clearanceCm: '30',
        potHeightCm: '30',
        heightClass: 'medium',
      },
      { flipHeight: 55 },
    ],
    [
      'electricity',
      {
        lampWatts: '300',
        lightHours: '18',
        fanWatts: '0',
        dayCount: '30',
        pricePerKwh: '0.35',
      },
      { energy: 162, totalCost: closeTo(56.7) },
    ],
    [
      'costPerGram',
      {
        energyKwh: '600',
        pricePerKwh: '0.35',
        otherCost: '96',
        dryWeightG: '300',
      },
      { totalCost: 306, costPerWeight: 1.02 },
    ],
  ])('calculates %s from %j', (id, inputs, expected) => {
    expect(getOutputs(calculateResult(id, inputs))).toMatchObject(expected);
  });

  it('gives 0.91 kPa for 77 °F with a leaf offset of 3.6 °F', () => {
    const inputs = { tempC: '77', rh: '60', leafOffsetC: '3.6' };

    expect(calculateResult('vpd', inputs, 'imperial').main?.value).toBeCloseTo(
      0.91
    );
  });
});

it('multiplies each dose by the reservoir volume', () => {
  const doses = [
    { product: 'A', mlPerL: '2' },
    { product: 'B', mlPerL: '0,5' },
  ];

  expect(
    calculateResult('reservoir', { waterL: '1,000', doses }).doseAmountsMl
  ).toEqual([2000, 500]);
});

it('adds up the energy of all devices', () => {
  const inputs = {
    lampWatts: 100,
    lightHours: 10,
    fanWatts: 50,
    fanHours: 24,
    otherWatts: 400,
    otherHours: 2,
    dayCount: 10,
  };

  expect(calculateResult('electricity', inputs).main?.value).toBe(30);
});

it('never suggests a dimmer setting above 100 %', () => {
  expect(calculateResult('dimmer', { targetPpfd: 900 }).main?.value).toBe(100);
});

it('ignores an invalid field that the form does not show', () => {
  expect(
    calculateResult('reservoir', { reservoirMode: 'dose', targetEc: 'x' }).main
      ?.value
  ).toBe(60);
});

it.each<Case<string | undefined>>([
  ['ppfd', { dimmerPct: 60, stage: 'seedling' }, 'high'],
  ['ppfd', { dimmerPct: 70, stage: 'flowering' }, 'low'],
  [
    'ppfd',
    { dimmerPct: 70, stage: 'flowering', photoperiod: 'auto' },
    'inRange',
  ],
  ['ppfd', { ppf: 399.6, dimmerPct: 100 }, 'inRange'],
  ['dli', { ppfd: 600, lightHours: 18 }, 'inRange'],
  ['dli', { ppfd: 600, lightHours: 20 }, 'high'],
  ['dimmer', { targetPpfd: 900, ppf: 810 }, 'tooWeak'],
  ['dimmer', { targetPpfd: 300, technology: 'hps' }, 'tooStrong'],
  ['vpd', { tempC: 25, rh: 60, stage: 'flowering' }, 'low'],
  ['vpd', { tempC: 25, rh: 95 }, 'condensation'],
  ['dewPoint', { tempC: 20, rh: 90 }, 'condensation'],
  ['co2', { targetCo2Ppm: 1500 }, undefined],
  ['co2', { targetCo2Ppm: 1501 }, 'caution'],
])('gives %s with %j the verdict %s', (id, inputs, expected) => {
  expect(calculateResult(id, inputs).verdict).toBe(expected);
});

it.each<Case<string>>([
  ['ppfd', { litWidthCm: '0' }, 'invalidInput'],
  ['vpd', { rh: '' }, 'invalidInput'],
  ['costPerGram', { dryWeightG: '0' }, 'invalidInput'],
  ['reservoir', { doses: [{ product: '', mlPerL: 'x' }] }, 'invalidInput'],
  ['dewPoint', { rh: '0' }, 'noHumidity'],
  ['co2', { targetCo2Ppm: '5,000' }, 'co2Dangerous'],
  ['co2', { currentCo2Ppm: '6000' }, 'co2Dangerous'],
  ['co2', { currentCo2Ppm: '900', targetCo2Ppm: '800' }, 'co2Reached'],
  ['reverseOsmosis', { tapEc: '0.3', osmosisEc: '0.3' }, 'tapNotAboveOsmosis'],
  ['reverseOsmosis', { tapEc: '0.8', blendEc: '1' }, 'blendOutOfRange'],
  ['reservoir', { doses: [] }, 'noDoses'],
  [
    'reservoir',
    { reservoirMode: 'dilute', reservoirEc: '1' },
    'dilutionNotNeeded',
  ],
  [
    'reservoir',
    { reservoirMode: 'dilute', targetEc: '0.3' },
    'dilutionImpossible',
  ],
  ['flipHeight', { roomHeightCm: '90' }, 'noHeadroom'],
])('gives %s with %j no result but the message %s', (id, inputs, code) => {
  expect(calculateResult(id, inputs)).toMatchObject({
    main: null,
    message: { code },
  });
});

describe.each(CALCULATOR_IDS)('%s', id => {
  it.each(UNIT_SYSTEMS)(
    'starts with a result and no warning in %s',
    unitSystem => {
      const { main, verdict = 'inRange' } = calculateResult(id, {}, unitSystem);

      expect(main).not.toBeNull();
      expect(verdict).toBe('inRange');
    }
  );

  it('returns only finite numbers for any input within the field limits', () => {
    const inputsArbitrary = fc.record<Partial<CalculatorInputs>>(
      Object.fromEntries([
        ...Object.entries(NUMBER_FIELDS).map(([name, { min, max }]) => [
          name,
          fc
            .oneof(
              fc.constantFrom(min, max),
              fc.double({ min, max, noNaN: true })
            )
            .map(value => value.toFixed(4)),
        ]),
        ...Object.entries(CHOICE_FIELDS).map(([name, options]) => [
          name,
          fc.constantFrom(...options),
        ]),
      ])
    );

    fc.assert(
      fc.property(inputsArbitrary, inputs => {
        const numbers = Object.values(
          getOutputs(calculateResult(id, inputs))
        ).flatMap(value =>
          typeof value === 'number' ? value : [value.min, value.max]
        );

        expect(numbers.filter(value => !Number.isFinite(value))).toEqual([]);
      })
    );
  });
});
