import {
  buildGrowReport,
  isPartlyWeighed,
  type ReportSource,
} from '@/domain/harvest/growReport';
import { BLANK_READINGS } from '@/domain/journal/entryForm';
import type { Reading } from '@/domain/journal/trend';
import type { GrowState } from '@/domain/plan/dayPlan';
import { MANUAL_STAGES } from '@/domain/stage';
import {
  buildGrow,
  buildGrowState,
  buildLamp,
  buildPot,
  getDateOfDay,
} from '../../support/builders';

const WEIGHT_A = { potId: 'pot-A', wetWeightG: 800, dryWeightG: 180 };
const WEIGHT_B = { potId: 'pot-B', wetWeightG: null, dryWeightG: 150 };
const WEIGHTS = [WEIGHT_A, WEIGHT_B];

/** Two pots under 300 W, after day 139 of a default plan. */
function buildReport(
  source: Partial<ReportSource> = {},
  state: Partial<GrowState> = {},
  dayNumber = 150
) {
  return buildGrowReport(
    {
      state: buildGrowState({
        grow: buildGrow({ confirmedStages: [...MANUAL_STAGES] }),
        pots: [buildPot(), buildPot({ label: 'B' })],
        ...state,
      }),
      weights: [],
      costs: null,
      mixTotals: [],
      listReadings: () => [],
      photos: [],
      ...source,
    },
    getDateOfDay(dayNumber)
  );
}

function buildReading(fields: Partial<Reading>): Reading {
  return {
    ...BLANK_READINGS,
    date: getDateOfDay(30),
    loggedAt: 0,
    targets: null,
    ...fields,
  };
}

it('reports what was not logged as null', () => {
  expect(buildReport().figures).toMatchObject({
    dryWeightG: null,
    wetWeightG: null,
    dryWeightPerPotG: null,
    gramsPerWatt: null,
    waterL: null,
    onTargetPct: null,
    totalCost: null,
    costPerGram: null,
  });
});

describe('days per stage', () => {
  it('counts every stage of a finished grow', () => {
    expect([...buildReport().daysByStage.values()]).toEqual([
      3, 14, 28, 56, 10, 28,
    ]);
  });

  it('counts an active grow up to and including today', () => {
    expect([...buildReport({}, {}, 20).daysByStage.values()]).toEqual([
      3, 14, 3,
    ]);
  });

  it('stops on the day that a grow was finished early', () => {
    const grow = buildGrow({ finishedOn: getDateOfDay(10) });

    expect([...buildReport({}, { grow }).daysByStage.values()]).toEqual([3, 6]);
  });

  it('extends flowering while the harvest is unconfirmed', () => {
    expect(
      buildReport({}, { grow: buildGrow() }, 110).daysByStage.get('flowering')
    ).toBe(65);
  });

  it('counts no day before the start date', () => {
    expect(buildReport({}, {}, -5).daysByStage.size).toBe(0);
  });
});

describe('yield', () => {
  it('sums the weights and divides by the pots and the rated power', () => {
    const lamps = [buildLamp({ dimmerPct: 50 })];

    expect(buildReport({ weights: WEIGHTS }, { lamps }).figures).toMatchObject({
      wetWeightG: 800,
      dryWeightG: 330,
      dryWeightPerPotG: 165,
      gramsPerWatt: 1.1,
    });
  });

  it('averages over the weighed pots only', () => {
    expect(buildReport({ weights: [WEIGHT_A] }).figures.dryWeightPerPotG).toBe(
      180
    );
  });

  it('flags a harvest with an unweighed pot', () => {
    expect(isPartlyWeighed(buildReport({ weights: [WEIGHT_A] }))).toBe(true);
  });

  it('lists a removed pot only when it has a weight', () => {
    const pots = ['A', 'B'].map(label =>
      buildPot({ label, removedOn: getDateOfDay(90) })
    );

    expect(
      buildReport({ weights: [WEIGHT_B] }, { pots }).potYields
    ).toMatchObject([WEIGHT_B]);
  });
});

describe('electricity and costs', () => {
  it('estimates the energy whatever the stored dimmer setting', () => {
    const lamps = [buildLamp({ dimmerPct: 30 })];

    expect(buildReport({}, { lamps }).figures.energyKwh).toBeCloseTo(304.92);
  });

  it('estimates 10 seedling days of 90 W and 18 h in an active grow', () => {
    expect(buildReport({}, {}, 13).figures.energyKwh).toBeCloseTo(16.2);
  });

  it('has no energy or yield per watt without lamps', () => {
    expect(
      buildReport({ weights: WEIGHTS }, { lamps: [] }).figures
    ).toMatchObject({
      energyKwh: null,
      gramsPerWatt: null,
    });
  });

  it.each([
    [{ pricePerKwh: 0.5, otherCost: 99 }, 0.762],
    [{ pricePerKwh: 0.5, otherCost: null }, 0.462],
    [{ pricePerKwh: null, otherCost: 99 }, 0.3],
  ])('divides the costs %j by 330 g', (costs, expected) => {
    expect(
      buildReport({ weights: WEIGHTS, costs }).figures.costPerGram
    ).toBeCloseTo(expected, 3);
  });

  it('has no cost per gram for a harvest of 0 g', () => {
    const { figures } = buildReport({
      weights: [{ ...WEIGHT_A, dryWeightG: 0 }],
      costs: { pricePerKwh: 0.5, otherCost: 99 },
    });

    expect(figures).toMatchObject({ dryWeightG: 0, costPerGram: null });
  });
});

describe('readings on target', () => {
  it('scores each climate value against the stage of its date', () => {
    const readings = [
      buildReading({ tempC: 25, rh: 60 }),
      buildReading({ tempC: 25, rh: 60, date: getDateOfDay(60) }),
    ];

    expect(
      buildReport({ listReadings: () => readings }).figures.onTargetPct
    ).toBe(75);
  });

  it('ignores values without a target', () => {
    const readings = [buildReading({ ph: 4, heightCm: 30, runoffEc: 5 })];

    expect(
      buildReport({ listReadings: () => readings }).figures.onTargetPct
    ).toBeNull();
  });
});
