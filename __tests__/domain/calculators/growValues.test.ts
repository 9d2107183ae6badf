import { readGrowValues } from '@/domain/calculators/growValues';
import type { GrowState } from '@/domain/plan/dayPlan';
import {
  buildGrow,
  buildGrowState,
  buildLamp,
  buildPot,
  buildRecipe,
  getDateOfDay,
} from '../../support/builders';

function readValuesOfDay(dayNumber: number, fields: Partial<GrowState> = {}) {
  return readGrowValues(buildGrowState(fields), null, getDateOfDay(dayNumber));
}

it('reads a lamp at its dimmer setting', () => {
  expect(
    readValuesOfDay(27, { lamps: [buildLamp({ dimmerPct: 50 })] })
  ).toMatchObject({ ppf: 810, dimmerPct: 50, ppfd: 405, lampWatts: 150 });
});

it('sums the energy of 300 W at the planned 30 %, 60 % and 95 % of the three stages', () => {
  expect(readValuesOfDay(27).energyKwh).toBeCloseTo(304.92);
});

it('combines two adjacent lamps over both footprints', () => {
  const lamps = [
    buildLamp({ xCm: 50 }),
    buildLamp({ xCm: 150, dimmerPct: 50 }),
  ];

  expect(readValuesOfDay(27, { lamps })).toMatchObject({
    ppf: 1620,
    dimmerPct: 75,
    litWidthCm: 200,
    litDepthCm: 100,
  });
});

it('leaves out lamp and pot values when the room is empty', () => {
  const values = readValuesOfDay(27, { lamps: [], pots: [] });

  expect([values.ppf, values.potCount, values.potHeightCm]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

it('leaves out the room and climate of an outdoor grow', () => {
  const values = readValuesOfDay(27, {
    grow: buildGrow({ setting: 'outdoor' }),
  });

  expect([values.roomHeightCm, values.tempC]).toEqual([undefined, undefined]);
});

it('averages the volumes of the pots that are not removed', () => {
  const pots = [
    buildPot({ volumeL: 10 }),
    buildPot({ volumeL: 20 }),
    buildPot({ volumeL: 50, removedOn: getDateOfDay(20) }),
  ];

  expect(readValuesOfDay(27, { pots })).toMatchObject({
    potCount: 2,
    potVolumeL: 15,
  });
});

it('takes the water and doses of the day’s mix', () => {
  const grow = buildGrow({ recipe: buildRecipe(), feedStrengthPct: 50 });

  expect(readValuesOfDay(27, { grow })).toMatchObject({
    waterL: 2.2,
    doses: [{ product: 'Grow', mlPerL: 1 }],
  });
});

it('uses the flowering light for the harvest of a vegetative grow', () => {
  expect(readValuesOfDay(27)).toMatchObject({
    lightHours: 18,
    floweringHours: 12,
    floweringDimmerPct: 95,
    floweringDayCount: 56,
  });
});

it('uses the seedling targets during germination', () => {
  expect(readValuesOfDay(1)).toMatchObject({
    stage: 'seedling',
    targetPpfd: 250,
  });
});

it('uses the set point of the stage without a climate reading', () => {
  expect(readValuesOfDay(10)).toMatchObject({ tempC: 24, rh: 70 });
});

it('prefers a climate reading to the set point', () => {
  const reading = { tempC: 29, rh: 44 };

  expect(
    readGrowValues(buildGrowState(), reading, getDateOfDay(10))
  ).toMatchObject({ tempC: 29, rh: 44 });
});

it('completes a partial climate reading from the set point', () => {
  const reading = { tempC: 29, rh: null };

  expect(
    readGrowValues(buildGrowState(), reading, getDateOfDay(10))
  ).toMatchObject({ tempC: 29, rh: 70 });
});
