import { estimatePpfdAt } from '@/domain/plan/light';
import {
  buildGrow,
  buildLamp,
  buildPlanOfDay,
  buildPot,
} from '../../support/builders';

it.each([
  ['photo', 27, { min: 18, max: 18 }],
  ['photo', 60, { min: 12, max: 12 }],
  ['auto', 60, { min: 18, max: 20 }],
] as const)(
  'gives a %s grow on day %i the hours %j',
  (photoperiod, dayNumber, hours) => {
    expect(
      buildPlanOfDay(dayNumber, { grow: buildGrow({ photoperiod }) }).light
        ?.hours
    ).toEqual(hours);
  }
);

it.each([
  ['led', 600, 45],
  ['cmh', 315, 60],
  ['hps', 1000, 90],
] as const)(
  'hangs a %s lamp of %i W at least %i cm high',
  (technology, watts, heightCm) => {
    expect(
      buildPlanOfDay(27, { lamps: [buildLamp({ technology, watts })] }).light
        ?.heightCm.min
    ).toBe(heightCm);
  }
);

it('sums the lamps whose footprint covers the pot', () => {
  const lamps = [
    buildLamp(),
    buildLamp({ dimmerPct: 50 }),
    buildLamp({ xCm: 101 }),
  ];

  expect(estimatePpfdAt(buildPot(), lamps)).toBe(1215);
});

it('rounds the dimmer to 5 %', () => {
  expect(buildPlanOfDay(27).light?.dimmer).toEqual({
    dimmerPct: 60,
    isTooWeak: false,
  });
});

it('never dims an HPS lamp below 50 %', () => {
  expect(
    buildPlanOfDay(5, { lamps: [buildLamp({ technology: 'hps' })] }).light
      ?.dimmer?.dimmerPct
  ).toBe(50);
});

it('reports a lamp that stays below the range at full power', () => {
  expect(
    buildPlanOfDay(60, { lamps: [buildLamp({ ppf: 500 })] }).light?.dimmer
  ).toEqual({ dimmerPct: 100, isTooWeak: true });
});

it('suggests no dimmer when no pot is lit', () => {
  expect(
    buildPlanOfDay(27, { lamps: [buildLamp({ xCm: 300 })] }).light?.dimmer
  ).toBeNull();
});

it('has no light or climate targets outdoors', () => {
  expect(
    buildPlanOfDay(27, { grow: buildGrow({ setting: 'outdoor' }) })
  ).toMatchObject({ light: null, climate: null });
});
